import type { GroupView } from "@potright/client";
import { type AmountFormat, canEditGames, type Game } from "@potright/domain";
import { randomUUID } from "expo-crypto";
import { Redirect, useLocalSearchParams } from "expo-router";
import { type ComponentType, useEffect, useMemo, useState } from "react";

import { useFormats } from "../../lib/formats";
import { getGroupPath } from "../../lib/navigation";
import { GameNotFoundScreen } from "../games/game-not-found-screen";
import { useCurrentGroup } from "../groups/current-group";
import { type DraftStore, type EntryDraft, useDraftStore } from "./entry-draft";
import { createEntryValues } from "./entry-values";
import { computeLiveResult } from "./live-result";
import { findGame, selectDrafts, type SelectedDrafts } from "./select-drafts";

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

async function loadEntry(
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
  const entry = { group, game, draftStore, initialDraft, ...drafts };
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

/** Loads the route's game and its stored draft, then renders `form` with them. */
export function EntryLoader({ form: Form }: { form: ComponentType<{ entry: LoadedEntry }> }) {
  const { gameId } = useLocalSearchParams<{ gameId?: string }>();
  const [group] = useState(useCurrentGroup());
  const [amountFormat] = useState(useFormats());
  const draftStore = useDraftStore(group.id);
  const game = gameId === undefined ? null : findGame(group, gameId);
  const [entry, setEntry] = useState<LoadedEntry>();

  useEffect(() => {
    if (game !== undefined) void loadEntry(group, game, draftStore, amountFormat).then(setEntry);
  }, [group, game, draftStore, amountFormat]);

  const formElement = useMemo(() => entry && <Form entry={entry} />, [Form, entry]);

  if (!canEditGames(group.role)) return <Redirect href={getGroupPath(group.id)} />;
  if (game === undefined) return <GameNotFoundScreen />;
  return formElement;
}
