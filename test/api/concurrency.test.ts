import { randomUUID } from "node:crypto";

import { afterAll, beforeEach, describe, expect, it } from "vitest";

import { createApiClient } from "./helpers/api-client";
import {
  buildClosedGame,
  buildGameWrite,
  buildGroupImport,
  buildOpenGame,
} from "./helpers/builders";
import { holdGroupLock } from "./helpers/database-locks";
import {
  addMember,
  createOwnedGroup,
  deleteGroup,
  pullGroup,
  sendGameWrite,
  sendReplacement,
} from "./helpers/group-calls";
import { startTestServer } from "./helpers/test-server";

const server = await startTestServer();
const secondInstance = await startTestServer({ databaseUrl: server.databaseUrl });
afterAll(server.stop);
afterAll(secondInstance.stop);

let owner, group;
beforeEach(async () => {
  ({ owner, group } = await createOwnedGroup(server.url));
});

/** Sends `count` writes at once, alternating between the instances, and returns the error codes. */
async function sendConcurrently(count, buildWrite) {
  const clients = [owner, createApiClient(secondInstance.url, owner.token)];
  const responses = await Promise.all(
    Array.from({ length: count }, (_, index) =>
      sendGameWrite(clients[index % 2], group.id, buildWrite(index)),
    ),
  );
  return responses.flatMap(({ error }) => error?.code ?? []);
}

it("lets exactly one of many concurrent starts open a game", async () => {
  const errorCodes = await sendConcurrently(20, () => buildGameWrite(buildOpenGame()));

  expect(errorCodes).toEqual(Array(19).fill("game_already_open"));
});

it("applies concurrent repeats of one write once", async () => {
  const write = buildGameWrite(buildOpenGame());

  expect(await sendConcurrently(20, () => write)).toEqual([]);
  expect((await pullGroup(owner, group.id)).group.version).toBe(2);
});

it("keeps every one of many concurrent results for one game", async () => {
  const id = randomUUID();

  await sendConcurrently(20, (index) =>
    buildGameWrite(buildClosedGame(group, { id, durationMin: index })),
  );

  const [record] = (await pullGroup(owner, group.id)).records;
  const durations = [record, ...record.overwritten].map(({ game }) => game.durationMin);
  expect(new Set(durations).size).toBe(20);
});

it("gives a client that pulls during concurrent writes each game exactly once", async () => {
  let pull = await pullGroup(owner, group.id);
  const finalVersion = pull.group.version + 100;
  const pulledIds = [];

  const writes = sendConcurrently(100, () => buildGameWrite(buildClosedGame(group)));
  while (pull.group.version < finalVersion) {
    pull = await pullGroup(owner, group.id, pull.cursor);
    pulledIds.push(...pull.records.map(({ game }) => game.id));
  }
  await writes;

  expect(pulledIds).toHaveLength(100);
  expect(new Set(pulledIds).size).toBe(100);
});

describe("a write that was decided before a concurrent change", () => {
  it.each([
    [
      "a demotion",
      "forbidden",
      (editorId) =>
        owner.fetchData("PATCH", `/groups/${group.id}/members/${editorId}`, { canEdit: false }),
    ],
    ["the group's deletion", "group_deleted", () => deleteGroup(owner, group.id)],
    [
      "its author's removal",
      "member_removed",
      (editorId) => owner.fetchData("DELETE", `/groups/${group.id}/members/${editorId}`),
    ],
    ["the owner's account deletion", "group_deleted", () => owner.fetchData("DELETE", "/account")],
    [
      "a replacement of the players",
      "player_set_mismatch",
      () => sendReplacement(owner, group.id, buildGroupImport(1, 3)),
    ],
  ])("is refused after %s with %s", async (_description, code, sendChange) => {
    const editor = await addMember(owner, group.id, "editor");
    const lock = await holdGroupLock(server.databaseUrl, group.id);
    const change = sendChange(editor.user.id);
    await lock.waitForBlockedWrites(1);
    const write = sendGameWrite(editor, group.id, buildGameWrite(buildClosedGame(group)));
    await lock.waitForBlockedWrites(2);

    await lock.release();
    await change;

    expect((await write).error.code).toBe(code);
  });
});
