import { createAmountFormat } from "@potright/domain";
import { describe, expect, test } from "vitest";

import { createI18n } from "../../lib/i18n";
import { computeYTicks, createXScale, formatYTicks, pickXTickIndexes } from "./chart-axes";

describe("y axis", () => {
  test("ticks are round and cover the values", () => {
    expect(computeYTicks(-4730, 11_210)).toEqual([-5000, 0, 5000, 10_000, 15_000]);
  });

  test.each([
    [900, 1000],
    [-1000, -900],
  ])("ticks for %i to %i include 0", (minValue, maxValue) => {
    expect(computeYTicks(minValue, maxValue).map(Math.abs)).toContain(0);
  });

  test("a chart of zeros still has a range of whole cents", () => {
    expect(computeYTicks(0, 0)).toEqual([0, 20, 40, 60, 80, 100]);
  });

  test.each([
    [
      [-500_000, 0, 500_000],
      ["−5k", "0", "5k"],
    ],
    [
      [0, 200_000_000],
      ["0", "2M"],
    ],
    [
      [0, 50_000, 100_000],
      ["0", "500", "1,000"],
    ],
  ])("labels of %j are abbreviated only without rounding", (yTicks, expected) => {
    expect(formatYTicks(createI18n().t, createAmountFormat("en-US", ","), yTicks)).toEqual(
      expected,
    );
  });
});

describe.each([1, 2, 3, 7, 20, 127, 5000])("x axis with %i points", (pointCount) => {
  const chartWidth = 288;
  const labelWidth = 76;
  const scale = createXScale(pointCount, 24, 280);
  const tickXs = pickXTickIndexes(scale, labelWidth, chartWidth).map(scale.getX);

  test("labels overlap neither each other nor the edges", () => {
    const centers = [-labelWidth / 2, ...tickXs, chartWidth + labelWidth / 2];
    const distances = centers.slice(1).map((x, index) => x - centers[index]);
    expect(Math.min(...distances)).toBeGreaterThanOrEqual(labelWidth);
  });

  test("a position outside the plot selects the nearest end", () => {
    expect([-50, 999].map(scale.getNearestIndex)).toEqual([0, pointCount - 1]);
  });
});
