import { use, useSyncExternalStore } from "react";

import type { SyncEngine } from "../sync-engine";
import type { GroupView, RejectedGame, SyncSnapshot, SyncStatus } from "../views";
import { SyncEngineContext } from "./session-provider";

const EMPTY_SNAPSHOT: SyncSnapshot = {
  groups: [],
  rejectedGames: [],
  status: { isOffline: false, pendingWriteCount: 0, hasLoadedGroups: false },
};

/** What the hooks read before the first sign-in. */
const EMPTY_SOURCE: Pick<SyncEngine, "getSnapshot" | "addSnapshotListener"> = {
  getSnapshot: () => EMPTY_SNAPSHOT,
  addSnapshotListener: () => () => {},
};

/** Re-renders only when the identity of the selected slice changes. */
function useSnapshotSlice<Slice>(selectSlice: (snapshot: SyncSnapshot) => Slice): Slice {
  const { addSnapshotListener, getSnapshot } = use(SyncEngineContext) ?? EMPTY_SOURCE;
  return useSyncExternalStore(addSnapshotListener, () => selectSlice(getSnapshot()));
}

export function useGroups(): readonly GroupView[] {
  return useSnapshotSlice(({ groups }) => groups);
}

export function useGroup(groupId: string): GroupView | undefined {
  return useSnapshotSlice(({ groups }) => groups.find(({ id }) => id === groupId));
}

export function useRejectedGames(): readonly RejectedGame[] {
  return useSnapshotSlice(({ rejectedGames }) => rejectedGames);
}

export function useSyncStatus(): SyncStatus {
  return useSnapshotSlice(({ status }) => status);
}
