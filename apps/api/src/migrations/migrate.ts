import { Kysely, type Migration, Migrator, PostgresDialect } from "kysely";
import { Pool } from "pg";

import * as accounts from "./0001-accounts";
import * as groups from "./0002-groups";
import * as games from "./0003-games";

const CONNECT_TIMEOUT_MS = 10_000;

/** Listed by hand because the production bundle has no directory to scan. */
const MIGRATIONS: Record<string, Migration> = {
  "0001-accounts": accounts,
  "0002-groups": groups,
  "0003-games": games,
};

/**
 * Applies pending migrations on a connection without the API's statement and lock timeouts.
 * The migrator holds an advisory lock, so instances may start concurrently.
 */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  const db = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) });
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  await db.destroy();
  if (error) throw new Error("Could not migrate the database at DATABASE_URL", { cause: error });
}
