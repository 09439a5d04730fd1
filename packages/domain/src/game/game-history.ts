import { compareIds } from "../id";
import { type Cents, ZERO_CENTS } from "../money/cents";
import type { ClosedGame, Game } from "./game";

/** Sorts by start instant. Equal instants are ordered by id, so every device agrees. */
export function sortNewestFirst<SortedGame extends Game>(
  games: readonly SortedGame[],
): SortedGame[] {
  return games
    .map((game) => ({ game, startMs: Date.parse(game.startedAt) }))
    .sort((left, right) => right.startMs - left.startMs || compareIds(left.game.id, right.game.id))
    .map(({ game }) => game);
}

export function getPrefilledBet(gamesNewestFirst: readonly ClosedGame[]): Cents {
  return gamesNewestFirst[0]?.betPerPlayer ?? ZERO_CENTS;
}
