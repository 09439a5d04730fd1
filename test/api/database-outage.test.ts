import { SOCKET_CLOSE_CODE } from "@potright/domain";
import { afterAll, afterEach, beforeEach, describe, expect, it, onTestFinished } from "vitest";

import { createApiClient } from "./helpers/api-client";
import { buildGameWrite, buildOpenGame } from "./helpers/builders";
import { holdGroupLock } from "./helpers/database-locks";
import { startDatabaseProxy } from "./helpers/database-proxy";
import {
  addMember,
  createOwnedGroup,
  pullGroup,
  saveGame,
  sendGameWrite,
} from "./helpers/group-calls";
import { connectSocket, waitForMessage } from "./helpers/group-socket";
import { startTestServer } from "./helpers/test-server";

const directServer = await startTestServer();
afterAll(directServer.stop);

let proxy, server, owner, group, client;
beforeEach(async () => {
  proxy = await startDatabaseProxy(directServer.databaseUrl);
  server = await startTestServer({ databaseUrl: proxy.databaseUrl });
  ({ owner, group } = await createOwnedGroup(directServer.url));
  client = createApiClient(server.url, owner.token);
  await pullGroup(client, group.id);
});

afterEach(async () => {
  await server.stop();
  proxy.disconnect();
});

const UNAVAILABLE_RESPONSE = { status: 503, error: { code: "unavailable" } };

describe("while PostgreSQL is unreachable", () => {
  it.each([
    ["GET", "/health"],
    ["GET", "/groups"],
    ["POST", "/auth/nonce"],
  ])("answers %s %s with 503", async (method, path) => {
    proxy.disconnect();

    expect(await client.sendRequest(method, path)).toMatchObject(UNAVAILABLE_RESPONSE);
  });

  it("answers a transaction in progress with 503", async () => {
    const lock = await holdGroupLock(directServer.databaseUrl, group.id);
    onTestFinished(lock.release);
    const response = client.sendRequest("POST", `/groups/${group.id}/share-code`);
    await lock.waitForBlockedWrites(1);

    proxy.disconnect();

    expect(await response).toMatchObject(UNAVAILABLE_RESPONSE);
  });

  it("asks a new socket to try again instead of signing the user out", async () => {
    proxy.disconnect();

    const { closeCode } = await connectSocket(server.url, group.id, owner.token);

    expect(await closeCode).toBe(1013);
  });
});

describe("when PostgreSQL is back", () => {
  it("accepts the write that it had refused", async () => {
    const write = buildGameWrite(buildOpenGame());
    proxy.disconnect();
    expect(await sendGameWrite(client, group.id, write)).toMatchObject(UNAVAILABLE_RESPONSE);

    await proxy.reconnect();

    expect((await sendGameWrite(client, group.id, write)).status).toBe(200);
  });

  it("tells open sockets to pull what they missed", async () => {
    const ownerSocket = await connectSocket(server.url, group.id, owner.token);
    proxy.disconnect();
    await saveGame(owner, group.id, buildOpenGame());

    await proxy.reconnect();

    const { cursor } = await pullGroup(owner, group.id);
    expect(await waitForMessage(ownerSocket, "group.changed")).toMatchObject({ cursor });
  });

  it("forwards new events again", async () => {
    const ownerSocket = await connectSocket(server.url, group.id, owner.token);
    proxy.disconnect();
    await proxy.reconnect();
    await waitForMessage(ownerSocket, "group.changed");

    await saveGame(owner, group.id, buildOpenGame());

    expect(await waitForMessage(ownerSocket, "game.changed")).toMatchObject({ groupId: group.id });
  });

  it("closes the socket of a member who was removed in the meantime", async () => {
    const viewer = await addMember(owner, group.id, "viewer");
    const { closeCode } = await connectSocket(server.url, group.id, viewer.token);
    proxy.disconnect();
    await owner.fetchData("DELETE", `/groups/${group.id}/members/${viewer.user.id}`);

    await proxy.reconnect();

    expect(await closeCode).toBe(SOCKET_CLOSE_CODE.noAccess);
  });
});
