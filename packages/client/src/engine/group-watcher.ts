import { SOCKET_HEARTBEAT_INTERVAL_MS, type SocketMessage } from "@potright/domain";

import { getPollDelayMs } from "./delays";
import type { EngineContext } from "./engine-context";
import type { GroupPuller } from "./group-puller";
import type { Watcher } from "./watcher-registry";

const CONNECT_TIMEOUT_MS = 10_000;
const HEARTBEAT_TIMEOUT_MS = SOCKET_HEARTBEAT_INTERVAL_MS + 5000;

/** Keeps a socket open for `groupId`. While it is down, polls and reconnects every few seconds. */
export function startGroupWatcher(
  context: EngineContext,
  puller: GroupPuller,
  groupId: string,
): Watcher {
  const { cache, outbox, connection, snapshots } = context;
  let closeSocket: (() => void) | null = null;
  let isSocketLive = false;
  let socketTimer: ReturnType<typeof setTimeout> | undefined;

  function pullGroup(): void {
    const isCreationPending = outbox
      .getPendingEntries(groupId)
      .some(({ type }) => type === "createGroup");
    if (!isCreationPending) puller.schedulePull(groupId);
  }

  function disconnectSocket(): void {
    clearTimeout(socketTimer);
    closeSocket?.();
    closeSocket = null;
    isSocketLive = false;
  }

  function handleDisconnect(): void {
    // The pull's reply tells a lost network from an expired session or a revoked membership.
    if (isSocketLive) pullGroup();
    disconnectSocket();
  }

  function handleMessage({ type, cursor }: SocketMessage): void {
    isSocketLive = true;
    clearTimeout(socketTimer);
    socketTimer = setTimeout(handleDisconnect, HEARTBEAT_TIMEOUT_MS);
    if (type !== "heartbeat" || cursor !== cache.getGroup(groupId)?.header.cursor) pullGroup();
  }

  function connectSocket(): void {
    const header = cache.getGroup(groupId)?.header;
    if (closeSocket || !header || header.isMissingOnServer) return;
    socketTimer = setTimeout(handleDisconnect, CONNECT_TIMEOUT_MS);
    closeSocket = connection.openGroupSocket(groupId, {
      onMessage: handleMessage,
      onClose: handleDisconnect,
    });
  }

  function pollUnlessLive(): void {
    if (isSocketLive) return;
    pullGroup();
    connectSocket();
  }

  const pollTimer = setInterval(pollUnlessLive, getPollDelayMs());
  // Connects as soon as a new group is confirmed, or the server is reachable again.
  const removeListener = snapshots.addSnapshotListener(connectSocket);
  pollUnlessLive();

  return {
    restartWatcher: () => {
      disconnectSocket();
      pollUnlessLive();
    },
    stopWatcher: () => {
      removeListener();
      clearInterval(pollTimer);
      disconnectSocket();
    },
  };
}
