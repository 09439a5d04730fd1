import { randomUUID } from "node:crypto";

import { createLogger } from "@potright/api";
import { runQuery } from "@potright/dev/api";
import { isTombstone } from "@potright/domain";
import { afterAll, beforeEach, describe, expect, it } from "vitest";

import {
  buildClosedGame,
  buildGameWrite,
  buildGroupImport,
  buildOpenGame,
} from "./helpers/builders";
import { dumpDatabase } from "./helpers/database-dump";
import {
  addMember,
  createOwnedGroup,
  importGroup,
  pullGroup,
  saveGame,
  sendGameWrite,
  sendReplacement,
} from "./helpers/group-calls";
import { startTestServer } from "./helpers/test-server";

const server = await startTestServer({ logger: createLogger("silent") });
afterAll(server.stop);

let owner, group, storedWrite, storedGame;
beforeEach(async () => {
  ({ owner, group } = await createOwnedGroup(server.url));
  storedWrite = await saveGame(owner, group.id, buildClosedGame(group), { updatedAt: 1000 });
  storedGame = storedWrite.game;
});

async function replaceGroup(content) {
  expect((await sendReplacement(owner, group.id, content)).error).toBeUndefined();
}

async function pullRecord(gameId) {
  return (await pullGroup(owner, group.id)).records.find(({ game }) => game.id === gameId);
}

async function pullGames(groupId = group.id) {
  const { records } = await pullGroup(owner, groupId);
  return records.map(({ game }) => game).filter((game) => !isTombstone(game));
}

function buildCorrection() {
  return buildClosedGame(group, { id: storedGame.id, gains: [1500, 0, 0] });
}

describe("importing as a new group", () => {
  it("stores the same results under new ids", async () => {
    const groupId = await importGroup(owner, { group, games: [storedGame] });

    const pull = await pullGroup(owner, groupId);
    const [{ game }] = pull.records;
    expect(game).toEqual(buildClosedGame(pull.group, { id: game.id }));
    expect(JSON.stringify(pull)).not.toMatch(new RegExp(`${storedGame.id}|${group.players[0].id}`));
  });

  it("applies a repeated write once", async () => {
    const groupId = randomUUID();
    const request = { writeId: randomUUID(), content: buildGroupImport(3) };

    await owner.fetchData("POST", `/groups/${groupId}/import`, request);
    await owner.fetchData("POST", `/groups/${groupId}/import`, request);

    expect(await pullGames(groupId)).toHaveLength(3);
  });
});

describe("replacing a group", () => {
  it("keeps its members and share code", async () => {
    await addMember(owner, group.id, "editor");
    const { sharing } = await pullGroup(owner, group.id);

    await replaceGroup(buildGroupImport(2, 3));

    expect(await pullGroup(owner, group.id)).toMatchObject({
      sharing,
      group: { name: "Imported" },
    });
  });

  it("sends a game that the file lacks to other devices as a tombstone", async () => {
    const { cursor } = await pullGroup(owner, group.id);

    await replaceGroup({ group, games: [] });

    expect((await pullGroup(owner, group.id, cursor)).records).toMatchObject([
      { game: { id: storedGame.id, state: "deleted" } },
    ]);
  });

  it.each([
    ["edited", buildCorrection],
    ["deleted", () => ({ id: storedGame.id, state: "deleted" })],
  ])("restores a game that was %s after the export", async (_change, buildChange) => {
    await saveGame(owner, group.id, buildChange(), { baseWriteId: storedWrite.writeId });

    await replaceGroup({ group, games: [storedGame] });

    expect(await pullGames()).toEqual([storedGame]);
  });

  it("exchanges the open game for the file's", async () => {
    await saveGame(owner, group.id, buildOpenGame());
    const startedAt = "2026-01-02T20:00:00Z";

    await replaceGroup({ group, games: [{ ...buildOpenGame(), startedAt }] });

    expect(await pullGames()).toMatchObject([{ state: "open", startedAt }]);
  });

  it("does not reopen the id of a game that was closed after the export", async () => {
    await replaceGroup({ group, games: [{ ...buildOpenGame(), id: storedGame.id }] });

    expect((await pullRecord(storedGame.id)).game.state).toBe("deleted");
    expect(await pullGames()).toMatchObject([{ state: "open" }]);
  });

  it("refuses a file with another player count", async () => {
    const { error } = await sendReplacement(owner, group.id, buildGroupImport(1, 4));

    expect(error.code).toBe("player_count_differs");
  });

  it("does not remove a later game when the write is repeated", async () => {
    const writeId = randomUUID();
    await sendReplacement(owner, group.id, { group, games: [] }, writeId);
    const { game } = await saveGame(owner, group.id, buildClosedGame(group));

    await sendReplacement(owner, group.id, { group, games: [] }, writeId);

    expect(await pullGames()).toEqual([game]);
  });

  it("changes nothing when the database refuses the last of many games", async () => {
    const content = buildGroupImport(600, 3);
    content.games.at(-1).durationMin = 54_321;
    await runQuery(server.databaseUrl, "alter table games add check (duration_min <> 54321)");
    const pullBefore = await pullGroup(owner, group.id);

    const { error } = await sendReplacement(owner, group.id, content);

    expect(error.code).toBe("internal_error");
    expect(await pullGroup(owner, group.id)).toEqual(pullBefore);
  });
});

describe("a replacement with the same players", () => {
  it("accepts a queued new game", async () => {
    await replaceGroup({ group, games: [] });

    const { game } = await saveGame(owner, group.id, buildClosedGame(group), { updatedAt: 2000 });

    expect(await pullGames()).toEqual([game]);
  });

  it("stores a queued new game that the file also holds once", async () => {
    const game = buildClosedGame(group);
    await replaceGroup({ group, games: [game] });

    await saveGame(owner, group.id, game, { updatedAt: 2000 });

    expect(await pullGames()).toEqual([game]);
  });

  it("accepts the queued result of an open game that it removed", async () => {
    const start = await saveGame(owner, group.id, buildOpenGame());
    const result = buildClosedGame(group, { id: start.game.id });
    await replaceGroup({ group, games: [] });

    await saveGame(owner, group.id, result, { baseWriteId: start.writeId, updatedAt: 2000 });

    expect(await pullGames()).toEqual([result]);
  });

  it("applies a queued edit of a game that it did not change", async () => {
    await replaceGroup({ group, games: [storedGame] });

    await saveGame(owner, group.id, buildCorrection(), {
      baseWriteId: storedWrite.writeId,
      updatedAt: 2000,
    });

    expect(await pullRecord(storedGame.id)).toMatchObject({
      game: buildCorrection(),
      overwritten: [],
    });
  });

  it("keeps a queued edit of a game that it removed as an overwritten result", async () => {
    await replaceGroup({ group, games: [] });

    await saveGame(owner, group.id, buildCorrection(), {
      baseWriteId: storedWrite.writeId,
      updatedAt: 2000,
    });

    expect(await pullRecord(storedGame.id)).toMatchObject({
      game: { state: "deleted" },
      overwritten: [{ game: buildCorrection() }],
    });
  });

  it("keeps the overwritten results that nobody has dismissed", async () => {
    await saveGame(owner, group.id, buildCorrection(), { updatedAt: 1 });

    await replaceGroup({ group, games: [] });

    expect((await pullRecord(storedGame.id)).overwritten).toMatchObject([
      { game: buildCorrection() },
    ]);
  });
});

describe("a replacement with other players", () => {
  it("refuses a queued result, so that no amount moves to another player", async () => {
    await replaceGroup(buildGroupImport(1, 3));

    const { error } = await sendGameWrite(owner, group.id, buildGameWrite(buildClosedGame(group)));

    expect(error.code).toBe("player_set_mismatch");
  });

  it("leaves no reference to the former players", async () => {
    await saveGame(owner, group.id, buildCorrection(), { updatedAt: 1 });

    await replaceGroup(buildGroupImport(1, 3));

    expect(await dumpDatabase(server.databaseUrl)).not.toContain(group.players[0].id);
  });
});
