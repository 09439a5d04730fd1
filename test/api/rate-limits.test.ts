import { afterAll, describe, expect, it, onTestFinished } from "vitest";

import { RATE_LIMITS } from "../../apps/api/src/services/rate-limits";
import { createApiClient, signIn } from "./helpers/api-client";
import { buildClosedGame } from "./helpers/builders";
import { createOwnedGroup, getShareCode, pullGroup, saveGame } from "./helpers/group-calls";
import { startTestServer } from "./helpers/test-server";

const server = await startTestServer({ trustedProxyCount: 1 });
const secondInstance = await startTestServer({
  databaseUrl: server.databaseUrl,
  trustedProxyCount: 1,
});
afterAll(server.stop);
afterAll(secondInstance.stop);

function sendFailedSignIn(instance, forwardedFor) {
  const client = createApiClient(instance.url, undefined, { "X-Forwarded-For": forwardedFor });
  return client.sendRequest("POST", "/auth/session", { identityToken: "invalid" });
}

function sendShareCode(instance, { token, address, shareCode = "AAAAAAAA" }) {
  const client = createApiClient(instance.url, token, { "X-Forwarded-For": address });
  return client.sendRequest("POST", "/subscribe", { shareCode });
}

/** Sends `count` requests concurrently and counts the responses by status. */
async function countStatuses(count, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: count }, (_, index) => sendRequest(index)),
  );
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

describe("failed sign-ins", () => {
  const limit = RATE_LIMITS.failedSignInsByAddress;
  const limitedCounts = { 401: limit, 429: 1 };

  it("are limited across instances, with a time to retry", async () => {
    await countStatuses(limit, () => sendFailedSignIn(server, "192.0.2.1"));

    const { error, headers } = await sendFailedSignIn(secondInstance, "192.0.2.1");

    expect(error.code).toBe("rate_limited");
    expect(Number(headers.get("Retry-After"))).toBeGreaterThan(0);
  });

  it("are counted for each address separately", async () => {
    const counts = await countStatuses(limit + 1, (index) =>
      sendFailedSignIn(server, `198.51.100.${index}`),
    );

    expect(counts).toEqual({ 401: limit + 1 });
  });

  it.each([
    [
      "addresses that the client put before the proxy's",
      (index) => `203.0.113.${index}, 192.0.2.2`,
    ],
    ["the addresses of one IPv6 network", (index) => `2001:db8::${index}`],
  ])("are counted together for %s", async (_description, getHeader) => {
    const counts = await countStatuses(limit + 1, (index) =>
      sendFailedSignIn(server, getHeader(index)),
    );

    expect(counts).toEqual(limitedCounts);
  });

  it("are counted by the peer's address when no proxy is trusted", async () => {
    const directServer = await startTestServer();
    onTestFinished(directServer.stop);

    const counts = await countStatuses(limit + 1, (index) =>
      sendFailedSignIn(directServer, `203.0.113.${index}`),
    );

    expect(counts).toEqual(limitedCounts);
  });
});

describe("wrong share codes", () => {
  const limit = RATE_LIMITS.wrongShareCodesByUser;

  it("are limited for a user across instances and addresses", async () => {
    const { token } = await signIn(server.url);

    const counts = await countStatuses(limit + 5, (index) =>
      sendShareCode(index % 2 ? server : secondInstance, { token, address: `203.0.113.${index}` }),
    );

    expect(counts).toEqual({ 404: limit, 429: 5 });
  });

  it("block a correct code too once the limit is reached", async () => {
    const { owner, group } = await createOwnedGroup(server.url);
    const attempt = { token: (await signIn(server.url)).token, address: "192.0.2.3" };
    await countStatuses(limit, () => sendShareCode(server, attempt));

    const response = await sendShareCode(server, {
      ...attempt,
      shareCode: await getShareCode(owner, group.id),
    });

    expect(response.status).toBe(429);
  });

  it("are limited for an address across users", async () => {
    const addressLimit = RATE_LIMITS.wrongShareCodesByAddress;
    const users = await Promise.all(Array.from({ length: 20 }, () => signIn(server.url)));

    const counts = await countStatuses(addressLimit + 1, (index) =>
      sendShareCode(server, { token: users[index % users.length].token, address: "192.0.2.4" }),
    );

    expect(counts).toEqual({ 404: addressLimit, 429: 1 });
  });
});

describe("no limit applies to", () => {
  it("successful sign-ins from one address", async () => {
    const counts = await countStatuses(60, async () =>
      (await signIn(server.url)).sendRequest("GET", "/account"),
    );

    expect(counts).toEqual({ 200: 60 });
  });

  it("correct share codes", async () => {
    const { owner, group } = await createOwnedGroup(server.url);
    const shareCode = await getShareCode(owner, group.id);

    for (let attempt = 0; attempt <= RATE_LIMITS.wrongShareCodesByUser; attempt += 1) {
      expect((await owner.sendRequest("POST", "/subscribe", { shareCode })).status).toBe(200);
    }
  });

  it("the replay of a long queue", async () => {
    const { owner, group } = await createOwnedGroup(server.url);

    for (let index = 0; index < 300; index += 1)
      await saveGame(owner, group.id, buildClosedGame(group));

    expect((await pullGroup(owner, group.id)).records).toHaveLength(300);
  });
});
