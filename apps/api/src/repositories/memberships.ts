import type { Member, Role } from "@potright/domain";

import { matchAnyId } from "../database/expressions";
import type { DepartureReason, Executor } from "../database/tables";

export interface MemberKey {
  groupId: string;
  userId: string;
}

export async function findRole(db: Executor, key: MemberKey): Promise<Role | undefined> {
  const row = await db
    .selectFrom("memberships")
    .select("role")
    .where("group_id", "=", key.groupId)
    .where("user_id", "=", key.userId)
    .executeTakeFirst();
  return row?.role;
}

/** Lists the owner first, then the subscribers in the order in which they joined. */
export async function listMembers(db: Executor, groupId: string): Promise<Member[]> {
  const rows = await db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.user_id")
    .select(["user_id as userId", "display_name as displayName", "role", "joined_at as joinedAt"])
    .where("group_id", "=", groupId)
    .orderBy((eb) => eb("role", "<>", "owner"))
    .orderBy("joined_at")
    .orderBy("user_id")
    .execute();
  return rows.map((row) => ({ ...row, joinedAt: row.joinedAt.toISOString() }));
}

/** Lists the memberships among the groups and users of `keys`, each with its group's cursor. */
export function listMemberCursors(
  db: Executor,
  keys: readonly MemberKey[],
): Promise<(MemberKey & { cursor: string })[]> {
  return db
    .selectFrom("memberships")
    .innerJoin("groups", "groups.id", "memberships.group_id")
    .select(["group_id as groupId", "user_id as userId", "cursor"])
    .where("group_id", "=", matchAnyId(keys.map((key) => key.groupId)))
    .where("user_id", "=", matchAnyId(keys.map((key) => key.userId)))
    .execute();
}

export async function countMemberships(
  db: Executor,
  column: "group_id" | "user_id",
  id: string,
): Promise<number> {
  const { count } = await db
    .selectFrom("memberships")
    .select((eb) => eb.fn.countAll().as("count"))
    .where(column, "=", id)
    .executeTakeFirstOrThrow();
  return Number(count);
}

export async function insertMembership(
  db: Executor,
  key: MemberKey,
  role: Role,
  now: Date,
): Promise<void> {
  const columns = { group_id: key.groupId, user_id: key.userId };
  await db
    .insertInto("memberships")
    .values({ ...columns, role, joined_at: now })
    .execute();
  await db
    .deleteFrom("former_memberships")
    .where((eb) => eb.and(columns))
    .execute();
}

export async function updateRole(db: Executor, key: MemberKey, role: Role): Promise<void> {
  await db
    .updateTable("memberships")
    .set({ role })
    .where("group_id", "=", key.groupId)
    .where("user_id", "=", key.userId)
    .execute();
}

/** Ends the membership of `userId`, or of every member when it is omitted. */
export async function endMemberships(
  db: Executor,
  { groupId, userId }: { groupId: string; userId?: string },
  reason: DepartureReason,
): Promise<void> {
  const endedRows = await db
    .deleteFrom("memberships")
    .where((eb) => eb.and({ group_id: groupId, user_id: userId }))
    .returning(["group_id", "user_id"])
    .execute();
  await db
    .insertInto("former_memberships")
    .values(endedRows.map((row) => ({ ...row, reason })))
    .execute();
}

export async function findDepartureReason(
  db: Executor,
  key: MemberKey,
): Promise<DepartureReason | undefined> {
  const row = await db
    .selectFrom("former_memberships")
    .select("reason")
    .where("group_id", "=", key.groupId)
    .where("user_id", "=", key.userId)
    .executeTakeFirst();
  return row?.reason;
}

export async function hasFormerMembers(db: Executor, groupId: string): Promise<boolean> {
  const row = await db
    .selectFrom("former_memberships")
    .select("user_id")
    .where("group_id", "=", groupId)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}
