import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { computeGameResult, GUESTS_ID } from "../game/game-result";
import { LIMITS } from "../limits";
import { buildGame, buildId, gameArbitrary } from "../test/game-builders";
import { buildTable } from "../test/table-builders";
import { computeGroupStats, computeImbalance, computePartyStats, rankByTotal } from "./stats";

const getGroupStats = (...games) => computeGroupStats(buildTable(games));
const getPartyStats = (...games) => computePartyStats(buildTable(games));
const getRanks = (...games) =>
  rankByTotal(getPartyStats(...games)).map(({ partyId, rank }) => [partyId, rank]);

describe("group stats", () => {
  test("games are the sum of games played, counted apart from entries", () => {
    const stats = getGroupStats(buildGame(5, [5, 5], { gamesPlayed: 3 }), buildGame(5, [5, 5]));
    expect(stats).toMatchObject({ gameCount: 4, entryCount: 2 });
  });

  test("average guests is per entry", () => {
    const stats = getGroupStats(
      buildGame(5, [5, 5], { gamesPlayed: 9, guestCount: 3 }),
      buildGame(5, [5, 5]),
    );
    expect(stats.averageGuestCount).toBe(1.5);
  });

  test("total bet is the sum of the pots, with guests and rebuys", () => {
    const stats = getGroupStats(
      buildGame(10, [10, null], { guestCount: 2, gamesPlayed: 4 }),
      buildGame(5, [0, 17], { rebuys: [7] }),
    );
    expect(stats.totalBet).toBe(30 + 17);
  });

  test("every figure is 0 without games", () => {
    expect(getGroupStats()).toEqual({
      gameCount: 0,
      entryCount: 0,
      totalBet: 0,
      averageGuestCount: 0,
    });
  });

  test("total bet is exact for a full group with the largest amounts", () => {
    const amount = LIMITS.maxAmountCents;
    const amounts = Array.from({ length: LIMITS.maxPlayerCount }, () => amount);
    const game = buildGame(amount, amounts, {
      rebuys: amounts,
      guestCount: 10,
      guestRebuy: amount,
    });
    const table = buildTable(Array.from({ length: LIMITS.gamesPerGroup }, () => game));
    expect(computeGroupStats(table).totalBet).toBe(509_999_999_490_000);
  });
});

describe("party stats", () => {
  const games = [
    buildGame(100, [200, 0], { gamesPlayed: 3 }),
    buildGame(100, [60, 140]),
    buildGame(100, [null, 100], { gamesPlayed: 2 }),
  ];

  test("games attended are the sum of games played in the entries attended", () => {
    expect(getPartyStats(...games)[0]).toMatchObject({ gameCount: 4, entryCount: 2 });
  });

  test("wins, best and worst are per entry", () => {
    expect(getPartyStats(...games)[0]).toMatchObject({ winCount: 1, best: 100, worst: -40 });
  });

  test("the average is per entry attended", () => {
    expect(getPartyStats(...games)[0]).toMatchObject({ total: 60, average: 30 });
  });

  test("opposite totals have opposite averages after rounding", () => {
    const stats = getPartyStats(buildGame(5, [8, 2]), buildGame(5, [5, 5]));
    expect(stats.map(({ average }) => average)).toEqual([2, -2]);
  });

  test("an absence is not the best result of a player who only lost", () => {
    expect(getPartyStats(buildGame(5, [0, 10]), buildGame(5, [null, 5]))[0].best).toBe(-5);
  });

  test("a player who never attended has no average, best or worst", () => {
    expect(getPartyStats(buildGame(5, [null, 5]))[0]).toMatchObject({
      total: 0,
      average: null,
      best: null,
      worst: null,
    });
  });

  test("exactly the players at rank 1 get a win", () => {
    const property = fc.property(gameArbitrary, (game) => {
      const expected = computeGameResult(game).entries.map(({ rank }) => (rank === 1 ? 1 : 0));
      const playerStats = getPartyStats(game).filter(({ partyId }) => partyId !== GUESTS_ID);
      expect(playerStats.map(({ winCount }) => winCount)).toEqual(expected);
    });
    fc.assert(property, { seed: 1 });
  });

  test("the best regular gets the win when the guests are ahead", () => {
    const stats = getPartyStats(buildGame(10, [5, 0], { guestCount: 1 }));
    expect(stats.map(({ winCount }) => winCount)).toEqual([1, 0, null]);
  });

  test("a flagged game counts towards the totals", () => {
    expect(getPartyStats(buildGame(5, [10, 7, 8])).map(({ total }) => total)).toEqual([5, 2, 3]);
  });
});

describe("imbalance", () => {
  test("is the net amount by which flagged games are off", () => {
    expect(computeImbalance(getPartyStats(buildGame(5, [10, 7, 8]), buildGame(5, [0, 7, 5])))).toBe(
      10 - 3,
    );
  });

  test("is 0 for any game that is not flagged", () => {
    const validGames = gameArbitrary.filter((game) => !computeGameResult(game).hasError);
    const property = fc.property(validGames, (game) => {
      expect(computeImbalance(getPartyStats(game))).toBe(0);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe("standings", () => {
  test("are ordered by total, and ties share a rank", () => {
    expect(getRanks(buildGame(4, [0, 6, 6]))).toEqual([
      [buildId(1), 1],
      [buildId(2), 1],
      [buildId(0), 3],
    ]);
  });

  test("end with the players who never attended and the guests, unranked", () => {
    expect(getRanks(buildGame(5, [null, 0], { guestCount: 1 }))).toEqual([
      [buildId(1), 1],
      [buildId(0), null],
      [GUESTS_ID, null],
    ]);
  });
});
