import { type AmountFormat, toCents } from "@potright/domain";
import { nice, range, ticks } from "d3-array";
import type { TFunction } from "i18next";

const Y_TICK_COUNT = 5;
/** In cents. Keeps every tick a whole number of cents, and gives an all-zero chart a height. */
const MIN_Y_SPAN = 100;
const CENTS_PER_UNIT = 100;

// Hermes on iOS has no compact notation in Intl.NumberFormat.
const MAGNITUDES = [
  { key: "billions", divisor: 1e9 },
  { key: "millions", divisor: 1e6 },
  { key: "thousands", divisor: 1e3 },
] as const;

/** Round, ascending values in cents that cover 0, `minValue` and `maxValue`. */
export function computeYTicks(minValue: number, maxValue: number): number[] {
  const start = Math.min(minValue, 0);
  const stop = Math.max(maxValue, 0, start + MIN_Y_SPAN);
  return ticks(...nice(start, stop, Y_TICK_COUNT), Y_TICK_COUNT);
}

/** Abbreviates by the largest magnitude that divides every tick, so no label is rounded. */
export function formatYTicks(
  t: TFunction,
  { formatAmount }: AmountFormat,
  yTicks: readonly number[],
): string[] {
  const magnitude = MAGNITUDES.find(({ divisor }) =>
    yTicks.every((tick) => tick % (divisor * CENTS_PER_UNIT) === 0),
  );
  return yTicks.map((tick) => {
    if (!magnitude || tick === 0) return formatAmount(toCents(tick));
    const amount = formatAmount(toCents(tick / magnitude.divisor));
    return t(`standings.charts.${magnitude.key}`, { amount });
  });
}

export interface XScale {
  pointCount: number;
  /** The distance between two adjacent points. */
  step: number;
  getX: (index: number) => number;
  getNearestIndex: (x: number) => number;
}

/** Divides the range from `left` to `right` into one band per point, with the point at its centre. */
export function createXScale(pointCount: number, left: number, right: number): XScale {
  const step = (right - left) / pointCount;
  return {
    pointCount,
    step,
    getX: (index) => left + (index + 0.5) * step,
    getNearestIndex: (x) => Math.min(Math.max(Math.floor((x - left) / step), 0), pointCount - 1),
  };
}

/** Evenly spaced indexes whose centred labels neither overlap nor leave the chart. */
export function pickXTickIndexes(scale: XScale, labelWidth: number, chartWidth: number): number[] {
  const getFractionalIndex = (x: number) => (x - scale.getX(0)) / scale.step;
  const firstIndex = Math.max(Math.ceil(getFractionalIndex(labelWidth / 2)), 0);
  const lastIndex = Math.min(
    Math.floor(getFractionalIndex(chartWidth - labelWidth / 2)),
    scale.pointCount - 1,
  );
  const indexSpan = lastIndex - firstIndex;
  const intervalCount = Math.floor(indexSpan / Math.ceil(labelWidth / scale.step));
  if (intervalCount < 1) return [lastIndex];
  const interval = Math.floor(indexSpan / intervalCount);
  return range(lastIndex - intervalCount * interval, lastIndex + 1, interval);
}
