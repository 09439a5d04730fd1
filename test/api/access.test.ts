import { randomUUID } from "node:crypto";

import { ERROR_STATUS, SOCKET_CLOSE_CODE } from "@potright/domain";
import { afterAll, describe, expect, it } from "vitest";

import { createApiClient, signIn } from "./helpers/api-client";
import { buildClosedGame, buildGameWrite, buildGroup, buildOpenGame } from "./helpers/builders";
import { addMember, createOwnedGroup, pullGroup, saveGame } from "./helpers/group-calls";
import { connectSocket } from "./helpers/group-socket";
import { startTestServer } from "./helpers/test-server";

const server = await startTestServer();
afterAll(server.stop);

const CALLERS = ["owner", "editor", "viewer", "removed member", "outsider", "signed out"];
const NON_MEMBER_RESULTS = ["member_removed", "group_not_found", "unauthenticated"];
const OWNER_ONLY = ["ok", "forbidden", "forbidden", ...NON_MEMBER_RESULTS];
const EDITORS = ["ok", "ok", "forbidden", ...NON_MEMBER_RESULTS];
const MEMBERS = ["ok", "ok", "ok", ...NON_MEMBER_RESULTS];
const SUBSCRIBERS = ["forbidden", "ok", "ok", ...NON_MEMBER_RESULTS];
const SIGNED_IN = ["ok", "ok", "ok", "ok", "ok", "unauthenticated"];
const EVERYONE = CALLERS.map(() => "ok");

const buildImportBody = ({ writeId, group }) => ({ writeId, content: { group, games: [] } });

/** Each row: the request, the result for each of CALLERS, and a function that builds the body. */
const CALLS = [
  ["GET /health", EVERYONE],
  ["POST /auth/nonce", EVERYONE],
  ["DELETE /auth/session", SIGNED_IN],
  ["GET /account", SIGNED_IN],
  ["PATCH /account", SIGNED_IN, () => ({ displayName: "Dana" })],
  ["DELETE /account", SIGNED_IN],
  ["GET /groups", SIGNED_IN],
  ["POST /groups", SIGNED_IN, ({ writeId }) => ({ ...buildGroup(), writeId })],
  ["POST /groups/:unusedId/import", SIGNED_IN, buildImportBody],
  ["POST /subscribe", SIGNED_IN, ({ shareCode }) => ({ shareCode })],
  ["GET /groups/:groupId", MEMBERS],
  ["POST /groups/:groupId/games", EDITORS, () => buildGameWrite(buildOpenGame())],
  ["PATCH /games/:gameId", EDITORS, ({ game, groupId }) => ({ ...buildGameWrite(game), groupId })],
  ["DELETE /games/:gameId?groupId=:groupId&writeId=:writeId&updatedAt=1&state=deleted", EDITORS],
  ["DELETE /games/:gameId/overwritten/:unusedId?groupId=:groupId&writeId=:writeId", EDITORS],
  ["PATCH /groups/:groupId", OWNER_ONLY, ({ writeId }) => ({ writeId, name: "Renamed" })],
  ["DELETE /groups/:groupId?writeId=:writeId", OWNER_ONLY],
  ["PUT /groups/:groupId/import", OWNER_ONLY, buildImportBody],
  ["POST /groups/:groupId/share-code", OWNER_ONLY],
  ["PATCH /groups/:groupId/members/:otherMemberId", OWNER_ONLY, () => ({ canEdit: true })],
  ["DELETE /groups/:groupId/members/:otherMemberId", OWNER_ONLY],
  ["DELETE /groups/:groupId/members/:callerId", SUBSCRIBERS],
];

async function createCaller(callerName, owner, groupId) {
  if (callerName === "owner") return owner;
  if (callerName === "outsider") return signIn(server.url);
  if (callerName === "signed out")
    return { ...createApiClient(server.url), user: owner.user, token: "" };
  if (callerName !== "removed member") return addMember(owner, groupId, callerName);

  const member = await addMember(owner, groupId, "editor");
  await owner.fetchData("DELETE", `/groups/${groupId}/members/${member.user.id}`);
  return member;
}

async function createScenario(callerName) {
  const { owner, group } = await createOwnedGroup(server.url);
  const { game } = await saveGame(owner, group.id, buildClosedGame(group));
  const otherMember = await addMember(owner, group.id, "viewer");
  const caller = await createCaller(callerName, owner, group.id);
  const initialPull = await pullGroup(owner, group.id);
  return {
    owner,
    caller,
    group,
    game,
    initialPull,
    groupId: group.id,
    gameId: game.id,
    callerId: caller.user.id,
    otherMemberId: otherMember.user.id,
    shareCode: initialPull.sharing.shareCode,
    writeId: randomUUID(),
    unusedId: randomUUID(),
  };
}

// A refused call changes nothing, so the refusals for one caller share a scenario.
const refusalScenarios = await Promise.all(CALLERS.map(createScenario));

describe.each(CALLS)("%s", (request, results, buildBody) => {
  const cases = CALLERS.map((callerName, index) => [callerName, results[index]]);

  function sendCall(scenario) {
    const [method, path] = request.replace(/:(\w+)/g, (_match, name) => scenario[name]).split(" ");
    return scenario.caller.sendRequest(method, path, buildBody?.(scenario));
  }

  it.each(cases.filter(([, result]) => result === "ok"))("accepts: %s", async (callerName) => {
    const response = await sendCall(await createScenario(callerName));

    expect(response).toMatchObject({ status: 200, error: undefined });
  });

  it.each(cases.filter(([, result]) => result !== "ok"))(
    "refuses and changes nothing: %s gets %s",
    async (callerName, code) => {
      const scenario = refusalScenarios[CALLERS.indexOf(callerName)];

      const response = await sendCall(scenario);

      expect(response).toMatchObject({ status: ERROR_STATUS[code], error: { code } });
      expect(await pullGroup(scenario.owner, scenario.groupId)).toEqual(scenario.initialPull);
    },
  );
});

describe("the group's socket", () => {
  it.each(["owner", "editor", "viewer"])("acknowledges: %s", async (callerName) => {
    const { caller, groupId, initialPull } = await createScenario(callerName);

    const { messages } = await connectSocket(server.url, groupId, caller.token);

    expect(messages[0]).toEqual({ type: "heartbeat", groupId, cursor: initialPull.cursor });
  });

  it.each([
    ["removed member", SOCKET_CLOSE_CODE.noAccess],
    ["outsider", SOCKET_CLOSE_CODE.noAccess],
    ["signed out", SOCKET_CLOSE_CODE.unauthenticated],
  ])("closes without a message: %s gets %i", async (callerName, expectedCode) => {
    const { caller, groupId } = await createScenario(callerName);

    const { messages, closeCode } = await connectSocket(server.url, groupId, caller.token);

    expect(await closeCode).toBe(expectedCode);
    expect(messages).toEqual([]);
  });
});

it.each(["editor", "viewer"])("withholds the share code and members from the %s", async (role) => {
  const { caller, groupId } = await createScenario(role);

  expect(await pullGroup(caller, groupId)).toMatchObject({ role, sharing: null });
});
