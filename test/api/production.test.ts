import { spawnSync } from "node:child_process";
import { readFile } from "node:fs/promises";

import { afterAll, beforeEach, describe, expect, it, onTestFinished } from "vitest";

import { createApiClient, requestNonce } from "./helpers/api-client";
import { buildClosedGame, buildGameWrite, buildOpenGame } from "./helpers/builders";
import { holdGroupLock } from "./helpers/database-locks";
import { startDatabaseProxy } from "./helpers/database-proxy";
import { createOwnedGroup, pullGroup, saveGame, sendGameWrite } from "./helpers/group-calls";
import { connectSocket } from "./helpers/group-socket";
import { buildProductionBundle, startProductionServer } from "./helpers/server-process";
import { createTemporaryDatabase } from "./helpers/temporary-database";
import { startTestServer } from "./helpers/test-server";

const bundle = await buildProductionBundle();
afterAll(bundle.remove);

// Production refuses test logins, so a dev server on the same database creates the sessions.
const devServer = await startTestServer();
afterAll(devServer.stop);

async function startInstance(databaseUrl = devServer.databaseUrl, settings = {}) {
  const instance = await startProductionServer(bundle, databaseUrl, settings);
  onTestFinished(() => instance.stop());
  return instance;
}

function runUntilExit(env) {
  return spawnSync(process.execPath, [bundle.entryPath], { env, encoding: "utf8" });
}

it("holds nothing from dev/", async () => {
  const source = await readFile(bundle.entryPath, "utf8");
  const devMarkers = [
    "../../dev/",
    "/dev/identity-token",
    "test-user-",
    "Friday Night Poker",
    ...devServer.issuer.trustedIssuer.issuers,
  ];

  expect(source).toContain("../../packages/domain/");
  expect(devMarkers.filter((marker) => source.includes(marker))).toEqual([]);
});

it("refuses a test user's token, even with its audience configured", async () => {
  const [audience] = devServer.issuer.trustedIssuer.audiences;
  const { url } = await startInstance(devServer.databaseUrl, { GOOGLE_CLIENT_IDS: audience });
  const identityToken = await devServer.issuer.signToken({
    sub: "test-user-1",
    nonce: await requestNonce(url),
  });

  const { error } = await createApiClient(url).sendRequest("POST", "/auth/session", {
    identityToken,
  });

  expect(error.code).toBe("invalid_identity_token");
});

it("lists every bad setting at once and exits", () => {
  const env = {
    PORT: "http",
    ALLOWED_ORIGINS: "example.com",
    WEB_DIRECTORY: "missing",
    LOG_LEVEL: "loud",
  };

  const { status, stderr } = runUntilExit(env);

  expect(status).toBe(1);
  expect(stderr.match(/(?<=^ {2})\w+/gm)).toEqual(["DATABASE_URL", ...Object.keys(env)]);
});

it("exits with one line when PostgreSQL is unreachable", async () => {
  const proxy = await startDatabaseProxy(devServer.databaseUrl);
  proxy.disconnect();

  const { status, stderr } = runUntilExit({ DATABASE_URL: proxy.databaseUrl });

  expect(status).toBe(1);
  expect(stderr).toMatch(/^Could not migrate the database at DATABASE_URL: .*ECONNREFUSED.*\n$/);
});

it("starts two instances together on an empty database", async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);

  const instances = await Promise.all([startInstance(database.url), startInstance(database.url)]);

  for (const { url } of instances) expect((await fetch(`${url}/health`)).status).toBe(200);
});

describe("a running instance", () => {
  let instance, owner, group, client;
  beforeEach(async () => {
    instance = await startInstance();
    ({ owner, group } = await createOwnedGroup(devServer.url));
    client = createApiClient(instance.url, owner.token);
  });

  it("closes its sockets, finishes the write in progress and exits with 0 on SIGTERM", async () => {
    const { closeCode } = await connectSocket(instance.url, group.id, owner.token);
    const lock = await holdGroupLock(devServer.databaseUrl, group.id);
    const response = sendGameWrite(client, group.id, buildGameWrite(buildOpenGame()));
    await lock.waitForBlockedWrites(1);

    const exitCode = instance.stop("SIGTERM");
    expect(await closeCode).toBe(1001);
    await lock.release();

    expect((await response).status).toBe(200);
    expect(await exitCode).toBe(0);
  });

  it("loses no acknowledged write on SIGKILL in the middle of a load", async () => {
    const acknowledgedGames = [];
    async function writeUntilKilled() {
      for (;;) {
        acknowledgedGames.push((await saveGame(client, group.id, buildClosedGame(group))).game);
        if (acknowledgedGames.length === 150) instance.child.kill("SIGKILL");
      }
    }

    await Promise.allSettled(Array.from({ length: 8 }, writeUntilKilled));

    const { records } = await pullGroup(owner, group.id);
    expect(acknowledgedGames.length).toBeGreaterThanOrEqual(150);
    expect(records.map(({ game }) => game)).toEqual(expect.arrayContaining(acknowledgedGames));
  });
});
