import {
  createDatabase,
  createLogger,
  migrateDatabase,
  type ServerOptions,
  startServer,
} from "@potright/api";

import { ensureDatabase } from "./database-admin";
import { importDemoGroup } from "./import-demo-group";
import { createIssuerRoutes, createLocalIssuer, type LocalIssuer } from "./local-issuer";

/** The inherited options override the defaults for development. */
export interface DevServerOptions extends Partial<Omit<ServerOptions, "database">> {
  databaseUrl: string;
  port: number;
  seedDemoGroup: boolean;
  poolSize?: number;
}

export interface DevServer {
  url: string;
  issuer: LocalIssuer;
  stop: () => Promise<void>;
}

/** Starts the real API with a local issuer that signs a token for any subject. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, seedDemoGroup, poolSize, clock = Date, ...overrides } = options;
  await ensureDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);
  const issuer = await createLocalIssuer(clock);
  const database = createDatabase(databaseUrl, poolSize);
  try {
    if (seedDemoGroup) await importDemoGroup(database);
    const server = await startServer({
      database,
      clock,
      trustedIssuers: [issuer.trustedIssuer],
      additionalRoutes: createIssuerRoutes(issuer),
      logger: createLogger("warn"),
      allowedOrigins: "*",
      trustedProxyCount: 0,
      webConnectOrigins: [],
      ...overrides,
    });
    return {
      url: `http://${options.host ?? "localhost"}:${server.port}`,
      issuer,
      async stop() {
        await server.stop();
        await database.close();
      },
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
