import { type BalanceRow, getStartYear } from "@potright/domain";
import { FONT_FAMILIES, Touchable, useColors } from "@potright/ui";
import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";

import { getBalanceColor } from "../../components/balance-text";
import { WarningIcon } from "../../components/warning-icon";
import { useFormats } from "../../lib/formats";
import { getGamePath } from "../../lib/navigation";
import { describeBalance } from "../standings/describe-balance";
import { PinnedCell } from "./pinned-cell";
import { TABLE_MAX_FONT_SCALE, type TableLayout, tableStyles } from "./table-layout";

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  day: { fontFamily: FONT_FAMILIES.strong, fontSize: 13, lineHeight: 17 },
  year: { fontFamily: FONT_FAMILIES.body, fontSize: 12, lineHeight: 16 },
  yearLine: { alignItems: "center", flexDirection: "row", gap: 4 },
});

interface ScoreboardRowProps {
  groupId: string;
  layout: TableLayout;
  row: BalanceRow;
}

/** Uses React Native's Text: a screen holds hundreds of cells, and the kit's costs more to mount. */
export const ScoreboardRow = memo(function ScoreboardRow({
  groupId,
  layout,
  row,
}: ScoreboardRowProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const colors = useColors();
  const { game, totals, balances } = row;
  const cells = layout.columns.map((column, index) => ({
    column,
    balance: balances[index] ?? null,
  }));

  return (
    <Touchable
      // Without it, Android dims each child separately and the covered cells show through the date.
      needsOffscreenAlphaCompositing
      onPress={() => router.navigate(getGamePath(groupId, game.id))}
      style={[
        tableStyles.row,
        styles.row,
        {
          backgroundColor: colors.surface,
          borderBottomColor: colors.border,
          height: layout.rowHeight,
        },
      ]}
      testID="scoreboard-row"
    >
      <PinnedCell background={totals.hasError ? "warningTint" : "surface"} width={layout.dateWidth}>
        <Text
          maxFontSizeMultiplier={TABLE_MAX_FONT_SCALE}
          style={[styles.day, { color: colors.text }]}
        >
          {formats.formatDate(game.startedAt, t("standings.dayPattern"))}
        </Text>
        <View style={styles.yearLine}>
          <Text
            maxFontSizeMultiplier={TABLE_MAX_FONT_SCALE}
            style={[styles.year, { color: colors.textMuted }]}
          >
            {getStartYear(game.startedAt)}
          </Text>
          {totals.hasError && <WarningIcon />}
        </View>
      </PinnedCell>
      {cells.map(({ column, balance }) => (
        <Text
          aria-label={describeBalance(t, formats, column.party.name, balance)}
          key={column.party.id}
          maxFontSizeMultiplier={TABLE_MAX_FONT_SCALE}
          style={[
            tableStyles.cell,
            tableStyles.amount,
            {
              color: colors[balance === null ? "textMuted" : getBalanceColor(balance)],
              width: column.width,
            },
          ]}
        >
          {balance === null ? t("standings.noValue") : formats.formatAmount(balance)}
        </Text>
      ))}
    </Touchable>
  );
});
