import type { Group } from "../group/group";
import type { Role } from "../group/rights";
import type { GameRecord } from "./merge-game";
import type { Refusal } from "./refusal";

/** Marks a JSON body as this API's own. A response without it came from a proxy or a captive portal. */
export const API_MARKER = "potright";

/** `data` is null for calls that return nothing. */
export interface SuccessEnvelope<Data> {
  api: typeof API_MARKER;
  data: Data;
}

export interface ErrorEnvelope {
  api: typeof API_MARKER;
  error: Refusal & { message: string };
}

export interface User {
  id: string;
  /** Empty when neither the identity provider nor the user has supplied a name. */
  displayName: string;
}

/** Returned by `POST /auth/session`. */
export interface Session {
  token: string;
  user: User;
}

/** An item of `GET /groups`. A cursor that differs from the cached one calls for a pull. */
export interface GroupSummary {
  id: string;
  name: string;
  role: Role;
  version: number;
  cursor: string;
}

export interface Member {
  userId: string;
  displayName: string;
  role: Role;
  joinedAt: string;
}

export interface GroupSharing {
  shareCode: string;
  members: Member[];
}

export interface VersionedGroup extends Group {
  createdAt: string;
  updatedAt: string;
  version: number;
}

/** Returned by `GET /groups/:id?since=cursor`: one consistent snapshot. */
export interface GroupPull {
  group: VersionedGroup;
  role: Role;
  /** Null for every role but the owner. */
  sharing: GroupSharing | null;
  /** True when `since` was missing or unknown, so `records` is the whole history. */
  isFull: boolean;
  /** The games changed after `since`, tombstones included. */
  records: GameRecord[];
  /** The caller's writes to this group that were accepted after `since`. */
  acceptedWriteIds: string[];
  cursor: string;
}

/** Returned by `POST /subscribe`. */
export interface Subscription {
  groupId: string;
  status: "subscribed" | "already_subscribed" | "own_group";
}

export type GroupEventType = "game.changed" | "group.changed" | "group.deleted" | "member.changed";

/** Sent by the server on a group's socket. The first heartbeat acknowledges authentication. */
export interface SocketMessage {
  type: GroupEventType | "heartbeat";
  groupId: string;
  cursor: string;
}

export const SOCKET_HEARTBEAT_INTERVAL_MS = 15_000;

export const SOCKET_CLOSE_CODE = {
  invalidMessage: 4400,
  unauthenticated: 4401,
  /** The user is not, or is no longer, a member. A pull returns the exact error code. */
  noAccess: 4404,
  /** The user already has `LIMITS.socketsPerUser` sockets on this instance. */
  limitReached: 4429,
} as const;
