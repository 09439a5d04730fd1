import { canManageGroup } from "@potright/domain";

import type { Executor } from "../database/tables";
import { RefusalError } from "../refusal-error";
import { recordGroupChange } from "../repositories/group-changes";
import { lockGroup, updateGroup } from "../repositories/groups";
import { endMemberships, findRole, type MemberKey, updateRole } from "../repositories/memberships";
import { type GroupAccess, requireMembership, requireRight } from "./access";
import { getCurrentDate, type StorageContext } from "./context";
import { generateUnusedShareCode } from "./share-codes";

async function lockGroupAsMember(transaction: Executor, caller: MemberKey): Promise<GroupAccess> {
  return requireMembership(transaction, await lockGroup(transaction, caller.groupId), caller);
}

/** The owner's own membership can be neither changed nor ended. */
async function requireSubscriber(transaction: Executor, member: MemberKey): Promise<void> {
  const role = await findRole(transaction, member);
  if (!role) throw new RefusalError("member_not_found");
  requireRight(role !== "owner");
}

export function setEditRight(
  { db, clock }: StorageContext,
  caller: MemberKey,
  { userId, canEdit }: { userId: string; canEdit: boolean },
): Promise<void> {
  const { groupId } = caller;
  return db.transaction().execute(async (transaction) => {
    const { role } = await lockGroupAsMember(transaction, caller);
    requireRight(canManageGroup(role));
    await requireSubscriber(transaction, { groupId, userId });
    await updateRole(transaction, { groupId, userId }, canEdit ? "editor" : "viewer");
    await recordGroupChange(
      transaction,
      { type: "member.changed", groupId },
      getCurrentDate(clock),
    );
  });
}

/** The owner removes the subscriber `userId`, or that subscriber leaves. */
export function removeMember(
  { db, clock }: StorageContext,
  caller: MemberKey,
  userId: string,
): Promise<void> {
  const { groupId } = caller;
  const isLeaving = userId === caller.userId;
  return db.transaction().execute(async (transaction) => {
    const { role } = await lockGroupAsMember(transaction, caller);
    requireRight(isLeaving || canManageGroup(role));
    await requireSubscriber(transaction, { groupId, userId });
    await endMemberships(
      transaction,
      { groupId, userId },
      isLeaving ? "member_left" : "member_removed",
    );
    await recordGroupChange(
      transaction,
      { type: "member.changed", groupId, departedUserId: userId },
      getCurrentDate(clock),
    );
  });
}

export function renewShareCode({ db, clock }: StorageContext, caller: MemberKey): Promise<void> {
  const { groupId } = caller;
  return db.transaction().execute(async (transaction) => {
    const { role } = await lockGroupAsMember(transaction, caller);
    requireRight(canManageGroup(role));
    const shareCode = await generateUnusedShareCode(transaction);
    await updateGroup(transaction, groupId, { shareCode });
    await recordGroupChange(
      transaction,
      { type: "member.changed", groupId },
      getCurrentDate(clock),
    );
  });
}
