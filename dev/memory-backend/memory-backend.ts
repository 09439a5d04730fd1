import {
  type AuthenticatedBackend,
  type Backend,
  BackendError,
  type SocketHandlers,
} from "@potright/client";
import { SOCKET_HEARTBEAT_INTERVAL_MS, type SocketMessage } from "@potright/domain";

import type { MemoryServer, ServerCalls } from "./memory-server";
import type { ServerSocket } from "./server-state";
import { notifySocket, pushEvent } from "./sockets";

const ABNORMAL_CLOSE_CODE = 1006;

export interface MemoryBackend extends Backend {
  /** While offline, every call rejects with "offline" and every socket closes. */
  setOnline: (isOnline: boolean) => void;
  /** Sends a message to every socket of the group, on all backends that share the server. */
  pushEvent: (groupId: string, type: SocketMessage["type"]) => void;
}

/** One client's connection to `server`, with its own online flag. */
export function createMemoryBackend(server: MemoryServer): MemoryBackend {
  const { state } = server;
  const ownSockets = new Set<ServerSocket>();
  let isOnline = true;

  /** Copies the reply through JSON, as a network would, so the client shares no object with the server. */
  async function sendRequest<Data>(handleRequest: () => Data | Promise<Data>): Promise<Data> {
    if (!isOnline) throw new BackendError("offline");
    return JSON.parse(JSON.stringify(await handleRequest())) as Data;
  }

  function openSocket(token: string, groupId: string, handlers: SocketHandlers): () => void {
    // As on a real socket, events arrive asynchronously and stop once it is closed.
    const deliverEvent = (handleEvent: () => void) =>
      void Promise.resolve().then(() => ownSockets.has(socket) && handleEvent());
    const sendHeartbeat = () => notifySocket(state, socket, "heartbeat");
    const heartbeatTimer = setInterval(sendHeartbeat, SOCKET_HEARTBEAT_INTERVAL_MS);

    function closeSocket(): void {
      clearInterval(heartbeatTimer);
      ownSockets.delete(socket);
      state.sockets.delete(socket);
    }

    const socket: ServerSocket = {
      token,
      groupId,
      onMessage: (message) => deliverEvent(() => handlers.onMessage(message)),
      onClose: (closeCode) =>
        deliverEvent(() => {
          closeSocket();
          handlers.onClose(closeCode);
        }),
    };
    ownSockets.add(socket);
    state.sockets.add(socket);
    if (isOnline) sendHeartbeat();
    else socket.onClose(ABNORMAL_CLOSE_CODE);
    return closeSocket;
  }

  function bindToken(token: string): AuthenticatedBackend {
    function forwardCall<Args extends unknown[], Data>(
      selectCall: (calls: ServerCalls) => (...args: Args) => Promise<Data>,
    ) {
      return (...args: Args) =>
        sendRequest(() => selectCall(server.authenticateToken(token))(...args));
    }

    return {
      deleteSession: forwardCall((calls) => calls.deleteSession),
      getAccount: forwardCall((calls) => calls.getAccount),
      updateAccount: forwardCall((calls) => calls.updateAccount),
      deleteAccount: forwardCall((calls) => calls.deleteAccount),
      listGroups: forwardCall((calls) => calls.listGroups),
      pullGroup: forwardCall((calls) => calls.pullGroup),
      createGroup: forwardCall((calls) => calls.createGroup),
      editGroup: forwardCall((calls) => calls.editGroup),
      deleteGroup: forwardCall((calls) => calls.deleteGroup),
      importAsNewGroup: forwardCall((calls) => calls.importAsNewGroup),
      replaceGroup: forwardCall((calls) => calls.replaceGroup),
      writeGame: forwardCall((calls) => calls.writeGame),
      dismissOverwrittenResult: forwardCall((calls) => calls.dismissOverwrittenResult),
      subscribeToGroup: forwardCall((calls) => calls.subscribeToGroup),
      setMemberCanEdit: forwardCall((calls) => calls.setMemberCanEdit),
      removeMember: forwardCall((calls) => calls.removeMember),
      renewShareCode: forwardCall((calls) => calls.renewShareCode),
      openGroupSocket: (groupId, handlers) => openSocket(token, groupId, handlers),
    };
  }

  return {
    createNonce: () => sendRequest(state.createId),
    createSession: (request) => sendRequest(() => server.createSession(request)),
    bindToken,
    setOnline: (nextIsOnline) => {
      isOnline = nextIsOnline;
      if (!isOnline) ownSockets.forEach((socket) => socket.onClose(ABNORMAL_CLOSE_CODE));
    },
    pushEvent: (groupId, type) => pushEvent(state, groupId, type),
  };
}
