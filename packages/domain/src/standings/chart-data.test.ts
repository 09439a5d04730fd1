import { expect, test } from "vitest";

import { buildGame } from "../test/game-builders";
import { buildTable } from "../test/table-builders";
import { CHART_TYPES, computeChartData, getDashIndexes } from "./chart-data";
import { filterByYear } from "./year-filter";

/** Builds a game in which the first player has `balance`, or is absent when it is null. */
function buildGameInYear(year, balance) {
  const gains = balance === null ? [null, 10] : [10 + balance, 10 - balance];
  return buildGame(10, gains, { startedAt: `${year}-06-01T20:00:00+02:00` });
}

const GAMES = [
  buildGameInYear(2025, -5),
  buildGameInYear(2026, null),
  buildGameInYear(2027, 2),
  buildGameInYear(2027, 3),
];

function getChartData(chartType, year = null) {
  return computeChartData(buildTable(filterByYear(GAMES, year)), chartType);
}

test("Evolution is each game's balance, with a gap for an absence", () => {
  expect(getChartData("evolution").series[0]).toEqual([-5, null, 2, 3]);
});

test("Cumulated is the running total, flat over an absence", () => {
  expect(getChartData("cumulated").series[0]).toEqual([-5, -5, -3, 0]);
});

test("Per year is each year's sum, with a gap for a year without attendance", () => {
  const { xValues, series } = getChartData("perYear");
  expect(xValues).toEqual(["2025", "2026", "2027"]);
  expect(series[0]).toEqual([-5, null, 5]);
});

test("the guests have the last series", () => {
  const table = buildTable([buildGame(10, [5, 5], { guestCount: 1 }), buildGame(10, [0, 20])]);
  expect(computeChartData(table, "cumulated").series.at(-1)).toEqual([10, 10]);
});

test("Cumulated restarts at 0 in a filtered year", () => {
  expect(getChartData("cumulated", 2027).series[0]).toEqual([2, 5]);
});

test("a single year has one point per series", () => {
  expect(getChartData("perYear", 2027).series).toEqual([[5], [-5]]);
});

test.each(CHART_TYPES)("%s has no data when the filter leaves one game", (chartType) => {
  expect(getChartData(chartType, 2025)).toBeNull();
});

test("lines of the same colour get different dash indexes", () => {
  expect(getDashIndexes(["#AA0000", "#00BB00", "#aa0000", "#AA0000"])).toEqual([0, 0, 1, 2]);
});
