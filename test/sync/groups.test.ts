import { expect, test } from "vitest";

import { buildGroup, buildClosedGame } from "../api/helpers/builders";
import { failWithCode } from "./helpers/intercept-requests";
import {
  advanceTime,
  createScenario,
  createSharedGroup,
  reconnectPhone,
  saveResult,
} from "./helpers/scenario";

async function createTwoOwnerDevices() {
  const scenario = await createSharedGroup();
  const tablet = await scenario.signInPhone("owner");
  tablet.engine.watchGroupList();
  return { ...scenario, tablet };
}

test("a group whose creation is still queued is listed, and is never reported as removed", async () => {
  const phone = await createScenario().signInPhone("owner");
  const group = buildGroup();
  phone.backend.interceptOnce("createGroup", () => new Promise(() => {}));

  await phone.engine.createGroup(group);
  phone.engine.watchGroup(group.id);
  phone.engine.watchGroupList();
  await advanceTime();

  expect(phone.group).toMatchObject({
    ...group,
    role: "owner",
    sharing: null,
    isMissingOnServer: false,
  });
  expect(phone.noticeTypes).toEqual([]);
});

test("the results of a group whose creation is refused go to Not saved", async () => {
  const phone = await createScenario().signInPhone("owner");
  phone.backend.setOnline(false);
  await phone.engine.createGroup(buildGroup());
  const game = await saveResult(phone);
  await advanceTime();

  phone.backend.interceptOnce("createGroup", failWithCode("group_limit_reached"));
  await reconnectPhone(phone);

  expect(phone.snapshot).toMatchObject({ groups: [], rejectedGames: [{ game }] });
  expect(phone.noticeTypes).toEqual(["changeRejected", "gameRejected"]);
});

test("a group that is created, renamed and reordered offline reaches the account's other device", async () => {
  const { owner, tablet } = await createTwoOwnerDevices();
  const group = buildGroup();
  const players = [...group.players].reverse();
  owner.backend.setOnline(false);

  await owner.engine.createGroup(group);
  await owner.engine.editGroup(group.id, { name: "Aces" });
  await owner.engine.editGroup(group.id, { playerOrder: players.map(({ id }) => id) });
  expect(owner.group).toMatchObject({ name: "Aces", players });

  await reconnectPhone(owner);
  expect(tablet.group).toMatchObject({ name: "Aces", players });
});

test("concurrent edits of different fields both apply", async () => {
  const { owner, tablet, group } = await createTwoOwnerDevices();
  tablet.backend.setOnline(false);
  await tablet.engine.editGroup(group.id, { players: [{ id: group.players[0].id, name: "Ada" }] });
  await owner.engine.editGroup(group.id, { name: "Aces" });

  await reconnectPhone(tablet);

  expect([owner.group.name, owner.group.players[0].name]).toEqual(["Aces", "Ada"]);
});

test("two players can swap names", async () => {
  const { owner, editor, group } = await createSharedGroup();
  const [first, second] = group.players;
  const players = [
    { id: first.id, name: second.name },
    { id: second.id, name: first.name },
  ];

  await owner.engine.editGroup(group.id, { players });
  await advanceTime();

  expect(editor.group.players.slice(0, 2)).toMatchObject(players);
});

test("an edit that collides with another device's player name is reverted with a notice", async () => {
  const { owner, tablet, group } = await createTwoOwnerDevices();
  tablet.backend.setOnline(false);
  await tablet.engine.editGroup(group.id, { players: [{ id: group.players[0].id, name: "Ada" }] });
  await owner.engine.editGroup(group.id, { players: [{ id: group.players[1].id, name: "Ada" }] });

  await reconnectPhone(tablet);

  expect(tablet.group.players).toEqual(owner.group.players);
  expect(tablet.noticeTypes).toEqual(["changeRejected"]);
});

test("a group deletion beats a queued edit, and only subscribers are told", async () => {
  const { owner, tablet, editor, group } = await createTwoOwnerDevices();
  tablet.backend.setOnline(false);
  await owner.engine.deleteGroup(group.id);
  await tablet.engine.editGroup(group.id, { name: "Aces" });

  await reconnectPhone(tablet);

  for (const phone of [owner, tablet, editor]) {
    expect(phone.snapshot.groups).toEqual([]);
    expect(phone.storage.findKeys(group.id)).toEqual([]);
    expect(phone.noticeTypes).toEqual(phone === editor ? ["groupDeleted"] : []);
  }
});

test("unsent results of a deleted group stay readable under Not saved", async () => {
  const { owner, editor, group } = await createSharedGroup();
  editor.backend.setOnline(false);
  const game = await saveResult(editor);
  await owner.engine.deleteGroup(group.id);

  await reconnectPhone(editor);
  await editor.launchApp();

  expect(editor.snapshot.rejectedGames).toMatchObject([
    { game, groupName: group.name, players: group.players, errorCode: "group_deleted" },
  ]);
});

test("a result saved just after its group vanished goes to Not saved", async () => {
  const { owner, editor, group } = await createSharedGroup();
  await owner.engine.deleteGroup(group.id);
  await advanceTime();

  const game = buildClosedGame(group);
  await editor.engine.saveGame(group.id, game, null);
  await advanceTime();

  expect(editor.snapshot.rejectedGames).toMatchObject([{ game, players: group.players }]);
});

test("a removed member loses the group and is told so", async () => {
  const { owner, editor, group } = await createSharedGroup();

  await owner.engine.removeMember(group.id, editor.user.id);
  await advanceTime(0);

  expect(editor.snapshot.groups).toEqual([]);
  expect(editor.noticeTypes).toEqual(["memberRemoved"]);
});

test("a member who left gets no notice on any device", async () => {
  const { editor, group, signInPhone } = await createSharedGroup();
  const tablet = await signInPhone("editor");

  await editor.engine.leaveGroup(group.id);
  await tablet.engine.refreshGroups();

  expect([...editor.snapshot.groups, ...tablet.snapshot.groups]).toEqual([]);
  expect([...editor.noticeTypes, ...tablet.noticeTypes]).toEqual([]);
});

test("a member change is refused offline instead of being queued", async () => {
  const { owner, editor, group } = await createSharedGroup();
  owner.backend.setOnline(false);

  await expect(owner.engine.removeMember(group.id, editor.user.id)).rejects.toMatchObject({
    code: "offline",
  });
  expect(owner.snapshot.status.pendingWriteCount).toBe(0);
});
