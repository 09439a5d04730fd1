import { randomUUID } from "node:crypto";
import { once } from "node:events";

import { runQuery } from "@potright/dev/api";
import { LIMITS, SOCKET_CLOSE_CODE, SOCKET_HEARTBEAT_INTERVAL_MS } from "@potright/domain";
import { afterAll, beforeEach, describe, expect, it, vi } from "vitest";

import { buildOpenGame } from "./helpers/builders";
import {
  addMember,
  createGroup,
  createOwnedGroup,
  deleteGroup,
  pullGroup,
  saveGame,
  sendReplacement,
} from "./helpers/group-calls";
import { connectSocket, openSocket, waitForMessage } from "./helpers/group-socket";
import { startTestServer } from "./helpers/test-server";

// Heartbeats run only on demand, so one cannot close a socket in place of a missing event.
vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });

const server = await startTestServer();
const secondInstance = await startTestServer({ databaseUrl: server.databaseUrl });
afterAll(server.stop);
afterAll(secondInstance.stop);

let owner, group, viewer, viewerPath;
beforeEach(async () => {
  ({ owner, group } = await createOwnedGroup(server.url));
  viewer = await addMember(owner, group.id, "viewer");
  viewerPath = `/groups/${group.id}/members/${viewer.user.id}`;
});

describe("a socket on another instance", () => {
  let viewerSocket;
  beforeEach(async () => {
    viewerSocket = await connectSocket(secondInstance.url, group.id, viewer.token);
  });

  it.each([
    ["game.changed", "a game write", () => saveGame(owner, group.id, buildOpenGame())],
    [
      "group.changed",
      "a group edit",
      () => owner.fetchData("PATCH", `/groups/${group.id}`, { writeId: randomUUID(), name: "New" }),
    ],
    [
      "group.changed",
      "a replacement",
      () => sendReplacement(owner, group.id, { group, games: [] }),
    ],
    ["member.changed", "a subscription", () => addMember(owner, group.id, "viewer")],
    ["member.changed", "a new role", () => owner.fetchData("PATCH", viewerPath, { canEdit: true })],
    [
      "member.changed",
      "a renewed code",
      () => owner.fetchData("POST", `/groups/${group.id}/share-code`),
    ],
    [
      "member.changed",
      "a new display name",
      () => viewer.fetchData("PATCH", "/account", { displayName: "Dana" }),
    ],
  ])("receives %s with a new cursor after %s", async (type, _description, makeChange) => {
    await makeChange();

    const { cursor } = await pullGroup(viewer, group.id);
    expect(await waitForMessage(viewerSocket, type)).toEqual({ type, groupId: group.id, cursor });
    expect(cursor).not.toBe(viewerSocket.messages[0].cursor);
  });

  it("receives nothing about another group", async () => {
    const otherGroup = await createGroup(owner);
    await saveGame(owner, otherGroup.id, buildOpenGame());

    await saveGame(owner, group.id, buildOpenGame());

    expect((await waitForMessage(viewerSocket, "game.changed")).groupId).toBe(group.id);
  });

  it.each([
    ["the member is removed", "noAccess", () => owner.fetchData("DELETE", viewerPath)],
    ["the member leaves", "noAccess", () => viewer.fetchData("DELETE", viewerPath)],
    ["the group is deleted", "noAccess", () => deleteGroup(owner, group.id)],
    ["the user signs out", "unauthenticated", () => viewer.fetchData("DELETE", "/auth/session")],
    ["the account is deleted", "unauthenticated", () => viewer.fetchData("DELETE", "/account")],
  ])("is closed when %s", async (_description, reason, endAccess) => {
    await endAccess();

    expect(await viewerSocket.closeCode).toBe(SOCKET_CLOSE_CODE[reason]);
  });

  it("stays open when another member is removed", async () => {
    const otherMember = await addMember(owner, group.id, "viewer");
    await owner.fetchData("DELETE", `/groups/${group.id}/members/${otherMember.user.id}`);

    await saveGame(owner, group.id, buildOpenGame());

    expect(await waitForMessage(viewerSocket, "game.changed")).toMatchObject({ groupId: group.id });
  });

  it("receives the cursor with each heartbeat", async () => {
    const [acknowledgement] = viewerSocket.messages;

    vi.advanceTimersByTime(SOCKET_HEARTBEAT_INTERVAL_MS);
    await once(viewerSocket.socket, "message");

    expect(viewerSocket.messages).toEqual([acknowledgement, acknowledgement]);
  });

  it("is closed at the first heartbeat after its session expired", async () => {
    await runQuery(
      server.databaseUrl,
      "update sessions set expires_at = 'epoch' where user_id = $1",
      [viewer.user.id],
    );

    vi.advanceTimersByTime(SOCKET_HEARTBEAT_INTERVAL_MS);

    expect(await viewerSocket.closeCode).toBe(SOCKET_CLOSE_CODE.unauthenticated);
  });

  it("is closed by a second message", async () => {
    viewerSocket.socket.send(JSON.stringify({ type: "auth", token: owner.token }));

    expect(await viewerSocket.closeCode).toBe(SOCKET_CLOSE_CODE.invalidMessage);
  });
});

describe("a user at the socket limit", () => {
  const connectViewer = () => connectSocket(server.url, group.id, viewer.token);
  let viewerSockets;
  beforeEach(async () => {
    viewerSockets = await Promise.all(Array.from({ length: LIMITS.socketsPerUser }, connectViewer));
  });

  it("is refused one more socket", async () => {
    const { messages, closeCode } = await connectViewer();

    expect(messages).toEqual([]);
    expect(await closeCode).toBe(SOCKET_CLOSE_CODE.limitReached);
  });

  it("can connect again after closing a socket", async () => {
    viewerSockets[0].socket.close();
    await viewerSockets[0].closeCode;

    expect((await connectViewer()).messages).toMatchObject([{ type: "heartbeat" }]);
  });

  it("does not affect another member", async () => {
    const { messages } = await connectSocket(server.url, group.id, owner.token);

    expect(messages).toMatchObject([{ type: "heartbeat" }]);
  });
});

it.each([
  ["not JSON", "hello", SOCKET_CLOSE_CODE.invalidMessage],
  ["of another type", '{"type":"subscribe"}', SOCKET_CLOSE_CODE.invalidMessage],
  ["binary", Buffer.from([1, 2, 3]), SOCKET_CLOSE_CODE.invalidMessage],
  ["over the size limit", "x".repeat(2000), 1009],
])("closes a socket whose first message is %s", async (_description, message, expectedCode) => {
  const { socket, closeCode } = await openSocket(server.url, group.id);

  socket.send(message);

  expect(await closeCode).toBe(expectedCode);
});
