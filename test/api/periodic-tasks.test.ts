import { once } from "node:events";

import { runQuery } from "@potright/dev/api";
import { afterAll, expect, it, vi } from "vitest";

import { requestNonce, signIn } from "./helpers/api-client";
import { createOwnedGroup } from "./helpers/group-calls";
import { connectSocket } from "./helpers/group-socket";
import { createTestClock, DAY_MS } from "./helpers/test-clock";
import { startTestServer } from "./helpers/test-server";

const CLEANUP_INTERVAL_MS = 10 * 60 * 1000;
const PING_INTERVAL_MS = 30_000;
const ABNORMAL_CLOSE_CODE = 1006;

vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
const clock = createTestClock();
const server = await startTestServer({ clock });
afterAll(server.stop);

it("deletes expired sessions, nonces and rate limits, and keeps an active session", async () => {
  await signIn(server.url);
  await requestNonce(server.url);
  clock.advanceBy(91 * DAY_MS);
  const { user } = await signIn(server.url);
  const query = `select user_id::text as id from sessions
    union all select nonce_hash::text from nonces
    union all select key from rate_limits`;

  vi.advanceTimersByTime(CLEANUP_INTERVAL_MS);

  await expect
    .poll(() => runQuery(server.databaseUrl, query), { timeout: 10_000 })
    .toEqual([{ id: user.id }]);
});

it("drops a socket that does not answer a ping", async () => {
  const { owner, group } = await createOwnedGroup(server.url);
  const { socket, closeCode } = await connectSocket(server.url, group.id, owner.token);
  vi.spyOn(socket, "pong").mockImplementation(() => {});

  vi.advanceTimersByTime(PING_INTERVAL_MS);
  await once(socket, "ping");
  vi.advanceTimersByTime(PING_INTERVAL_MS);

  expect(await closeCode).toBe(ABNORMAL_CLOSE_CODE);
});
