import { type AuthenticatedBackend, BackendError } from "@potright/client";
import {
  type CreateSessionRequest,
  createSessionRequestSchema,
  type GroupImport,
  planImportAsNew,
  type Session,
} from "@potright/domain";

import { createAccountCalls, findOrCreateUser, toPublicUser } from "./account-calls";
import { createGroupCalls } from "./group-calls";
import { insertGroup } from "./group-changes";
import { createMemberCalls } from "./member-calls";
import { parseRequest, type ServerState } from "./server-state";

export type MemoryServer = ReturnType<typeof createMemoryServer>;
export type ServerCalls = Omit<AuthenticatedBackend, "openGroupSocket">;

/** The API's data and rules without a database. Any number of memory backends can share one. */
export function createMemoryServer({
  getNowMs,
  createId,
}: Pick<ServerState, "getNowMs" | "createId">) {
  const state: ServerState = {
    getNowMs,
    createId,
    users: new Map(),
    userIdsByToken: new Map(),
    groups: new Map(),
    sockets: new Set(),
  };

  return {
    state,

    /** The identity token is the user's subject itself. */
    createSession: (request: CreateSessionRequest): Session => {
      const { identityToken, displayName } = parseRequest(createSessionRequestSchema, request);
      const user = findOrCreateUser(state, identityToken);
      user.displayName ||= displayName ?? "";
      const token = createId();
      state.userIdsByToken.set(token, user.id);
      return { token, user: toPublicUser(user) };
    },

    authenticateToken: (token: string): ServerCalls => {
      const user = state.users.get(state.userIdsByToken.get(token) ?? "");
      if (!user) throw new BackendError("unauthenticated");
      return {
        ...createAccountCalls(state, user, token),
        ...createGroupCalls(state, user.id),
        ...createMemberCalls(state, user.id),
      };
    },

    /** Imports `content` as a new group owned by `subject`, and returns the group's id. */
    seedGroup: (subject: string, content: GroupImport): string => {
      const write = {
        groupId: createId(),
        userId: findOrCreateUser(state, subject).id,
        writeId: createId(),
      };
      insertGroup(state, write, planImportAsNew(content, write.groupId, createId));
      return write.groupId;
    },
  };
}
