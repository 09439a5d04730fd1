import type { User } from "@potright/domain";
import { sql } from "kysely";

import type { Executor } from "../database/tables";

interface NewUser {
  provider: string;
  subject: string;
  displayName: string;
}

/** An existing user keeps a display name that is not empty. */
export function upsertUser(db: Executor, user: NewUser, now: Date): Promise<User> {
  const { provider, subject, displayName } = user;
  return db
    .insertInto("users")
    .values({ provider, subject, display_name: displayName, created_at: now })
    .onConflict((conflict) =>
      conflict.columns(["provider", "subject"]).doUpdateSet({
        display_name: sql`coalesce(nullif(users.display_name, ''), excluded.display_name)`,
      }),
    )
    .returning(["id", "display_name as displayName"])
    .executeTakeFirstOrThrow();
}

/** FOR NO KEY UPDATE does not block the foreign key checks of writes that hold a group's lock. */
export function lockUser(db: Executor, userId: string): Promise<User | undefined> {
  return db
    .selectFrom("users")
    .select(["id", "display_name as displayName"])
    .where("id", "=", userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function updateUser(db: Executor, user: User): Promise<void> {
  await db
    .updateTable("users")
    .set({ display_name: user.displayName })
    .where("id", "=", user.id)
    .execute();
}

export async function deleteUser(db: Executor, userId: string): Promise<void> {
  await db.deleteFrom("users").where("id", "=", userId).execute();
}

export function findUser(db: Executor, userId: string): Promise<User | undefined> {
  return db
    .selectFrom("users")
    .select(["id", "display_name as displayName"])
    .where("id", "=", userId)
    .executeTakeFirst();
}
