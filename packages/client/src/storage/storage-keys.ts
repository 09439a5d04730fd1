import type { KeyValueStorage } from "../ports";

/** The format version is part of every key, so a later format can be written beside this one. */
const ROOT_PREFIX = "potright:v1:";

export const CACHE_PREFIX = `${ROOT_PREFIX}cache:`;
export const HEADER_SUFFIX = "header";

export function getStorageKeys(userId: string) {
  const userPrefix = `${ROOT_PREFIX}user:${userId}:`;
  const cachePrefix = `${CACHE_PREFIX}${userId}:`;
  return {
    userPrefix,
    accountKey: `${userPrefix}account`,
    outboxPrefix: `${userPrefix}outbox:`,
    corruptEntryPrefix: `${userPrefix}corrupt:`,
    cachePrefix,
    loadedMarkerKey: `${cachePrefix}loaded`,
    getGroupPrefix: (groupId: string) => `${cachePrefix}${groupId}:`,
  };
}

export function getChunkKey(groupPrefix: string, chunkId: string): string {
  return `${groupPrefix}chunk:${chunkId}`;
}

/** Returns the key prefix of each group that has a header among `keys`. */
export function findGroupPrefixes(keys: readonly string[]): string[] {
  return keys
    .filter((key) => key.endsWith(HEADER_SUFFIX))
    .map((key) => key.slice(0, -HEADER_SUFFIX.length));
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeKeys(storage: KeyValueStorage, keys: readonly string[]): Promise<void> {
  for (const key of keys) await storage.removeItem(key);
}

export async function removeKeysWithPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<void> {
  await removeKeys(storage, await listKeys(storage, prefix));
}
