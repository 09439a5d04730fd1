import { afterAll, beforeEach, describe, expect, it } from "vitest";

import { signIn } from "./helpers/api-client";
import { buildClosedGame, buildGroup } from "./helpers/builders";
import { dumpDatabase } from "./helpers/database-dump";
import {
  addMember,
  createGroup,
  createOwnedGroup,
  pullGroup,
  saveGame,
} from "./helpers/group-calls";
import { connectSocket, waitForMessage } from "./helpers/group-socket";
import { startTestServer } from "./helpers/test-server";

const server = await startTestServer();
afterAll(server.stop);

it("shows a member's new display name to the owner", async () => {
  const { owner, group } = await createOwnedGroup(server.url);
  const member = await addMember(owner, group.id, "viewer");

  await member.fetchData("PATCH", "/account", { displayName: " Dana " });

  expect((await pullGroup(owner, group.id)).sharing.members[1].displayName).toBe("Dana");
});

describe("deleting an account", () => {
  it("leaves no trace of the user or of an unshared group", async () => {
    const user = await signIn(server.url, "subject-to-erase", "Wilhelmina");
    const group = await createGroup(user, buildGroup(["Quillon", "Xanthe"]));
    await saveGame(user, group.id, buildClosedGame(group, { gains: [987654321] }));
    const traces = [
      user.user.id,
      group.id,
      "subject-to-erase",
      "Wilhelmina",
      "Quillon",
      "987654321",
    ];
    const dumpBefore = await dumpDatabase(server.databaseUrl);

    await user.fetchData("DELETE", "/account");

    const dumpAfter = await dumpDatabase(server.databaseUrl);
    expect(traces.filter((trace) => dumpBefore.includes(trace))).toEqual(traces);
    expect(traces.filter((trace) => dumpAfter.includes(trace))).toEqual([]);
  });

  it("ends the sessions of the user's other devices", async () => {
    const phone = await signIn(server.url, "two-devices");
    const tablet = await signIn(server.url, "two-devices");

    await phone.fetchData("DELETE", "/account");

    expect((await tablet.sendRequest("GET", "/account")).error.code).toBe("unauthenticated");
  });

  it("tells the subscribers of the user's groups", async () => {
    const { owner, group } = await createOwnedGroup(server.url);
    const viewer = await addMember(owner, group.id, "viewer");
    const viewerSocket = await connectSocket(server.url, group.id, viewer.token);

    await owner.fetchData("DELETE", "/account");

    await waitForMessage(viewerSocket, "group.deleted");
    expect((await viewer.sendRequest("GET", `/groups/${group.id}`)).error.code).toBe(
      "group_deleted",
    );
  });
});

describe("after an editor deletes their account", () => {
  let owner, group, game, cursor;
  beforeEach(async () => {
    ({ owner, group } = await createOwnedGroup(server.url));
    const editor = await addMember(owner, group.id, "editor");
    ({ game } = await saveGame(editor, group.id, buildClosedGame(group)));
    ({ cursor } = await pullGroup(owner, group.id));
    await editor.fetchData("DELETE", "/account");
  });

  it("keeps the games that they recorded", async () => {
    expect(await pullGroup(owner, group.id)).toMatchObject({
      records: [{ game }],
      sharing: { members: [{ role: "owner" }] },
    });
  });

  it("still knows the cursor of their last write", async () => {
    expect((await pullGroup(owner, group.id, cursor)).isFull).toBe(false);
  });
});
