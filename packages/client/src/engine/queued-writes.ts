import { createStartTime, type GameWrite, type OverwrittenResult } from "@potright/domain";

import type { QueuedWrites } from "../sync-engine";
import type { EngineContext } from "./engine-context";

const UUID_HALF_LENGTH = 18;

/**
 * Every member derives the same id, so keeping a result twice yields one game. The game id is part
 * of it because the games of one import can share a `writeId`.
 */
function deriveKeptGameId({ game, writeId }: OverwrittenResult): string {
  return game.id.slice(0, UUID_HALF_LENGTH) + writeId.slice(UUID_HALF_LENGTH);
}

export function createQueuedWrites({
  outbox,
  snapshots,
  getNowMs,
  createId,
}: EngineContext): QueuedWrites {
  const startingGroupIds = new Set<string>();

  // Rights are the server's to check, so a result that it refuses still reaches "Not saved".
  function queueGameWrite(
    groupId: string,
    game: GameWrite["game"],
    baseWriteId: string | null,
    updatedAt = getNowMs(),
  ) {
    const group = snapshots.getLastKnownGroup(groupId);
    return outbox.addWrite({
      type: "writeGame",
      writeId: createId(),
      groupId,
      groupName: group?.name ?? "",
      players: group?.players ?? [],
      baseWriteId,
      updatedAt,
      game,
    });
  }

  function dismissOverwrittenResult(groupId: string, result: OverwrittenResult) {
    return outbox.addWrite({
      type: "dismissOverwrittenResult",
      writeId: createId(),
      groupId,
      gameId: result.game.id,
      overwrittenWriteId: result.writeId,
    });
  }

  function findRejectedEntry(writeId: string) {
    return outbox.getEntries().find((entry) => entry.writeId === writeId && entry.errorCode);
  }

  return {
    createGroup: ({ id, name, players }) =>
      outbox.addWrite({
        type: "createGroup",
        writeId: createId(),
        groupId: id,
        group: { id, name, players },
      }),
    editGroup: (groupId, edit) =>
      outbox.addWrite({ type: "editGroup", writeId: createId(), groupId, edit }),
    deleteGroup: (groupId) =>
      outbox.addWrite({ type: "deleteGroup", writeId: createId(), groupId }),

    startGame: async (groupId, id) => {
      if (startingGroupIds.has(groupId) || snapshots.getOverlay(groupId)?.view.openGame)
        return false;
      startingGroupIds.add(groupId);
      try {
        await queueGameWrite(
          groupId,
          { id, state: "open", startedAt: createStartTime(getNowMs()) },
          null,
        );
        return true;
      } finally {
        startingGroupIds.delete(groupId);
      }
    },
    saveGame: (groupId, game, baseWriteId) => queueGameWrite(groupId, game, baseWriteId),
    removeGame: (groupId, { id, state }, baseWriteId) =>
      queueGameWrite(
        groupId,
        { id, state: state === "open" ? "discarded" : "deleted" },
        baseWriteId,
      ),

    keepOverwrittenResult: async (groupId, result) => {
      // With its original `updatedAt`, a late second copy cannot beat an edit of the first.
      await queueGameWrite(
        groupId,
        { ...result.game, id: deriveKeptGameId(result) },
        null,
        result.updatedAt,
      );
      await dismissOverwrittenResult(groupId, result);
    },
    dismissOverwrittenResult,

    retryRejectedGame: async (writeId) => {
      const entry = findRejectedEntry(writeId);
      if (entry) await outbox.requeueEntry(entry);
    },
    discardRejectedGame: async (writeId) => {
      const entry = findRejectedEntry(writeId);
      if (entry) await outbox.removeEntry(entry);
    },
  };
}
