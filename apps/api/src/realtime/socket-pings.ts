import type { WebSocket, WebSocketServer } from "ws";

const PING_INTERVAL_MS = 30_000;

/** Until `server` closes, drops each peer that leaves a ping unanswered for one interval. */
export function startSocketPings(server: WebSocketServer): void {
  const socketsAwaitingPong = new WeakSet<WebSocket>();
  server.on("connection", (socket) => socket.on("pong", () => socketsAwaitingPong.delete(socket)));

  const pingTimer = setInterval(() => {
    for (const socket of server.clients) {
      if (socketsAwaitingPong.has(socket)) {
        socket.terminate();
      } else {
        socketsAwaitingPong.add(socket);
        socket.ping();
      }
    }
  }, PING_INTERVAL_MS);
  server.on("close", () => clearInterval(pingTimer));
}
