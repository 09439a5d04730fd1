import type { KeyValueStorage } from "@potright/client";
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

export interface DraftStore {
  readDraft: () => Promise<EntryDraft | null>;
  writeDraft: (draft: EntryDraft) => Promise<void>;
  /** Never rejects: a leftover draft is detected by its `baseWriteId`. */
  removeDraft: () => Promise<void>;
}

function getUserKeyPrefix(userId: string): string {
  return `entry-draft:v1:${userId}:`;
}

/** `gameId` is undefined for the draft of "Add past game", of which each group has one. */
export function useDraftStore(groupId: string, gameId: string | undefined): DraftStore {
  const { storage } = useServices();
  const key = `${getUserKeyPrefix(useCurrentUser().id)}${groupId}:${gameId ?? "new"}`;
  return useMemo(
    () => ({
      readDraft: () => readStoredJson(storage, key, entryDraftSchema),
      writeDraft: (draft) => storage.setItem(key, JSON.stringify(draft)),
      removeDraft: () => storage.removeItem(key).catch(() => undefined),
    }),
    [storage, key],
  );
}

export async function removeUserDrafts(storage: KeyValueStorage, userId: string): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) =>
    key.startsWith(getUserKeyPrefix(userId)),
  );
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
