import { Column, FIXED_CONTROL_MAX_FONT_SCALE, Row, Text, Toggle } from "@potright/ui";
import { useDeferredValue } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { useEntryForm } from "./entry-form-provider";
import { PlayerEntryRow } from "./player-entry-row";
import { GuestRebuyRow } from "./rebuy-row";

const GAIN_FIELD_WIDTH = 96;
/** As many as fit on a phone. The rest mount after the first frame. */
const FIRST_FRAME_ROW_COUNT = 8;

export function PlayerEntries({ autoFocusPlayerId }: { autoFocusPlayerId: string | undefined }) {
  const { t } = useTranslation();
  const { form, players } = useEntryForm();
  const { field: hasRebuys } = useController({ control: form.control, name: "hasRebuys" });
  const { fontScale } = useWindowDimensions();
  const gainFieldWidth = GAIN_FIELD_WIDTH * Math.min(fontScale, FIXED_CONTROL_MAX_FONT_SCALE);
  const rowCount = useDeferredValue(players.length, FIRST_FRAME_ROW_COUNT);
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
          width={gainFieldWidth}
        >
          {t("entry.gain")}
        </Text>
      </Row>
      {players.slice(0, rowCount).map((player, index) => (
        <PlayerEntryRow
          autoFocus={player.id === autoFocusPlayerId}
          gainFieldWidth={gainFieldWidth}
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
