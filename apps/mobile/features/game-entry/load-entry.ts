import type { GroupView } from "@potright/client";
import type { AmountFormat, Game } from "@potright/domain";
import { randomUUID } from "expo-crypto";

import type { DraftStore, EntryDraft } from "./entry-draft";
import { createEntryValues, hasTypedGain } from "./entry-values";
import { computeLiveResult } from "./live-result";
import { selectDrafts, type SelectedDrafts } from "./select-drafts";

/** What the form edits, as it was when the form opened. Later changes to the group do not affect it. */
export interface LoadedEntry extends SelectedDrafts {
  group: GroupView;
  /** Null for a past game that is being added. */
  game: Game | null;
  draftStore: DraftStore;
  initialDraft: EntryDraft;
}

/** Gives `draft` the identity and start time of the open game, and its running duration. */
function applyToOpenGame(
  draft: EntryDraft,
  initialDraft: EntryDraft,
  amountFormat: AmountFormat,
): EntryDraft {
  const { initialStartedAt, date, time, durationMin } = initialDraft.values;
  const values =
    draft.gameId === initialDraft.gameId
      ? draft.values
      : { ...draft.values, initialStartedAt, date, time };
  // One player can cash out hours before the rest, so a single gain does not end the game.
  const hasEnded =
    values.isDurationConfirmed ||
    computeLiveResult(values, amountFormat).isComplete ||
    Object.values(values.entries).every(({ absent, gain }) => absent || gain !== "");
  return { ...initialDraft, values: hasEnded ? values : { ...values, durationMin } };
}

/** A draft without gains holds only noted rebuys, which are added to the saved result. */
function applyToClosedGame(draft: EntryDraft, initialDraft: EntryDraft): EntryDraft {
  if (hasTypedGain(draft.values)) return draft;
  const { values } = initialDraft;
  const entries = Object.fromEntries(
    Object.entries(values.entries).map(([playerId, entry]) => [
      playerId,
      { ...entry, rebuy: draft.values.entries[playerId]?.rebuy || entry.rebuy },
    ]),
  );
  const guestRebuy = draft.values.guestRebuy || values.guestRebuy;
  return { ...initialDraft, values: { ...values, hasRebuys: true, guestRebuy, entries } };
}

export async function loadEntry(
  group: GroupView,
  game: Game | null,
  draftStore: DraftStore,
  amountFormat: AmountFormat,
): Promise<LoadedEntry> {
  const drafts = selectDrafts(await draftStore.readDrafts(), group, game);
  const gameId = game?.id ?? drafts.restoredDraft?.gameId ?? randomUUID();
  const initialDraft = {
    gameId,
    baseWriteId: group.getWriteId(gameId),
    values: createEntryValues(group, game, amountFormat, Date.now()),
  };
  const offeredDraft = drafts.offeredDraft && applyToClosedGame(drafts.offeredDraft, initialDraft);
  const entry = { group, game, draftStore, initialDraft, ...drafts, offeredDraft };
  if (game?.state !== "open" || !drafts.restoredDraft) return entry;

  const sourceGameId = drafts.restoredDraft.gameId;
  const restoredDraft = applyToOpenGame(drafts.restoredDraft, initialDraft, amountFormat);
  if (sourceGameId !== gameId) {
    // If the copy fails, the source stays and is selected again next time.
    await draftStore.writeDraft(restoredDraft).then(
      () => draftStore.removeDrafts(sourceGameId),
      () => undefined,
    );
  }
  return { ...entry, restoredDraft };
}
