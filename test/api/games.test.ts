import { randomUUID } from "node:crypto";

import { runQuery } from "@potright/dev/api";
import { LIMITS } from "@potright/domain";
import { afterAll, beforeEach, describe, expect, it } from "vitest";

import { buildClosedGame, buildGameWrite, buildGroup, buildOpenGame } from "./helpers/builders";
import {
  addMember,
  createGroup,
  createOwnedGroup,
  pullGroup,
  saveGame,
  sendGameWrite,
} from "./helpers/group-calls";
import { startTestServer } from "./helpers/test-server";

const server = await startTestServer();
afterAll(server.stop);

let owner, group;
beforeEach(async () => {
  ({ owner, group } = await createOwnedGroup(server.url));
});

async function pullRecords() {
  return (await pullGroup(owner, group.id)).records;
}

describe("a game write", () => {
  it("stores an open game", async () => {
    const { writeId, updatedAt, game } = buildGameWrite(buildOpenGame());

    await owner.fetchData("POST", `/groups/${group.id}/games`, {
      writeId,
      baseWriteId: null,
      updatedAt,
      game,
    });

    expect(await pullRecords()).toEqual([{ writeId, updatedAt, game, overwritten: [] }]);
  });

  it("returns a closed game in its normalized form, key order included", async () => {
    const game = buildClosedGame(group);

    await saveGame(owner, group.id, {
      ...game,
      guestRebuy: 900,
      entries: [...game.entries].reverse(),
    });

    const [record] = await pullRecords();
    expect(JSON.stringify(record.game)).toBe(JSON.stringify(game));
  });

  it.each([
    "2027-12-31T21:00:00-08:00",
    "2027-01-01T00:00:00.000Z",
    "2199-12-31T23:59:59.123456789+23:59",
  ])("returns the start time %s unchanged", async (startedAt) => {
    await saveGame(owner, group.id, buildClosedGame(group, { startedAt }));

    expect(await pullRecords()).toMatchObject([{ game: { startedAt } }]);
  });

  it("recomputes the derived fields instead of trusting the client's", async () => {
    const game = buildClosedGame(group, { gains: [1000, 700, 800] });

    await saveGame(owner, group.id, { ...game, remainder: 0, hasError: false });

    const rows = await runQuery(
      server.databaseUrl,
      `select remainder::int, has_error, balance::int, rank
       from games join game_entries on game_id = id where id = $1 order by rank`,
      [game.id],
    );
    expect(rows).toEqual([
      { remainder: -1000, has_error: true, balance: 500, rank: 1 },
      { remainder: -1000, has_error: true, balance: 300, rank: 2 },
      { remainder: -1000, has_error: true, balance: 200, rank: 3 },
    ]);
  });

  it("stores the largest pot without overflow", async () => {
    const playerNames = Array.from({ length: LIMITS.maxPlayerCount }, (_, index) => `P${index}`);
    const largeGroup = await createGroup(owner, buildGroup(playerNames));
    const amount = LIMITS.maxAmountCents;
    const game = buildClosedGame(largeGroup, {
      betPerPlayer: amount,
      guestCount: 10,
      guestRebuy: amount,
    });
    game.entries = game.entries.map((entry) => ({ ...entry, gain: 0, rebuy: amount }));

    await saveGame(owner, largeGroup.id, game);

    expect((await pullGroup(owner, largeGroup.id)).records).toMatchObject([{ game }]);
  });

  it("clamps a future time to the server's", async () => {
    await saveGame(owner, group.id, buildClosedGame(group), { updatedAt: Number.MAX_SAFE_INTEGER });

    const [record] = await pullRecords();
    expect(record.updatedAt).toBeLessThanOrEqual(Date.now());
  });

  it("moves the cursor even when it loses the merge", async () => {
    const { game } = await saveGame(owner, group.id, buildClosedGame(group));
    const { cursor } = await pullGroup(owner, group.id);

    const { writeId } = await saveGame(owner, group.id, { id: game.id, state: "discarded" });

    const pull = await pullGroup(owner, group.id, cursor);
    expect(pull.cursor).not.toBe(cursor);
    expect(pull).toMatchObject({ acceptedWriteIds: [writeId], records: [{ game }] });
  });
});

describe("while a game is open", () => {
  let openGame;
  beforeEach(async () => {
    openGame = (await saveGame(owner, group.id, buildOpenGame())).game;
  });

  it("refuses a second open game", async () => {
    const response = await sendGameWrite(owner, group.id, buildGameWrite(buildOpenGame()));

    expect(response).toMatchObject({ status: 409, error: { code: "game_already_open" } });
  });

  it("accepts another game that is already closed", async () => {
    await saveGame(owner, group.id, buildClosedGame(group));

    expect(await pullRecords()).toHaveLength(2);
  });

  it("accepts a new open game once the first is discarded", async () => {
    await saveGame(owner, group.id, { id: openGame.id, state: "discarded" });

    await saveGame(owner, group.id, buildOpenGame());

    expect((await pullRecords()).map(({ game }) => game.state)).toEqual(["discarded", "open"]);
  });
});

describe("deleting a closed game", () => {
  it("leaves a tombstone and no entries", async () => {
    const { game, writeId } = await saveGame(owner, group.id, buildClosedGame(group));
    const tombstone = { id: game.id, state: "deleted" };

    await saveGame(owner, group.id, tombstone, { baseWriteId: writeId });

    expect((await pullRecords()).map((record) => record.game)).toEqual([tombstone]);
  });
});

describe("a repeated write", () => {
  it("applies once", async () => {
    const write = await saveGame(owner, group.id, buildClosedGame(group));
    const pullBefore = await pullGroup(owner, group.id);

    const response = await sendGameWrite(owner, group.id, write);

    expect(response.status).toBe(200);
    expect(await pullGroup(owner, group.id)).toEqual(pullBefore);
  });

  it.each([
    ["demoted", "PATCH", { canEdit: false }],
    ["removed", "DELETE", undefined],
  ])("succeeds after its author was %s", async (_change, method, body) => {
    const editor = await addMember(owner, group.id, "editor");
    const write = await saveGame(editor, group.id, buildClosedGame(group));
    await owner.fetchData(method, `/groups/${group.id}/members/${editor.user.id}`, body);

    const response = await sendGameWrite(editor, group.id, write);

    expect(response.status).toBe(200);
  });
});

describe("when two results are saved for one game", () => {
  let earlier, later;
  beforeEach(async () => {
    later = await saveGame(owner, group.id, buildClosedGame(group), { updatedAt: 2000 });
    const otherResult = buildClosedGame(group, { id: later.game.id, gains: [1500, 0, 0] });
    earlier = await saveGame(owner, group.id, otherResult, { updatedAt: 1000 });
  });

  function dismissResult(gameId, overwrittenWriteId, writeId = randomUUID()) {
    const query = `groupId=${group.id}&writeId=${writeId}`;
    return owner.fetchData("DELETE", `/games/${gameId}/overwritten/${overwrittenWriteId}?${query}`);
  }

  it("keeps the earlier one as overwritten", async () => {
    const overwritten = [{ writeId: earlier.writeId, updatedAt: 1000, game: earlier.game }];

    expect(await pullRecords()).toEqual([
      { writeId: later.writeId, updatedAt: 2000, game: later.game, overwritten },
    ]);
  });

  it("removes the overwritten result when it is dismissed", async () => {
    await dismissResult(later.game.id, earlier.writeId);

    expect(await pullRecords()).toMatchObject([{ game: later.game, overwritten: [] }]);
  });

  it("accepts the dismissal of a result that does not exist", async () => {
    const writeId = randomUUID();

    await dismissResult(randomUUID(), randomUUID(), writeId);

    expect((await pullGroup(owner, group.id)).acceptedWriteIds).toContain(writeId);
  });
});
