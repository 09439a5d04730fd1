import { FONT_FAMILIES, PlayerChip, useColors } from "@potright/ui";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";

import { getBalanceColor } from "../../components/balance-text";
import { useFormats } from "../../lib/formats";
import { PinnedCell } from "./pinned-cell";
import {
  NAME_FONT_SIZE,
  TABLE_MAX_FONT_SCALE,
  type TableLayout,
  tableStyles,
} from "./table-layout";

const styles = StyleSheet.create({
  namesRow: { borderBottomWidth: 1 },
  nameCell: { alignItems: "flex-end", gap: 4, paddingBottom: 8, paddingTop: 4 },
  name: {
    fontFamily: FONT_FAMILIES.strong,
    fontSize: NAME_FONT_SIZE,
    lineHeight: 16,
    textAlign: "right",
  },
  dateTitle: { marginBottom: 8, marginTop: "auto", textAlign: "left" },
  totalsRow: { borderTopWidth: 1 },
  totalsTitle: { fontFamily: FONT_FAMILIES.heading, fontSize: 14 },
  totalCell: { justifyContent: "center" },
  total: { alignSelf: "stretch", fontFamily: FONT_FAMILIES.heading },
});

export function NamesRow({ layout }: { layout: TableLayout }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    // Every balance and total names its player, so screen readers skip this row.
    <View
      aria-hidden
      style={[
        tableStyles.row,
        styles.namesRow,
        { backgroundColor: colors.background, borderBottomColor: colors.border },
      ]}
    >
      <PinnedCell background="background" width={layout.dateWidth}>
        <Text
          maxFontSizeMultiplier={TABLE_MAX_FONT_SCALE}
          style={[styles.name, styles.dateTitle, { color: colors.textMuted }]}
        >
          {t("standings.scoreboard.date")}
        </Text>
      </PinnedCell>
      {layout.columns.map(({ party, width }) => (
        <View key={party.id} style={[tableStyles.cell, styles.nameCell, { width }]}>
          <PlayerChip color={party.color} name={party.name} size={26} />
          <Text
            maxFontSizeMultiplier={TABLE_MAX_FONT_SCALE}
            numberOfLines={2}
            style={[styles.name, { color: colors.text }]}
          >
            {party.name}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function TotalsRow({ layout }: { layout: TableLayout }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormats();
  const colors = useColors();
  return (
    <View
      style={[
        tableStyles.row,
        styles.totalsRow,
        {
          backgroundColor: colors.surfaceMuted,
          borderTopColor: colors.border,
          height: layout.rowHeight,
        },
      ]}
    >
      <PinnedCell background="surfaceMuted" width={layout.dateWidth}>
        <Text
          aria-hidden
          maxFontSizeMultiplier={TABLE_MAX_FONT_SCALE}
          style={[styles.totalsTitle, { color: colors.text }]}
        >
          {t("standings.scoreboard.total")}
        </Text>
      </PinnedCell>
      {layout.columns.map(({ party, total, width }) => (
        <View
          accessible
          aria-label={t("standings.scoreboard.totalFor", {
            name: party.name,
            amount: formatAmount(total),
          })}
          key={party.id}
          role="group"
          style={[tableStyles.cell, styles.totalCell, { width }]}
        >
          <Text
            maxFontSizeMultiplier={TABLE_MAX_FONT_SCALE}
            style={[tableStyles.amount, styles.total, { color: colors[getBalanceColor(total)] }]}
          >
            {formatAmount(total)}
          </Text>
        </View>
      ))}
    </View>
  );
}
