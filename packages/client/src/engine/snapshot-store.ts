import { compareIds, type Group } from "@potright/domain";
import { replaceEqualDeep } from "@tanstack/react-query";

import type { OutboxEntry } from "../ledger/outbox-entry";
import { computeOverlay, type Overlay } from "../ledger/overlay";
import { hasSameItems, reuseArray } from "../utils/arrays";
import { createEmitter } from "../utils/emitter";
import type { RejectedGame, SyncSnapshot } from "../views";
import type { Connection } from "./connection";
import type { GroupCache } from "./group-cache";
import type { Outbox } from "./outbox";

function listRejectedGames(entries: readonly OutboxEntry[]): RejectedGame[] {
  return entries.flatMap((entry) => {
    if (!entry.errorCode || entry.type !== "writeGame" || entry.game.state !== "closed") return [];
    const { writeId, groupId, groupName, players, game, errorCode } = entry;
    return { writeId, groupId, groupName, players, game, errorCode };
  });
}

/** Derives what screens show from the cache, the outbox and the connection. */
export function createSnapshotStore(
  { cache, outbox, connection }: { cache: GroupCache; outbox: Outbox; connection: Connection },
  isCacheComplete: boolean,
) {
  const changes = createEmitter();
  const lastKnownGroups = new Map<string, Group>();
  let overlays = new Map<string, Overlay>();
  let hasLoadedGroups = isCacheComplete;
  let snapshot = computeSnapshot(undefined);

  function updateOverlays(): void {
    const groupIds = new Set([
      ...cache.getGroups().map(({ header }) => header.group.id),
      ...outbox.getPendingEntries().map(({ groupId }) => groupId),
    ]);
    const previousOverlays = overlays;
    overlays = new Map();
    for (const id of groupIds) {
      const overlay = computeOverlay(
        cache.getGroup(id),
        outbox.getPendingEntries(id),
        previousOverlays.get(id),
      );
      if (!overlay) continue;
      overlays.set(id, overlay);
      lastKnownGroups.set(id, { id, name: overlay.view.name, players: overlay.view.players });
    }
  }

  function computeSnapshot(previous: SyncSnapshot | undefined): SyncSnapshot {
    updateOverlays();
    const groups = Array.from(overlays.values(), ({ view }) => view).sort(
      (left, right) => left.name.localeCompare(right.name) || compareIds(left.id, right.id),
    );
    const pendingWriteCount = outbox.getPendingEntries().length;
    const wasOffline = previous?.status.isOffline ?? false;
    const isOffline = !connection.isReachable() || (wasOffline && pendingWriteCount > 0);
    return {
      groups: reuseArray(previous?.groups, groups),
      rejectedGames: replaceEqualDeep(
        previous?.rejectedGames,
        listRejectedGames(outbox.getEntries()),
      ),
      status: replaceEqualDeep(previous?.status, { isOffline, pendingWriteCount, hasLoadedGroups }),
    };
  }

  /** Recomputes the snapshot, and calls the listeners only when it changed. */
  function publishSnapshot(): void {
    const nextSnapshot = computeSnapshot(snapshot);
    if (hasSameItems(Object.values(snapshot), Object.values(nextSnapshot))) return;
    snapshot = nextSnapshot;
    changes.emitEvent();
  }

  outbox.addChangeListener(publishSnapshot);
  connection.addChangeListener(publishSnapshot);

  return {
    getSnapshot: () => snapshot,
    addSnapshotListener: changes.addListener,
    publishSnapshot,
    getOverlay: (groupId: string) => overlays.get(groupId),
    /** Also returns a group that has been removed since the engine started. */
    getLastKnownGroup: (groupId: string) => lastKnownGroups.get(groupId),
    markGroupsLoaded: () => {
      hasLoadedGroups = true;
      publishSnapshot();
    },
  };
}
