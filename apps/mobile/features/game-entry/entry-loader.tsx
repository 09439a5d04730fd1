import type { GroupView } from "@potright/client";
import { type AmountFormat, canEditGames, type Game, isSamePlayerSet } from "@potright/domain";
import { randomUUID } from "expo-crypto";
import { Redirect, useLocalSearchParams } from "expo-router";
import { type ComponentType, useEffect, useMemo, useState } from "react";

import { useFormats } from "../../lib/formats";
import { getGroupPath } from "../../lib/navigation";
import { GameNotFoundScreen } from "../games/game-not-found-screen";
import { useCurrentGroup } from "../groups/current-group";
import { type DraftStore, type EntryDraft, useDraftStore } from "./entry-draft";
import { createEntryValues, hasTypedGain } from "./entry-values";

/** What the form edits, as it was when the form opened. Later changes to the group do not affect it. */
export interface LoadedEntry {
  group: GroupView;
  /** Null for a past game that is being added. */
  game: Game | null;
  draftStore: DraftStore;
  initialDraft: EntryDraft;
  /** What the user typed earlier and has not saved. */
  storedDraft: EntryDraft | null;
}

function reconcileDraft(
  draft: EntryDraft | null,
  group: GroupView,
  game: Game | null,
  initialDraft: EntryDraft,
): EntryDraft | null {
  if (!draft || !isSamePlayerSet(group.players, Object.keys(draft.values.entries))) return null;
  // The app can stop between saving a past game and removing its draft.
  if (!game) return group.getWriteId(draft.gameId) === null ? draft : null;
  if (game.state === "closed") return draft;

  // The game is still being played until a gain is typed, so its duration keeps growing.
  const { values } = draft;
  const { durationMin } =
    values.isDurationConfirmed || hasTypedGain(values) ? values : initialDraft.values;
  return { ...initialDraft, values: { ...values, durationMin } };
}

async function loadEntry(
  group: GroupView,
  game: Game | null,
  draftStore: DraftStore,
  amountFormat: AmountFormat,
): Promise<LoadedEntry> {
  const gameId = game?.id ?? randomUUID();
  const initialDraft = {
    gameId,
    baseWriteId: group.getWriteId(gameId),
    values: createEntryValues(group, game, amountFormat, Date.now()),
  };
  const storedDraft = reconcileDraft(await draftStore.readDraft(), group, game, initialDraft);
  return { group, game, draftStore, initialDraft, storedDraft };
}

function findGame(group: GroupView, gameId: string): Game | undefined {
  return group.openGame?.id === gameId
    ? group.openGame
    : group.closedGames.find(({ id }) => id === gameId);
}

/** Loads the route's game and its stored draft, then renders `form` with them. */
export function EntryLoader({ form: Form }: { form: ComponentType<{ entry: LoadedEntry }> }) {
  const { gameId } = useLocalSearchParams<{ gameId?: string }>();
  const [group] = useState(useCurrentGroup());
  const [amountFormat] = useState(useFormats());
  const draftStore = useDraftStore(group.id, gameId);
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
