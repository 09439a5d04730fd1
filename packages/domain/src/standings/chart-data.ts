import { getStartYear } from "../game/start-time";
import { type Cents, toCents } from "../money/cents";
import {
  type BalanceRow,
  type BalanceTable,
  getColumnBalances,
  type Series,
} from "./balance-table";
import { listYears } from "./year-filter";

export const CHART_TYPES = ["evolution", "cumulated", "perYear"] as const;
export type ChartType = (typeof CHART_TYPES)[number];

const MIN_CHART_ENTRY_COUNT = 2;

export interface ChartData {
  xUnit: "game" | "year";
  /** Oldest first: each game's `startedAt`, or each year. */
  xValues: string[];
  /** In the order of the table's `partyIds`. A null value is a gap in the line. */
  series: Series[];
}

function computeRunningTotals(rows: BalanceRow[], columnIndex: number): Series {
  let total = 0;
  return rows.map((row) => {
    total += row.balances[columnIndex] ?? 0;
    return toCents(total);
  });
}

function computeYearlySums({ partyIds, rows }: BalanceTable): ChartData {
  const years = listYears(rows.map((row) => row.game)).reverse();
  const series = partyIds.map(() => years.map((): Cents | null => null));
  for (const { game, balances } of rows) {
    const yearIndex = years.indexOf(getStartYear(game.startedAt));
    series.forEach((sums, columnIndex) => {
      const balance = balances[columnIndex] ?? null;
      if (balance !== null) sums[yearIndex] = toCents((sums[yearIndex] ?? 0) + balance);
    });
  }
  return { xUnit: "year", xValues: years.map(String), series };
}

/** Returns null when `table` has too few rows for a chart. */
export function computeChartData(table: BalanceTable, chartType: ChartType): ChartData | null {
  if (table.rows.length < MIN_CHART_ENTRY_COUNT) return null;
  if (chartType === "perYear") return computeYearlySums(table);

  const rowsOldestFirst = table.rows.slice().reverse();
  const computeSeries = chartType === "evolution" ? getColumnBalances : computeRunningTotals;
  return {
    xUnit: "game",
    xValues: rowsOldestFirst.map((row) => row.game.startedAt),
    series: table.partyIds.map((_, columnIndex) => computeSeries(rowsOldestFirst, columnIndex)),
  };
}

/** For each colour, the number of earlier lines that have it too. 0 is a solid line. */
export function getDashIndexes(colors: readonly string[]): number[] {
  const keys = colors.map((color) => color.toUpperCase());
  return keys.map((key, index) => keys.slice(0, index).filter((other) => other === key).length);
}
