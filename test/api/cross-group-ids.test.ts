import { randomUUID } from "node:crypto";

import { afterAll, afterEach, beforeEach, describe, expect, it } from "vitest";

import { buildClosedGame, buildGameWrite, buildGroup, buildGroupImport } from "./helpers/builders";
import {
  createGroup,
  createOwnedGroup,
  pullGroup,
  saveGame,
  sendGameWrite,
  sendReplacement,
} from "./helpers/group-calls";
import { startTestServer } from "./helpers/test-server";

const server = await startTestServer();
afterAll(server.stop);

const other = await createOwnedGroup(server.url);
const otherWrite = await saveGame(other.owner, other.group.id, buildClosedGame(other.group));
const otherGameId = otherWrite.game.id;
const losingResult = buildClosedGame(other.group, { id: otherGameId, gains: [1500, 0, 0] });
const losingWrite = await saveGame(other.owner, other.group.id, losingResult, { updatedAt: 1 });
const otherPull = await pullGroup(other.owner, other.group.id);

let owner, group;
beforeEach(async () => {
  ({ owner, group } = await createOwnedGroup(server.url));
});

afterEach(async () => {
  expect(await pullGroup(other.owner, other.group.id)).toEqual(otherPull);
});

describe("another group's game id", () => {
  it.each([
    ["overwritten", () => buildClosedGame(group, { id: otherGameId })],
    ["deleted", () => ({ id: otherGameId, state: "deleted" })],
  ])("cannot be %s", async (_action, buildGame) => {
    const { error } = await sendGameWrite(owner, group.id, buildGameWrite(buildGame()));

    expect(error).toMatchObject({ code: "id_conflict", field: "game.id" });
  });

  it("counts as missing when its overwritten result is dismissed", async () => {
    const path = `/games/${otherGameId}/overwritten/${losingWrite.writeId}`;

    await owner.fetchData("DELETE", `${path}?groupId=${group.id}&writeId=${randomUUID()}`);

    expect((await pullGroup(owner, group.id)).records).toEqual([]);
  });

  it("gets a new id in a replacement", async () => {
    const content = { group, games: [buildClosedGame(group, { id: otherGameId })] };

    await sendReplacement(owner, group.id, content);

    const [record] = (await pullGroup(owner, group.id)).records;
    expect(record.game.id).not.toBe(otherGameId);
  });

  it("cannot pass through a replacement as one of the group's player ids", async () => {
    const craftedGroup = buildGroup();
    craftedGroup.players[0].id = otherGameId;
    await createGroup(owner, craftedGroup);
    const games = [buildClosedGame(craftedGroup, { id: otherGameId })];

    const { error } = await sendReplacement(owner, craftedGroup.id, { group: craftedGroup, games });

    expect(error.code).toBe("id_conflict");
  });
});

describe("another group's player id", () => {
  it("is refused in a game's entries", async () => {
    const { error } = await sendGameWrite(
      owner,
      group.id,
      buildGameWrite(buildClosedGame(other.group)),
    );

    expect(error).toMatchObject({ code: "player_set_mismatch", field: "game.entries" });
  });

  it("is refused in a group edit", async () => {
    const edit = { writeId: randomUUID(), players: [{ id: other.group.players[0].id, name: "X" }] };

    const { error } = await owner.sendRequest("PATCH", `/groups/${group.id}`, edit);

    expect(error.code).toBe("player_set_mismatch");
  });

  it("is refused in a new group, of which nothing is stored", async () => {
    const request = { ...other.group, id: randomUUID(), writeId: randomUUID() };

    const { error } = await owner.sendRequest("POST", "/groups", request);

    expect(error.code).toBe("id_conflict");
    expect(await owner.fetchData("GET", "/groups")).toHaveLength(1);
  });
});

describe("another group's own id", () => {
  it("is refused for a new group", async () => {
    const request = { ...buildGroup(), id: other.group.id, writeId: randomUUID() };

    expect((await owner.sendRequest("POST", "/groups", request)).error.code).toBe("id_conflict");
  });

  it("is refused for an import", async () => {
    const request = { writeId: randomUUID(), content: buildGroupImport(1) };

    const { error } = await owner.sendRequest("POST", `/groups/${other.group.id}/import`, request);

    expect(error.code).toBe("id_conflict");
  });
});

it("treats another group's cursor as unknown", async () => {
  expect(await pullGroup(owner, group.id, otherPull.cursor)).toMatchObject({
    isFull: true,
    records: [],
  });
});

it("does not confirm another user's write id to an outsider", async () => {
  const { error } = await sendGameWrite(owner, other.group.id, otherWrite);

  expect(error.code).toBe("group_not_found");
});
