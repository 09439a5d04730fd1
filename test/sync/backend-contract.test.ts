import { randomUUID } from "node:crypto";

import { SOCKET_CLOSE_CODE } from "@potright/domain";
import { beforeAll, beforeEach, describe, expect, onTestFinished, test } from "vitest";

import {
  buildClosedGame,
  buildGameWrite,
  buildGroup,
  buildGroupImport,
  buildOpenGame,
} from "../api/helpers/builders";
import { BACKEND_TARGETS } from "./helpers/backend-targets";

async function expectRefusal(request, code) {
  await expect(request).rejects.toMatchObject({ name: "BackendError", code });
}

describe.each(BACKEND_TARGETS)("$name", ({ startBackend }) => {
  let backend, owner, member, group, shareCode;

  async function signInNewUser(displayName) {
    const { token, user } = await backend.createSession({
      identityToken: randomUUID(),
      displayName,
    });
    return { ...backend.bindToken(token), id: user.id };
  }

  async function writeGame(game, overrides = {}) {
    const write = buildGameWrite(game, overrides);
    await owner.writeGame(group.id, write);
    return write;
  }

  function pullGroup(cursor = null) {
    return owner.pullGroup(group.id, cursor);
  }

  /** Returns the socket's messages and close code, once the first of them has arrived. */
  async function recordSocketEvents(client) {
    const events = [];
    const recordEvent = (event) => events.push(event);
    onTestFinished(
      client.openGroupSocket(group.id, { onMessage: recordEvent, onClose: recordEvent }),
    );
    await expect.poll(() => events).toHaveLength(1);
    return events;
  }

  beforeAll(async () => {
    const target = await startBackend();
    backend = target.backend;
    return target.stopBackend;
  });

  beforeEach(async () => {
    owner = await signInNewUser("Olive");
    member = await signInNewUser("Max");
    group = buildGroup();
    await owner.createGroup(group, randomUUID());
    shareCode = (await pullGroup()).sharing.shareCode;
    await member.subscribeToGroup(shareCode);
  });

  test("a changed display name shows in the account and in the owner's member list", async () => {
    await member.updateAccount(" Maxi ");

    expect(await member.getAccount()).toEqual({ id: member.id, displayName: "Maxi" });
    expect((await pullGroup()).sharing.members).toMatchObject([
      { userId: owner.id, displayName: "Olive", role: "owner" },
      { userId: member.id, displayName: "Maxi", role: "viewer" },
    ]);
  });

  test("a deleted session is unauthenticated", async () => {
    await member.deleteSession();

    await expectRefusal(member.listGroups(), "unauthenticated");
    expect(await recordSocketEvents(member)).toEqual([SOCKET_CLOSE_CODE.unauthenticated]);
  });

  test("a subscriber lists and pulls the group without its share code", async () => {
    const pull = await member.pullGroup(group.id, null);

    expect(pull).toMatchObject({ group, role: "viewer", sharing: null, isFull: true });
    expect(await member.listGroups()).toEqual([
      { id: group.id, name: group.name, role: "viewer", version: 2, cursor: pull.cursor },
    ]);
  });

  test("a pull returns only the records and the caller's write ids after the cursor", async () => {
    await writeGame(buildClosedGame(group));
    const { cursor } = await pullGroup();
    const { writeId, updatedAt, game } = await writeGame(buildClosedGame(group));

    const records = [{ writeId, updatedAt, game, overwritten: [] }];
    expect(await pullGroup(cursor)).toMatchObject({
      isFull: false,
      records,
      acceptedWriteIds: [writeId],
    });
    expect(await member.pullGroup(group.id, cursor)).toMatchObject({
      records,
      acceptedWriteIds: [],
    });
  });

  test("an unknown cursor gives a full pull", async () => {
    expect(await pullGroup(randomUUID())).toMatchObject({ isFull: true });
  });

  test("a repeated write succeeds without a change, even after a demotion", async () => {
    const write = buildGameWrite(buildClosedGame(group));
    await owner.setMemberCanEdit(group.id, member.id, true);
    await member.writeGame(group.id, write);
    await owner.setMemberCanEdit(group.id, member.id, false);
    const { cursor } = await pullGroup();

    expect(await member.writeGame(group.id, write)).toBeNull();
    expect(await pullGroup()).toMatchObject({ cursor });
  });

  test("a game that is started, closed and deleted leaves a tombstone", async () => {
    const start = await writeGame(buildOpenGame());
    const { id } = start.game;
    const close = await writeGame(buildClosedGame(group, { id }), { baseWriteId: start.writeId });
    const { game } = await writeGame({ id, state: "deleted" }, { baseWriteId: close.writeId });

    expect((await pullGroup()).records).toMatchObject([{ game, overwritten: [] }]);
  });

  test("an overwritten result stays until it is dismissed", async () => {
    const { game, writeId } = await writeGame(buildClosedGame(group), { updatedAt: 1 });
    await writeGame({ ...game, durationMin: 1 });
    expect((await pullGroup()).records).toMatchObject([{ overwritten: [{ writeId, game }] }]);

    const dismissal = { writeId: randomUUID(), gameId: game.id, overwrittenWriteId: writeId };
    await owner.dismissOverwrittenResult(group.id, dismissal);
    expect((await pullGroup()).records).toMatchObject([{ overwritten: [] }]);
  });

  test("game writes that break a rule are refused", async () => {
    await writeGame(buildOpenGame());

    await expectRefusal(writeGame(buildOpenGame()), "game_already_open");
    await expectRefusal(writeGame(buildClosedGame(buildGroup())), "player_set_mismatch");
    await expectRefusal(writeGame(buildClosedGame(group, { gamesPlayed: 0 })), "invalid_request");
    await expectRefusal(member.writeGame(group.id, buildGameWrite(buildOpenGame())), "forbidden");
  });

  test("only the owner edits the group", async () => {
    await owner.setMemberCanEdit(group.id, member.id, true);
    await owner.editGroup(group.id, { name: "Aces" }, randomUUID());

    await expectRefusal(member.editGroup(group.id, { name: "Kings" }, randomUUID()), "forbidden");
    expect((await pullGroup()).group).toMatchObject({ ...group, name: "Aces" });
  });

  test("subscribing tells an own, a repeated and a renewed code apart", async () => {
    expect(await owner.subscribeToGroup(shareCode)).toEqual({
      groupId: group.id,
      status: "own_group",
    });
    expect(await member.subscribeToGroup(shareCode)).toMatchObject({
      status: "already_subscribed",
    });

    await owner.renewShareCode(group.id);
    await expectRefusal(member.subscribeToGroup(shareCode), "share_code_not_found");
  });

  test.each([
    ["the group is deleted", "group_deleted", () => owner.deleteGroup(group.id, randomUUID())],
    ["the owner's account is deleted", "group_deleted", () => owner.deleteAccount()],
    ["the owner removes them", "member_removed", () => owner.removeMember(group.id, member.id)],
    ["they leave", "member_left", () => member.removeMember(group.id, member.id)],
  ])(
    "when %s, a member's socket closes and the pull answers %s",
    async (_, code, endMembership) => {
      const events = await recordSocketEvents(member);

      await endMembership();

      await expect.poll(() => events.at(-1)).toBe(SOCKET_CLOSE_CODE.noAccess);
      await expectRefusal(member.pullGroup(group.id, null), code);
    },
  );

  test("an outsider gets group_not_found", async () => {
    const outsider = await signInNewUser("Otto");

    await expectRefusal(outsider.pullGroup(group.id, null), "group_not_found");
    await expectRefusal(outsider.deleteGroup(group.id, randomUUID()), "group_not_found");
  });

  test("a repeated group deletion succeeds", async () => {
    const writeId = randomUUID();
    await owner.deleteGroup(group.id, writeId);

    expect(await owner.deleteGroup(group.id, writeId)).toBeNull();
  });

  test("a repeated import creates one group with the given id", async () => {
    const groupId = randomUUID();
    const request = { writeId: randomUUID(), content: buildGroupImport(3) };

    await owner.importAsNewGroup(groupId, request);
    await owner.importAsNewGroup(groupId, request);

    expect((await owner.pullGroup(groupId, null)).records).toHaveLength(3);
  });

  test("a replacement keeps old cursors valid and reports removed games as tombstones", async () => {
    const { game } = await writeGame(buildClosedGame(group));
    const { cursor } = await pullGroup();

    await owner.replaceGroup(group.id, { writeId: randomUUID(), content: { group, games: [] } });

    expect(await pullGroup(cursor)).toMatchObject({
      isFull: false,
      records: [{ game: { id: game.id, state: "deleted" } }],
    });
  });

  test("a socket starts with a heartbeat and reports each change with the new cursor", async () => {
    const events = await recordSocketEvents(member);

    await writeGame(buildOpenGame());

    const { cursor } = await pullGroup();
    await expect
      .poll(() => events)
      .toMatchObject([{ type: "heartbeat" }, { type: "game.changed", groupId: group.id, cursor }]);
  });
});
