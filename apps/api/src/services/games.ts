import {
  canEditGames,
  decideGameWrite,
  type GameRecord,
  type GameWrite,
  type GameWriteContext,
  isTombstone,
  removeOverwrittenResult,
} from "@potright/domain";

import { RefusalError, unwrapOutcome } from "../refusal-error";
import { loadGameWriteState } from "../repositories/game-write-state";
import { commitGameChange } from "../repositories/game-writes";
import type { WriteKey } from "../repositories/group-changes";
import { lockGroup } from "../repositories/groups";
import type { MemberKey } from "../repositories/memberships";
import { refuseNonMember, requireRight } from "./access";
import { getCurrentDate, type StorageContext } from "./context";

interface GameOperation {
  write: WriteKey;
  gameId: string;
  /** Returns the record to store, or undefined to accept the write without storing one. */
  decideRecord: (context: GameWriteContext & { isInOtherGroup: boolean }) => GameRecord | undefined;
}

function countGames(record: GameRecord | undefined): number {
  return record && !isTombstone(record.game) ? 1 : 0;
}

/** Returns false, having stored nothing, when the group changed between the read and the commit. */
async function attemptOperation(
  { db, clock }: StorageContext,
  { write, gameId, decideRecord }: GameOperation,
): Promise<boolean> {
  const state = await loadGameWriteState(db, write, gameId);
  if (state.isAccepted) return true;
  const { role, version, gameCount } = state.access ?? (await refuseNonMember(db, write));
  requireRight(canEditGames(role));

  const { playerIds, openGameId, storedGame } = state;
  const current = storedGame?.groupId === write.groupId ? storedGame.record : undefined;
  const record = decideRecord({
    role,
    players: playerIds.map((id) => ({ id })),
    current,
    openGameId,
    gameCount,
    nowMs: clock.now(),
    isInOtherGroup: storedGame !== null && current === undefined,
  });
  const gameCountDelta = countGames(record) - countGames(current);
  const change = { write, record, gameCountDelta, expectedVersion: version };
  return commitGameChange(db, change, getCurrentDate(clock));
}

/**
 * Writes to one group rarely overlap, so the first attempt takes no lock and needs two round trips.
 * The second holds the group's lock from before its read, so it cannot conflict.
 */
async function runOperation(
  { db, clock }: StorageContext,
  operation: GameOperation,
): Promise<void> {
  if (await attemptOperation({ db, clock }, operation)) return;
  await db.transaction().execute(async (transaction) => {
    await lockGroup(transaction, operation.write.groupId);
    const isCommitted = await attemptOperation({ db: transaction, clock }, operation);
    if (!isCommitted) throw new Error("The group's version changed while its lock was held");
  });
}

/** Merges a start, a result or a deletion into the game that it names. */
export function writeGame(
  context: StorageContext,
  caller: MemberKey,
  gameWrite: GameWrite,
): Promise<void> {
  return runOperation(context, {
    write: { ...caller, writeId: gameWrite.writeId },
    gameId: gameWrite.game.id,
    decideRecord(writeContext) {
      if (writeContext.isInOtherGroup) throw new RefusalError("id_conflict", "game.id");
      return unwrapOutcome(decideGameWrite(gameWrite, writeContext));
    },
  });
}

/** A missing game or result is a success, because another member may have dismissed it first. */
export function dismissOverwrittenResult(
  context: StorageContext,
  write: WriteKey,
  { gameId, overwrittenWriteId }: { gameId: string; overwrittenWriteId: string },
): Promise<void> {
  return runOperation(context, {
    write,
    gameId,
    decideRecord: ({ current }) => current && removeOverwrittenResult(current, overwrittenWriteId),
  });
}
