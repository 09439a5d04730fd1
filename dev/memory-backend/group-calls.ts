import type { AuthenticatedBackend } from "@potright/client";
import {
  applyGroupEdit,
  canEditGames,
  canManageGroup,
  decideGameWrite,
  gameWriteSchema,
  groupEditSchema,
  type GroupEventType,
  groupImportSchema,
  groupSchema,
  isTombstone,
  planImportAsNew,
  planReplacementRecords,
  removeOverwrittenResult,
  type Role,
} from "@potright/domain";

import {
  applyWriteOnce,
  eraseGroup,
  insertGroup,
  listAcceptedWriteIds,
  listRecords,
  saveRecord,
} from "./group-changes";
import {
  listGroupsOfUser,
  parseRequest,
  requireMembership,
  type ServerState,
  type StoredGroup,
  unwrapOutcome,
} from "./server-state";

export function createGroupCalls(state: ServerState, userId: string) {
  function writeToGroup(
    groupId: string,
    writeId: string,
    type: GroupEventType,
    applyWrite: (stored: StoredGroup, role: Role) => void,
  ) {
    return applyWriteOnce(state, { groupId, userId, writeId }, type, () => {
      const hasRight = type === "game.changed" ? canEditGames : canManageGroup;
      const { stored, role } = requireMembership(state, groupId, userId, hasRight);
      applyWrite(stored, role);
      return stored;
    });
  }

  function getSharing({ shareCode, members }: StoredGroup) {
    return {
      shareCode,
      members: Array.from(members, ([memberId, member]) => ({
        userId: memberId,
        displayName: state.users.get(memberId)?.displayName ?? "",
        ...member,
      })),
    };
  }

  return {
    listGroups: async () =>
      listGroupsOfUser(state, userId).map(({ stored: { group, cursor }, role }) => ({
        id: group.id,
        name: group.name,
        role,
        version: group.version,
        cursor,
      })),

    pullGroup: async (groupId, cursor) => {
      const { stored, role } = requireMembership(state, groupId, userId);
      const sinceVersion = stored.changes.findIndex((change) => change.cursor === cursor) + 1;
      return {
        group: stored.group,
        role,
        sharing: canManageGroup(role) ? getSharing(stored) : null,
        isFull: sinceVersion === 0,
        records: listRecords(stored, sinceVersion),
        acceptedWriteIds: listAcceptedWriteIds(stored, userId, sinceVersion),
        cursor: stored.cursor,
      };
    },

    createGroup: async (input, writeId) => {
      const group = parseRequest(groupSchema, input);
      return insertGroup(state, { groupId: group.id, userId, writeId }, { group, games: [] });
    },

    editGroup: async (groupId, input, writeId) => {
      const edit = parseRequest(groupEditSchema, input);
      return writeToGroup(groupId, writeId, "group.changed", (stored) => {
        stored.group = { ...stored.group, ...unwrapOutcome(applyGroupEdit(stored.group, edit)) };
      });
    },

    deleteGroup: async (groupId, writeId) =>
      writeToGroup(groupId, writeId, "group.deleted", eraseGroup),

    importAsNewGroup: async (groupId, { writeId, content }) => {
      const source = parseRequest(groupImportSchema, content);
      return insertGroup(
        state,
        { groupId, userId, writeId },
        planImportAsNew(source, groupId, state.createId),
      );
    },

    replaceGroup: async (groupId, { writeId, content }) => {
      const source = parseRequest(groupImportSchema, content);
      return writeToGroup(groupId, writeId, "group.changed", (stored) => {
        // Each group has its own map of records, so game ids cannot conflict between groups.
        const foreignGameIds = new Set<string>();
        const target = { group: stored.group, records: listRecords(stored), foreignGameIds };
        const { group, records } = unwrapOutcome(
          planReplacementRecords(source, target, state.getNowMs(), state.createId),
        );
        stored.group = { ...stored.group, ...group };
        for (const record of records) saveRecord(stored, record);
      });
    },

    writeGame: async (groupId, input) => {
      const write = parseRequest(gameWriteSchema, input);
      return writeToGroup(groupId, write.writeId, "game.changed", (stored, role) => {
        const games = listRecords(stored).map(({ game }) => game);
        const outcome = decideGameWrite(write, {
          role,
          players: stored.group.players,
          current: stored.records.get(write.game.id)?.record,
          openGameId: games.find((game) => game.state === "open")?.id ?? null,
          gameCount: games.filter((game) => !isTombstone(game)).length,
          nowMs: state.getNowMs(),
        });
        saveRecord(stored, unwrapOutcome(outcome));
      });
    },

    dismissOverwrittenResult: async (groupId, { writeId, gameId, overwrittenWriteId }) =>
      writeToGroup(groupId, writeId, "game.changed", (stored) => {
        const record = stored.records.get(gameId)?.record;
        if (record) saveRecord(stored, removeOverwrittenResult(record, overwrittenWriteId));
      }),
  } satisfies Partial<AuthenticatedBackend>;
}
