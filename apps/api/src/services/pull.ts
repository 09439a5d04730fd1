import { canManageGroup, type GroupPull, idSchema } from "@potright/domain";

import type { Executor } from "../database/tables";
import { listGameRecords } from "../repositories/game-reads";
import { findCursorVersion, listAcceptedWriteIds } from "../repositories/group-changes";
import { findGroup } from "../repositories/groups";
import { listMembers, type MemberKey } from "../repositories/memberships";
import { listPlayers } from "../repositories/players";
import { requireMembership } from "./access";
import type { StorageContext } from "./context";

/** A cursor is opaque to clients, so a malformed one is unknown rather than invalid. */
async function resolveCursor(
  db: Executor,
  groupId: string,
  since: string | undefined,
): Promise<number | undefined> {
  const cursor = idSchema.safeParse(since);
  return cursor.success ? findCursorVersion(db, groupId, cursor.data) : undefined;
}

async function readSnapshot(
  db: Executor,
  caller: MemberKey,
  since: string | undefined,
): Promise<GroupPull> {
  const { group, role } = await requireMembership(db, await findGroup(db, caller.groupId), caller);
  const sinceVersion = await resolveCursor(db, group.id, since);
  return {
    group: {
      id: group.id,
      name: group.name,
      players: await listPlayers(db, group.id),
      createdAt: group.createdAt.toISOString(),
      updatedAt: group.updatedAt.toISOString(),
      version: group.version,
    },
    role,
    sharing: canManageGroup(role)
      ? { shareCode: group.shareCode, members: await listMembers(db, group.id) }
      : null,
    isFull: sinceVersion === undefined,
    records: await listGameRecords(db, group.id, sinceVersion ?? 0),
    acceptedWriteIds: await listAcceptedWriteIds(db, caller, sinceVersion ?? 0),
    cursor: group.cursor,
  };
}

/** Returns what changed after the cursor `since`, read from one database snapshot. */
export function pullGroup(
  { db }: StorageContext,
  caller: MemberKey,
  since: string | undefined,
): Promise<GroupPull> {
  return db
    .transaction()
    .setIsolationLevel("repeatable read")
    .setAccessMode("read only")
    .execute((transaction) => readSnapshot(transaction, caller, since));
}
