import {
  canEditGames,
  type GameRecord,
  type GroupPull,
  isSamePlayerSet,
  isSameGameContent,
} from "@potright/domain";

import type { ConfirmedGroup } from "./confirmed-group";
import type { OutboxEntry, QueuedWrite } from "./outbox-entry";
import { findRecord, listRecords } from "./record-chunks";

function listVersions(records: readonly GameRecord[]) {
  return records.flatMap((record) => [record, ...record.overwritten]);
}

/**
 * Returns the writes that give a server restored from a backup the games that it lacks. None has a
 * `baseWriteId`: the server's version may be newer than the backup, so it must be kept if it loses.
 */
export function planBackupRecovery(
  cached: ConfirmedGroup,
  fullPull: GroupPull,
  outboxEntries: readonly OutboxEntry[],
  createId: () => string,
): QueuedWrite[] {
  const { group, role } = cached.header;
  // Rights granted after the backup count too. The server refuses those writes into "Not saved".
  if (!canEditGames(role) && !canEditGames(fullPull.role)) return [];

  const queuedVersions = outboxEntries.filter((entry) => entry.type === "writeGame");
  const knownGames = new Map<string, GameRecord["game"][]>();
  for (const { game } of [...listVersions(fullPull.records), ...queuedVersions]) {
    knownGames.set(game.id, [...(knownGames.get(game.id) ?? []), game]);
  }
  const missingVersions = listVersions(listRecords(cached.chunks)).filter(
    ({ game }) => !knownGames.get(game.id)?.some((known) => isSameGameContent(known, game)),
  );

  // When the backup predates a replacement of the players, its tombstones would empty the group.
  const serverPlayerIds = fullPull.group.players.map(({ id }) => id);
  const hasSamePlayers = isSamePlayerSet(group.players, serverPlayerIds);
  return missingVersions
    .filter(({ game }) => hasSamePlayers || game.state === "closed")
    // The open game goes last, after the write that ends the backup's open game.
    .sort((left, right) => Number(left.game.state === "open") - Number(right.game.state === "open"))
    .map(({ game, updatedAt }) => ({
      type: "writeGame",
      writeId: createId(),
      groupId: group.id,
      groupName: group.name,
      players: group.players,
      baseWriteId: null,
      updatedAt,
      game,
    }));
}

/** Returns the entries whose game both the server and `cached` already have. */
export function findRecoveredEntries(
  cached: ConfirmedGroup,
  fullPull: GroupPull,
  outboxEntries: readonly OutboxEntry[],
): OutboxEntry[] {
  const acceptedIds = new Set(fullPull.acceptedWriteIds);
  return outboxEntries.filter((entry) => {
    if (entry.type !== "writeGame" || !acceptedIds.has(entry.writeId)) return false;
    const record = findRecord(cached.chunks, entry.game.id);
    return record?.updatedAt === entry.updatedAt && isSameGameContent(record.game, entry.game);
  });
}
