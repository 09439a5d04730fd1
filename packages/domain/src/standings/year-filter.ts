import type { ClosedGame } from "../game/game";
import { getStartYear } from "../game/start-time";

/** The years that have a game, latest first. */
export function listYears(games: readonly ClosedGame[]): number[] {
  const years = new Set(games.map((game) => getStartYear(game.startedAt)));
  return [...years].sort((left, right) => right - left);
}

/** A null `year` keeps every game. */
export function filterByYear(
  games: readonly ClosedGame[],
  year: number | null,
): readonly ClosedGame[] {
  return year === null ? games : games.filter((game) => getStartYear(game.startedAt) === year);
}
