import type { ApiRoutes } from "@potright/api";
import { type GameWrite, isTombstone } from "@potright/domain";
import { hc } from "hono/client";

import type { AuthenticatedBackend, Backend } from "./backend";
import { DEFAULT_TIMEOUTS, requestData, type Timeouts } from "./http-request";
import { openWebSocket } from "./web-socket";

/** Enough to transfer a group of the maximum size on a slow connection. */
const TRANSFER_TIMEOUT_MS = 5 * 60_000;
const IMPORT_TIMEOUTS: Timeouts = { ...DEFAULT_TIMEOUTS, headersMs: TRANSFER_TIMEOUT_MS };
// A pull with a cursor also returns the whole history after a replacement or a restored backup.
const PULL_TIMEOUTS: Timeouts = { ...DEFAULT_TIMEOUTS, bodyMs: TRANSFER_TIMEOUT_MS };
const FULL_PULL_TIMEOUTS: Timeouts = { ...PULL_TIMEOUTS, headersMs: 30_000 };

function createAuthenticatedBackend(baseUrl: string, token: string): AuthenticatedBackend {
  const api = hc<ApiRoutes>(baseUrl, { headers: { Authorization: `Bearer ${token}` } });
  const groupApi = api.groups[":id"];
  const gameApi = api.games[":id"];
  const memberApi = groupApi.members[":userId"];

  function writeGame(groupId: string, { writeId, baseWriteId, updatedAt, game }: GameWrite) {
    const param = { id: game.id };
    if (isTombstone(game)) {
      const query = {
        groupId,
        writeId,
        baseWriteId: baseWriteId ?? undefined,
        updatedAt: String(updatedAt),
        state: game.state,
      };
      return requestData((options) => gameApi.$delete({ param, query }, options));
    }
    const json = { writeId, baseWriteId, updatedAt, game };
    return baseWriteId === null
      ? requestData((options) => groupApi.games.$post({ param: { id: groupId }, json }, options))
      : requestData((options) => gameApi.$patch({ param, json: { ...json, groupId } }, options));
  }

  return {
    deleteSession: () => requestData((options) => api.auth.session.$delete({}, options)),
    getAccount: () => requestData((options) => api.account.$get({}, options)),
    updateAccount: (displayName) =>
      requestData((options) => api.account.$patch({ json: { displayName } }, options)),
    deleteAccount: () => requestData((options) => api.account.$delete({}, options)),

    listGroups: () => requestData((options) => api.groups.$get({}, options)),
    pullGroup: (id, cursor) =>
      requestData(
        (options) =>
          groupApi.$get({ param: { id }, query: { since: cursor ?? undefined } }, options),
        cursor === null ? FULL_PULL_TIMEOUTS : PULL_TIMEOUTS,
      ),
    createGroup: (group, writeId) =>
      requestData((options) => api.groups.$post({ json: { ...group, writeId } }, options)),
    editGroup: (id, edit, writeId) =>
      requestData((options) =>
        groupApi.$patch({ param: { id }, json: { ...edit, writeId } }, options),
      ),
    deleteGroup: (id, writeId) =>
      requestData((options) => groupApi.$delete({ param: { id }, query: { writeId } }, options)),
    importAsNewGroup: (id, json) =>
      requestData(
        (options) => groupApi.import.$post({ param: { id }, json }, options),
        IMPORT_TIMEOUTS,
      ),
    replaceGroup: (id, json) =>
      requestData(
        (options) => groupApi.import.$put({ param: { id }, json }, options),
        IMPORT_TIMEOUTS,
      ),

    writeGame,
    dismissOverwrittenResult: (groupId, { writeId, gameId, overwrittenWriteId }) =>
      requestData((options) =>
        gameApi.overwritten[":overwrittenWriteId"].$delete(
          { param: { id: gameId, overwrittenWriteId }, query: { groupId, writeId } },
          options,
        ),
      ),

    subscribeToGroup: (shareCode) =>
      requestData((options) => api.subscribe.$post({ json: { shareCode } }, options)),
    setMemberCanEdit: (id, userId, canEdit) =>
      requestData((options) =>
        memberApi.$patch({ param: { id, userId }, json: { canEdit } }, options),
      ),
    removeMember: (id, userId) =>
      requestData((options) => memberApi.$delete({ param: { id, userId } }, options)),
    renewShareCode: (id) =>
      requestData((options) => groupApi["share-code"].$post({ param: { id } }, options)),

    openGroupSocket: (id, handlers) =>
      openWebSocket(`${baseUrl.replace(/^http/, "ws")}/groups/${id}/events`, token, handlers),
  };
}

/** `baseUrl` is the API's absolute http or https address. */
export function createHttpBackend(settings: { baseUrl: string }): Backend {
  const baseUrl = settings.baseUrl.replace(/\/$/, "");
  const { auth } = hc<ApiRoutes>(baseUrl);
  return {
    createNonce: async () => {
      const { nonce } = await requestData<{ nonce: string }>((options) =>
        auth.nonce.$post({}, options),
      );
      return nonce;
    },
    createSession: (json) => requestData((options) => auth.session.$post({ json }, options)),
    bindToken: (token) => createAuthenticatedBackend(baseUrl, token),
  };
}
