import { expect, test } from "vitest";

import { buildGame } from "../test/game-builders";
import { filterByYear, listYears } from "./year-filter";

const buildGameAt = (startedAt) => buildGame(5, [5, 5], { startedAt });
const LOS_ANGELES_GAME = buildGameAt("2027-12-31T21:00:00-08:00");
const BERLIN_GAME = buildGameAt("2028-01-01T00:30:00+01:00");

test("a game belongs to the year of the location where it started", () => {
  expect(filterByYear([LOS_ANGELES_GAME, BERLIN_GAME], 2027)).toEqual([LOS_ANGELES_GAME]);
});

test("each year is listed once, latest first", () => {
  expect(listYears([LOS_ANGELES_GAME, BERLIN_GAME, LOS_ANGELES_GAME])).toEqual([2028, 2027]);
});
