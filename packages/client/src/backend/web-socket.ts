import type { SocketMessage } from "@potright/domain";

import { parseJson } from "../utils/parse-json";
import type { SocketHandlers } from "./backend";

function isSocketMessage(value: unknown): value is SocketMessage {
  return typeof value === "object" && value !== null && "type" in value && "cursor" in value;
}

/** Sends `token` in the first message, because browsers cannot set headers and URLs get logged. */
export function openWebSocket(url: string, token: string, handlers: SocketHandlers): () => void {
  const socket = new WebSocket(url);
  socket.onopen = () => socket.send(JSON.stringify({ type: "auth", token }));
  socket.onmessage = (event) => {
    const message = parseJson(String(event.data));
    if (isSocketMessage(message)) handlers.onMessage(message);
  };
  socket.onclose = (event) => handlers.onClose(event.code);

  return () => {
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
