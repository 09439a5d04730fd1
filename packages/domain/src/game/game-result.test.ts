import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { buildGame, buildId, gameArbitrary } from "../test/game-builders";
import { computeGameResult, getWinners, GUESTS_ID } from "./game-result";

const getBalances = (game) => computeGameResult(game).entries.map((entry) => entry.balance);
const getRanks = (game) => computeGameResult(game).entries.map((entry) => entry.rank);
const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

test("a balance is the gain minus the bet", () => {
  expect(getBalances(buildGame(500, [0, 700, 800]))).toEqual([-500, 200, 300]);
});

test.each([
  { gains: [410, 1020, 70], guestCount: 0, remainder: 0, hasError: false },
  { gains: [1000, 700, 800], guestCount: 0, remainder: -1000, hasError: true },
  { gains: [0, 700, 0], guestCount: 0, remainder: 800, hasError: true },
  { gains: [0, 700, 0], guestCount: 1, remainder: 1300, hasError: false },
  { gains: [2100, 0, 0], guestCount: 1, remainder: -100, hasError: true },
])(
  "a remainder of $remainder with $guestCount guests gives hasError $hasError",
  ({ gains, guestCount, ...expected }) => {
    expect(computeGameResult(buildGame(500, gains, { guestCount }))).toMatchObject(expected);
  },
);

test("the guests' balance is the remainder minus their bets", () => {
  expect(computeGameResult(buildGame(1000, [1500, 500], { guestCount: 1 }))).toMatchObject({
    remainder: 1000,
    guestBalance: 0,
  });
});

test("an absent player's gain and rebuy are ignored", () => {
  const game = buildGame(500, [1000, 0, 900], { rebuys: [0, 0, 300] });
  game.entries[2].absent = true;
  expect(computeGameResult(game)).toMatchObject({
    pot: 1000,
    remainder: 0,
    entries: [{}, {}, { balance: 0, rank: null }],
  });
});

test("the guests' rebuy is ignored without guests", () => {
  expect(computeGameResult(buildGame(500, [1000, 0], { guestRebuy: 700 })).pot).toBe(1000);
});

test("ties rank 1, 1, 3", () => {
  expect(getRanks(buildGame(500, [700, 700, 100]))).toEqual([1, 1, 3]);
});

test("a rebuy lowers only its own player's balance", () => {
  expect(getBalances(buildGame(2000, [8000, 0], { rebuys: [0, 4000] }))).toEqual([6000, -6000]);
});

test("ranks follow the balance, not the gain", () => {
  expect(getRanks(buildGame(2000, [3000, 5000], { rebuys: [0, 4000] }))).toEqual([1, 2]);
});

test.each([
  {
    name: "every player at rank 1",
    gains: [700, 700, 100],
    guestCount: 0,
    expected: [buildId(0), buildId(1)],
  },
  {
    name: "the guests when no player is ahead",
    gains: [500, 0],
    guestCount: 1,
    expected: [GUESTS_ID],
  },
  {
    name: "a player who is ahead by less than the guests",
    gains: [600, 0],
    guestCount: 1,
    expected: [buildId(0)],
  },
])("the winner is $name", ({ gains, guestCount, expected }) => {
  expect(getWinners(computeGameResult(buildGame(500, gains, { guestCount }))).partyIds).toEqual(
    expected,
  );
});

describe("for any game", () => {
  const checkProperty = (checkGame) =>
    fc.assert(fc.property(gameArbitrary, checkGame), { seed: 1, numRuns: 300 });

  test("the balances of an unflagged game sum to 0", () => {
    checkProperty((game) => {
      const { remainder, hasError } = computeGameResult(game);
      const presentEntry = game.entries.find((entry) => !entry.absent);
      if (hasError) presentEntry[remainder > 0 ? "gain" : "rebuy"] += Math.abs(remainder);

      const result = computeGameResult(game);
      expect(result.hasError).toBe(false);
      expect(sumValues([...getBalances(game), result.guestBalance ?? 0])).toBe(0);
    });
  });

  test("gamesPlayed does not change the result", () => {
    checkProperty((game) => {
      expect(computeGameResult({ ...game, gamesPlayed: 99 })).toEqual(computeGameResult(game));
    });
  });

  test("without rebuys every figure follows from the bet and the gains alone", () => {
    checkProperty(({ betPerPlayer: bet, guestCount, entries }) => {
      const gains = entries.map((entry) => (entry.absent ? null : entry.gain));
      const presentGains = gains
        .filter((gain) => gain !== null)
        .sort((left, right) => right - left);
      const pot = bet * (presentGains.length + guestCount);
      const remainder = pot - sumValues(presentGains);
      expect(computeGameResult(buildGame(bet, gains, { guestCount }))).toMatchObject({
        pot,
        remainder,
        hasError: remainder < 0 || (guestCount === 0 && remainder !== 0),
        guestBalance: guestCount > 0 ? remainder - bet * guestCount : null,
        entries: gains.map((gain) =>
          gain === null
            ? { rank: null }
            : { balance: gain - bet, rank: presentGains.indexOf(gain) + 1 },
        ),
      });
    });
  });
});
