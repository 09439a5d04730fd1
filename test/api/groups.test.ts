import { randomUUID } from "node:crypto";

import { afterAll, beforeEach, describe, expect, it } from "vitest";

import { signIn } from "./helpers/api-client";
import { buildClosedGame, buildGroup, buildOpenGame } from "./helpers/builders";
import { dumpDatabase } from "./helpers/database-dump";
import {
  addMember,
  createGroup,
  createOwnedGroup,
  deleteGroup,
  pullGroup,
  saveGame,
} from "./helpers/group-calls";
import { startTestServer } from "./helpers/test-server";

const server = await startTestServer();
afterAll(server.stop);

let owner, group;
beforeEach(async () => {
  ({ owner, group } = await createOwnedGroup(server.url));
});

function sendEdit(edit) {
  return owner.sendRequest("PATCH", `/groups/${group.id}`, { writeId: randomUUID(), ...edit });
}

describe("creating a group", () => {
  it("lists it with the cursor of its pull", async () => {
    const { cursor } = await pullGroup(owner, group.id);

    expect(await owner.fetchData("GET", "/groups")).toEqual([
      { id: group.id, name: group.name, role: "owner", version: 1, cursor },
    ]);
  });

  it("applies a repeated write once", async () => {
    const request = { ...buildGroup(), writeId: randomUUID() };

    await Promise.all([1, 2, 3].map(() => owner.fetchData("POST", "/groups", request)));

    expect(await pullGroup(owner, request.id)).toMatchObject({
      group: { version: 1 },
      acceptedWriteIds: [request.writeId],
    });
  });
});

describe("editing a group", () => {
  it("changes only the given fields", async () => {
    await sendEdit({ name: "Sunday table" });

    expect((await pullGroup(owner, group.id)).group).toMatchObject({
      ...group,
      name: "Sunday table",
    });
  });

  it("reorders the players", async () => {
    const players = [...group.players].reverse();

    await sendEdit({ playerOrder: players.map(({ id }) => id) });

    expect((await pullGroup(owner, group.id)).group.players).toEqual(players);
  });

  it("lets two players swap names", async () => {
    const [ann, ben, cy] = group.players;
    const swappedPlayers = [
      { ...ann, name: ben.name },
      { ...ben, name: ann.name },
    ];

    await sendEdit({ players: swappedPlayers });

    expect((await pullGroup(owner, group.id)).group.players).toEqual([...swappedPlayers, cy]);
  });

  it("refuses a name that another player has in a different case", async () => {
    const { error } = await sendEdit({ players: [{ id: group.players[0].id, name: "BEN" }] });

    expect(error.code).toBe("player_name_taken");
  });

  it("does not let a repeated edit undo a later one", async () => {
    const firstEdit = { writeId: randomUUID(), name: "First" };
    await sendEdit(firstEdit);
    await sendEdit({ name: "Second" });

    await sendEdit(firstEdit);

    expect((await pullGroup(owner, group.id)).group.name).toBe("Second");
  });
});

describe("deleting a group", () => {
  it("tells its former members and nobody else", async () => {
    const clients = [owner, await addMember(owner, group.id, "viewer"), await signIn(server.url)];

    await deleteGroup(owner, group.id);

    const responses = await Promise.all(
      clients.map((client) => client.sendRequest("GET", `/groups/${group.id}`)),
    );
    expect(responses.map(({ error }) => error.code)).toEqual([
      "group_deleted",
      "group_deleted",
      "group_not_found",
    ]);
  });

  it("erases its names and amounts", async () => {
    const erasedGroup = await createGroup(owner, {
      ...buildGroup(["Quillon", "Xanthe"]),
      name: "Zebra club",
    });
    await saveGame(owner, erasedGroup.id, buildClosedGame(erasedGroup, { gains: [987654321] }));
    const privateValues = /Quillon|Xanthe|Zebra club|987654321/i;
    expect(await dumpDatabase(server.databaseUrl)).toMatch(privateValues);

    await deleteGroup(owner, erasedGroup.id);

    expect(await dumpDatabase(server.databaseUrl)).not.toMatch(privateValues);
  });

  it("succeeds when it is repeated", async () => {
    const path = `/groups/${group.id}?writeId=${randomUUID()}`;
    await owner.fetchData("DELETE", path);

    expect(await owner.sendRequest("DELETE", path)).toMatchObject({ status: 200, data: null });
  });

  it("is not undone by a repeat of the group's creation", async () => {
    const [writeId] = (await pullGroup(owner, group.id)).acceptedWriteIds;
    await deleteGroup(owner, group.id);

    await owner.fetchData("POST", "/groups", { ...group, writeId });

    expect(await owner.fetchData("GET", "/groups")).toEqual([]);
  });

  it("keeps its id from being used again", async () => {
    await deleteGroup(owner, group.id);

    await expect(createOwnedGroup(server.url, group)).rejects.toThrow("id_conflict");
  });
});

describe("a pull", () => {
  it("returns only what changed after the cursor", async () => {
    await saveGame(owner, group.id, buildClosedGame(group));
    const { cursor } = await pullGroup(owner, group.id);
    const { game, writeId } = await saveGame(owner, group.id, buildOpenGame());

    expect(await pullGroup(owner, group.id, cursor)).toMatchObject({
      isFull: false,
      records: [{ game }],
      acceptedWriteIds: [writeId],
    });
  });

  it("lists only the caller's accepted writes", async () => {
    const editor = await addMember(owner, group.id, "editor");
    const { writeId } = await saveGame(editor, group.id, buildOpenGame());

    expect((await pullGroup(editor, group.id)).acceptedWriteIds).toEqual([writeId]);
  });

  it.each([
    ["unknown, as after a restore", randomUUID()],
    ["empty", ""],
    ["a NUL", "\0"],
  ])("returns the whole history when the cursor is %s", async (_description, cursor) => {
    const { game } = await saveGame(owner, group.id, buildOpenGame());

    expect(await pullGroup(owner, group.id, cursor)).toMatchObject({
      isFull: true,
      records: [{ game }],
    });
  });
});
