import { SOCKET_CLOSE_CODE, type SocketMessage } from "@potright/domain";

import type { ServerSocket, ServerState } from "./server-state";

/** Sends a message with the group's cursor, or closes `socket` when its user has lost access. */
export function notifySocket(
  state: ServerState,
  socket: ServerSocket,
  type: SocketMessage["type"],
): void {
  const { groupId, token } = socket;
  const userId = state.userIdsByToken.get(token);
  if (!userId) return socket.onClose(SOCKET_CLOSE_CODE.unauthenticated);

  const stored = state.groups.get(groupId);
  const isMember = stored?.members.has(userId);
  if (stored && (isMember || type === "group.deleted"))
    socket.onMessage({ type, groupId, cursor: stored.cursor });
  if (!isMember) socket.onClose(SOCKET_CLOSE_CODE.noAccess);
}

export function pushEvent(state: ServerState, groupId: string, type: SocketMessage["type"]): void {
  for (const socket of state.sockets) {
    if (socket.groupId === groupId) notifySocket(state, socket, type);
  }
}

export function revokeToken(state: ServerState, token: string): void {
  state.userIdsByToken.delete(token);
  for (const socket of state.sockets) {
    if (socket.token === token) socket.onClose(SOCKET_CLOSE_CODE.unauthenticated);
  }
}
