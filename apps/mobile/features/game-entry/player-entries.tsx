import { Column, Row, Text, Toggle } from "@potright/ui";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useEntryForm } from "./entry-form-provider";
import { GAIN_FIELD_WIDTH, PlayerEntryRow } from "./player-entry-row";
import { GuestRebuyRow } from "./rebuy-row";

export function PlayerEntries({ autoFocusPlayerId }: { autoFocusPlayerId: string | undefined }) {
  const { t } = useTranslation();
  const { form, players } = useEntryForm();
  const { field: hasRebuys } = useController({ control: form.control, name: "hasRebuys" });
  return (
    <Column marginTop={-8}>
      <Row gap={8}>
        <Toggle
          caption={t("entry.rebuys")}
          label={t("entry.rebuys")}
          onChange={hasRebuys.onChange}
          value={hasRebuys.value}
        />
        <Text
          aria-hidden
          color="textMuted"
          flex={1}
          numberOfLines={1}
          textAlign="right"
          variant="label"
        >
          {t("entry.absent")}
        </Text>
        <Text
          aria-hidden
          color="textMuted"
          paddingRight={12}
          textAlign="right"
          variant="label"
          width={GAIN_FIELD_WIDTH}
        >
          {t("entry.gain")}
        </Text>
      </Row>
      {players.map((player, index) => (
        <PlayerEntryRow
          autoFocus={player.id === autoFocusPlayerId}
          hasRebuys={hasRebuys.value}
          index={index}
          key={player.id}
          player={player}
        />
      ))}
      {hasRebuys.value && <GuestRebuyRow />}
    </Column>
  );
}
