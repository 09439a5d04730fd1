import { SOCKET_CLOSE_CODE, socketAuthMessageSchema } from "@potright/domain";
import type { WSContext, WSEvents } from "hono/ws";
import type { Logger } from "pino";
import { WebSocket } from "ws";

import type { StorageContext } from "../services/context";
import { resumeSession } from "../services/sessions";
import type { GroupSocket, SocketHub } from "./socket-hub";

const AUTH_MESSAGE_TIMEOUT_MS = 10_000;
const TRY_AGAIN_LATER_CLOSE_CODE = 1013;

export interface SocketContext extends StorageContext {
  hub: SocketHub;
  logger: Logger;
}

function parseAuthToken(data: unknown): string | undefined {
  if (typeof data !== "string") return undefined;
  try {
    return socketAuthMessageSchema.parse(JSON.parse(data)).token;
  } catch {
    return undefined;
  }
}

/** Handles one connection: it waits for the auth message, then hands the socket to the hub. */
export function createSocketHandlers(context: SocketContext, groupId: string): WSEvents {
  let authTimer: ReturnType<typeof setTimeout> | undefined;
  let hasReceivedMessage = false;
  let groupSocket: GroupSocket | undefined;

  async function authenticateSocket(socket: WSContext, token: string): Promise<void> {
    const session = await resumeSession(context, token);
    if (!session) return socket.close(SOCKET_CLOSE_CODE.unauthenticated);
    if (socket.readyState !== WebSocket.OPEN) return;

    groupSocket = {
      groupId,
      userId: session.userId,
      sessionId: session.id,
      send: (text) => socket.send(text),
      close: (code) => socket.close(code),
    };
    await context.hub.addSocket(groupSocket);
  }

  return {
    onOpen(_event, socket) {
      // Not "unauthenticated": a slow network must not sign the user out.
      authTimer = setTimeout(
        () => socket.close(SOCKET_CLOSE_CODE.invalidMessage),
        AUTH_MESSAGE_TIMEOUT_MS,
      );
    },
    onMessage(event: { data: unknown }, socket) {
      clearTimeout(authTimer);
      const token = hasReceivedMessage ? undefined : parseAuthToken(event.data);
      hasReceivedMessage = true;
      if (token === undefined) return socket.close(SOCKET_CLOSE_CODE.invalidMessage);

      authenticateSocket(socket, token).catch((error: unknown) => {
        context.logger.warn({ error }, "Socket authentication could not complete");
        socket.close(TRY_AGAIN_LATER_CLOSE_CODE);
      });
    },
    onClose() {
      clearTimeout(authTimer);
      if (groupSocket) context.hub.removeSocket(groupSocket);
    },
  };
}
