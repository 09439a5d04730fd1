import { type AmountFormat, type Cents, type Player, type Series } from "@potright/domain";
import { FONT_FAMILIES, MIN_TOUCH_SIZE, SCREEN_PADDING } from "@potright/ui";
import { StyleSheet, type ViewStyle } from "react-native";

import { estimateAmountsWidth, estimateTextWidth } from "../standings/text-width";

/** Above this scale, the pinned cells would leave no room for the balances. */
export const TABLE_MAX_FONT_SCALE = 2;
export const NAME_FONT_SIZE = 12;

const AMOUNT_FONT_SIZE = 14;
const CELL_PADDING = 6;
const ROW_END_PADDING = SCREEN_PADDING - CELL_PADDING;
const ROW_HEIGHT = 48;
const DATE_TEXT_WIDTH = 58;
const MIN_TEXT_WIDTH = 40;
const MAX_NAME_WIDTH = 84;

export interface TableColumn {
  party: Player;
  total: Cents;
  /** The minimum width. Columns grow equally to fill a wider viewport. */
  widthStyle: Pick<ViewStyle, "width">;
}

export interface TableLayout {
  columns: TableColumn[];
  dateWidth: number;
  rowHeight: number;
  minWidth: number;
}

export const tableStyles = StyleSheet.create({
  row: { flexDirection: "row", paddingRight: ROW_END_PADDING },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING },
  pinnedCell: {
    borderRightWidth: 1,
    justifyContent: "center",
    paddingLeft: SCREEN_PADDING,
    zIndex: 1,
  },
  amount: {
    alignSelf: "center",
    fontFamily: FONT_FAMILIES.strong,
    fontSize: AMOUNT_FONT_SIZE,
    fontVariant: ["tabular-nums"],
    textAlign: "right",
  },
});

export function computeTableLayout(
  parties: readonly { party: Player; total: Cents; balances: Series }[],
  format: AmountFormat,
  systemFontScale: number,
): TableLayout {
  const fontScale = Math.min(systemFontScale, TABLE_MAX_FONT_SCALE);
  const columns = parties.map(({ party, total, balances }) => {
    const textWidth = Math.max(
      MIN_TEXT_WIDTH,
      Math.min(estimateTextWidth(party.name, NAME_FONT_SIZE), MAX_NAME_WIDTH),
      estimateAmountsWidth(format, balances, AMOUNT_FONT_SIZE),
      estimateTextWidth(format.formatAmount(total), AMOUNT_FONT_SIZE),
    );
    const width = Math.ceil(textWidth * fontScale) + 2 * CELL_PADDING;
    return { party, total, widthStyle: { width } };
  });
  const dateWidth = SCREEN_PADDING + Math.ceil(DATE_TEXT_WIDTH * fontScale);
  const columnsWidth = columns.reduce((sum, { widthStyle }) => sum + widthStyle.width, 0);
  return {
    columns,
    dateWidth,
    rowHeight: Math.max(MIN_TOUCH_SIZE, Math.ceil(ROW_HEIGHT * fontScale)),
    minWidth: dateWidth + columnsWidth + ROW_END_PADDING,
  };
}
