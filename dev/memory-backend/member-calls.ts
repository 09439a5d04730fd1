import { type AuthenticatedBackend, BackendError } from "@potright/client";
import { canManageGroup, LIMITS, shareCodeSchema } from "@potright/domain";

import { createShareCode, endMembership, enforceGroupLimit, recordChange } from "./group-changes";
import {
  getTimestamp,
  parseRequest,
  requireMembership,
  type ServerState,
  type StoredGroup,
} from "./server-state";

function requireSubscriber(stored: StoredGroup, memberId: string) {
  const member = stored.members.get(memberId);
  if (!member) throw new BackendError("member_not_found");
  if (member.role === "owner") throw new BackendError("forbidden");
  return member;
}

export function createMemberCalls(state: ServerState, userId: string) {
  return {
    subscribeToGroup: async (input) => {
      const shareCode = parseRequest(shareCodeSchema, input);
      const stored = [...state.groups.values()].find(
        (candidate) => candidate.shareCode === shareCode,
      );
      if (!stored) throw new BackendError("share_code_not_found");
      const groupId = stored.group.id;
      const role = stored.members.get(userId)?.role;
      if (role) return { groupId, status: role === "owner" ? "own_group" : "already_subscribed" };

      enforceGroupLimit(state, userId);
      if (stored.members.size >= LIMITS.membersPerGroup)
        throw new BackendError("member_limit_reached");
      stored.members.set(userId, { role: "viewer", joinedAt: getTimestamp(state) });
      recordChange(state, stored, "member.changed");
      return { groupId, status: "subscribed" };
    },

    setMemberCanEdit: async (groupId, memberId, canEdit) => {
      const { stored } = requireMembership(state, groupId, userId, canManageGroup);
      requireSubscriber(stored, memberId).role = canEdit ? "editor" : "viewer";
      recordChange(state, stored, "member.changed");
      return null;
    },

    removeMember: async (groupId, memberId) => {
      const isLeaving = memberId === userId;
      const { stored } = requireMembership(
        state,
        groupId,
        userId,
        isLeaving ? undefined : canManageGroup,
      );
      requireSubscriber(stored, memberId);
      endMembership(stored, memberId, isLeaving ? "member_left" : "member_removed");
      recordChange(state, stored, "member.changed");
      return null;
    },

    renewShareCode: async (groupId) => {
      const { stored } = requireMembership(state, groupId, userId, canManageGroup);
      stored.shareCode = createShareCode();
      recordChange(state, stored, "member.changed");
      return null;
    },
  } satisfies Partial<AuthenticatedBackend>;
}
