import { type AmountFormat, type Cents, type Player, type Series } from "@potright/domain";
import { FONT_FAMILIES, MIN_TOUCH_SIZE, SCREEN_PADDING } from "@potright/ui";
import { StyleSheet } from "react-native";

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
/** How much of a column is past the right edge, at least, to show that the table scrolls. */
const SCROLL_HINT_WIDTH = 16;
/** Cells are right-aligned, so a column with less than this share in view looks empty. */
const MIN_VISIBLE_COLUMN_SHARE = 0.5;

interface TableColumn {
  party: Player;
  total: Cents;
  /** The minimum width. Columns grow equally to fill a wider viewport. */
  width: number;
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

interface ColumnContent {
  party: Player;
  total: Cents;
  balances: Series;
}

function estimateContentWidth({ party, total, balances }: ColumnContent, format: AmountFormat) {
  return Math.max(
    MIN_TEXT_WIDTH,
    Math.min(estimateTextWidth(party.name, NAME_FONT_SIZE), MAX_NAME_WIDTH),
    estimateAmountsWidth(format, balances, AMOUNT_FONT_SIZE),
    estimateTextWidth(format.formatAmount(total), AMOUNT_FONT_SIZE),
  );
}

function sumWidths(columns: readonly TableColumn[]): number {
  return columns.reduce((sum, { width }) => sum + width, 0);
}

/** The columns that start within `availableWidth`. */
function getVisibleColumns(columns: readonly TableColumn[], availableWidth: number): TableColumn[] {
  return columns.filter((_, index) => sumWidths(columns.slice(0, index)) < availableWidth);
}

/** Widens the columns of a table that overflows, so that the right edge cuts through some text. */
function addScrollHint(columns: TableColumn[], availableWidth: number): TableColumn[] {
  const leadingColumns = columns.filter(
    ({ width }, index) =>
      sumWidths(columns.slice(0, index)) + width * MIN_VISIBLE_COLUMN_SHARE < availableWidth,
  );
  if (leadingColumns.length === 0 || leadingColumns.length === columns.length) return columns;
  const missingWidth = availableWidth + SCROLL_HINT_WIDTH - sumWidths(leadingColumns);
  const extraWidth = Math.max(Math.ceil(missingWidth / leadingColumns.length), 0);
  return columns.map((column) =>
    leadingColumns.includes(column) ? { ...column, width: column.width + extraWidth } : column,
  );
}

/** `initial` has only the columns that are in view before any scrolling. */
export function computeTableLayouts(
  contents: readonly ColumnContent[],
  format: AmountFormat,
  viewport: { width: number; fontScale: number },
): { initial: TableLayout; complete: TableLayout } {
  const fontScale = Math.min(viewport.fontScale, TABLE_MAX_FONT_SCALE);
  const dateWidth = SCREEN_PADDING + Math.ceil(DATE_TEXT_WIDTH * fontScale);
  const availableWidth = viewport.width - dateWidth;
  const tightColumns = contents.map((content) => ({
    party: content.party,
    total: content.total,
    width: Math.ceil(estimateContentWidth(content, format) * fontScale) + 2 * CELL_PADDING,
  }));
  const allColumns = addScrollHint(tightColumns, availableWidth);
  const createLayout = (columns: TableColumn[]): TableLayout => ({
    columns,
    dateWidth,
    rowHeight: Math.max(MIN_TOUCH_SIZE, Math.ceil(ROW_HEIGHT * fontScale)),
    minWidth: dateWidth + sumWidths(columns) + ROW_END_PADDING,
  });
  return {
    initial: createLayout(getVisibleColumns(allColumns, availableWidth)),
    complete: createLayout(allColumns),
  };
}
