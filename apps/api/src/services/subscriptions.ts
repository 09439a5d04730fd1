import { LIMITS, type Subscription } from "@potright/domain";

import { RefusalError } from "../refusal-error";
import { recordGroupChange } from "../repositories/group-changes";
import { lockGroupByShareCode } from "../repositories/groups";
import { countMemberships, findRole, insertMembership } from "../repositories/memberships";
import { enforceGroupLimit, lockAccount } from "./access";
import { getCurrentDate, type ServiceContext, type StorageContext } from "./context";

interface SubscriptionAttempt {
  userId: string;
  clientAddress: string;
  shareCode: string;
}

/** Returns undefined when no group has `shareCode`. */
function joinGroup(
  { db, clock }: StorageContext,
  { userId, shareCode }: SubscriptionAttempt,
): Promise<Subscription | undefined> {
  return db.transaction().execute<Subscription | undefined>(async (transaction) => {
    await lockAccount(transaction, userId);
    const group = await lockGroupByShareCode(transaction, shareCode);
    if (!group) return undefined;

    const groupId = group.id;
    const role = await findRole(transaction, { groupId, userId });
    if (role) return { groupId, status: role === "owner" ? "own_group" : "already_subscribed" };

    await enforceGroupLimit(transaction, userId);
    if ((await countMemberships(transaction, "group_id", groupId)) >= LIMITS.membersPerGroup) {
      throw new RefusalError("member_limit_reached");
    }
    const now = getCurrentDate(clock);
    await insertMembership(transaction, { groupId, userId }, "viewer", now);
    await recordGroupChange(transaction, { type: "member.changed", groupId }, now);
    return { groupId, status: "subscribed" };
  });
}

export async function subscribeToGroup(
  context: ServiceContext,
  attempt: SubscriptionAttempt,
): Promise<Subscription> {
  const { wrongShareCodesByAddress, wrongShareCodesByUser } = context.rateLimiters;
  await wrongShareCodesByAddress.assertAllowed(attempt.clientAddress);
  // Counted before the lookup, so that concurrent guesses cannot exceed the limit.
  await wrongShareCodesByUser.countAttempt(attempt.userId);

  const subscription = await joinGroup(context, attempt);
  if (!subscription) {
    await wrongShareCodesByAddress.countAttempt(attempt.clientAddress);
    throw new RefusalError("share_code_not_found", "shareCode");
  }
  await wrongShareCodesByUser.refundAttempt(attempt.userId);
  return subscription;
}
