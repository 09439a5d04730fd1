import { randomUUID } from "node:crypto";

import { type RawBuilder, sql } from "kysely";

import { type BindValue, precompileQuery } from "../database/precompile-query";
import type { Executor } from "../database/tables";
import type { MemberKey } from "./memberships";
import { type GroupNotification, NOTIFICATION_CHANNEL } from "./notifications";

/** Identifies one user's write to one group. */
export interface WriteKey extends MemberKey {
  writeId: string;
}

export interface GroupChange extends Omit<GroupNotification, "cursor"> {
  /** Omitted for a change that is not idempotent by write id, such as a member change. */
  write?: WriteKey;
  /** The change in the number of open and closed games. */
  gameCountDelta?: number;
  /** When given, the change applies only if the group still has this version. */
  expectedVersion?: number;
}

/** Returns the values that `buildGroupChange` binds, with a new cursor. */
export function createChangeValues(change: GroupChange, now: Date) {
  const { type, groupId, departedUserId, write, gameCountDelta = 0, expectedVersion } = change;
  const cursor = randomUUID();
  const notification: GroupNotification = { type, groupId, cursor, departedUserId };
  return {
    groupId,
    cursor,
    now,
    gameCountDelta,
    expectedVersion,
    userId: write?.userId,
    writeId: write?.writeId,
    notificationJson: JSON.stringify(notification),
  };
}

export type ChangeValues = ReturnType<typeof createChangeValues>;

/**
 * Builds the WITH items that increment the group's version, move its cursor, log the change and
 * notify every instance. `changed_group` has a row only when the change applies.
 */
export function buildGroupChange(bind: BindValue<ChangeValues>): RawBuilder<unknown> {
  return sql`
    changed_group as (
      update groups
      set version = version + 1, cursor = ${bind("cursor")}, updated_at = ${bind("now")},
        game_count = game_count + ${bind("gameCountDelta")}
      where id = ${bind("groupId")} and version = coalesce(${bind("expectedVersion")}, version)
      returning id, version, cursor
    ), logged_change as (
      insert into group_changes (cursor, group_id, version, user_id, write_id)
      select cursor, id, version, ${bind("userId")}, ${bind("writeId")} from changed_group
      returning pg_notify(${sql.lit(NOTIFICATION_CHANNEL)}, ${bind("notificationJson")})
    )`;
}

const applyGroupChange = precompileQuery<ChangeValues, unknown>(
  (bind) => sql`with ${buildGroupChange(bind)} select from changed_group`,
);

/** The caller must hold the group's lock. */
export async function recordGroupChange(
  db: Executor,
  change: GroupChange,
  now: Date,
): Promise<void> {
  await applyGroupChange(db, createChangeValues(change, now));
}

/** The group is compared outside the WHERE clause, so the planner cannot scan its whole history. */
export function buildIsAccepted(bind: BindValue<WriteKey>): RawBuilder<boolean> {
  return sql`${bind("groupId")} = any(array(
    select group_id from group_changes
    where user_id = ${bind("userId")} and write_id = ${bind("writeId")}
  ))`;
}

const selectIfAccepted = precompileQuery<WriteKey, unknown>(
  (bind) => sql`select 1 where ${buildIsAccepted(bind)}`,
);

export async function isWriteAccepted(db: Executor, write: WriteKey): Promise<boolean> {
  return (await selectIfAccepted(db, write)).length > 0;
}

export async function findCursorVersion(
  db: Executor,
  groupId: string,
  cursor: string,
): Promise<number | undefined> {
  const row = await db
    .selectFrom("group_changes")
    .select(["group_id", "version"])
    .where("cursor", "=", cursor)
    .executeTakeFirst();
  return row?.group_id === groupId ? row.version : undefined;
}

/** The user is compared outside the WHERE clause, so the planner cannot scan their whole history. */
export async function listAcceptedWriteIds(
  db: Executor,
  key: MemberKey,
  sinceVersion: number,
): Promise<string[]> {
  const { writeIds } = await db
    .selectFrom("group_changes")
    .select((eb) =>
      eb.fn
        .agg<string[] | null>("json_agg", ["write_id"])
        .orderBy("version")
        .filterWhere("user_id", "=", key.userId)
        .as("writeIds"),
    )
    .where("group_id", "=", key.groupId)
    .where("version", ">", sinceVersion)
    .executeTakeFirstOrThrow();
  return writeIds ?? [];
}

/** Keeps only the changes of a deleted group that can answer a repeated write. */
export async function deleteAnonymousChanges(db: Executor, groupId: string): Promise<void> {
  await db
    .deleteFrom("group_changes")
    .where("group_id", "=", groupId)
    .where("user_id", "is", null)
    .execute();
}

/** Changes in existing groups stay, because other members may hold their cursors. */
export async function deleteChangesInDeletedGroups(db: Executor, userId: string): Promise<void> {
  await db
    .deleteFrom("group_changes")
    .where("user_id", "=", userId)
    .where((eb) =>
      eb.not(
        eb.exists(eb.selectFrom("groups").select("id").whereRef("groups.id", "=", "group_id")),
      ),
    )
    .execute();
}
