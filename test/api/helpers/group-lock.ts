import { runQuery } from "@potright/dev/api";
import { Client } from "pg";
import { vi } from "vitest";

const BLOCKED_QUERIES =
  "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";

/** Holds a group's row lock, which keeps writes to the group in progress until `release`. */
export async function holdGroupLock(databaseUrl: string, groupId: string) {
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query("begin");
  await client.query("select from groups where id = $1 for update", [groupId]);
  return {
    waitForBlockedWrites: (count: number) =>
      vi.waitUntil(async () => (await runQuery(databaseUrl, BLOCKED_QUERIES)).length >= count, {
        timeout: 4000,
      }),
    release: () => client.end(),
  };
}
