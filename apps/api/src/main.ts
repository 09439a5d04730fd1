import { existsSync } from "node:fs";
import path from "node:path";

import { createDatabase } from "./database/connection";
import { createLogger } from "./logger";
import { migrateDatabase } from "./migrations/migrate";
import { startServer } from "./server";
import { parseSettings, type Settings } from "./settings";
import { createTrustedIssuers } from "./trusted-issuers";

const BUILT_WEB_DIRECTORY = path.resolve(import.meta.dirname, "../../mobile/dist");

/** The listeners stay installed, because npm forwards a signal that the terminal also sent. */
function waitForShutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on("SIGINT", resolve);
    process.on("SIGTERM", resolve);
  });
}

async function runServer(settings: Settings): Promise<void> {
  const logger = createLogger(settings.LOG_LEVEL);
  const trustedIssuers = createTrustedIssuers({
    apple: settings.APPLE_CLIENT_IDS,
    google: settings.GOOGLE_CLIENT_IDS,
  });
  if (trustedIssuers.length === 0) {
    logger.warn("Sign-in is disabled: set APPLE_CLIENT_IDS or GOOGLE_CLIENT_IDS");
  }
  const webDirectory =
    settings.WEB_DIRECTORY ?? (existsSync(BUILT_WEB_DIRECTORY) ? BUILT_WEB_DIRECTORY : undefined);

  await migrateDatabase(settings.DATABASE_URL);
  const database = createDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  const server = await startServer({
    database,
    clock: Date,
    trustedIssuers,
    logger,
    port: settings.PORT,
    host: settings.HOST,
    allowedOrigins: settings.ALLOWED_ORIGINS,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    webDirectory,
    webConnectOrigins: settings.WEB_CONNECT_ORIGINS,
  });
  const shutdownSignal = waitForShutdownSignal();
  logger.info({ port: server.port, webDirectory }, "Server listening");

  await shutdownSignal;
  await server.stop();
  await database.close();
  logger.info("Server stopped");
}

/** Joins the messages of `error` and its causes. No user data is involved before the start. */
function describeStartupError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeStartupError).join("; ");
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeStartupError(error.cause)}` : error.message;
}

try {
  const settings = parseSettings(process.env);
  if (!settings.ok) throw new Error(["Invalid settings:", ...settings.error].join("\n  "));
  await runServer(settings.value);
} catch (error) {
  process.stderr.write(`${describeStartupError(error)}\n`);
  process.exitCode = 1;
}
