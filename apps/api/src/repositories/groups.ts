import type { Group, GroupSummary } from "@potright/domain";

import type { Executor } from "../database/tables";

export interface StoredGroup {
  id: string;
  ownerId: string;
  name: string;
  shareCode: string;
  gameCount: number;
  version: number;
  cursor: string;
  createdAt: Date;
  updatedAt: Date;
}

function selectGroups(db: Executor) {
  return db
    .selectFrom("groups")
    .select([
      "id",
      "owner_id as ownerId",
      "name",
      "share_code as shareCode",
      "game_count as gameCount",
      "version",
      "cursor",
      "created_at as createdAt",
      "updated_at as updatedAt",
    ]);
}

export function findGroup(db: Executor, groupId: string): Promise<StoredGroup | undefined> {
  return selectGroups(db).where("id", "=", groupId).executeTakeFirst();
}

export function lockGroup(db: Executor, groupId: string): Promise<StoredGroup | undefined> {
  return selectGroups(db).where("id", "=", groupId).forUpdate().executeTakeFirst();
}

export function lockGroupByShareCode(
  db: Executor,
  shareCode: string,
): Promise<StoredGroup | undefined> {
  return selectGroups(db).where("share_code", "=", shareCode).forUpdate().executeTakeFirst();
}

/** Locks in id order, so two users who share several groups cannot deadlock. */
export function lockGroupsOfUser(db: Executor, userId: string): Promise<StoredGroup[]> {
  const groupIds = db.selectFrom("memberships").select("group_id").where("user_id", "=", userId);
  return selectGroups(db).where("id", "in", groupIds).orderBy("id").forUpdate().execute();
}

export function listGroupSummaries(db: Executor, userId: string): Promise<GroupSummary[]> {
  return db
    .selectFrom("memberships")
    .innerJoin("groups", "groups.id", "memberships.group_id")
    .select(["id", "name", "role", "version", "cursor"])
    .where("user_id", "=", userId)
    .orderBy("joined_at")
    .orderBy("id")
    .execute();
}

export async function isShareCodeInUse(db: Executor, shareCode: string): Promise<boolean> {
  const group = await selectGroups(db).where("share_code", "=", shareCode).executeTakeFirst();
  return group !== undefined;
}

/** Returns false when a group with this id exists. */
export async function insertGroup(
  db: Executor,
  group: Group & { ownerId: string; shareCode: string },
  now: Date,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto("groups")
    .values({
      id: group.id,
      owner_id: group.ownerId,
      name: group.name,
      share_code: group.shareCode,
      player_count: group.players.length,
      created_at: now,
      updated_at: now,
    })
    .onConflict((conflict) => conflict.column("id").doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows === 1n;
}

export async function updateGroup(
  db: Executor,
  groupId: string,
  changes: Partial<Pick<StoredGroup, "name" | "shareCode">>,
): Promise<void> {
  await db
    .updateTable("groups")
    .set({ name: changes.name, share_code: changes.shareCode })
    .where("id", "=", groupId)
    .execute();
}

/** Deletes the group with its games, entries, players and memberships. */
export async function deleteGroupRows(db: Executor, groupId: string): Promise<void> {
  // Entries reference players, so they must be gone before the cascade reaches the players.
  await db.deleteFrom("games").where("group_id", "=", groupId).execute();
  await db.deleteFrom("groups").where("id", "=", groupId).execute();
}
