import { type KeyValueStorage, listKeys, removeKeysWithPrefix } from "@potright/client";
import { useMemo } from "react";
import { z } from "zod";

import { readStoredJson } from "../../lib/stored-json";
import { useServices } from "../../services/app-services";
import { useCurrentUser } from "../account/current-user";
import { entryValuesSchema } from "./entry-values";

const entryDraftSchema = z.object({
  gameId: z.string(),
  /** The version of the game that the user saw when they started typing. */
  baseWriteId: z.string().nullable(),
  values: entryValuesSchema,
});

export type EntryDraft = z.infer<typeof entryDraftSchema>;

/** One group's drafts: at most one for each version of each game. */
export interface DraftStore {
  /** Never rejects: unreadable drafts must not keep the form from opening. */
  readDrafts: () => Promise<EntryDraft[]>;
  writeDraft: (draft: EntryDraft) => Promise<void>;
  /** Never rejects: a leftover draft is detected by its `baseWriteId`. */
  removeDrafts: (gameId: string) => Promise<void>;
}

function getUserKeyPrefix(userId: string): string {
  return `entry-draft:v1:${userId}:`;
}

async function readDrafts(storage: KeyValueStorage, prefix: string): Promise<EntryDraft[]> {
  const keys = await listKeys(storage, prefix);
  const drafts = await Promise.all(
    keys.map((key) => readStoredJson(storage, key, entryDraftSchema)),
  );
  return drafts.filter((draft) => draft !== null);
}

export function useDraftStore(groupId: string): DraftStore {
  const { storage } = useServices();
  const prefix = `${getUserKeyPrefix(useCurrentUser().id)}${groupId}:`;
  return useMemo(
    () => ({
      readDrafts: () => readDrafts(storage, prefix).catch(() => []),
      writeDraft: (draft) =>
        storage.setItem(
          `${prefix}${draft.gameId}:${draft.baseWriteId ?? "new"}`,
          JSON.stringify(draft),
        ),
      removeDrafts: (gameId) =>
        removeKeysWithPrefix(storage, prefix + gameId).catch(() => undefined),
    }),
    [storage, prefix],
  );
}

export function removeUserDrafts(storage: KeyValueStorage, userId: string): Promise<void> {
  return removeKeysWithPrefix(storage, getUserKeyPrefix(userId));
}
