import { sql } from "kysely";

import type { Executor } from "../database/tables";

export async function pingDatabase(db: Executor): Promise<void> {
  await sql`select 1`.execute(db);
}

export async function deleteExpiredRows(db: Executor, now: Date): Promise<void> {
  await db.deleteFrom("sessions").where("expires_at", "<=", now).execute();
  await db.deleteFrom("nonces").where("expires_at", "<=", now).execute();
  await db.deleteFrom("rate_limits").where("expire", "<=", String(now.getTime())).execute();
}
