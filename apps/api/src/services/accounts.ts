import type { User } from "@potright/domain";

import { RefusalError } from "../refusal-error";
import { deleteChangesInDeletedGroups, recordGroupChange } from "../repositories/group-changes";
import { lockGroupsOfUser } from "../repositories/groups";
import { publishNotification } from "../repositories/notifications";
import { deleteUser, findUser, updateUser } from "../repositories/users";
import { lockAccount } from "./access";
import { getCurrentDate, type StorageContext } from "./context";
import { eraseGroup } from "./groups";

export async function getAccount({ db }: StorageContext, userId: string): Promise<User> {
  const user = await findUser(db, userId);
  if (!user) throw new RefusalError("unauthenticated");
  return user;
}

/** Moves the cursor of each of the user's groups, because owners read member names from the pull. */
export function updateAccount({ db, clock }: StorageContext, user: User): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await lockAccount(transaction, user.id);
    await updateUser(transaction, user);
    const now = getCurrentDate(clock);
    for (const group of await lockGroupsOfUser(transaction, user.id)) {
      await recordGroupChange(transaction, { type: "member.changed", groupId: group.id }, now);
    }
  });
}

/** Erases the user and the groups they own. Games that they recorded in other groups stay. */
export function deleteAccount({ db, clock }: StorageContext, userId: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await lockAccount(transaction, userId);
    await publishNotification(transaction, { type: "account.deleted", userId });
    const now = getCurrentDate(clock);
    for (const { id: groupId, ownerId } of await lockGroupsOfUser(transaction, userId)) {
      if (ownerId === userId) {
        await recordGroupChange(transaction, { type: "group.deleted", groupId }, now);
        await eraseGroup(transaction, groupId);
      } else {
        await recordGroupChange(transaction, { type: "member.changed", groupId }, now);
      }
    }
    await deleteChangesInDeletedGroups(transaction, userId);
    await deleteUser(transaction, userId);
  });
}
