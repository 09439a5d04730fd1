import type { Series } from "./balance-table";

export interface SeriesPoint {
  index: number;
  value: number;
}

/** The minimum and maximum from `startIndex` up to, but excluding, `endIndex`, in index order. */
function findExtremes(series: Series, startIndex: number, endIndex: number): SeriesPoint[] {
  let min: SeriesPoint | undefined;
  let max: SeriesPoint | undefined;
  for (let index = startIndex; index < endIndex; index += 1) {
    const value = series[index] ?? null;
    if (value === null) continue;
    if (!min || value < min.value) min = { index, value };
    if (!max || value > max.value) max = { index, value };
  }
  if (!min || !max) return [];
  if (min.index === max.index) return [min];
  return min.index < max.index ? [min, max] : [max, min];
}

/**
 * Reduces `series` to its end points and the extremes of at most `bucketCount` buckets between
 * them, so no peak is lost. Returns the line's segments: a bucket without values is a gap.
 */
export function downsampleSeries(series: Series, bucketCount: number): SeriesPoint[][] {
  const lastIndex = series.length - 1;
  const bucketSize = Math.ceil(series.length / bucketCount);
  const buckets = [findExtremes(series, 0, 1)];
  for (let startIndex = 1; startIndex < lastIndex; startIndex += bucketSize) {
    buckets.push(findExtremes(series, startIndex, Math.min(startIndex + bucketSize, lastIndex)));
  }
  if (lastIndex > 0) buckets.push(findExtremes(series, lastIndex, series.length));

  const segments: SeriesPoint[][] = [[]];
  for (const points of buckets) {
    if (points.length === 0) segments.push([]);
    else segments.at(-1)?.push(...points);
  }
  return segments.filter((segment) => segment.length > 0);
}
