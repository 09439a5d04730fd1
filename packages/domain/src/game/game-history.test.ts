import { expect, test } from "vitest";

import { buildGame } from "../test/game-builders";
import { getPrefilledBet, sortNewestFirst } from "./game-history";

test("the bet is prefilled from the game with the latest start instant", () => {
  const games = [
    buildGame(1000, [0, 0], { startedAt: "2028-01-01T02:00:00+01:00" }),
    buildGame(2000, [0, 0], { startedAt: "2027-12-31T21:00:00-08:00" }),
    buildGame(3000, [0, 0], { startedAt: "2027-06-01T20:00:00+02:00" }),
  ];
  expect(getPrefilledBet(sortNewestFirst(games))).toBe(2000);
});

test("the bet is prefilled with 0 before the first game", () => {
  expect(getPrefilledBet([])).toBe(0);
});
