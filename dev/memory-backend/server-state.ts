import { BackendError, type SocketHandlers } from "@potright/client";
import type {
  ErrorCode,
  GameRecord,
  Outcome,
  Refusal,
  Role,
  User,
  VersionedGroup,
} from "@potright/domain";
import type { z } from "zod";

interface GroupChange {
  cursor: string;
  /** Set for a change that is idempotent by write id. */
  write?: WriteKey;
}

export interface WriteKey {
  groupId: string;
  userId: string;
  writeId: string;
}

export interface StoredGroup {
  group: VersionedGroup;
  cursor: string;
  shareCode: string;
  /** Empty once the group is deleted. */
  members: Map<string, { role: Role; joinedAt: string }>;
  /** The error code that each former member receives. */
  departureCodes: Map<string, ErrorCode>;
  /** By game id, with the group version at which each record last changed. */
  records: Map<string, { record: GameRecord; version: number }>;
  /** The change at index `i` produced version `i + 1`. */
  changes: GroupChange[];
}

export interface ServerSocket extends SocketHandlers {
  groupId: string;
  token: string;
}

export interface ServerState {
  getNowMs: () => number;
  createId: () => string;
  users: Map<string, User & { subject: string }>;
  userIdsByToken: Map<string, string>;
  groups: Map<string, StoredGroup>;
  sockets: Set<ServerSocket>;
}

export function getTimestamp(state: ServerState): string {
  return new Date(state.getNowMs()).toISOString();
}

export function parseRequest<Request>(schema: z.ZodType<Request>, input: unknown): Request {
  const result = schema.safeParse(input);
  if (!result.success) throw new BackendError("invalid_request");
  return result.data;
}

export function unwrapOutcome<Value>(outcome: Outcome<Value, Refusal>): Value {
  if (!outcome.ok) throw new BackendError(outcome.error.code);
  return outcome.value;
}

/** Returns the group and the user's role. `hasRight` is the permission that the call needs. */
export function requireMembership(
  state: ServerState,
  groupId: string,
  userId: string,
  hasRight?: (role: Role) => boolean,
) {
  const stored = state.groups.get(groupId);
  const role = stored?.members.get(userId)?.role;
  if (!stored || !role)
    throw new BackendError(stored?.departureCodes.get(userId) ?? "group_not_found");
  if (hasRight && !hasRight(role)) throw new BackendError("forbidden");
  return { stored, role };
}

export function listGroupsOfUser(state: ServerState, userId: string) {
  return [...state.groups.values()].flatMap((stored) => {
    const role = stored.members.get(userId)?.role;
    return role ? [{ stored, role }] : [];
  });
}
