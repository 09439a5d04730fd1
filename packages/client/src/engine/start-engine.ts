import type { SyncEngine } from "../sync-engine";
import { getPollDelayMs } from "./delays";
import type { EngineContext } from "./engine-context";
import { createGroupListRefresher } from "./group-list";
import { createGroupPuller } from "./group-puller";
import { startGroupWatcher } from "./group-watcher";
import { createOnlineRequests } from "./online-requests";
import { createOutboxSender } from "./outbox-sender";
import { createQueuedWrites } from "./queued-writes";
import { createWatcherRegistry, type Watcher } from "./watcher-registry";

const GROUP_LIST_WATCHER_KEY = "groupList";

/** Connects the engine's parts, restarts the outbox and begins the first refresh. */
export function startEngine(context: EngineContext, refreshAccount: () => Promise<void>) {
  const { queryClient, connection, groupStore, notices, snapshots } = context;
  const puller = createGroupPuller(context, scheduleResync);
  const sender = createOutboxSender(context, puller);
  const refreshGroupList = createGroupListRefresher(context, puller);
  const watchers = createWatcherRegistry();
  let resyncTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshGroups(): Promise<void> {
    return refreshGroupList().catch(scheduleResync);
  }

  async function syncAll(): Promise<void> {
    sender.sendPendingEntries();
    await Promise.all([refreshGroups(), refreshAccount().catch(scheduleResync)]);
    // A newer failure overrides these replies, and emits no change if the server was unreachable.
    scheduleResyncIfUnreachable();
  }

  /** Follows every failure, so the engine recovers even when no screen is polling. */
  function scheduleResync(): void {
    if (connection.isClosed()) return;
    resyncTimer ??= setTimeout(() => {
      resyncTimer = undefined;
      void syncAll();
    }, getPollDelayMs());
  }

  function scheduleResyncIfUnreachable(): void {
    if (!connection.isReachable()) scheduleResync();
  }

  function resumeSync(): void {
    sender.restartFailedMutations();
    watchers.restartWatchers();
    void syncAll();
  }

  function startGroupListWatcher(): Watcher {
    const pollTimer = setInterval(() => void refreshGroups(), getPollDelayMs());
    void syncAll();
    return { stopWatcher: () => clearInterval(pollTimer) };
  }

  const engine: SyncEngine = {
    ...createQueuedWrites(context),
    ...createOnlineRequests(context, puller, sender),
    getSnapshot: snapshots.getSnapshot,
    addSnapshotListener: snapshots.addSnapshotListener,
    addNoticeListener: notices.addNoticeListener,
    refreshGroups: syncAll,
    watchGroupList: () => watchers.acquireWatcher(GROUP_LIST_WATCHER_KEY, startGroupListWatcher),
    watchGroup: (groupId) =>
      watchers.acquireWatcher(groupId, () => startGroupWatcher(context, puller, groupId)),
    reportNetworkState: (isConnected) =>
      isConnected ? resumeSync() : connection.markUnreachable(),
    reportForeground: resumeSync,
  };

  /** Takes effect at once, and resolves when the last cache write has finished. */
  function stopEngine(): Promise<void> {
    connection.closeConnection();
    clearTimeout(resyncTimer);
    watchers.stopWatchers();
    queryClient.unmount();
    return groupStore.closeStore();
  }

  connection.addChangeListener(scheduleResyncIfUnreachable);
  // TanStack Query pauses retries in a hidden browser tab, and resumes them only when mounted.
  queryClient.mount();
  void syncAll();
  return { engine, stopEngine };
}
