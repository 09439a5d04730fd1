import type { ErrorCode } from "@potright/domain";

import type { OutboxEntry, QueuedWrite } from "../ledger/outbox-entry";
import type { OutboxStore } from "../storage/outbox-store";
import { createEmitter } from "../utils/emitter";
import { createTaskQueue } from "../utils/tasks";

export type Outbox = ReturnType<typeof createOutbox>;

/**
 * The writes that no pull has confirmed yet. An entry is pending until it is confirmed or rejected.
 * A success reply only marks it as acknowledged, which stops the sending and is not stored.
 */
export function createOutbox(
  store: OutboxStore,
  storedEntries: readonly OutboxEntry[],
  getNowMs: () => number,
) {
  const enqueueTask = createTaskQueue();
  const changes = createEmitter();
  const acknowledgedEntries = new WeakSet<OutboxEntry>();
  /** Confirmed in memory, and still on disk until the confirming pull is stored. */
  const confirmedEntries = new Set<OutboxEntry>();
  let entries = storedEntries;

  function setEntries(nextEntries: readonly OutboxEntry[]): void {
    entries = nextEntries;
    changes.emitEvent();
  }

  function getPendingEntries(groupId?: string): OutboxEntry[] {
    return entries.filter(
      (entry) => !entry.errorCode && (groupId === undefined || entry.groupId === groupId),
    );
  }

  /** Stores `write` as the last entry, in place of any entry with its `writeId`. Emits no change. */
  async function appendEntry(write: QueuedWrite, options?: { canEvictCaches: boolean }) {
    const queuedAt = Math.max(getNowMs(), (entries.at(-1)?.queuedAt ?? 0) + 1);
    const entry = { ...write, queuedAt, errorCode: undefined };
    await store.writeEntry(entry, options);
    entries = [...entries.filter(({ writeId }) => writeId !== write.writeId), entry];
  }

  /** Runs `task` unless `entry` has been confirmed, replaced or removed in the meantime. */
  function enqueueEntryTask(entry: OutboxEntry, task: () => Promise<void>): Promise<void> {
    return enqueueTask(async () => {
      if (entries.includes(entry)) await task();
    });
  }

  return {
    addChangeListener: changes.addListener,
    getEntries: () => entries,
    getPendingEntries,
    getAcknowledgedEntries: (groupId?: string) =>
      getPendingEntries(groupId).filter((entry) => acknowledgedEntries.has(entry)),
    needsSending: (entry: OutboxEntry) =>
      !entry.errorCode && !acknowledgedEntries.has(entry) && entries.includes(entry),

    addWrite: (write: QueuedWrite) => enqueueTask(() => appendEntry(write).then(changes.emitEvent)),
    /** Evicts no cache, because until these writes are stored the cache is their only copy. */
    addRecoveryWrites: (writes: readonly QueuedWrite[]) =>
      enqueueTask(async () => {
        for (const write of writes) await appendEntry(write, { canEvictCaches: false });
      }).finally(changes.emitEvent),

    acknowledgeEntry: (entry: OutboxEntry) => void acknowledgedEntries.add(entry),
    revokeAcknowledgement: (entry: OutboxEntry) => void acknowledgedEntries.delete(entry),

    confirmWrites: (writeIds: ReadonlySet<string>) => {
      const matches = entries.filter(({ writeId }) => writeIds.has(writeId));
      if (matches.length === 0) return;
      for (const entry of matches) confirmedEntries.add(entry);
      setEntries(entries.filter(({ writeId }) => !writeIds.has(writeId)));
    },
    /** To be called only when the group's latest pull is on disk. */
    purgeConfirmedEntries: async (groupId: string) => {
      for (const entry of confirmedEntries) {
        if (entry.groupId !== groupId) continue;
        await enqueueTask(() => store.removeEntry(entry));
        confirmedEntries.delete(entry);
      }
    },

    rejectEntry: (entry: OutboxEntry, errorCode: ErrorCode) =>
      enqueueEntryTask(entry, async () => {
        const rejectedEntry = { ...entry, errorCode };
        await store.writeEntry(rejectedEntry);
        setEntries(entries.map((other) => (other === entry ? rejectedEntry : other)));
      }),
    requeueEntry: (entry: OutboxEntry) =>
      enqueueEntryTask(entry, () => appendEntry(entry).then(changes.emitEvent)),
    removeEntry: (entry: OutboxEntry) =>
      enqueueEntryTask(entry, async () => {
        await store.removeEntry(entry);
        setEntries(entries.filter((other) => other !== entry));
      }),
  };
}
