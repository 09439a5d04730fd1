export const NOW_MS = 1000;
export const PLAYERS = [{ id: "ann" }, { id: "ben" }];
export const OPEN_GAME = { id: "game", state: "open", startedAt: "2027-01-08T20:00:00Z" };
export const DISCARDED_GAME = { id: "game", state: "discarded" };
export const DELETED_GAME = { id: "game", state: "deleted" };

/** Returns a result of OPEN_GAME in which every player bets and gains `amount`. */
export function buildResult(amount: number) {
  return {
    ...OPEN_GAME,
    state: "closed",
    durationMin: 180,
    guestCount: 0,
    gamesPlayed: 1,
    betPerPlayer: amount,
    guestRebuy: 0,
    entries: PLAYERS.map(({ id }) => ({ playerId: id, absent: false, gain: amount, rebuy: 0 })),
  };
}

export function buildWrite(
  writeId: string,
  updatedAt: number,
  game: object,
  baseWriteId: string | null = null,
) {
  return { writeId, baseWriteId, updatedAt, game };
}
