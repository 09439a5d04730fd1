import {
  canEditGames,
  decideGameWrite,
  type GameRecord,
  type GameWrite,
  isTombstone,
  removeOverwrittenResult,
} from "@potright/domain";

import { RefusalError, unwrapOutcome } from "../refusal-error";
import { loadGameWriteState } from "../repositories/game-reads";
import type { WriteKey } from "../repositories/group-changes";
import type { MemberKey } from "../repositories/memberships";
import { requireRight } from "./access";
import type { StorageContext } from "./context";
import { runGroupWrite, saveGameRecords } from "./group-write";

function countGames(record: GameRecord | undefined): number {
  return record && !isTombstone(record.game) ? 1 : 0;
}

/** Merges a start, a result or a deletion into the game that it names. */
export function writeGame(
  context: StorageContext,
  caller: MemberKey,
  write: GameWrite,
): Promise<void> {
  const writeKey = { ...caller, writeId: write.writeId };
  return runGroupWrite(context, writeKey, async (groupWrite) => {
    const { transaction, group, role, stamp, recordChange } = groupWrite;
    requireRight(canEditGames(role));
    const { players, openGameId, stored } = await loadGameWriteState(
      transaction,
      group.id,
      write.game.id,
    );
    if (stored && stored.groupId !== group.id) throw new RefusalError("id_conflict", "game.id");

    const current = stored?.record;
    const { gameCount } = group;
    const nowMs = context.clock.now();
    const record = unwrapOutcome(
      decideGameWrite(write, { role, players, current, openGameId, gameCount, nowMs }),
    );
    await saveGameRecords(transaction, [record], stamp);
    await recordChange({
      type: "game.changed",
      gameCountDelta: countGames(record) - countGames(current),
    });
  });
}

/** A missing game or result is a success, because another member may have dismissed it first. */
export function dismissOverwrittenResult(
  context: StorageContext,
  writeKey: WriteKey,
  target: { gameId: string; overwrittenWriteId: string },
): Promise<void> {
  return runGroupWrite(context, writeKey, async (groupWrite) => {
    const { transaction, group, role, stamp, recordChange } = groupWrite;
    requireRight(canEditGames(role));
    const { stored } = await loadGameWriteState(transaction, group.id, target.gameId);
    if (stored?.groupId === group.id) {
      const record = removeOverwrittenResult(stored.record, target.overwrittenWriteId);
      await saveGameRecords(transaction, [record], stamp);
    }
    await recordChange({ type: "game.changed" });
  });
}
