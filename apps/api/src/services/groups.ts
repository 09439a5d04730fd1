import {
  applyGroupEdit,
  canManageGroup,
  type GameRecord,
  type Group,
  type GroupEdit,
  type GroupSummary,
} from "@potright/domain";

import type { Executor } from "../database/tables";
import { RefusalError, unwrapOutcome } from "../refusal-error";
import { upsertGameRecords } from "../repositories/game-writes";
import {
  deleteAnonymousChanges,
  isWriteAccepted,
  recordGroupChange,
  type WriteKey,
} from "../repositories/group-changes";
import {
  deleteGroupRows,
  insertGroup,
  listGroupSummaries,
  updateGroup,
} from "../repositories/groups";
import { endMemberships, hasFormerMembers, insertMembership } from "../repositories/memberships";
import { listPlayers } from "../repositories/players";
import { enforceGroupLimit, lockAccount, requireRight } from "./access";
import { getCurrentDate, type StorageContext } from "./context";
import { runGroupWrite, savePlayers } from "./group-write";
import { generateUnusedShareCode } from "./share-codes";

export function listGroups({ db }: StorageContext, userId: string): Promise<GroupSummary[]> {
  return listGroupSummaries(db, userId);
}

/** Creates `group` with the caller as its owner and `records` as its games. */
export function createGroup(
  { db, clock }: StorageContext,
  write: WriteKey,
  group: Group,
  records: readonly GameRecord[] = [],
): Promise<void> {
  const { groupId, userId } = write;
  return db.transaction().execute(async (transaction) => {
    await lockAccount(transaction, userId);
    if (await isWriteAccepted(transaction, write)) return;
    await enforceGroupLimit(transaction, userId);

    const now = getCurrentDate(clock);
    const shareCode = await generateUnusedShareCode(transaction);
    const isInserted = await insertGroup(
      transaction,
      { ...group, ownerId: userId, shareCode },
      now,
    );
    // The id of a deleted group stays reserved, so its former members keep getting the reason.
    if (!isInserted || (await hasFormerMembers(transaction, groupId))) {
      throw new RefusalError("id_conflict", "id");
    }
    await savePlayers(transaction, group);
    await insertMembership(transaction, write, "owner", now);
    await upsertGameRecords(transaction, records, { groupId, userId, version: 1 });
    await recordGroupChange(
      transaction,
      { type: "group.changed", groupId, write, gameCountDelta: records.length },
      now,
    );
  });
}

export function editGroup(
  context: StorageContext,
  write: WriteKey,
  edit: GroupEdit,
): Promise<void> {
  return runGroupWrite(context, write, async ({ transaction, group, role, recordChange }) => {
    requireRight(canManageGroup(role));
    const players = await listPlayers(transaction, group.id);
    const editedGroup = unwrapOutcome(applyGroupEdit({ ...group, players }, edit));
    await updateGroup(transaction, group.id, { name: editedGroup.name });
    await savePlayers(transaction, editedGroup);
    await recordChange({ type: "group.changed" });
  });
}

/** Erases all names and amounts. Only the ids of former members and accepted writes remain. */
export async function eraseGroup(transaction: Executor, groupId: string): Promise<void> {
  await endMemberships(transaction, { groupId }, "group_deleted");
  await deleteGroupRows(transaction, groupId);
  await deleteAnonymousChanges(transaction, groupId);
}

export function deleteGroup(context: StorageContext, write: WriteKey): Promise<void> {
  return runGroupWrite(context, write, async ({ transaction, group, role, recordChange }) => {
    requireRight(canManageGroup(role));
    await recordChange({ type: "group.deleted" });
    await eraseGroup(transaction, group.id);
  });
}
