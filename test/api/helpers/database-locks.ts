import { runQuery } from "@potright/dev/api";
import { Client } from "pg";
import { vi } from "vitest";

const BLOCKED_QUERIES =
  "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";

/** Holds the lock that `statement` takes until `release`. */
async function holdLock(databaseUrl: string, statement: string, values?: unknown[]) {
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query("begin");
  await client.query(statement, values);
  return {
    waitForBlockedWrites: (count: number) =>
      vi.waitUntil(async () => (await runQuery(databaseUrl, BLOCKED_QUERIES)).length >= count, {
        timeout: 4000,
      }),
    release: () => client.end(),
  };
}

/** Holds a group's row lock, which keeps writes to the group in progress. */
export function holdGroupLock(databaseUrl: string, groupId: string) {
  return holdLock(databaseUrl, "select from groups where id = $1 for update", [groupId]);
}

/** Holds the lock of the games table, which keeps every pull in progress. */
export function holdGamesTableLock(databaseUrl: string) {
  return holdLock(databaseUrl, "lock table games");
}
