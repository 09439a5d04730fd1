import type { GameRecord, GroupPull } from "@potright/domain";
import { replaceEqualDeep } from "@tanstack/react-query";

import { EMPTY_GAME_LISTS, type GameLists, updateGameLists } from "./game-lists";
import { findRecord, listRecords, type RecordChunk, upsertRecords } from "./record-chunks";

/** Stored as JSON, so a change to this type is a change of the storage format. */
export interface GroupHeader extends Pick<GroupPull, "group" | "role" | "sharing" | "cursor"> {
  isMissingOnServer: boolean;
}

/** A group as the server had it at `header.cursor`. Immutable. */
export interface ConfirmedGroup {
  header: GroupHeader;
  chunks: readonly RecordChunk[];
  lists: GameLists;
}

export function createConfirmedGroup(
  header: GroupHeader,
  chunks: readonly RecordChunk[],
): ConfirmedGroup {
  return { header, chunks, lists: updateGameLists(EMPTY_GAME_LISTS, [], listRecords(chunks)) };
}

/**
 * Returns `current` itself when `pull` changes nothing. A pulled game that equals the one from
 * `findVisibleRecord` takes over that object, so confirming a pending game re-renders no row.
 */
export function applyPull(
  current: ConfirmedGroup | undefined,
  pull: GroupPull,
  findVisibleRecord: (gameId: string) => GameRecord | undefined,
): ConfirmedGroup {
  const { group, role, sharing, cursor } = pull;
  const header = replaceEqualDeep(current?.header, {
    group,
    role,
    sharing,
    cursor,
    isMissingOnServer: false,
  });
  const records = pull.records.map((record) =>
    replaceEqualDeep(findVisibleRecord(record.game.id), record),
  );

  if (!current || pull.isFull) return createConfirmedGroup(header, upsertRecords([], records));
  if (records.length === 0) return header === current.header ? current : { ...current, header };

  const replacedRecords = records.flatMap(({ game }) => findRecord(current.chunks, game.id) ?? []);
  return {
    header,
    chunks: upsertRecords(current.chunks, records),
    lists: updateGameLists(current.lists, replacedRecords, records),
  };
}
