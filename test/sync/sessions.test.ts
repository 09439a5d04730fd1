import { expect, test, vi } from "vitest";

import { buildGroupImport } from "../api/helpers/builders";
import { delayReply } from "./helpers/intercept-requests";
import {
  advanceTime,
  createScenario,
  createSharedGroup,
  reconnectPhone,
  saveResult,
} from "./helpers/scenario";

async function expireSessionWithQueuedWrite() {
  const scenario = await createSharedGroup();
  const { server, editor } = scenario;
  editor.backend.setOnline(false);
  const result = await saveResult(editor);
  server.state.userIdsByToken.delete(editor.sessionToken);
  await reconnectPhone(editor);
  return { ...scenario, result };
}

test("a 401 leads to sign-in, and the queued writes are sent when the same user returns", async () => {
  const { owner, editor, result } = await expireSessionWithQueuedWrite();
  expect(editor.sessionManager.getState()).toEqual({ status: "signedOut", isExpired: true });

  await editor.sessionManager.signIn({ identityToken: "editor" });
  await advanceTime();

  expect(owner.group.closedGames).toEqual([result]);
});

test("after a 401, a different user neither sees nor sends the queued writes", async () => {
  const { editor: phone } = await expireSessionWithQueuedWrite();

  await phone.sessionManager.signIn({ identityToken: "owner" });
  await advanceTime();

  expect(phone.group).toMatchObject({ role: "owner", closedGames: [] });
  expect(phone.storage.findKeys(":outbox:")).toHaveLength(1);
});

test("a signed-in user opens the app offline and has everything", async () => {
  const { owner, group } = await createSharedGroup();
  await owner.sessionManager.updateDisplayName("Ada");
  const result = await saveResult(owner);
  await advanceTime();
  const { sharing } = owner.group;

  owner.backend.setOnline(false);
  await owner.launchApp();

  expect(owner.user.displayName).toBe("Ada");
  expect(owner.group).toMatchObject({ ...group, sharing, closedGames: [result] });
  expect(owner.snapshot.status.hasLoadedGroups).toBe(true);
});

test("signing out offline leaves only the outbox on the device", async () => {
  const { editor } = await createSharedGroup();
  editor.backend.setOnline(false);
  await saveResult(editor);

  await editor.sessionManager.signOut();
  await editor.launchApp();

  expect(editor.sessionManager.getState()).toEqual({ status: "signedOut", isExpired: false });
  expect(await editor.storage.getAllKeys()).toEqual([expect.stringContaining(":outbox:")]);
});

test("a pull that is in flight at sign-out stores nothing", async () => {
  const { owner, editor } = await createSharedGroup();
  editor.backend.interceptOnce("pullGroup", delayReply(1000));
  await saveResult(owner);
  await advanceTime(0);

  await editor.sessionManager.signOut();
  await advanceTime();

  expect(await editor.storage.getAllKeys()).toEqual([]);
});

test("a stopped engine leaves no timer and no socket", async () => {
  const { server, owner, editor } = await createSharedGroup();
  owner.engine.watchGroupList();
  editor.backend.setOnline(false);
  await saveResult(editor);
  await advanceTime();

  owner.sessionManager.stopSync();
  editor.sessionManager.stopSync();
  await advanceTime();

  expect([vi.getTimerCount(), server.state.sockets.size]).toEqual([0, 0]);
});

test("a locked keychain is a storage error, not a sign-out", async () => {
  const { owner } = await createSharedGroup();
  vi.spyOn(owner.keychain, "getItem").mockRejectedValueOnce(new Error("Keychain is locked"));

  await owner.launchApp();
  expect(owner.sessionManager.getState().status).toBe("storageError");

  await owner.sessionManager.restoreSession();
  expect(owner.sessionManager.getState().status).toBe("signedIn");
});

test("a new display name reaches the account's other device", async () => {
  const { owner, signInPhone } = await createSharedGroup();
  const tablet = await signInPhone("owner");

  await owner.sessionManager.updateDisplayName("Ada");
  tablet.engine.reportForeground();
  await advanceTime(0);

  expect(tablet.user.displayName).toBe("Ada");
});

test("a slow account fetch does not undo a newer display name", async () => {
  const { owner } = await createSharedGroup();
  owner.backend.interceptOnce("getAccount", delayReply(1000));
  owner.engine.reportForeground();
  await advanceTime(0);

  await owner.sessionManager.updateDisplayName("Ada");
  await advanceTime();

  expect(owner.user.displayName).toBe("Ada");
});

test("deleting the account erases the device's data and tells the subscribers", async () => {
  const { owner, editor } = await createSharedGroup();
  const states = [];
  owner.sessionManager.addStateListener(() => states.push(owner.sessionManager.getState()));
  owner.backend.interceptOnce("deleteAccount", delayReply(1000));

  await Promise.all([owner.sessionManager.deleteAccount(), advanceTime()]);

  expect(states).toEqual([{ status: "signedOut", isExpired: false }]);
  expect([...owner.storage.values, ...owner.keychain.values]).toEqual([]);
  expect(editor.noticeTypes).toEqual(["groupDeleted"]);
});

test("a reload onto a new memory server asks for sign-in, then shows only that server's groups", async () => {
  const { owner } = await createSharedGroup();
  owner.killApp();
  const { server, launchPhone } = createScenario();
  const id = server.seedGroup("owner", buildGroupImport(2));

  const page = await launchPhone({ storage: owner.storage, keychain: owner.keychain });
  await advanceTime(0);
  expect(page.sessionManager.getState().status).toBe("signedOut");

  await page.sessionManager.signIn({ identityToken: "owner" });
  await advanceTime(0);
  expect(page.snapshot.groups).toMatchObject([{ id }]);
});
