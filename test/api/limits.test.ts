import { runQuery } from "@potright/dev/api";
import { LIMITS } from "@potright/domain";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { signIn } from "./helpers/api-client";
import { buildClosedGame, buildGroupImport, buildOpenGame } from "./helpers/builders";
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
import { holdGroupLock } from "./helpers/group-lock";
import { startTestServer } from "./helpers/test-server";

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
  const blockedImports = [sendImport(), sendImport(), sendImport()];
  await lock.waitForBlockedWrites(3);

  expect((await sendImport()).status).toBe(429);
  await lock.release();
  await Promise.all(blockedImports);
  expect((await sendImport()).status).toBe(200);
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
