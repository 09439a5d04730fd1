import type { Player } from "@potright/domain";
import { Column, PlayerChip, Text } from "@potright/ui";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { useLiveResult } from "./entry-form-provider";

/** Subscribes to the rank by itself, so another player's keystroke does not re-render the whole row. */
export const RankedChip = memo(function RankedChip({
  player,
  hasGain,
}: {
  player: Player;
  hasGain: boolean;
}) {
  const { t } = useTranslation();
  const rank = useLiveResult((liveResult) => {
    const entry = liveResult.result.entries.find(({ playerId }) => playerId === player.id);
    return entry && (hasGain || liveResult.isComplete) ? entry.rank : null;
  });
  return (
    <Column position="relative">
      <PlayerChip color={player.color} name={player.name} rank={rank} />
      {rank !== null && (
        <Column
          accessible
          aria-label={t("entry.rank", { name: player.name, rank })}
          backgroundColor="text"
          borderRadius={9}
          bottom={-3}
          minWidth={18}
          paddingHorizontal={3}
          position="absolute"
          right={-3}
          role="img"
        >
          <Text
            color="background"
            fontFamily="heading"
            fontSize={11}
            lineHeight="18px"
            maxFontSizeMultiplier={1}
            textAlign="center"
          >
            {rank}
          </Text>
        </Column>
      )}
    </Column>
  );
});
