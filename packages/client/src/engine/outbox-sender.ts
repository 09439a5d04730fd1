import type { AuthenticatedBackend } from "../backend/backend";
import { getRefusalCode } from "../backend/backend-error";
import type { OutboxEntry } from "../ledger/outbox-entry";
import { getRetryDelayMs } from "./delays";
import type { EngineContext } from "./engine-context";
import type { GroupPuller } from "./group-puller";
import { createRefusalHandler } from "./refusal-handler";

export type OutboxSender = ReturnType<typeof createOutboxSender>;

function callBackend(backend: AuthenticatedBackend, entry: OutboxEntry): Promise<null> {
  switch (entry.type) {
    case "createGroup":
      return backend.createGroup(entry.group, entry.writeId);
    case "editGroup":
      return backend.editGroup(entry.groupId, entry.edit, entry.writeId);
    case "deleteGroup":
      return backend.deleteGroup(entry.groupId, entry.writeId);
    case "writeGame":
      return backend.writeGame(entry.groupId, entry);
    case "dismissOverwrittenResult":
      return backend.dismissOverwrittenResult(entry.groupId, entry);
  }
}

/** Sends each outbox entry as one mutation: in order within its group, and retried without end. */
export function createOutboxSender(context: EngineContext, puller: GroupPuller) {
  const { queryClient, outbox, connection } = context;
  const mutationCache = queryClient.getMutationCache();
  const handleRefusal = createRefusalHandler(context, puller);
  /** The entries that have a mutation. Replacing the set cancels those mutations. */
  let activeEntries = new Set<OutboxEntry>();

  /** Rejects when the attempt must be repeated. */
  async function sendEntry(entry: OutboxEntry): Promise<void> {
    if (!outbox.needsSending(entry)) return;
    try {
      await connection.sendRequest((backend) => callBackend(backend, entry));
      outbox.acknowledgeEntry(entry);
    } catch (error) {
      const code = getRefusalCode(error);
      if (code === null) throw error;
      if (outbox.needsSending(entry)) await handleRefusal(entry, code);
    }
    puller.schedulePull(entry.groupId);
  }

  async function runMutation(entry: OutboxEntry): Promise<void> {
    const ownerSet = activeEntries.add(entry);
    const isObsolete = () =>
      ownerSet !== activeEntries || connection.isClosed() || !outbox.needsSending(entry);
    const mutation = mutationCache.build(queryClient, {
      scope: { id: entry.groupId },
      networkMode: "always",
      retry: true,
      retryDelay: getRetryDelayMs,
      mutationFn: async () => {
        try {
          if (!isObsolete()) await sendEntry(entry);
        } catch (error) {
          if (isObsolete()) return;
          // Also after a 429 or a 500, the user must see that the write has not arrived.
          connection.markUnreachable();
          throw error;
        }
      },
    });
    await mutation.execute(undefined);
    mutationCache.remove(mutation);
    ownerSet.delete(entry);
  }

  function sendPendingEntries(): void {
    for (const entry of outbox.getPendingEntries()) {
      if (!activeEntries.has(entry) && outbox.needsSending(entry)) void runMutation(entry);
    }
  }

  outbox.addChangeListener(sendPendingEntries);

  return {
    sendPendingEntries,
    /** Skips the backoff. A mutation's delay cannot be interrupted, so the mutations are rebuilt. */
    restartFailedMutations: () => {
      if (!mutationCache.getAll().some(({ state }) => state.failureCount > 0)) return;
      mutationCache.clear();
      activeEntries = new Set();
      sendPendingEntries();
    },
    /** Makes one immediate attempt at each of the group's entries, and rejects at the first failure. */
    flushGroup: async (groupId: string) => {
      for (const entry of outbox.getPendingEntries(groupId)) await sendEntry(entry);
    },
  };
}
