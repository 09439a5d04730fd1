import type { KeyValueStorage } from "../ports";
import { readHeader } from "./group-store";
import {
  CACHE_PREFIX,
  findGroupPrefixes,
  getStorageKeys,
  listKeys,
  removeKeys,
} from "./storage-keys";

/**
 * Removes the cached groups of every user but `keptUserId`. A group that is missing on the server
 * stays, because it cannot be pulled again.
 */
export async function evictCaches(storage: KeyValueStorage, keptUserId?: string): Promise<void> {
  const keys = await listKeys(storage, CACHE_PREFIX);
  const keptPrefixes = keptUserId === undefined ? [] : [getStorageKeys(keptUserId).cachePrefix];
  for (const groupPrefix of findGroupPrefixes(keys)) {
    const header = await readHeader(storage, groupPrefix);
    if (header?.isMissingOnServer) keptPrefixes.push(groupPrefix);
  }
  const evictedKeys = keys.filter((key) => !keptPrefixes.some((prefix) => key.startsWith(prefix)));
  await removeKeys(storage, evictedKeys);
}

/** Writes a value that takes priority over the caches when storage is full. */
export async function writeWithEviction(
  storage: KeyValueStorage,
  key: string,
  value: string,
): Promise<void> {
  try {
    await storage.setItem(key, value);
  } catch {
    await evictCaches(storage);
    await storage.setItem(key, value);
  }
}
