import { createLogger } from "@potright/api";
import { type DevServer, type DevServerOptions, startDevServer } from "@potright/dev/api";

import { createTemporaryDatabase } from "./temporary-database";

/** Small, so that test files running in parallel stay below PostgreSQL's connection limit. */
const POOL_SIZE = 5;

export interface TestServer extends DevServer {
  databaseUrl: string;
}

/**
 * Starts the API on a free loopback port. Without `options.databaseUrl` it gets a temporary
 * database, which `stop` drops. Pass another server's `databaseUrl` to add a second instance.
 */
export async function startTestServer(
  options: Partial<DevServerOptions> = {},
): Promise<TestServer> {
  const database = options.databaseUrl
    ? { url: options.databaseUrl, drop: undefined }
    : await createTemporaryDatabase();
  const server = await startDevServer({
    port: 0,
    host: "127.0.0.1",
    seedDemoGroup: false,
    poolSize: POOL_SIZE,
    logger: createLogger("error"),
    ...options,
    databaseUrl: database.url,
  });
  return {
    ...server,
    databaseUrl: database.url,
    async stop() {
      await server.stop();
      await database.drop?.();
    },
  };
}
