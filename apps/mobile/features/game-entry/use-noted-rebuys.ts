import { type Cents, type OpenGame, ZERO_CENTS } from "@potright/domain";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import { useFormats } from "../../lib/formats";
import { useCurrentGroup } from "../groups/current-group";
import { type EntryDraft, useDraftStore } from "./entry-draft";
import { computeLiveResult } from "./live-result";
import { selectDrafts } from "./select-drafts";

/** The sum of the rebuys in the open game's draft, read whenever the screen gets the focus. */
export function useNotedRebuys(game: OpenGame): Cents {
  const formats = useFormats();
  const group = useCurrentGroup();
  const draftStore = useDraftStore(group.id);
  const [drafts, setDrafts] = useState<EntryDraft[]>([]);
  useFocusEffect(useCallback(() => void draftStore.readDrafts().then(setDrafts), [draftStore]));

  const { restoredDraft } = selectDrafts(drafts, group, game);
  return restoredDraft
    ? computeLiveResult(restoredDraft.values, formats).result.rebuyTotal
    : ZERO_CENTS;
}
