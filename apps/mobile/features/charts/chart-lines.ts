import { getDashIndexes, type Player, type Series } from "@potright/domain";

/** SVG dash arrays. The first line of each colour is solid. */
const DASH_PATTERNS = [undefined, "6 4", "2 3", "8 3 2 3", "12 4"];

export interface ChartLine {
  party: Player;
  series: Series;
  dashPattern: string | undefined;
}

/** `parties` and `series` must be in the same order. */
export function buildChartLines(
  parties: readonly Player[],
  series: readonly Series[],
): ChartLine[] {
  const dashPatterns = getDashIndexes(parties.map((party) => party.color)).map(
    (dashIndex) => DASH_PATTERNS[dashIndex % DASH_PATTERNS.length],
  );
  return parties.map((party, index) => ({
    party,
    series: series[index] ?? [],
    dashPattern: dashPatterns[index],
  }));
}
