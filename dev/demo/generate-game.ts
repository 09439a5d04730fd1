import {
  type ClosedGame,
  computeGameTotals,
  type GameEntry,
  normalizeClosedGame,
  type Player,
  toCents,
  ZERO_CENTS,
} from "@potright/domain";

import type { SeededRandom } from "./seeded-random";

const USUAL_BET_CENTS = 2000;
const HIGH_BET_CENTS = 3000;
const MIN_PRESENT_COUNT = 4;
const ABSENCE_PROBABILITY = 0.15;
const GUEST_PROBABILITY = 0.22;
const REBUY_GAME_PROBABILITY = 0.35;
const REBUY_PROBABILITY = 0.3;
const ZERO_GAIN_PROBABILITY = 0.25;

function generateEntries(
  random: SeededRandom,
  players: readonly Player[],
  betCents: number,
): GameEntry[] {
  const allowsRebuys = random.nextBoolean(REBUY_GAME_PROBABILITY);
  let presentCount = players.length;
  return players.map((player) => {
    const absent = presentCount > MIN_PRESENT_COUNT && random.nextBoolean(ABSENCE_PROBABILITY);
    if (absent) presentCount -= 1;
    const hasRebuy = allowsRebuys && random.nextBoolean(REBUY_PROBABILITY);
    return {
      playerId: player.id,
      absent,
      gain: ZERO_CENTS,
      rebuy: toCents(hasRebuy ? betCents : 0),
    };
  });
}

/** Splits the pot into whole chips. The guests' share is what the regulars leave. */
function distributePot(random: SeededRandom, game: ClosedGame): GameEntry[] {
  const chipCents = random.nextBoolean(0.2) ? 50 : 100;
  const chipCount = computeGameTotals(game).pot / chipCents;
  const weights = game.entries.map(({ absent }) =>
    absent || random.nextBoolean(ZERO_GAIN_PROBABILITY) ? 0 : random.nextInteger(10, 100),
  );
  const guestWeight = game.guestCount * random.nextInteger(0, 70);
  const totalWeight = weights.reduce((sum, weight) => sum + weight, guestWeight);
  if (totalWeight === 0) return distributePot(random, game);

  // Rounding the running total instead of each share keeps the sum exact.
  const countChips = (weight: number) => Math.round((chipCount * weight) / totalWeight);
  let cumulativeWeight = 0;
  return game.entries.map((entry, index) => {
    const previousChipCount = countChips(cumulativeWeight);
    cumulativeWeight += weights[index] ?? 0;
    return {
      ...entry,
      gain: toCents((countChips(cumulativeWeight) - previousChipCount) * chipCents),
    };
  });
}

/** Generates a closed game whose money adds up. */
export function generateGame(
  random: SeededRandom,
  players: readonly Player[],
  startedAt: string,
): ClosedGame {
  const betCents = random.nextBoolean(0.15) ? HIGH_BET_CENTS : USUAL_BET_CENTS;
  const game: ClosedGame = {
    id: random.nextId(),
    state: "closed",
    startedAt,
    durationMin: 5 * random.nextInteger(30, 64),
    guestCount: random.nextBoolean(GUEST_PROBABILITY) ? random.nextInteger(1, 2) : 0,
    gamesPlayed: 1,
    betPerPlayer: toCents(betCents),
    guestRebuy: toCents(random.nextBoolean(0.15) ? betCents : 0),
    entries: generateEntries(random, players, betCents),
  };
  return normalizeClosedGame({ ...game, entries: distributePot(random, game) });
}
