import {
  applyGroupEdit,
  type GameRecord,
  isSamePlayerSet,
  mergeGameWrite,
  type Player,
  removeOverwrittenResult,
} from "@potright/domain";
import { replaceEqualDeep } from "@tanstack/react-query";

import { hasSameItems, reuseArray } from "../utils/arrays";
import type { GroupView } from "../views";
import type { ConfirmedGroup, GroupHeader } from "./confirmed-group";
import { EMPTY_GAME_LISTS, updateGameLists } from "./game-lists";
import type { OutboxEntry } from "./outbox-entry";
import { findRecord, type RecordChunk } from "./record-chunks";

/** A group's view, together with the inputs that it was computed from. */
export interface Overlay {
  confirmed: ConfirmedGroup | undefined;
  pendingEntries: readonly OutboxEntry[];
  view: GroupView;
  findVisibleRecord: (gameId: string) => GameRecord | undefined;
}

type VisibleHeader = Omit<GroupHeader, "cursor">;

function overlayHeader(
  header: VisibleHeader | undefined,
  entry: OutboxEntry,
): VisibleHeader | undefined {
  switch (entry.type) {
    case "createGroup": {
      const createdAt = new Date(entry.queuedAt).toISOString();
      const group = { ...entry.group, createdAt, updatedAt: createdAt, version: 0 };
      return header ?? { group, role: "owner", sharing: null, isMissingOnServer: false };
    }
    case "editGroup": {
      if (!header) return undefined;
      const outcome = applyGroupEdit(header.group, entry.edit);
      return outcome.ok ? { ...header, group: { ...header.group, ...outcome.value } } : header;
    }
    case "deleteGroup":
      return undefined;
    default:
      return header;
  }
}

/** True for a result that was queued before a replacement changed the players. The server refuses it. */
function hasOtherPlayers(game: GameRecord["game"], players: readonly Player[]): boolean {
  if (game.state !== "closed") return false;
  const playerIds = game.entries.map(({ playerId }) => playerId);
  return !isSamePlayerSet(players, playerIds);
}

/** Returns the records that `entries` change, by game id. */
function overlayRecords(
  chunks: readonly RecordChunk[],
  players: readonly Player[],
  entries: readonly OutboxEntry[],
  previous: Overlay | undefined,
): Map<string, GameRecord> {
  const records = new Map<string, GameRecord>();
  const findCurrent = createRecordFinder(records, chunks);
  for (const entry of entries) {
    if (entry.type === "writeGame" && !hasOtherPlayers(entry.game, players)) {
      // Only the server can tell that `updatedAt` is in the future, so it is not clamped here.
      records.set(
        entry.game.id,
        mergeGameWrite(findCurrent(entry.game.id), entry, entry.updatedAt),
      );
    } else if (entry.type === "dismissOverwrittenResult") {
      const current = findCurrent(entry.gameId);
      if (current)
        records.set(entry.gameId, removeOverwrittenResult(current, entry.overwrittenWriteId));
    }
  }
  for (const [gameId, record] of records) {
    records.set(gameId, replaceEqualDeep(previous?.findVisibleRecord(gameId), record));
  }
  return records;
}

function createRecordFinder(pendingRecords: RecordChunk, chunks: readonly RecordChunk[]) {
  return (gameId: string) => pendingRecords.get(gameId) ?? findRecord(chunks, gameId);
}

/**
 * Lays one group's pending entries over its confirmed data, reusing every unchanged object of
 * `previous`. Returns undefined when the group is unknown or its deletion is pending.
 */
export function computeOverlay(
  confirmed: ConfirmedGroup | undefined,
  pendingEntries: readonly OutboxEntry[],
  previous: Overlay | undefined,
): Overlay | undefined {
  if (
    previous &&
    previous.confirmed === confirmed &&
    hasSameItems(previous.pendingEntries, pendingEntries)
  ) {
    return previous;
  }
  const header = pendingEntries.reduce(overlayHeader, confirmed?.header);
  if (!header) return undefined;

  const chunks = confirmed?.chunks ?? [];
  const pendingRecords = overlayRecords(chunks, header.group.players, pendingEntries, previous);
  const findVisibleRecord = createRecordFinder(pendingRecords, chunks);
  const lists = updateGameLists(
    confirmed?.lists ?? EMPTY_GAME_LISTS,
    [...pendingRecords.keys()].flatMap((gameId) => findRecord(chunks, gameId) ?? []),
    [...pendingRecords.values()],
  );

  const view: GroupView = {
    ...header.group,
    players: replaceEqualDeep(previous?.view.players, header.group.players),
    role: header.role,
    sharing: header.sharing,
    isMissingOnServer: header.isMissingOnServer,
    openGame: lists.openGames[0] ?? null,
    closedGames: reuseArray(previous?.view.closedGames, lists.closedGames),
    overwrittenResults: reuseArray(previous?.view.overwrittenResults, lists.overwrittenResults),
    getWriteId: (gameId) => findVisibleRecord(gameId)?.writeId ?? null,
  };
  return { confirmed, pendingEntries, view, findVisibleRecord };
}
