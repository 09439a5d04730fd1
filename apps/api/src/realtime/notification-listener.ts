import { setTimeout as sleep } from "node:timers/promises";

import type { Client } from "pg";
import type { Logger } from "pino";

import type { Database } from "../database/connection";
import { type Notification, NOTIFICATION_CHANNEL } from "../repositories/notifications";

const RECONNECT_DELAY_MS = 500;
const PING_INTERVAL_MS = 5000;
const PING_TIMEOUT_MS = 5000;

interface ListenerOptions {
  database: Database;
  logger: Logger;
  onNotification: (notification: Notification) => void;
  /** Called after each reconnection, because notifications sent in the meantime are lost. */
  onReconnect: () => Promise<void>;
}

interface Connection {
  client: Client;
  /** Aborts when the connection fails. */
  failureSignal: AbortSignal;
}

async function openConnection({
  database,
  logger,
  onNotification,
}: ListenerOptions): Promise<Connection> {
  const client = database.createClient({
    application_name: "potright-listener",
    query_timeout: PING_TIMEOUT_MS,
  });
  const failure = new AbortController();
  client.on("error", () => failure.abort());
  client.on("notification", ({ payload = "" }) => {
    try {
      onNotification(JSON.parse(payload) as Notification);
    } catch (error) {
      logger.error({ error }, "Notification could not be handled");
    }
  });
  try {
    await client.connect();
    await client.query(`listen ${NOTIFICATION_CHANNEL}`);
  } catch (error) {
    await client.end();
    throw error;
  }
  return { client, failureSignal: failure.signal };
}

/** Rejects when the connection fails or `stopSignal` aborts. Pings detect a silent failure. */
async function monitorConnection(
  { client, failureSignal }: Connection,
  stopSignal: AbortSignal,
): Promise<never> {
  const signal = AbortSignal.any([failureSignal, stopSignal]);
  for (;;) {
    await sleep(PING_INTERVAL_MS, undefined, { signal });
    await client.query("select 1");
  }
}

async function maintainConnection(
  firstConnection: Connection,
  options: ListenerOptions,
  stopSignal: AbortSignal,
): Promise<void> {
  let connection: Connection | undefined = firstConnection;
  while (!stopSignal.aborted) {
    try {
      if (!connection) {
        await sleep(RECONNECT_DELAY_MS, undefined, { signal: stopSignal });
        connection = await openConnection(options);
        options.logger.info("LISTEN connection restored");
        await options.onReconnect();
      }
      await monitorConnection(connection, stopSignal);
    } catch {
      if (connection && !stopSignal.aborted) options.logger.warn("LISTEN connection lost");
      await connection?.client.end();
      connection = undefined;
    }
  }
}

/** Keeps one LISTEN connection open until the returned function is called. */
export async function startNotificationListener(
  options: ListenerOptions,
): Promise<() => Promise<void>> {
  const stopController = new AbortController();
  const stopped = maintainConnection(await openConnection(options), options, stopController.signal);
  return () => {
    stopController.abort();
    return stopped;
  };
}
