import type { Executor } from "../database/tables";

export async function insertNonce(db: Executor, nonceHash: Buffer, expiresAt: Date): Promise<void> {
  await db.insertInto("nonces").values({ nonce_hash: nonceHash, expires_at: expiresAt }).execute();
}

/** Returns false when the nonce is unknown, already used or expired. */
export async function consumeNonce(db: Executor, nonceHash: Buffer, now: Date): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom("nonces")
    .where("nonce_hash", "=", nonceHash)
    .where("expires_at", ">", now)
    .executeTakeFirst();
  return numDeletedRows > 0n;
}
