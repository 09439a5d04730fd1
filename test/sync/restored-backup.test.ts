import { SOCKET_HEARTBEAT_INTERVAL_MS } from "@potright/domain";
import { expect, test } from "vitest";

import { buildGroupImport } from "../api/helpers/builders";
import {
  advanceTime,
  createBackup,
  createScenario,
  createSharedGroup,
  getOverwrittenGames,
  reconnectPhone,
  removeGame,
  saveResult,
  startGame,
} from "./helpers/scenario";

/** The phone has a group that was created after the backup which the server now runs on. */
async function createMissingGroup() {
  const { server, signInPhone } = createScenario();
  const phone = await signInPhone("owner");
  const restoreOlderBackup = createBackup(server);
  await phone.engine.importAsNewGroup(buildGroupImport(2));
  const restoreNewerBackup = createBackup(server);
  const { closedGames } = phone.group;
  restoreOlderBackup();
  await phone.engine.refreshGroups();
  return { phone, closedGames, restoreNewerBackup };
}

test("phones with rights resend the games that a restored server lacks, without duplicates", async () => {
  const { server, owner, editor, signInPhone } = await createSharedGroup();
  const id = await startGame(owner);
  await advanceTime();
  const restoreBackup = createBackup(server);
  const result = await saveResult(editor, { id });
  const openGameId = await startGame(editor);
  await advanceTime();

  restoreBackup();
  await advanceTime(SOCKET_HEARTBEAT_INTERVAL_MS);

  const newPhone = await signInPhone("owner");
  expect(newPhone.group).toMatchObject({
    openGame: { id: openGameId },
    closedGames: [result],
    overwrittenResults: [],
  });
});

test("a phone resends more games than its storage can queue at once", async () => {
  const { server, signInPhone } = createScenario();
  server.seedGroup("owner", buildGroupImport(0));
  const phone = await signInPhone("owner");
  const restoreBackup = createBackup(server);
  await Promise.all(Array.from({ length: 10 }, () => saveResult(phone)));
  await advanceTime();
  phone.storage.setQuota(phone.storage.getUsedLength() + 6000);

  restoreBackup();
  await phone.engine.refreshGroups();
  await advanceTime();

  const newPhone = await signInPhone("owner");
  expect(newPhone.group.closedGames).toHaveLength(10);
});

test("a game that was deleted after the backup is deleted again", async () => {
  const { server, owner, editor } = await createSharedGroup();
  const { id } = await saveResult(owner);
  await advanceTime();
  const restoreBackup = createBackup(server);
  await removeGame(owner, id);
  await advanceTime();

  restoreBackup();
  await advanceTime(SOCKET_HEARTBEAT_INTERVAL_MS);

  expect(editor.group.closedGames).toEqual([]);
});

test("a resent result does not erase one that was saved after the restore", async () => {
  const { server, owner, editor } = await createSharedGroup();
  const { id } = await saveResult(owner);
  await advanceTime();
  const restoreBackup = createBackup(server);
  owner.backend.setOnline(false);
  const lostResult = await saveResult(editor, { id, durationMin: 1 });
  await advanceTime();
  editor.backend.setOnline(false);

  restoreBackup();
  const newerResult = await saveResult(owner, { id, durationMin: 2 });
  await reconnectPhone(owner);
  await reconnectPhone(editor);

  expect(owner.group.closedGames).toEqual([newerResult]);
  expect(getOverwrittenGames(owner)).toEqual([lostResult]);
});

test("a write that is lost between its success reply and the pull is sent again", async () => {
  const { server, owner, editor } = await createSharedGroup();
  const restoreBackup = createBackup(server);
  owner.backend.setOnline(false);
  await editor.launchApp();
  await advanceTime();
  editor.backend.interceptOnce("writeGame", (sendRequest) => sendRequest().finally(restoreBackup));

  const result = await saveResult(editor);
  await reconnectPhone(owner);

  expect(owner.group.closedGames).toEqual([result]);
});

test("results go to Not saved when the backup predates the member's edit rights", async () => {
  const { server, owner, editor, group } = await createSharedGroup();
  await owner.engine.setMemberCanEdit(group.id, editor.user.id, false);
  const restoreBackup = createBackup(server);
  await owner.engine.setMemberCanEdit(group.id, editor.user.id, true);
  owner.killApp();
  const game = await saveResult(editor);
  await advanceTime();

  restoreBackup();
  await advanceTime(SOCKET_HEARTBEAT_INTERVAL_MS);

  expect(editor.snapshot.rejectedGames).toMatchObject([{ game, errorCode: "forbidden" }]);
});

test("a group that the server does not know stays in the view, across sign-out and relaunch", async () => {
  const { phone, closedGames } = await createMissingGroup();

  await phone.sessionManager.signOut();
  await phone.launchApp();
  await phone.sessionManager.signIn({ identityToken: "owner" });
  await advanceTime();

  expect(phone.group).toMatchObject({ isMissingOnServer: true, closedGames });
  expect(phone.noticeTypes).toEqual([]);
});

test("a group that the server does not know can be deleted from the phone", async () => {
  const { phone } = await createMissingGroup();

  await phone.engine.deleteGroup(phone.group.id);
  await advanceTime();
  await phone.launchApp();

  expect(phone.snapshot).toMatchObject({ groups: [], status: { pendingWriteCount: 0 } });
});

test("a missing group is normal again once the server has it back", async () => {
  const { phone, closedGames, restoreNewerBackup } = await createMissingGroup();

  restoreNewerBackup();
  await phone.engine.refreshGroups();

  expect(phone.group).toMatchObject({ isMissingOnServer: false, closedGames });
});
