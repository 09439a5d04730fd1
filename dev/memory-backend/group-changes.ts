import { BackendError } from "@potright/client";
import {
  createImportedRecord,
  type ErrorCode,
  type GameRecord,
  generateShareCode,
  type GroupEventType,
  type GroupImport,
  LIMITS,
} from "@potright/domain";

import {
  getTimestamp,
  listGroupsOfUser,
  type ServerState,
  type StoredGroup,
  type WriteKey,
} from "./server-state";
import { pushEvent } from "./sockets";

export function createShareCode(): string {
  return generateShareCode((length) => Math.floor(Math.random() * length));
}

export function enforceGroupLimit(state: ServerState, userId: string): void {
  if (listGroupsOfUser(state, userId).length >= LIMITS.groupsPerUser)
    throw new BackendError("group_limit_reached");
}

/** Increments the group's version, moves its cursor and notifies its sockets. */
export function recordChange(
  state: ServerState,
  stored: StoredGroup,
  type: GroupEventType,
  write?: WriteKey,
): void {
  stored.cursor = state.createId();
  const version = stored.changes.push({ cursor: stored.cursor, write });
  stored.group = { ...stored.group, version, updatedAt: getTimestamp(state) };
  pushEvent(state, stored.group.id, type);
}

export function listAcceptedWriteIds(
  stored: StoredGroup,
  userId: string,
  sinceVersion = 0,
): string[] {
  return stored.changes
    .slice(sinceVersion)
    .flatMap(({ write }) => (write?.userId === userId ? [write.writeId] : []));
}

/** Runs `applyWrite`, which returns the changed group, at most once per write id. */
export function applyWriteOnce(
  state: ServerState,
  write: WriteKey,
  type: GroupEventType,
  applyWrite: () => StoredGroup,
): null {
  const stored = state.groups.get(write.groupId);
  const isRepeat = stored && listAcceptedWriteIds(stored, write.userId).includes(write.writeId);
  if (!isRepeat) recordChange(state, applyWrite(), type, write);
  return null;
}

export function listRecords(stored: StoredGroup, sinceVersion = 0): GameRecord[] {
  return [...stored.records.values()]
    .filter(({ version }) => version > sinceVersion)
    .map(({ record }) => record);
}

/** Stamps `record` with the version that the following `recordChange` produces. */
export function saveRecord(stored: StoredGroup, record: GameRecord): void {
  stored.records.set(record.game.id, { record, version: stored.group.version + 1 });
}

export function insertGroup(
  state: ServerState,
  write: WriteKey,
  { group, games }: GroupImport,
): null {
  return applyWriteOnce(state, write, "group.changed", () => {
    enforceGroupLimit(state, write.userId);
    if (state.groups.has(group.id)) throw new BackendError("id_conflict");
    const createdAt = getTimestamp(state);
    const stored: StoredGroup = {
      group: { ...group, createdAt, updatedAt: createdAt, version: 0 },
      cursor: "",
      shareCode: createShareCode(),
      members: new Map([[write.userId, { role: "owner", joinedAt: createdAt }]]),
      departureCodes: new Map(),
      records: new Map(),
      changes: [],
    };
    for (const game of games)
      saveRecord(stored, createImportedRecord(game, state.getNowMs(), state.createId));
    state.groups.set(group.id, stored);
    return stored;
  });
}

export function endMembership(stored: StoredGroup, userId: string, code: ErrorCode): void {
  stored.members.delete(userId);
  stored.departureCodes.set(userId, code);
}

/** Keeps the change log, so a repeated write still succeeds. */
export function eraseGroup(stored: StoredGroup): void {
  for (const userId of stored.members.keys()) endMembership(stored, userId, "group_deleted");
  stored.records.clear();
  stored.shareCode = "";
}
