import { expect, test, vi } from "vitest";

import { buildGroupImport } from "../api/helpers/builders";
import {
  advanceTime,
  createScenario,
  createSharedGroup,
  reconnectPhone,
  saveResult,
} from "./helpers/scenario";

/** The owner's phone with 450 cached games, which fill three chunks. */
async function createLongHistory() {
  const scenario = createScenario();
  scenario.server.seedGroup("owner", buildGroupImport(450));
  const phone = await scenario.signInPhone("owner");
  const openSecondTab = () =>
    scenario.launchPhone({ storage: phone.storage, keychain: phone.keychain });
  return { ...scenario, phone, openSecondTab };
}

test("a save that cannot be stored rejects, and is neither shown nor sent", async () => {
  const { owner, editor } = await createSharedGroup();
  editor.storage.setQuota(0);

  await expect(saveResult(editor)).rejects.toThrow("quota");
  await advanceTime();

  expect([...editor.group.closedGames, ...owner.group.closedGames]).toEqual([]);
});

test("full storage drops the cache and keeps the outbox", async () => {
  const { phone } = await createLongHistory();
  phone.backend.setOnline(false);
  await saveResult(phone);
  phone.storage.setQuota(phone.storage.getUsedLength());

  await saveResult(phone);
  expect(phone.storage.findKeys(":cache:")).toEqual([]);

  await phone.launchApp();
  await reconnectPhone(phone);
  expect(phone.group.closedGames).toHaveLength(452);
});

test("an entry stays on disk until a pull that confirms it has been stored", async () => {
  const { phone } = await createLongHistory();
  phone.storage.setQuota(10_000);

  await saveResult(phone);
  await advanceTime();
  expect(phone.snapshot.status.pendingWriteCount).toBe(0);
  expect(phone.storage.findKeys(":outbox:")).toHaveLength(1);

  phone.storage.setQuota(Infinity);
  await saveResult(phone);
  await advanceTime();
  expect(phone.storage.findKeys(":outbox:")).toEqual([]);
});

test("an unreadable outbox is a storage error, not an empty outbox", async () => {
  const { owner, editor } = await createSharedGroup();
  editor.backend.setOnline(false);
  const result = await saveResult(editor);
  const { getItem } = editor.storage;
  editor.storage.getItem = (key) =>
    key.includes(":outbox:") ? Promise.reject(new Error("I/O error")) : getItem(key);

  await editor.launchApp();
  expect(editor.sessionManager.getState().status).toBe("storageError");

  editor.storage.getItem = getItem;
  await editor.sessionManager.restoreSession();
  await reconnectPhone(editor);
  expect(owner.group.closedGames).toEqual([result]);
});

test("a corrupt entry is kept and reported once, and the other entries are sent", async () => {
  const { owner, editor } = await createSharedGroup();
  editor.backend.setOnline(false);
  await saveResult(editor);
  editor.storage.values.set(editor.storage.findKeys(":outbox:")[0], '{"type":"wri');
  const intactResult = await saveResult(editor);

  await editor.launchApp();
  await editor.launchApp();
  await reconnectPhone(editor);

  expect(owner.group.closedGames).toEqual([intactResult]);
  expect(editor.noticeTypes).toEqual(["changeRejected"]);
  expect([...editor.storage.values.values()]).toContain('{"type":"wri');
});

test.each([":chunk:", ":header"])(
  "a group with a corrupt %s value is pulled again",
  async (keyFragment) => {
    const { phone } = await createLongHistory();
    phone.storage.values.set(phone.storage.findKeys(keyFragment)[0], "{}");

    await phone.launchApp();
    await advanceTime();

    expect(phone.group.closedGames).toHaveLength(450);
    expect(phone.storage.findKeys(":chunk:")).toHaveLength(3);
  },
);

test("a save writes its entry, one chunk and then the header", async () => {
  const { phone } = await createLongHistory();
  const setItem = vi.spyOn(phone.storage, "setItem");

  await saveResult(phone);
  await advanceTime();

  const keyTypes = setItem.mock.calls.map(([key]) => /outbox|chunk|header/.exec(key)[0]);
  expect(keyTypes).toEqual(["outbox", "chunk", "header"]);
});

test("two tabs do not erase each other's queued writes", async () => {
  const { phone: firstTab, openSecondTab } = await createLongHistory();
  const secondTab = await openSecondTab();
  firstTab.backend.setOnline(false);
  secondTab.backend.setOnline(false);

  await Promise.all([saveResult(firstTab), saveResult(secondTab)]);
  secondTab.killApp();
  await firstTab.launchApp();

  expect(firstTab.snapshot.status.pendingWriteCount).toBe(2);
});

test("two tabs that change different chunks leave a complete cache", async () => {
  const { phone: firstTab, openSecondTab } = await createLongHistory();
  const secondTab = await openSecondTab();
  for (const [tab, gameIndex] of [
    [firstTab, 449],
    [secondTab, 0],
    [firstTab, 200],
  ]) {
    await saveResult(tab, { ...tab.group.closedGames[gameIndex], durationMin: 1 });
    await advanceTime();
  }
  const { closedGames } = firstTab.group;

  secondTab.backend.setOnline(false);
  await secondTab.launchApp();

  expect(secondTab.group.closedGames).toEqual(closedGames);
});

test("a tab whose session has ended does not clear the other tab's new session", async () => {
  const { phone: firstTab, openSecondTab } = await createLongHistory();
  const secondTab = await openSecondTab();
  await advanceTime();
  await firstTab.sessionManager.signOut();
  await firstTab.sessionManager.signIn({ identityToken: "other" });
  const { user } = firstTab;

  await secondTab.engine.refreshGroups();
  await advanceTime();
  await firstTab.launchApp();

  expect(secondTab.sessionManager.getState().status).toBe("signedOut");
  expect(firstTab.user).toEqual(user);
});
