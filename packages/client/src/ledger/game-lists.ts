import {
  type ClosedGame,
  compareIds,
  type GameRecord,
  type OpenGame,
  type OverwrittenResult,
  sortNewestFirst,
} from "@potright/domain";

/** The lists that screens read, derived from a group's records. */
export interface GameLists {
  /** Holds more than one only while a pending start conflicts with the confirmed game, which is first. */
  openGames: readonly OpenGame[];
  /** Newest first. */
  closedGames: readonly ClosedGame[];
  overwrittenResults: readonly OverwrittenResult[];
}

export const EMPTY_GAME_LISTS: GameLists = {
  openGames: [],
  closedGames: [],
  overwrittenResults: [],
};

function findInsertionIndex(sortedGames: readonly ClosedGame[], game: ClosedGame): number {
  let low = 0;
  let high = sortedGames.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const middleGame = sortedGames[middle];
    if (middleGame && sortNewestFirst([game, middleGame])[0] === middleGame) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Uses binary insertion, so a save never sorts the history. */
function insertGames(sortedGames: readonly ClosedGame[], games: readonly ClosedGame[]) {
  if (games.length === 0) return sortedGames;
  if (games.length > sortedGames.length) return sortNewestFirst(sortedGames.concat(games));
  const result = sortedGames.slice();
  for (const game of games) result.splice(findInsertionIndex(result, game), 0, game);
  return result;
}

/** Returns `lists` without the games of `removedRecords` and with those of `addedRecords`. */
export function updateGameLists(
  lists: GameLists,
  removedRecords: readonly GameRecord[],
  addedRecords: readonly GameRecord[],
): GameLists {
  const removedIds = new Set(removedRecords.map(({ game }) => game.id));
  const addedGames = addedRecords.map(({ game }) => game);
  const keptClosedGames = removedRecords.some(({ game }) => game.state === "closed")
    ? lists.closedGames.filter(({ id }) => !removedIds.has(id))
    : lists.closedGames;

  return {
    openGames: lists.openGames
      .filter(({ id }) => !removedIds.has(id))
      .concat(addedGames.filter((game) => game.state === "open")),
    closedGames: insertGames(
      keptClosedGames,
      addedGames.filter((game) => game.state === "closed"),
    ),
    overwrittenResults: lists.overwrittenResults
      .filter(({ game }) => !removedIds.has(game.id))
      .concat(addedRecords.flatMap(({ overwritten }) => overwritten))
      .sort(
        (left, right) =>
          right.updatedAt - left.updatedAt || compareIds(left.writeId, right.writeId),
      ),
  };
}
