import type { Group } from "@potright/domain";

import type { Executor } from "../database/tables";
import { RefusalError } from "../refusal-error";
import type { GameStamp } from "../repositories/game-writes";
import {
  type GroupChange,
  isWriteAccepted,
  recordGroupChange,
  type WriteKey,
} from "../repositories/group-changes";
import { lockGroup } from "../repositories/groups";
import { upsertPlayers } from "../repositories/players";
import { type GroupAccess, requireMembership } from "./access";
import { getCurrentDate, type StorageContext } from "./context";

interface GroupWrite extends GroupAccess {
  transaction: Executor;
  /** Carries the version that the group has after `recordChange`. */
  stamp: GameStamp;
  /** Marks the write as accepted. Call it exactly once. */
  recordChange: (change: Pick<GroupChange, "type" | "gameCountDelta">) => Promise<void>;
}

/**
 * Runs `applyWrite` in a transaction that holds the group's lock, at most once per write id.
 * A repeat succeeds before the membership check, so a lost response never turns into a refusal.
 */
export function runGroupWrite(
  { db, clock }: StorageContext,
  write: WriteKey,
  applyWrite: (groupWrite: GroupWrite) => Promise<void>,
): Promise<void> {
  const { groupId, userId } = write;
  return db.transaction().execute(async (transaction) => {
    const lockedGroup = await lockGroup(transaction, groupId);
    if (await isWriteAccepted(transaction, write)) return;

    const { group, role } = await requireMembership(transaction, lockedGroup, write);
    await applyWrite({
      transaction,
      group,
      role,
      stamp: { groupId, userId, version: group.version + 1 },
      recordChange: (change) =>
        recordGroupChange(transaction, { ...change, groupId, write }, getCurrentDate(clock)),
    });
  });
}

export async function savePlayers(transaction: Executor, group: Group): Promise<void> {
  if (!(await upsertPlayers(transaction, group))) throw new RefusalError("id_conflict", "players");
}
