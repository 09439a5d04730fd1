import { type ClosedGame, type GroupImport, toCents } from "@potright/domain";

import { generateGroup } from "./generate-group";

const MISCOUNT_CENTS = 500;
const GROUPED_GAME_COUNT = 3;

/** Returns the Saturday before the day of `nowMs`, when the last Friday's game is surely over. */
function getPreviousSaturdayMs(nowMs: number): number {
  const date = new Date(nowMs);
  return date.setDate(date.getDate() - date.getDay() - 1);
}

/** Adds to the highest gain, so that more is paid out than the pot holds. */
function addMiscount(game: ClosedGame): ClosedGame {
  const winner = game.entries.reduce((best, entry) => (entry.gain > best.gain ? entry : best));
  const entries = game.entries.map((entry) =>
    entry === winner ? { ...entry, gain: toCents(entry.gain + MISCOUNT_CENTS) } : entry,
  );
  return { ...game, entries };
}

/** Two years of Friday games before `nowMs`, with one grouped entry and one flagged game. */
export function createDemoGroup(nowMs: number): GroupImport {
  const { group, games } = generateGroup({
    name: "Friday Night Poker",
    playerCount: 7,
    gameCount: 52,
    seed: 7,
    endMs: getPreviousSaturdayMs(nowMs),
  });
  // With guests, a miscount would only lower their gain instead of flagging the game.
  const gamesWithoutGuests = games
    .filter((game) => game.state === "closed")
    .filter((game) => game.guestCount === 0);
  const flaggedGame = gamesWithoutGuests.at(-4);
  const groupedGame = gamesWithoutGuests.at(-6);
  return {
    group,
    games: games.map((game) => {
      if (game === flaggedGame) return addMiscount(game);
      return game === groupedGame ? { ...game, gamesPlayed: GROUPED_GAME_COUNT } : game;
    }),
  };
}
