import { createStartTime, type GameWrite, type OverwrittenResult } from "@potright/domain";

import type { QueuedWrites } from "../sync-engine";
import type { EngineContext } from "./engine-context";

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
      // Its `writeId` becomes the game id, so two members who keep one result create one game. With
      // the original `updatedAt`, a late second copy cannot beat an edit of the first.
      await queueGameWrite(groupId, { ...result.game, id: result.writeId }, null, result.updatedAt);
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
