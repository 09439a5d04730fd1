import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { runQuery } from "@potright/dev/api";
import { LIMITS } from "@potright/domain";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { signIn } from "./helpers/api-client";
import { buildClosedGame, buildGroupImport, buildOpenGame } from "./helpers/builders";
import { holdGamesTableLock, holdGroupLock } from "./helpers/database-locks";
import {
  addMember,
  createGroup,
  createOwnedGroup,
  getShareCode,
  importGroup,
  pullGroup,
  saveGame,
  sendReplacement,
} from "./helpers/group-calls";
import { startTestServer } from "./helpers/test-server";

/** Long enough for a request that nothing blocks to reach the database and finish. */
const REQUEST_DURATION_MS = 300;

const server = await startTestServer();
afterAll(server.stop);

describe("a user at the group limit", () => {
  let user, results;
  beforeAll(async () => {
    user = await signIn(server.url);
    results = await Promise.allSettled(
      Array.from({ length: LIMITS.groupsPerUser + 1 }, () => createGroup(user)),
    );
  });

  it("did not pass it through concurrent requests", () => {
    expect(results.filter(({ status }) => status === "rejected")).toMatchObject([
      { reason: { message: expect.stringContaining("group_limit_reached") } },
    ]);
  });

  it("cannot subscribe to another group", async () => {
    const { owner, group } = await createOwnedGroup(server.url);

    const { error } = await user.sendRequest("POST", "/subscribe", {
      shareCode: await getShareCode(owner, group.id),
    });

    expect(error.code).toBe("group_limit_reached");
  });
});

it("refuses a subscriber beyond the member limit", async () => {
  const { owner, group } = await createOwnedGroup(server.url);
  await runQuery(
    server.databaseUrl,
    `with new_users as (
       insert into users (provider, subject, display_name, created_at)
       select 'local', gen_random_uuid(), '', now() from generate_series(1, $2) returning id
     )
     insert into memberships select $1, id, 'viewer', now() from new_users`,
    [group.id, LIMITS.membersPerGroup - 2],
  );
  await addMember(owner, group.id, "viewer");

  await expect(addMember(owner, group.id, "viewer")).rejects.toThrow("member_limit_reached");
});

it("refuses a user's fourth import only while three are in progress", async () => {
  const { owner, group } = await createOwnedGroup(server.url);
  const sendImport = () => sendReplacement(owner, group.id, { group, games: [] });
  const lock = await holdGroupLock(server.databaseUrl, group.id);
  const imports = [sendImport(), sendImport(), sendImport(), sendImport()];

  expect((await Promise.race(imports)).status).toBe(429);
  await lock.release();
  expect((await Promise.all(imports)).filter(({ status }) => status === 200)).toHaveLength(3);
  expect((await sendImport()).status).toBe(200);
});

it("starts an import only after another user's has finished", async () => {
  const { owner, group } = await createOwnedGroup(server.url);
  const otherUser = await signIn(server.url);
  const lock = await holdGroupLock(server.databaseUrl, group.id);
  const firstImport = sendReplacement(owner, group.id, { group, games: [] });
  await lock.waitForBlockedWrites(1);

  const secondImport = importGroup(otherUser, buildGroupImport(1));
  await sleep(REQUEST_DURATION_MS);
  const groupsWhileBlocked = await otherUser.fetchData("GET", "/groups");
  await lock.release();
  await Promise.all([firstImport, secondImport]);

  expect(groupsWhileBlocked).toEqual([]);
  expect(await otherUser.fetchData("GET", "/groups")).toHaveLength(1);
});

it("does not run a waiting import whose client has disconnected", async () => {
  const { owner, group } = await createOwnedGroup(server.url);
  const lock = await holdGroupLock(server.databaseUrl, group.id);
  const firstImport = sendReplacement(owner, group.id, { group, games: [] });
  await lock.waitForBlockedWrites(1);
  const abortedImport = fetch(`${server.url}/groups/${randomUUID()}/import`, {
    method: "POST",
    headers: { Authorization: `Bearer ${owner.token}`, "Content-Type": "application/json" },
    body: JSON.stringify({ writeId: randomUUID(), content: buildGroupImport(1) }),
    signal: AbortSignal.timeout(REQUEST_DURATION_MS),
  });
  await expect(abortedImport).rejects.toMatchObject({ name: "TimeoutError" });

  await lock.release();
  await firstImport;
  const lastGroupId = await importGroup(owner, buildGroupImport(1));

  const groups = await owner.fetchData("GET", "/groups");
  expect(groups.map(({ id }) => id)).toEqual([group.id, lastGroupId]);
});

it("serves other users while one user has more slow pulls than the pool has connections", async () => {
  const { owner, group } = await createOwnedGroup(server.url);
  const otherUser = await signIn(server.url);
  const lock = await holdGamesTableLock(server.databaseUrl);
  const pulls = Array.from({ length: 20 }, () => owner.sendRequest("GET", `/groups/${group.id}`));
  await sleep(REQUEST_DURATION_MS);

  const otherResponse = await otherUser.sendRequest("GET", "/account");
  await lock.release();

  const responses = [otherResponse, ...(await Promise.all(pulls))];
  expect(responses.flatMap(({ error }) => error?.code ?? [])).toEqual([]);
});

describe("a group with the most games and players", () => {
  let owner, group, records;
  beforeAll(async () => {
    owner = await signIn(server.url);
    const content = buildGroupImport(LIMITS.gamesPerGroup, LIMITS.maxPlayerCount);
    ({ group, records } = await pullGroup(owner, await importGroup(owner, content)));
  }, 180_000);

  it("is imported and pulled whole", () => {
    expect(records).toHaveLength(LIMITS.gamesPerGroup);
  });

  it("refuses one more game", async () => {
    await expect(saveGame(owner, group.id, buildOpenGame())).rejects.toThrow("game_limit_reached");
  });

  it("accepts exactly one game after a deletion", async () => {
    const [{ game, writeId }] = records;
    await saveGame(owner, group.id, { id: game.id, state: "deleted" }, { baseWriteId: writeId });

    await saveGame(owner, group.id, buildClosedGame(group));

    await expect(saveGame(owner, group.id, buildOpenGame())).rejects.toThrow("game_limit_reached");
  });
});
