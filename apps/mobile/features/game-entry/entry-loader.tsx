import { canEditGames } from "@potright/domain";
import { Redirect, useLocalSearchParams } from "expo-router";
import { type ComponentType, useEffect, useMemo, useState } from "react";

import { useFormats } from "../../lib/formats";
import { getGroupPath } from "../../lib/navigation";
import { GameNotFoundScreen } from "../games/game-not-found-screen";
import { useCurrentGroup } from "../groups/current-group";
import { useDraftStore } from "./entry-draft";
import { type LoadedEntry, loadEntry } from "./load-entry";
import { findGame } from "./select-drafts";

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
