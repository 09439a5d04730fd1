import { type ChartData, downsampleSeries, type SeriesPoint } from "@potright/domain";
import { extent } from "d3-array";
import { daysInYear, millisecondsInDay } from "date-fns/constants";
import type { TFunction } from "i18next";

import type { Formats } from "../../lib/formats";
import { estimateTextWidth } from "../standings/text-width";
import {
  computeYTicks,
  createXScale,
  formatYTicks,
  pickXTickIndexes,
  type XScale,
} from "./chart-axes";
import type { ChartLine } from "./chart-lines";

export const AXIS_LABEL_GAP = 8;

/** A line keeps one minimum and one maximum per this many points of width. */
const BUCKET_WIDTH = 4;
/** Points that are closer together than this get no dot, unless no line connects them. */
const MIN_DOT_DISTANCE = 16;
const WIDEST_DATE = "2000-05-28T20:00";

export interface ChartSize {
  width: number;
  height: number;
  fontSize: number;
}

export interface ChartGeometry extends ChartSize {
  plot: { left: number; top: number; bottom: number };
  xScale: XScale;
  getY: (value: number) => number;
  xTicks: { x: number; label: string }[];
  yTicks: { value: number; label: string | undefined }[];
  strokeWidth: number;
  paths: { line: ChartLine; strokePath: string; dotsPath: string }[];
}

function computeXTicks(
  t: TFunction,
  formats: Formats,
  { xUnit, xValues }: ChartData,
  xScale: XScale,
  { width, fontSize }: ChartSize,
) {
  const spanMs = Date.parse(xValues.at(-1) ?? "") - Date.parse(xValues[0] ?? "");
  const isWithinOneYear = spanMs < daysInYear * millisecondsInDay;
  const datePattern = t(isWithinOneYear ? "standings.dayPattern" : "standings.charts.monthPattern");
  const formatLabel = (xValue = "") =>
    xUnit === "year" ? xValue : formats.formatDate(xValue, datePattern);
  const widestLabel = formatLabel(xUnit === "year" ? xValues[0] : WIDEST_DATE);
  const labelWidth = estimateTextWidth(widestLabel, fontSize) + 2 * AXIS_LABEL_GAP;
  return pickXTickIndexes(xScale, labelWidth, width)
    .map((index) => ({ x: xScale.getX(index), label: formatLabel(xValues[index]) }))
    .filter((tick, index, xTicks) => tick.label !== xTicks[index - 1]?.label);
}

function formatCirclePath(center: string, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${center}m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

export function computeChartGeometry(
  t: TFunction,
  formats: Formats,
  data: ChartData,
  lines: readonly ChartLine[],
  size: ChartSize,
): ChartGeometry {
  const { width, height, fontSize } = size;
  const bucketCount = Math.max(1, Math.floor(width / BUCKET_WIDTH));
  const sampledLines = lines.map((line) => ({
    line,
    segments: downsampleSeries(line.series, bucketCount),
  }));

  const points = sampledLines.flatMap(({ segments }) => segments.flat());
  const [minValue = 0, maxValue = 0] = extent(points, (point) => point.value);
  const yValues = computeYTicks(minValue, maxValue);
  const yLabels = formatYTicks(t, formats, yValues);
  const [minY = 0, maxY = 0] = extent(yValues);

  const plot = {
    left: Math.max(...yLabels.map((label) => estimateTextWidth(label, fontSize))) + AXIS_LABEL_GAP,
    top: fontSize,
    bottom: height - 1.5 * fontSize - AXIS_LABEL_GAP,
  };
  const xScale = createXScale(data.xValues.length, plot.left, width - AXIS_LABEL_GAP);
  const getY = (value: number) =>
    plot.bottom - ((value - minY) / (maxY - minY)) * (plot.bottom - plot.top);
  const formatPoint = ({ index, value }: SeriesPoint) =>
    `${xScale.getX(index).toFixed(1)} ${getY(value).toFixed(1)}`;

  const isSparse = xScale.step >= MIN_DOT_DISTANCE;
  const dotRadius = isSparse ? 3 : 1.75;
  const paths = sampledLines.map(({ line, segments }) => ({
    line,
    strokePath: segments.map((segment) => `M${segment.map(formatPoint).join("L")}`).join(""),
    dotsPath: segments
      .filter((segment) => isSparse || segment.length === 1)
      .flat()
      .map((point) => formatCirclePath(formatPoint(point), dotRadius))
      .join(""),
  }));

  return {
    ...size,
    plot,
    xScale,
    getY,
    xTicks: computeXTicks(t, formats, data, xScale, size),
    yTicks: yValues.map((value, index) => ({ value, label: yLabels[index] })),
    strokeWidth: isSparse ? 2 : 1.5,
    paths,
  };
}
