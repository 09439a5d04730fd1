import type {
  CreateSessionRequest,
  GameWrite,
  Group,
  GroupEdit,
  GroupPull,
  GroupSummary,
  ImportGroupRequest,
  Session,
  SocketMessage,
  Subscription,
  User,
} from "@potright/domain";

export interface SocketHandlers {
  onMessage: (message: SocketMessage) => void;
  /** Called once when the socket fails or the server closes it, but not when the caller closes it. */
  onClose: (closeCode: number) => void;
}

export interface Dismissal {
  writeId: string;
  gameId: string;
  overwrittenWriteId: string;
}

/** The calls that need a session token. Each rejects with a BackendError. */
export interface AuthenticatedBackend {
  deleteSession: () => Promise<null>;
  getAccount: () => Promise<User>;
  updateAccount: (displayName: string) => Promise<User>;
  deleteAccount: () => Promise<null>;

  listGroups: () => Promise<GroupSummary[]>;
  /** A null `cursor` requests the whole history. */
  pullGroup: (groupId: string, cursor: string | null) => Promise<GroupPull>;
  createGroup: (group: Group, writeId: string) => Promise<null>;
  editGroup: (groupId: string, edit: GroupEdit, writeId: string) => Promise<null>;
  deleteGroup: (groupId: string, writeId: string) => Promise<null>;
  importAsNewGroup: (groupId: string, request: ImportGroupRequest) => Promise<null>;
  replaceGroup: (groupId: string, request: ImportGroupRequest) => Promise<null>;

  writeGame: (groupId: string, write: GameWrite) => Promise<null>;
  dismissOverwrittenResult: (groupId: string, dismissal: Dismissal) => Promise<null>;

  subscribeToGroup: (shareCode: string) => Promise<Subscription>;
  setMemberCanEdit: (groupId: string, userId: string, canEdit: boolean) => Promise<null>;
  /** With the caller's own `userId`, leaves the group. */
  removeMember: (groupId: string, userId: string) => Promise<null>;
  renewShareCode: (groupId: string) => Promise<null>;

  /** Makes one connection attempt and returns the function that closes the socket. */
  openGroupSocket: (groupId: string, handlers: SocketHandlers) => () => void;
}

/** The server, as the client sees it. */
export interface Backend {
  createNonce: () => Promise<string>;
  createSession: (request: CreateSessionRequest) => Promise<Session>;
  /** The result never uses another token, so one user's write cannot be sent as the next user. */
  bindToken: (token: string) => AuthenticatedBackend;
}
