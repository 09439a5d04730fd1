import type {
  ClosedGame,
  ErrorCode,
  GroupSharing,
  OpenGame,
  OverwrittenResult,
  Player,
  Role,
  VersionedGroup,
} from "@potright/domain";

/**
 * A group as screens show it: confirmed data with the pending writes overlaid. Immutable; `players`,
 * `closedGames` and each game keep their identity for as long as their content is unchanged.
 */
export interface GroupView extends VersionedGroup {
  role: Role;
  /** Null for subscribers, and for the owner until the server has confirmed the group. */
  sharing: GroupSharing | null;
  openGame: OpenGame | null;
  /** Newest first. */
  closedGames: readonly ClosedGame[];
  /** Includes the results of games that have since been deleted. */
  overwrittenResults: readonly OverwrittenResult[];
  /** True when the server answers `group_not_found` for a group that it once confirmed. */
  isMissingOnServer: boolean;
  /** The `writeId` of a game's visible version or tombstone, or null for an unknown `gameId`. */
  getWriteId: (gameId: string) => string | null;
}

/** A closed game that the server refused: an item of the "Not saved" list. */
export interface RejectedGame {
  writeId: string;
  groupId: string;
  /** Copied from the group, so the result stays readable after the group is gone. */
  groupName: string;
  players: readonly Player[];
  game: ClosedGame;
  errorCode: ErrorCode;
}

export interface SyncStatus {
  /** True from a failed request or a lost network until the server answers and the outbox is empty. */
  isOffline: boolean;
  pendingWriteCount: number;
  /** False until this device has fetched the user's groups once, or has failed to. */
  hasLoadedGroups: boolean;
}

export interface SyncSnapshot {
  /** Sorted by name. */
  groups: readonly GroupView[];
  rejectedGames: readonly RejectedGame[];
  status: SyncStatus;
}

/** A one-time event that the user must be told about. */
export interface SyncNotice {
  type:
    | "editRightsLost"
    | "groupDeleted"
    | "memberRemoved"
    | "gameAlreadyOpen"
    | "gameRejected"
    | "changeRejected";
  groupId: string;
}
