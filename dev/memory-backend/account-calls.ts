import type { AuthenticatedBackend } from "@potright/client";
import { displayNameSchema, type User } from "@potright/domain";

import { eraseGroup, recordChange } from "./group-changes";
import { listGroupsOfUser, parseRequest, type ServerState } from "./server-state";
import { revokeToken } from "./sockets";

/**
 * User ids are new on every server. After a reload the previous server's cache and outbox therefore
 * belong to another user, and are never mixed with the new data.
 */
export function findOrCreateUser(state: ServerState, subject: string): User {
  const user = [...state.users.values()].find((candidate) => candidate.subject === subject) ?? {
    id: state.createId(),
    displayName: "",
    subject,
  };
  state.users.set(user.id, user);
  return user;
}

export function toPublicUser({ id, displayName }: User): User {
  return { id, displayName };
}

export function createAccountCalls(state: ServerState, user: User, token: string) {
  return {
    deleteSession: async () => {
      revokeToken(state, token);
      return null;
    },

    getAccount: async () => toPublicUser(user),

    updateAccount: async (displayName) => {
      user.displayName = parseRequest(displayNameSchema, displayName);
      for (const { stored } of listGroupsOfUser(state, user.id))
        recordChange(state, stored, "member.changed");
      return toPublicUser(user);
    },

    deleteAccount: async () => {
      for (const [userToken, userId] of state.userIdsByToken) {
        if (userId === user.id) revokeToken(state, userToken);
      }
      for (const { stored, role } of listGroupsOfUser(state, user.id)) {
        stored.members.delete(user.id);
        if (role === "owner") eraseGroup(stored);
        recordChange(state, stored, role === "owner" ? "group.deleted" : "member.changed");
      }
      state.users.delete(user.id);
      return null;
    },
  } satisfies Partial<AuthenticatedBackend>;
}
