import { QueryClient } from "@tanstack/react-query";

import type { AuthenticatedBackend } from "../backend/backend";
import type { KeyValueStorage } from "../ports";
import { createGroupStore } from "../storage/group-store";
import { createOutboxStore } from "../storage/outbox-store";
import { createConnection } from "./connection";
import { createGroupCache } from "./group-cache";
import { createNotices } from "./notices";
import { createOutbox } from "./outbox";
import { createSnapshotStore } from "./snapshot-store";

export interface EngineOptions {
  userId: string;
  backend: AuthenticatedBackend;
  storage: KeyValueStorage;
  getNowMs: () => number;
  createId: () => string;
  onUnauthenticated: () => void;
}

/** The state that the parts of one user's engine share. */
export type EngineContext = Awaited<ReturnType<typeof loadEngineContext>>;

/** Reads the user's outbox and cache from disk. Rejects when the outbox is unreadable. */
export async function loadEngineContext(options: EngineOptions) {
  const { userId, storage, getNowMs, createId } = options;
  const outboxStore = createOutboxStore(storage, userId);
  const groupStore = createGroupStore(storage, userId, createId);
  // In this order, a write that another tab confirms meanwhile is read at least once.
  const { entries, corruptGroupIds } = await outboxStore.readOutbox();
  const { groups, isComplete } = await groupStore.readCache();

  const queryClient = new QueryClient({
    defaultOptions: {
      // Structural sharing would compare the whole history on each pull.
      queries: { gcTime: Infinity, structuralSharing: false },
      mutations: { gcTime: Infinity },
    },
  });
  const cache = createGroupCache(queryClient);
  for (const group of groups) cache.setGroup(group);

  const notices = createNotices();
  for (const groupId of corruptGroupIds) notices.raiseNotice({ type: "changeRejected", groupId });

  const outbox = createOutbox(outboxStore, entries, getNowMs);
  const connection = createConnection(options.backend, options.onUnauthenticated);
  const snapshots = createSnapshotStore({ cache, outbox, connection }, isComplete);
  return {
    userId,
    getNowMs,
    createId,
    queryClient,
    cache,
    groupStore,
    outbox,
    connection,
    notices,
    snapshots,
  };
}
