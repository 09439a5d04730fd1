import fc from "fast-check";

import type { ClosedGame } from "../game/game";
import { LIMITS } from "../limits";

/** Builds a game with one entry per gain, in cents. A null gain is an absent player. */
export function buildGame(
  betPerPlayer: number,
  gains: (number | null)[],
  { rebuys = [], ...overrides } = {},
): ClosedGame {
  return {
    id: buildId(999),
    state: "closed",
    startedAt: "2027-01-08T20:00:00+01:00",
    durationMin: 180,
    guestCount: 0,
    gamesPlayed: 1,
    guestRebuy: 0,
    betPerPlayer,
    entries: gains.map((gain, index) => ({
      playerId: buildId(index),
      absent: gain === null,
      gain: gain ?? 0,
      rebuy: rebuys[index] ?? 0,
    })),
    ...overrides,
  };
}

export function buildId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`;
}

const amountArbitrary = fc.oneof(fc.nat(5), fc.nat(LIMITS.maxAmountCents));

export const gameArbitrary: fc.Arbitrary<ClosedGame> = fc
  .record({
    bet: amountArbitrary,
    gains: fc
      .array(fc.option(amountArbitrary), { minLength: 2, maxLength: 20 })
      .filter((gains) => gains.some((gain) => gain !== null)),
    rebuys: fc.array(amountArbitrary, { maxLength: 20 }),
    guestCount: fc.oneof(fc.constant(0), fc.nat(10)),
    guestRebuy: amountArbitrary,
  })
  .map(({ bet, gains, ...overrides }) => buildGame(bet, gains, overrides));
