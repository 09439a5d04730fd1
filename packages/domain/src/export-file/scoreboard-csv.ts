import Papa from "papaparse";

import type { ClosedGame } from "../game/game";
import { sortNewestFirst } from "../game/game-history";
import { computeBalance, computeGameTotals } from "../game/game-result";
import { getWallClock } from "../game/start-time";
import type { Player } from "../group/group";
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
  getAmount: (game: ClosedGame) => number | null;
}

function createPlayerColumn({ id, name }: Player): AmountColumn {
  return {
    label: name.replace(DELIMITER_BEFORE_FORMULA, (delimiter) => `${delimiter}'`),
    getAmount: (game) => {
      const entry = game.entries.find(({ playerId }) => playerId === id);
      return entry && !entry.absent ? computeBalance(game, entry) : null;
    },
  };
}

function createGameColumns(labels: CsvOptions["labels"]): AmountColumn[] {
  return [
    { label: labels.guests, getAmount: (game) => computeGameTotals(game).guestBalance },
    { label: labels.pot, getAmount: (game) => computeGameTotals(game).pot },
    { label: labels.rebuys, getAmount: (game) => computeGameTotals(game).rebuyTotal || null },
    {
      label: labels.offBy,
      getAmount: (game) => {
        const { hasError, remainder } = computeGameTotals(game);
        return hasError ? 0 - remainder : null;
      },
    },
  ];
}

function formatCell(cents: number | null, decimalMark: string): string {
  if (cents === null) return "";
  return toDecimal(cents)
    .toFixed(cents % 100 === 0 ? 0 : 2)
    .replace(".", decimalMark);
}

/** Resolves to a row of balances per game, oldest first, and a row of totals. */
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

  const nonEmptyGameColumns = createGameColumns(labels).filter(({ getAmount }) =>
    closedGames.some((game) => getAmount(game) !== null),
  );
  const columns = [...players.map(createPlayerColumn), ...nonEmptyGameColumns];

  const rows: string[][] = [];
  let totals = columns.map(() => 0);
  for (const [index, game] of sortNewestFirst(closedGames).reverse().entries()) {
    if (isReportDue(index)) await reportProgress?.(index / closedGames.length);
    const amounts = columns.map(({ getAmount }) => getAmount(game));
    totals = totals.map((total, columnIndex) => total + (amounts[columnIndex] ?? 0));
    const date = getWallClock(game.startedAt).replace("T", " ");
    rows.push([date, ...amounts.map((amount) => formatCell(amount, decimalMark))]);
  }
  rows.push([labels.total, ...totals.map((total) => formatCell(total, decimalMark))]);

  // Only the header holds user input. Escaping the other rows would turn "-5" into text.
  const header = [labels.date, ...columns.map(({ label }) => label)];
  const headerText = Papa.unparse([header], { delimiter, escapeFormulae: NON_TEXT_NAME });
  return `${BYTE_ORDER_MARK}${headerText}\r\n${Papa.unparse(rows, { delimiter })}\r\n`;
}
