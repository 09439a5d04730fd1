import { sql } from "kysely";

import { matchAnyId } from "../database/expressions";
import { precompileQuery } from "../database/precompile-query";
import type { Executor } from "../database/tables";

export interface StoredSession {
  id: string;
  userId: string;
  expiresAt: Date;
}

export async function insertSession(
  db: Executor,
  session: { tokenHash: Buffer; userId: string; expiresAt: Date },
): Promise<void> {
  await db
    .insertInto("sessions")
    .values({
      token_hash: session.tokenHash,
      user_id: session.userId,
      expires_at: session.expiresAt,
    })
    .execute();
}

const selectActiveSession = precompileQuery<{ tokenHash: Buffer; now: Date }, StoredSession>(
  (bind) => sql`
    select id, user_id as "userId", expires_at as "expiresAt" from sessions
    where token_hash = ${bind("tokenHash")} and expires_at > ${bind("now")}`,
);

export async function findActiveSession(
  db: Executor,
  tokenHash: Buffer,
  now: Date,
): Promise<StoredSession | undefined> {
  const [session] = await selectActiveSession(db, { tokenHash, now });
  return session;
}

export async function filterActiveSessionIds(
  db: Executor,
  sessionIds: string[],
  now: Date,
): Promise<Set<string>> {
  const rows = await db
    .selectFrom("sessions")
    .select("id")
    .where("id", "=", matchAnyId(sessionIds))
    .where("expires_at", ">", now)
    .execute();
  return new Set(rows.map((row) => row.id));
}

export async function extendSession(
  db: Executor,
  sessionId: string,
  expiresAt: Date,
): Promise<void> {
  await db
    .updateTable("sessions")
    .set({ expires_at: expiresAt })
    .where("id", "=", sessionId)
    .execute();
}

export async function deleteSession(db: Executor, sessionId: string): Promise<void> {
  await db.deleteFrom("sessions").where("id", "=", sessionId).execute();
}
