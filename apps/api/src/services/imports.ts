import { randomUUID } from "node:crypto";

import {
  canManageGroup,
  createImportedRecord,
  type GroupImport,
  planImportAsNew,
  planReplacementRecords,
} from "@potright/domain";

import { unwrapOutcome } from "../refusal-error";
import { filterForeignGameIds, listGameRecords } from "../repositories/game-reads";
import { upsertGameRecords } from "../repositories/game-writes";
import type { WriteKey } from "../repositories/group-changes";
import { updateGroup } from "../repositories/groups";
import { deleteUnlistedPlayers, listPlayers } from "../repositories/players";
import { requireRight } from "./access";
import type { StorageContext } from "./context";
import { runGroupWrite, savePlayers } from "./group-write";
import { createGroup } from "./groups";

export function importAsNewGroup(
  context: StorageContext,
  write: WriteKey,
  source: GroupImport,
): Promise<void> {
  const { group, games } = planImportAsNew(source, write.groupId, randomUUID);
  const nowMs = context.clock.now();
  const records = games.map((game) => createImportedRecord(game, nowMs, randomUUID));
  return createGroup(context, write, group, records);
}

export function replaceGroup(
  context: StorageContext,
  write: WriteKey,
  source: GroupImport,
): Promise<void> {
  return runGroupWrite(context, write, async (groupWrite) => {
    const { transaction, group, role, stamp, recordChange } = groupWrite;
    requireRight(canManageGroup(role));
    const sourceGameIds = source.games.map((game) => game.id);
    const stored = {
      group: { ...group, players: await listPlayers(transaction, group.id) },
      records: await listGameRecords(transaction, group.id, 0),
      foreignGameIds: await filterForeignGameIds(transaction, group.id, sourceGameIds),
    };
    const replacement = unwrapOutcome(
      planReplacementRecords(source, stored, context.clock.now(), randomUUID),
    );

    await updateGroup(transaction, group.id, { name: replacement.group.name });
    await savePlayers(transaction, replacement.group);
    await upsertGameRecords(transaction, replacement.records, stamp);
    await deleteUnlistedPlayers(transaction, replacement.group);
    await recordChange({
      type: "group.changed",
      gameCountDelta: source.games.length - group.gameCount,
    });
  });
}
