import { matchAnyId } from "../database/expressions";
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

export function findActiveSession(
  db: Executor,
  tokenHash: Buffer,
  now: Date,
): Promise<StoredSession | undefined> {
  return db
    .selectFrom("sessions")
    .select(["id", "user_id as userId", "expires_at as expiresAt"])
    .where("token_hash", "=", tokenHash)
    .where("expires_at", ">", now)
    .executeTakeFirst();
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
