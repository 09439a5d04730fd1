import { SOCKET_HEARTBEAT_INTERVAL_MS } from "@potright/domain";
import type { Logger } from "pino";

import { type AppOptions, createApp } from "./app";
import type { Database } from "./database/connection";
import { type ListenOptions, type RunningServer, startHttpServer } from "./http-server";
import { startNotificationListener } from "./realtime/notification-listener";
import { SocketHub } from "./realtime/socket-hub";
import { deleteExpiredRows } from "./repositories/maintenance";
import { type Clock, getCurrentDate } from "./services/context";
import { createRateLimiters } from "./services/rate-limits";
import type { TrustedIssuer } from "./trusted-issuers";

const CLEANUP_INTERVAL_MS = 10 * 60 * 1000;

export interface ServerOptions extends AppOptions, ListenOptions {
  /** Already migrated. The caller closes it after the server has stopped. */
  database: Database;
  clock: Clock;
  trustedIssuers: readonly TrustedIssuer[];
  logger: Logger;
  /** The number of reverse proxies whose X-Forwarded-For items are trusted. */
  trustedProxyCount: number;
}

/** Starts one API instance: the HTTP server, its sockets and its periodic tasks. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { database, clock, trustedIssuers, logger, trustedProxyCount } = options;
  const { db, pool } = database;
  const hub = new SocketHub({ db, clock });
  const rateLimiters = createRateLimiters(pool);
  const context = { db, clock, trustedIssuers, logger, trustedProxyCount, hub, rateLimiters };
  const app = await createApp(context, options);

  const stopListener = await startNotificationListener({
    database,
    logger,
    onNotification: (notification) => hub.handleNotification(notification),
    onReconnect: () => hub.broadcastCursors("group.changed"),
  });
  const httpServer = await startHttpServer(app, options).catch(async (error: unknown) => {
    await stopListener();
    throw error;
  });

  function scheduleTask(taskName: string, intervalMs: number, runTask: () => Promise<void>) {
    const logFailure = (error: unknown) => logger.warn({ error, taskName }, "Periodic task failed");
    return setInterval(() => void runTask().catch(logFailure), intervalMs);
  }
  const timers = [
    scheduleTask("heartbeat", SOCKET_HEARTBEAT_INTERVAL_MS, () =>
      hub.broadcastCursors("heartbeat"),
    ),
    scheduleTask("cleanup", CLEANUP_INTERVAL_MS, () =>
      deleteExpiredRows(db, getCurrentDate(clock)),
    ),
  ];

  return {
    port: httpServer.port,
    async stop() {
      for (const timer of timers) clearInterval(timer);
      await httpServer.stop();
      await stopListener();
    },
  };
}
