import { compareIds } from "../id";
import { ZERO_CENTS } from "../money/cents";
import type { ClosedGame } from "./game";

/**
 * Returns the canonical form in which a closed game is stored and compared: amounts that the
 * formulas ignore are 0, entries are sorted by `playerId`, and the key order is fixed.
 */
export function normalizeClosedGame(game: ClosedGame): ClosedGame {
  return {
    id: game.id,
    state: game.state,
    startedAt: game.startedAt,
    durationMin: game.durationMin,
    guestCount: game.guestCount,
    gamesPlayed: game.gamesPlayed,
    betPerPlayer: game.betPerPlayer,
    guestRebuy: game.guestCount > 0 ? game.guestRebuy : ZERO_CENTS,
    entries: game.entries
      .map(({ playerId, absent, gain, rebuy }) => ({
        playerId,
        absent,
        gain: absent ? ZERO_CENTS : gain,
        rebuy: absent ? ZERO_CENTS : rebuy,
      }))
      .sort((left, right) => compareIds(left.playerId, right.playerId)),
  };
}

export function isSameResult(left: ClosedGame, right: ClosedGame): boolean {
  return JSON.stringify(normalizeClosedGame(left)) === JSON.stringify(normalizeClosedGame(right));
}
