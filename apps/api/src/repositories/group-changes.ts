import { randomUUID } from "node:crypto";

import { sql } from "kysely";

import type { Executor } from "../database/tables";
import type { MemberKey } from "./memberships";
import { buildNotifyCall, type GroupNotification } from "./notifications";

/** Identifies one user's write to one group. */
export interface WriteKey extends MemberKey {
  writeId: string;
}

export interface GroupChange extends Omit<GroupNotification, "cursor"> {
  /** Omitted for a change that is not idempotent by write id, such as a member change. */
  write?: WriteKey;
  /** The change in the number of open and closed games. */
  gameCountDelta?: number;
}

/** Increments the group's version, moves its cursor, logs the change and notifies every instance. */
export async function recordGroupChange(
  db: Executor,
  change: GroupChange,
  now: Date,
): Promise<void> {
  const { write, gameCountDelta = 0, ...event } = change;
  const cursor = randomUUID();
  await sql`
    with changed_group as (
      update groups
      set version = version + 1, cursor = ${cursor}, updated_at = ${now},
        game_count = game_count + ${gameCountDelta}
      where id = ${event.groupId}
      returning id, version, cursor
    )
    insert into group_changes (cursor, group_id, version, user_id, write_id)
    select cursor, id, version, ${write?.userId ?? null}, ${write?.writeId ?? null}
    from changed_group
    returning ${buildNotifyCall({ ...event, cursor })}
  `.execute(db);
}

export async function isWriteAccepted(db: Executor, key: WriteKey): Promise<boolean> {
  // A condition on group_id would let the planner scan the group's whole history instead.
  const rows = await db
    .selectFrom("group_changes")
    .select("group_id")
    .where("user_id", "=", key.userId)
    .where("write_id", "=", key.writeId)
    .execute();
  return rows.some((row) => row.group_id === key.groupId);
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

export async function listAcceptedWriteIds(
  db: Executor,
  key: MemberKey,
  sinceVersion: number,
): Promise<string[]> {
  const rows = await db
    .selectFrom("group_changes")
    .select("write_id")
    .where("group_id", "=", key.groupId)
    .where("version", ">", sinceVersion)
    .where("user_id", "=", key.userId)
    .orderBy("version")
    .execute();
  return rows.flatMap((row) => row.write_id ?? []);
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
