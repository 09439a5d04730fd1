import { Client, escapeIdentifier } from "pg";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/potright_dev";
const CONNECT_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_SQLSTATE = "3D000";

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

function getErrorCode(error: unknown): unknown {
  return error instanceof Error && "code" in error ? error.code : undefined;
}

/** Runs `text` on a connection of its own and returns the rows. */
export async function runQuery(
  databaseUrl: string,
  text: string,
  values?: unknown[],
): Promise<Record<string, unknown>[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query<Record<string, unknown>>(text, values)).rows;
  } finally {
    await client.end();
  }
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runQuery(databaseUrl, "select 1");
  } catch (error) {
    if (getErrorCode(error) !== UNKNOWN_DATABASE_SQLSTATE) throw error;
    const statement = `create database ${getQuotedDatabaseName(databaseUrl)} template template0 encoding 'UTF8'`;
    await runQuery(replaceDatabaseName(databaseUrl, "postgres"), statement);
  }
}

/** Creates the database if it is missing. The error's message is complete and has no password. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  if (!URL.canParse(databaseUrl)) {
    throw new Error("DATABASE_URL must be a URL such as postgres://user:password@host:5432/name.");
  }
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const { host, pathname } = new URL(databaseUrl);
    // A refused connection to a host with several addresses has a code but an empty message.
    const reason = (error instanceof Error && error.message) || String(getErrorCode(error));
    throw new Error(
      `Cannot reach PostgreSQL at ${host}${pathname} (${reason}). Start it, or set DATABASE_URL to a running server.`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const statement = `drop database if exists ${getQuotedDatabaseName(databaseUrl)} with (force)`;
  await runQuery(replaceDatabaseName(databaseUrl, "postgres"), statement);
}
