import { LIMITS, type Role } from "@potright/domain";

import type { Executor } from "../database/tables";
import { RefusalError } from "../refusal-error";
import type { StoredGroup } from "../repositories/groups";
import {
  countMemberships,
  findDepartureReason,
  findRole,
  type MemberKey,
} from "../repositories/memberships";
import { lockUser } from "../repositories/users";

export interface GroupAccess {
  group: StoredGroup;
  role: Role;
}

/** Refuses a former member with the reason, and anyone else as if the group did not exist. */
export async function refuseNonMember(db: Executor, caller: MemberKey): Promise<never> {
  throw new RefusalError((await findDepartureReason(db, caller)) ?? "group_not_found");
}

export async function requireMembership(
  db: Executor,
  group: StoredGroup | undefined,
  caller: MemberKey,
): Promise<GroupAccess> {
  const role = await findRole(db, caller);
  return group && role ? { group, role } : refuseNonMember(db, caller);
}

export function requireRight(isGranted: boolean): void {
  if (!isGranted) throw new RefusalError("forbidden");
}

/** Serializes changes to a user's set of groups. Take this lock before any group's lock. */
export async function lockAccount(transaction: Executor, userId: string): Promise<void> {
  if (!(await lockUser(transaction, userId))) throw new RefusalError("unauthenticated");
}

/** The caller must hold the account's lock. */
export async function enforceGroupLimit(transaction: Executor, userId: string): Promise<void> {
  if ((await countMemberships(transaction, "user_id", userId)) >= LIMITS.groupsPerUser) {
    throw new RefusalError("group_limit_reached");
  }
}
