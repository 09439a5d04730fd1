import { type ClosedGame, computeGameResult, getWinners, type Player } from "@potright/domain";
import { Badge, Card, Column, PlayerChip, Row, Text, Touchable } from "@potright/ui";
import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { BalanceText } from "../../components/balance-text";
import { WarningIcon } from "../../components/warning-icon";
import { joinNames } from "../../lib/bidi";
import { useFormats } from "../../lib/formats";
import { getGamePath } from "../../lib/navigation";
import { getGuestsParty } from "../../lib/parties";
import { describeDiscrepancy } from "../game-result/result-text";

interface GameRowProps {
  groupId: string;
  players: readonly Player[];
  game: ClosedGame;
}

export const GameRow = memo(function GameRow({ groupId, players, game }: GameRowProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const result = computeGameResult(game);
  const { partyIds, balance } = getWinners(result);
  const winners = [...players, getGuestsParty(t)].filter((party) => partyIds.includes(party.id));
  const isGrouped = game.gamesPlayed > 1;

  return (
    <Touchable
      onPress={() => router.navigate(getGamePath(groupId, game.id))}
      style={{ marginBottom: 8 }}
      testID="game-row"
    >
      <Card
        alignItems="center"
        flexDirection="row"
        gap={10}
        paddingHorizontal={12}
        paddingVertical={12}
      >
        {winners[0] && <PlayerChip color={winners[0].color} name={winners[0].name} rank={1} />}
        <Column flex={1} gap={2}>
          <Row columnGap={8} flexWrap="wrap" justifyContent="space-between">
            <Text variant="rowTitle">{formats.formatDate(game.startedAt)}</Text>
            <Text color="textMuted" variant="caption">
              {t("games.closed")}
            </Text>
          </Row>
          <Row columnGap={8} flexWrap="wrap" justifyContent="space-between">
            <Text flexShrink={1} variant="caption">
              {t("games.winners", { names: joinNames(winners) })}{" "}
              {balance > 0 && <BalanceText balance={balance} variant="label" />}
            </Text>
            <Text color="textMuted" variant="caption">
              {formats.formatDuration(game.durationMin)}
            </Text>
          </Row>
          {(isGrouped || result.hasError) && (
            <Row flexWrap="wrap" gap={6} marginTop={4}>
              {isGrouped && <Badge label={t("games.gameCount", { count: game.gamesPlayed })} />}
              {result.hasError && (
                <Badge
                  icon={<WarningIcon />}
                  label={describeDiscrepancy(t, formats, result)}
                  tone="warning"
                />
              )}
            </Row>
          )}
        </Column>
      </Card>
    </Touchable>
  );
});
