import {
  type ConfirmedGroup,
  createConfirmedGroup,
  type GroupHeader,
} from "../ledger/confirmed-group";
import type { RecordChunk } from "../ledger/record-chunks";
import type { KeyValueStorage } from "../ports";
import { parseJson } from "../utils/parse-json";
import { createTaskQueue, ignoreError } from "../utils/tasks";
import { decodeChunk, encodeChunk } from "./chunk-format";
import {
  findGroupPrefixes,
  getChunkKey,
  getStorageKeys,
  HEADER_SUFFIX,
  listKeys,
  removeKeys,
  removeKeysWithPrefix,
} from "./storage-keys";

interface StoredHeader extends GroupHeader {
  chunkIds: string[];
}

export async function readHeader(storage: KeyValueStorage, groupPrefix: string) {
  return parseJson(await storage.getItem(groupPrefix + HEADER_SUFFIX)) as StoredHeader | undefined;
}

/**
 * One user's confirmed groups on disk. A chunk is never overwritten: a changed one gets a new key,
 * and the header that lists the keys is written last. So neither a kill nor a second browser tab
 * can combine a cursor with games that do not belong to it.
 */
export function createGroupStore(storage: KeyValueStorage, userId: string, createId: () => string) {
  const { cachePrefix, loadedMarkerKey, getGroupPrefix } = getStorageKeys(userId);
  const idsByChunk = new WeakMap<RecordChunk, string>();
  const enqueueTask = createTaskQueue();
  let isClosed = false;

  /** Resolves to whether `write` ran and succeeded. The app keeps working without its cache. */
  function enqueueWrite(write: () => Promise<void>): Promise<boolean> {
    if (isClosed) return Promise.resolve(false);
    return enqueueTask(write).then(
      () => true,
      () => false,
    );
  }

  function getChunkId(chunk: RecordChunk): string {
    const chunkId = idsByChunk.get(chunk) ?? createId();
    idsByChunk.set(chunk, chunkId);
    return chunkId;
  }

  async function readChunk(groupPrefix: string, chunkId: string): Promise<RecordChunk> {
    const text = await storage.getItem(getChunkKey(groupPrefix, chunkId));
    if (text === null) throw new Error("A chunk listed in the group header is missing");
    const chunk = decodeChunk(text);
    idsByChunk.set(chunk, chunkId);
    return chunk;
  }

  async function readGroup(groupPrefix: string): Promise<ConfirmedGroup> {
    const storedHeader = await readHeader(storage, groupPrefix);
    if (!storedHeader) throw new Error("The group header is not valid JSON");
    const { chunkIds, ...header } = storedHeader;
    const chunks = await Promise.all(chunkIds.map((chunkId) => readChunk(groupPrefix, chunkId)));
    return createConfirmedGroup(header, chunks);
  }

  async function writeChanges({ header, chunks }: ConfirmedGroup): Promise<void> {
    const groupPrefix = getGroupPrefix(header.group.id);
    // The keys are listed each time, because an eviction or another tab may have removed chunks.
    const obsoleteKeys = new Set(await listKeys(storage, getChunkKey(groupPrefix, "")));
    for (const chunk of chunks) {
      const key = getChunkKey(groupPrefix, getChunkId(chunk));
      const isStored = obsoleteKeys.delete(key);
      if (!isStored) await storage.setItem(key, encodeChunk(chunk));
    }
    const storedHeader: StoredHeader = { ...header, chunkIds: chunks.map(getChunkId) };
    await storage.setItem(groupPrefix + HEADER_SUFFIX, JSON.stringify(storedHeader));
    await removeKeys(storage, [...obsoleteKeys]).catch(ignoreError);
  }

  /** For storage that has no space for both versions. Leaves no partial copy when it fails. */
  async function rewriteGroup(group: ConfirmedGroup): Promise<void> {
    const groupPrefix = getGroupPrefix(group.header.group.id);
    await removeKeysWithPrefix(storage, groupPrefix);
    try {
      await writeChanges(group);
    } catch (error) {
      await removeKeysWithPrefix(storage, groupPrefix);
      throw error;
    }
  }

  return {
    /** Skips an unreadable group, which the next pull then fetches in full. */
    readCache: async () => {
      const keys = await listKeys(storage, cachePrefix);
      const results = await Promise.all(
        findGroupPrefixes(keys).map((groupPrefix) => readGroup(groupPrefix).catch(() => null)),
      );
      const groups = results.filter((group) => group !== null);
      return { groups, isComplete: keys.includes(loadedMarkerKey) && !results.includes(null) };
    },
    writeGroup: (group: ConfirmedGroup) =>
      enqueueWrite(() =>
        // The stored copy of a group that the server lacks is the only one, so it is never removed.
        group.header.isMissingOnServer
          ? writeChanges(group)
          : writeChanges(group).catch(() => rewriteGroup(group)),
      ),
    removeGroup: (groupId: string) =>
      enqueueWrite(() => removeKeysWithPrefix(storage, getGroupPrefix(groupId))),
    /** Records that the group list was fetched, so an empty cache means that there are no groups. */
    writeLoadedMarker: () => enqueueWrite(() => storage.setItem(loadedMarkerKey, "true")),
    /** Resolves once the queued writes have finished. Later writes are ignored. */
    closeStore: async () => {
      isClosed = true;
      await enqueueTask(() => Promise.resolve());
    },
  };
}
