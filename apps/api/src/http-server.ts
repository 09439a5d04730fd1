import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";

import { createAdaptorServer } from "@hono/node-server";
import type { Hono } from "hono";
import { WebSocketServer } from "ws";

import { startSocketPings } from "./realtime/socket-pings";

/** Longer than the idle timeout of common load balancers, so they never reuse a closed connection. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const SHUTDOWN_TIMEOUT_MS = 8000;
const IDLE_CHECK_INTERVAL_MS = 20;
const MAX_SOCKET_MESSAGE_BYTES = 1024;
const GOING_AWAY_CLOSE_CODE = 1001;

export interface ListenOptions {
  /** 0 selects a free port. */
  port: number;
  /** The default is all interfaces. */
  host?: string;
}

export interface RunningServer {
  port: number;
  /** Stops accepting connections, closes the sockets and waits for the requests in progress. */
  stop: () => Promise<void>;
}

export async function startHttpServer(
  app: Hono,
  { port, host }: ListenOptions,
): Promise<RunningServer> {
  const socketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_SOCKET_MESSAGE_BYTES,
  });
  const server = createAdaptorServer({
    fetch: app.fetch,
    serverOptions: { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    websocket: { server: socketServer },
  }) as Server;
  await once(server.listen(port, host), "listening");
  startSocketPings(socketServer);

  function terminateConnections(): void {
    server.closeAllConnections();
    for (const socket of socketServer.clients) socket.terminate();
  }

  async function stop(): Promise<void> {
    const closed = once(server.close(), "close");
    for (const socket of socketServer.clients) socket.close(GOING_AWAY_CLOSE_CODE);
    // A keep-alive connection that is busy now would otherwise stay open after its response.
    server.prependListener("request", (_request, response) =>
      response.setHeader("Connection", "close"),
    );
    const idleCheckTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const deadlineTimer = setTimeout(terminateConnections, SHUTDOWN_TIMEOUT_MS);
    await closed;
    clearInterval(idleCheckTimer);
    clearTimeout(deadlineTimer);
  }

  return { port: (server.address() as AddressInfo).port, stop };
}
