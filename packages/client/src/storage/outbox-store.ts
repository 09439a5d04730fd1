import { compareIds } from "@potright/domain";

import type { OutboxEntry } from "../ledger/outbox-entry";
import type { KeyValueStorage } from "../ports";
import { parseJson } from "../utils/parse-json";
import { writeWithEviction } from "./cache-eviction";
import { getStorageKeys, listKeys } from "./storage-keys";

export type OutboxStore = ReturnType<typeof createOutboxStore>;

// The payload is the server's to validate: an invalid result must still reach "Not saved".
function isOutboxEntry(value: unknown): value is OutboxEntry {
  if (typeof value !== "object" || value === null) return false;
  return ["type", "writeId", "groupId", "queuedAt"].every((field) => field in value);
}

/** One user's outbox on disk. Each entry has its own key, so browser tabs cannot erase each other's. */
export function createOutboxStore(storage: KeyValueStorage, userId: string) {
  const { outboxPrefix, corruptEntryPrefix } = getStorageKeys(userId);
  const getEntryKey = ({ groupId, writeId }: OutboxEntry) => `${outboxPrefix}${groupId}:${writeId}`;

  /** Keeps the text for inspection, and returns the entry's group id. */
  async function moveCorruptEntry(key: string, text: string): Promise<string> {
    const keySuffix = key.slice(outboxPrefix.length);
    await writeWithEviction(storage, corruptEntryPrefix + keySuffix, text);
    await storage.removeItem(key);
    return keySuffix.slice(0, keySuffix.indexOf(":"));
  }

  return {
    /**
     * Rejects when storage fails, because a failed read is not an empty outbox. A value that is not
     * an entry would fail on every launch, so it is reported in `corruptGroupIds` instead.
     */
    readOutbox: async () => {
      const keys = await listKeys(storage, outboxPrefix);
      const items = await Promise.all(
        keys.map(async (key) => ({ key, text: await storage.getItem(key) })),
      );
      const entries: OutboxEntry[] = [];
      const corruptGroupIds = new Set<string>();
      for (const { key, text } of items) {
        const value = parseJson(text);
        if (isOutboxEntry(value)) entries.push(value);
        else if (text !== null) corruptGroupIds.add(await moveCorruptEntry(key, text));
      }
      entries.sort(
        (left, right) => left.queuedAt - right.queuedAt || compareIds(left.writeId, right.writeId),
      );
      return { entries, corruptGroupIds };
    },
    writeEntry: (entry: OutboxEntry, { canEvictCaches = true } = {}) =>
      canEvictCaches
        ? writeWithEviction(storage, getEntryKey(entry), JSON.stringify(entry))
        : storage.setItem(getEntryKey(entry), JSON.stringify(entry)),
    removeEntry: (entry: OutboxEntry) => storage.removeItem(getEntryKey(entry)),
  };
}
