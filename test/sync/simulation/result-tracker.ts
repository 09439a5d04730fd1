import type { SyncSnapshot } from "@potright/client";
import { type ClosedGame, isSameResult } from "@potright/domain";

export interface SavedResult {
  game: ClosedGame;
  subject: string;
  /** Identifies the phone and the sign-in during which it was saved. */
  sessionKey: object;
}

/** Every result that a user can see: current, overwritten or under "Not saved". */
export function listVisibleResults({ groups, rejectedGames }: SyncSnapshot): ClosedGame[] {
  return [
    ...groups.flatMap(({ closedGames }) => closedGames),
    ...[...groups.flatMap(({ overwrittenResults }) => overwrittenResults), ...rejectedGames].map(
      ({ game }) => game,
    ),
  ];
}

/**
 * The simulation's oracle. It knows only what users did and saw, and nothing of the merge rules.
 * Each result has a unique `durationMin`, which identifies it even as a separate game.
 */
export function createResultTracker() {
  const savedResults: SavedResult[] = [];
  const releasedDurations = new Set<number>();
  let isChecked: (result: SavedResult) => boolean = () => true;

  return {
    recordSave: (result: SavedResult) => void savedResults.push(result),
    /** Records that a user who was looking at `game` edited, deleted, dismissed or discarded it. */
    releaseResult: (game: ClosedGame) => void releasedDurations.add(game.durationMin),
    restrictChecks: (predicate: typeof isChecked) => {
      isChecked = predicate;
    },
    countSaves: () => savedResults.length,
    findLostResults: (visibleResults: readonly ClosedGame[]) =>
      savedResults
        .filter(isChecked)
        .filter(
          ({ game }) =>
            !releasedDurations.has(game.durationMin) &&
            !visibleResults.some(
              (visible) =>
                visible.durationMin === game.durationMin &&
                isSameResult({ ...visible, id: game.id }, game),
            ),
        ),
  };
}
