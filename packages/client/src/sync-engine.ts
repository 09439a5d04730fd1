import type {
  ClosedGame,
  Game,
  Group,
  GroupEdit,
  GroupImport,
  OverwrittenResult,
  Subscription,
} from "@potright/domain";

import type { SyncNotice, SyncSnapshot } from "./views";

/** Each call resolves once the write is on disk and in the snapshot, and rejects if storage fails. */
export interface QueuedWrites {
  createGroup: (group: Group) => Promise<void>;
  editGroup: (groupId: string, edit: GroupEdit) => Promise<void>;
  deleteGroup: (groupId: string) => Promise<void>;
  /** Starts a game now. Resolves to false, with no write, when one is open or is being started. */
  startGame: (groupId: string, gameId: string) => Promise<boolean>;
  /** `baseWriteId` is `getWriteId(game.id)` from the time the form opened. */
  saveGame: (groupId: string, game: ClosedGame, baseWriteId: string | null) => Promise<void>;
  /** Discards an open game or deletes a closed one. `game` is the version that the user saw. */
  removeGame: (groupId: string, game: Game, baseWriteId: string | null) => Promise<void>;
  keepOverwrittenResult: (groupId: string, result: OverwrittenResult) => Promise<void>;
  dismissOverwrittenResult: (groupId: string, result: OverwrittenResult) => Promise<void>;
  retryRejectedGame: (writeId: string) => Promise<void>;
  discardRejectedGame: (writeId: string) => Promise<void>;
}

/** Each call resolves once its effect is in the snapshot, and rejects with a BackendError. */
export interface OnlineRequests {
  subscribeToGroup: (shareCode: string) => Promise<Subscription>;
  leaveGroup: (groupId: string) => Promise<void>;
  setMemberCanEdit: (groupId: string, userId: string, canEdit: boolean) => Promise<void>;
  removeMember: (groupId: string, userId: string) => Promise<void>;
  renewShareCode: (groupId: string) => Promise<void>;
  /** Resolves to the new group's id. Repeating it with the same `content` object imports once. */
  importAsNewGroup: (content: GroupImport) => Promise<string>;
  replaceGroup: (groupId: string, content: GroupImport) => Promise<void>;
}

/** One signed-in user's cache and outbox. */
export interface SyncEngine extends QueuedWrites, OnlineRequests {
  getSnapshot: () => SyncSnapshot;
  /** Returns the function that removes the listener. */
  addSnapshotListener: (listener: () => void) => () => void;
  /** Notices raised while there was no listener are delivered to the first one added. */
  addNoticeListener: (listener: (notice: SyncNotice) => void) => () => void;
  /** Fetches the group list and pulls every group that changed. Never rejects. */
  refreshGroups: () => Promise<void>;
  /** Refreshes the groups every few seconds until the returned function is called. */
  watchGroupList: () => () => void;
  /** Keeps one socket open for the group until every returned function has been called. */
  watchGroup: (groupId: string) => () => void;
  /** A hint from the platform. Real requests decide whether the server is reachable. */
  reportNetworkState: (isConnected: boolean) => void;
  /** Reconnects the sockets, retries the outbox and refreshes the groups. */
  reportForeground: () => void;
}
