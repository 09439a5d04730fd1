import { SOCKET_HEARTBEAT_INTERVAL_MS } from "@potright/domain";
import { expect, test } from "vitest";

import { buildGroupImport } from "../api/helpers/builders";
import { delayReply, dropReply, failWithCode } from "./helpers/intercept-requests";
import {
  advanceTime,
  createScenario,
  createSharedGroup,
  reconnectPhone,
  saveResult,
} from "./helpers/scenario";

function recordStatuses(phone) {
  const statuses = [];
  phone.engine.addSnapshotListener(() => statuses.push(phone.snapshot.status));
  return statuses;
}

test("a socket event shows another member's game without any delay", async () => {
  const { owner, editor } = await createSharedGroup();

  const result = await saveResult(owner);
  await advanceTime(0);

  expect(editor.group.closedGames).toEqual([result]);
});

test("the heartbeat's cursor reveals a missed event", async () => {
  const { server, owner, editor } = await createSharedGroup();
  server.state.sockets.clear();
  const result = await saveResult(owner);
  await advanceTime(0);
  expect(editor.group.closedGames).toEqual([]);

  await advanceTime(SOCKET_HEARTBEAT_INTERVAL_MS);

  expect(editor.group.closedGames).toEqual([result]);
});

test("a socket without heartbeats is replaced", async () => {
  const { server, owner, editor } = await createSharedGroup();
  for (const socket of server.state.sockets) socket.onMessage = () => {};
  await advanceTime(2 * SOCKET_HEARTBEAT_INTERVAL_MS);

  const result = await saveResult(owner);
  await advanceTime(0);

  expect(editor.group.closedGames).toEqual([result]);
});

test("a change arrives within 5 seconds on a network that blocks sockets", async () => {
  const { owner, editor, group } = await createSharedGroup();
  const { bindToken } = editor.backend;
  editor.backend.bindToken = (token) => ({ ...bindToken(token), openGroupSocket: () => () => {} });
  await editor.launchApp();
  editor.engine.watchGroup(group.id);
  await advanceTime();

  const result = await saveResult(owner);
  await advanceTime(5000);

  expect(editor.group.closedGames).toEqual([result]);
});

test("events during a pull cause exactly one more pull", async () => {
  const { editor, group } = await createSharedGroup();
  editor.backend.requestLog.length = 0;
  editor.backend.interceptOnce("pullGroup", delayReply(1000));

  for (let eventIndex = 0; eventIndex < 5; eventIndex += 1) {
    editor.backend.pushEvent(group.id, "game.changed");
    await advanceTime(10);
  }
  await advanceTime();

  expect(editor.backend.requestLog).toEqual(["pullGroup", "pullGroup"]);
});

test("screens share one socket, which closes with the last of them", async () => {
  const { server, signInPhone } = createScenario();
  const groupId = server.seedGroup("owner", buildGroupImport(0));
  const { engine } = await signInPhone("owner");
  const releaseFirst = engine.watchGroup(groupId);
  const releaseSecond = engine.watchGroup(groupId);
  expect(server.state.sockets.size).toBe(1);

  releaseFirst();
  releaseFirst();
  expect(server.state.sockets.size).toBe(1);

  releaseSecond();
  expect(server.state.sockets.size).toBe(0);
});

test("isOffline stays false during a slow online save", async () => {
  const { owner } = await createSharedGroup();
  const statuses = recordStatuses(owner);
  owner.backend.interceptOnce("writeGame", delayReply(4000));

  await saveResult(owner);
  await advanceTime();

  expect(statuses.map(({ isOffline }) => isOffline)).toEqual([false, false]);
});

test("isOffline stays false when a write times out after a pull has confirmed it", async () => {
  const { owner } = await createSharedGroup();
  const statuses = recordStatuses(owner);
  owner.backend.interceptOnce("writeGame", (sendRequest) =>
    delayReply(5000)(() => dropReply(sendRequest)),
  );

  await saveResult(owner);
  await advanceTime();

  expect(statuses.map(({ isOffline }) => isOffline)).toEqual([false, false]);
});

test("isOffline stays true after a reconnection until the outbox is empty", async () => {
  const { owner } = await createSharedGroup();
  owner.backend.setOnline(false);
  await saveResult(owner);
  await saveResult(owner);
  await advanceTime();
  const statuses = recordStatuses(owner);

  owner.backend.interceptOnce("writeGame", delayReply(500));
  owner.backend.setOnline(true);
  owner.engine.reportNetworkState(true);
  await advanceTime(500);

  expect(statuses).toMatchObject([
    { isOffline: true, pendingWriteCount: 1 },
    { isOffline: false, pendingWriteCount: 0 },
  ]);
});

test("a request overrules a wrong offline hint from the platform", async () => {
  const { owner } = await createSharedGroup();

  owner.engine.reportNetworkState(false);
  expect(owner.snapshot.status.isOffline).toBe(true);

  await advanceTime();
  expect(owner.snapshot.status.isOffline).toBe(false);
});

test("a request overrules a second wrong offline hint that arrives during the first one's resync", async () => {
  const { owner } = await createSharedGroup();
  owner.backend.interceptOnce("listGroups", delayReply(9000));
  owner.backend.interceptOnce("getAccount", delayReply(9000));
  owner.engine.reportNetworkState(false);
  await advanceTime();

  owner.engine.reportNetworkState(false);
  await advanceTime(2 * 9000);

  expect(owner.snapshot.status.isOffline).toBe(false);
});

test("a timeout from before a reconnection does not set isOffline", async () => {
  const { owner } = await createSharedGroup();
  owner.backend.setOnline(false);
  owner.backend.interceptOnce("getAccount", delayReply(10_000));
  owner.engine.reportForeground();
  await advanceTime(0);
  await reconnectPhone(owner);
  const statuses = recordStatuses(owner);

  await advanceTime();

  expect(statuses).toEqual([]);
});

test("a failed confirming pull is repeated although no screen is watching", async () => {
  const { owner } = await createSharedGroup();
  await owner.launchApp();
  await advanceTime();
  owner.backend.interceptOnce("pullGroup", failWithCode("internal_error"));

  await saveResult(owner);
  await advanceTime();

  expect(owner.snapshot.status.pendingWriteCount).toBe(0);
});
