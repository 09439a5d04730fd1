import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";

import { runQuery } from "@potright/dev/api";
import { createLocalIssuer } from "@potright/dev/api/local-issuer";
import {
  createRemoteJWKSet,
  decodeJwt,
  exportJWK,
  generateKeyPair,
  SignJWT,
  UnsecuredJWT,
} from "jose";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";

import { createApiClient, requestNonce, signIn } from "./helpers/api-client";
import { dumpDatabase } from "./helpers/database-dump";
import { createTestClock, DAY_MS } from "./helpers/test-clock";
import { startTestServer } from "./helpers/test-server";

const clock = createTestClock();
const server = await startTestServer({ clock });
afterAll(server.stop);

const INVALID_TOKEN_RESPONSE = { status: 401, error: { code: "invalid_identity_token" } };

async function createToken(claims = {}, issuer = server.issuer) {
  return issuer.signToken({ sub: randomUUID(), nonce: await requestNonce(server.url), ...claims });
}

function sendToken(identityToken, baseUrl = server.url) {
  return createApiClient(baseUrl).sendRequest("POST", "/auth/session", { identityToken });
}

describe("an identity token", () => {
  it("yields a session when it is valid", async () => {
    const { data } = await sendToken(await createToken());

    expect(await createApiClient(server.url, data.token).fetchData("GET", "/account")).toEqual(
      data.user,
    );
  });

  it.each([
    ["an unknown issuer", { iss: "https://other.invalid" }],
    ["another app's audience", { aud: "other-app" }],
    ["no audience", { aud: undefined }],
    ["a past expiry", { exp: 1 }],
    ["no expiry", { exp: undefined }],
    ["no subject", { sub: undefined }],
    ["a NUL in its subject", { sub: "a\0b" }],
    ["no nonce", { nonce: undefined }],
    ["a nonce that the server did not issue", { nonce: "guessed" }],
  ])("is refused with %s", async (_description, claims) => {
    expect(await sendToken(await createToken(claims))).toMatchObject(INVALID_TOKEN_RESPONSE);
  });

  it.each([
    ["signed with another key", async () => createToken({}, await createLocalIssuer(clock))],
    ["unsigned", async () => new UnsecuredJWT(decodeJwt(await createToken())).encode()],
    ["not a JWT", async () => "a.b.c"],
  ])("is refused when it is %s", async (_description, createInvalidToken) => {
    expect(await sendToken(await createInvalidToken())).toMatchObject(INVALID_TOKEN_RESPONSE);
  });

  it("is accepted only once, also when sent concurrently", async () => {
    const token = await createToken();

    const responses = await Promise.all([sendToken(token), sendToken(token), sendToken(token)]);

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  it("is refused once its nonce has expired", async () => {
    const nonce = await requestNonce(server.url);
    clock.advanceBy(16 * 60 * 1000);

    expect(await sendToken(await createToken({ nonce }))).toMatchObject(INVALID_TOKEN_RESPONSE);
  });
});

describe("with a provider's remote keys", () => {
  it.each([
    { keyServerStatus: 200, keyId: "published", expectedStatus: 200 },
    { keyServerStatus: 200, keyId: "unknown", expectedStatus: 401 },
    { keyServerStatus: 502, keyId: "published", expectedStatus: 503 },
  ])(
    "answers $expectedStatus for key $keyId when the key server answers $keyServerStatus",
    async ({ keyServerStatus, keyId, expectedStatus }) => {
      const { publicKey, privateKey } = await generateKeyPair("RS256");
      const keySet = JSON.stringify({
        keys: [{ ...(await exportJWK(publicKey)), kid: "published" }],
      });
      const keyServer = createServer((_request, response) =>
        response.writeHead(keyServerStatus).end(keySet),
      );
      await once(keyServer.listen(0, "127.0.0.1"), "listening");
      onTestFinished(() => void keyServer.close());
      const getKey = createRemoteJWKSet(new URL(`http://127.0.0.1:${keyServer.address().port}`));
      const trustedIssuers = [{ ...server.issuer.trustedIssuer, algorithm: "RS256", getKey }];
      const instance = await startTestServer({
        databaseUrl: server.databaseUrl,
        clock,
        trustedIssuers,
      });
      onTestFinished(instance.stop);
      const token = await new SignJWT(decodeJwt(await createToken()))
        .setProtectedHeader({ alg: "RS256", kid: keyId })
        .sign(privateKey);

      expect((await sendToken(token, instance.url)).status).toBe(expectedStatus);
    },
  );
});

describe("a later sign-in", () => {
  it("keeps the user's id and display name", async () => {
    const { user } = await signIn(server.url, "named-user", "Dana");

    expect((await signIn(server.url, "named-user", "Other")).user).toEqual(user);
  });

  it("fills in a display name that was missing", async () => {
    await signIn(server.url, "unnamed-user");

    expect((await signIn(server.url, "unnamed-user", "Dana")).user.displayName).toBe("Dana");
  });
});

describe("a session", () => {
  it("is stored only as the hash of its token", async () => {
    const { token, user } = await signIn(server.url);

    const rows = await runQuery(
      server.databaseUrl,
      "select user_id from sessions where token_hash = sha256($1)",
      [token],
    );

    expect(rows).toEqual([{ user_id: user.id }]);
    expect(await dumpDatabase(server.databaseUrl)).not.toContain(token);
  });

  it("expires after 90 days without use", async () => {
    const client = await signIn(server.url);

    clock.advanceBy(91 * DAY_MS);

    expect((await client.sendRequest("GET", "/account")).error.code).toBe("unauthenticated");
  });

  it("is renewed by use", async () => {
    const client = await signIn(server.url);
    clock.advanceBy(60 * DAY_MS);
    await client.fetchData("GET", "/account");

    clock.advanceBy(60 * DAY_MS);

    expect((await client.sendRequest("GET", "/account")).status).toBe(200);
  });

  it("ends at sign-out, on that device only", async () => {
    const phone = await signIn(server.url, "two-devices");
    const tablet = await signIn(server.url, "two-devices");

    await phone.fetchData("DELETE", "/auth/session");

    expect((await phone.sendRequest("GET", "/account")).status).toBe(401);
    expect((await tablet.sendRequest("GET", "/account")).status).toBe(200);
  });
});
