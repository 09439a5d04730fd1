import Papa from "papaparse";

import type { ClosedGame } from "../game/game";
import { getWallClock } from "../game/start-time";
import type { Player } from "../group/group";
import { type BalanceRow, type BalanceTable, buildBalanceTable } from "../standings/balance-table";
import { toDecimal } from "./file-schema";
import { isReportDue, type ReportProgress } from "./progress";

/** Without it Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";
/** These regions have a decimal point, yet separate lists with a semicolon. */
const SEMICOLON_REGION_CODES = ["CH", "LI"];
/** A name that a spreadsheet would evaluate as a formula, or convert to a number or a date. */
const NON_TEXT_NAME = /^[=+\-@＝＋－＠]|^[\d\s.,/:%-]+$/;
/** A spreadsheet with the other delimiter would start a new cell, and a formula, inside the name. */
const DELIMITER_BEFORE_FORMULA = /[,;](?=[\s"]*[=+\-@])/g;

export interface CsvOptions {
  labels: Record<"date" | "guests" | "pot" | "rebuys" | "offBy" | "total", string>;
  locale: { decimalSeparator: string | null; regionCode: string | null };
}

interface AmountColumn {
  label: string;
  /** In cents. Null is an empty cell. */
  getAmount: (row: BalanceRow) => number | null;
}

function listColumns(
  players: readonly Player[],
  table: BalanceTable,
  labels: CsvOptions["labels"],
): AmountColumn[] {
  const partyColumns = table.partyIds.map((_partyId, index): AmountColumn => ({
    label: players[index]?.name ?? labels.guests,
    getAmount: ({ balances }) => balances[index] ?? null,
  }));
  const gameColumns: AmountColumn[] = [
    { label: labels.pot, getAmount: ({ totals }) => totals.pot },
    { label: labels.rebuys, getAmount: ({ totals }) => totals.rebuyTotal || null },
    {
      label: labels.offBy,
      getAmount: ({ totals }) => (totals.hasError ? 0 - totals.remainder : null),
    },
  ];
  const hasAmounts = ({ getAmount }: AmountColumn) =>
    table.rows.some((row) => getAmount(row) !== null);
  return [...partyColumns, ...gameColumns.filter(hasAmounts)];
}

function formatCell(cents: number | null, decimalMark: string): string {
  if (cents === null) return "";
  return toDecimal(cents)
    .toFixed(cents % 100 === 0 ? 0 : 2)
    .replace(".", decimalMark);
}

/** Resolves to a row per game, oldest first, and a row of totals. `closedGames` is newest first. */
export async function writeScoreboardCsv(
  { players, closedGames }: { players: readonly Player[]; closedGames: readonly ClosedGame[] },
  { labels, locale }: CsvOptions,
  reportProgress?: ReportProgress,
): Promise<string> {
  await reportProgress?.(0);
  const decimalMark = locale.decimalSeparator === "," ? "," : ".";
  const usesSemicolon =
    decimalMark === "," || SEMICOLON_REGION_CODES.includes(locale.regionCode ?? "");
  const delimiter = usesSemicolon ? ";" : ",";

  const table = buildBalanceTable(players, closedGames);
  const columns = listColumns(players, table, labels);

  const rows: string[][] = [];
  let totals = columns.map(() => 0);
  for (const [index, row] of [...table.rows].reverse().entries()) {
    if (isReportDue(index)) await reportProgress?.(index / closedGames.length);
    const amounts = columns.map(({ getAmount }) => getAmount(row));
    totals = totals.map((total, columnIndex) => total + (amounts[columnIndex] ?? 0));
    const date = getWallClock(row.game.startedAt).replace("T", " ");
    rows.push([date, ...amounts.map((amount) => formatCell(amount, decimalMark))]);
  }
  rows.push([labels.total, ...totals.map((total) => formatCell(total, decimalMark))]);

  // Only the header holds user input. Escaping the other rows would turn "-5" into text.
  const header = [
    labels.date,
    ...columns.map(({ label }) => label.replace(DELIMITER_BEFORE_FORMULA, (match) => `${match}'`)),
  ];
  const headerText = Papa.unparse([header], { delimiter, escapeFormulae: NON_TEXT_NAME });
  return `${BYTE_ORDER_MARK}${headerText}\r\n${Papa.unparse(rows, { delimiter })}\r\n`;
}
