import type { GroupView } from "@potright/client";
import { type Game, isSamePlayerSet } from "@potright/domain";
import { millisecondsInMinute } from "date-fns/constants";

import type { EntryDraft } from "./entry-draft";
import { MAX_PLAUSIBLE_DURATION_MIN } from "./entry-values";

export interface SelectedDrafts {
  /** The draft that the form opens with. */
  restoredDraft: EntryDraft | undefined;
  /** A draft of an older version of a closed game, which the user may restore. */
  offeredDraft?: EntryDraft | undefined;
}

export function findGame(group: GroupView, gameId: string): Game | undefined {
  return group.openGame?.id === gameId
    ? group.openGame
    : group.closedGames.find(({ id }) => id === gameId);
}

function isSameNight(draft: EntryDraft, game: Game): boolean {
  const differenceMs = Date.parse(draft.values.initialStartedAt) - Date.parse(game.startedAt);
  return Math.abs(differenceMs) < MAX_PLAUSIBLE_DURATION_MIN * millisecondsInMinute;
}

/** Picks the drafts for `game` from all of its group. `game` is null for a past game being added. */
export function selectDrafts(
  groupDrafts: readonly EntryDraft[],
  group: GroupView,
  game: Game | null,
): SelectedDrafts {
  const drafts = groupDrafts.filter(({ values }) =>
    isSamePlayerSet(group.players, Object.keys(values.entries)),
  );
  if (!game) {
    // The id check excludes a past game that was saved just before the app stopped.
    return {
      restoredDraft: drafts.find(
        ({ gameId, baseWriteId }) => baseWriteId === null && group.getWriteId(gameId) === null,
      ),
    };
  }

  const gameDrafts = drafts.filter(({ gameId }) => gameId === game.id);
  const currentDraft = gameDrafts.find(
    ({ baseWriteId }) => baseWriteId === group.getWriteId(game.id),
  );
  const outdatedDraft = gameDrafts.find((draft) => draft !== currentDraft);
  if (game.state === "closed") return { restoredDraft: currentDraft, offeredDraft: outdatedDraft };

  // When two phones start a game, one of the two is refused, and its rebuys belong to the other.
  const orphanedDraft = drafts.find(
    (draft) =>
      draft.baseWriteId !== null && isSameNight(draft, game) && !findGame(group, draft.gameId),
  );
  return { restoredDraft: currentDraft ?? outdatedDraft ?? orphanedDraft };
}
