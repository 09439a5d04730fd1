import type { Cents } from "@potright/domain";
import { FONT_FAMILIES, MIN_TOUCH_SIZE, PlayerChip, Touchable, useColors } from "@potright/ui";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { getBalanceColor } from "../../components/balance-text";
import { useFormats } from "../../lib/formats";
import { describeBalance } from "../standings/describe-balance";
import type { ChartLine } from "./chart-lines";

const SWATCH_WIDTH = 24;
const ITEM_SPACING = 8;

export const LEGEND_NAME_FONT_SIZE = 13;
export const LEGEND_VALUE_FONT_SIZE = 15;
/** The part of an item's width that its texts cannot use. */
export const LEGEND_ITEM_INSET = SWATCH_WIDTH + 2 * ITEM_SPACING;

const styles = StyleSheet.create({
  item: {
    alignItems: "center",
    flexDirection: "row",
    gap: ITEM_SPACING,
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: ITEM_SPACING,
    paddingVertical: 5,
  },
  swatch: { gap: 3 },
  texts: { flex: 1 },
  name: {
    fontFamily: FONT_FAMILIES.body,
    fontSize: LEGEND_NAME_FONT_SIZE,
    lineHeight: 17,
    textAlign: "left",
  },
  hiddenName: { textDecorationLine: "line-through" },
  value: {
    fontFamily: FONT_FAMILIES.strong,
    fontSize: LEGEND_VALUE_FONT_SIZE,
    fontVariant: ["tabular-nums"],
    lineHeight: 19,
  },
});

const LineSwatch = memo(function LineSwatch({ line, color }: { line: ChartLine; color: string }) {
  return (
    <View aria-hidden style={styles.swatch}>
      <PlayerChip color={color} name={line.party.name} size={SWATCH_WIDTH} />
      <Svg height={2} width={SWATCH_WIDTH}>
        <Line
          stroke={color}
          strokeDasharray={line.dashPattern}
          strokeWidth={2}
          x2={SWATCH_WIDTH}
          y1={1}
          y2={1}
        />
      </Svg>
    </View>
  );
});

interface LegendItemProps {
  line: ChartLine;
  value: Cents | null;
  columnCount: number;
  isVisible: boolean;
  onToggle: () => void;
}

/** Uses React Native's Text, which is cheaper than the kit's to re-render on each cursor move. */
export function LegendItem({ line, value, columnCount, isVisible, onToggle }: LegendItemProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const colors = useColors();
  const valueColor = isVisible && value !== null ? getBalanceColor(value) : "textMuted";
  return (
    <Touchable
      aria-checked={isVisible}
      aria-label={describeBalance(t, formats, line.party.name, value)}
      onPress={onToggle}
      role="checkbox"
      style={[styles.item, { width: `${Math.floor(100 / columnCount)}%` }]}
    >
      <LineSwatch color={isVisible ? line.party.color : colors.border} line={line} />
      <View style={styles.texts}>
        <Text
          numberOfLines={1}
          style={[
            styles.name,
            !isVisible && styles.hiddenName,
            { color: isVisible ? colors.text : colors.textMuted },
          ]}
        >
          {line.party.name}
        </Text>
        <Text style={[styles.value, { color: colors[valueColor] }]}>
          {value === null ? t("standings.noValue") : formats.formatAmount(value)}
        </Text>
      </View>
    </Touchable>
  );
}
