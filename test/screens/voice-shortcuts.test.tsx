import { randomUUID } from "node:crypto";

import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { pressButton, selectMenuItem, setUpGroup } from "./helpers/actions";
import { advanceTime, restartApp } from "./helpers/device";
import { linkingMock } from "./helpers/system-links";

const SUGGESTION_TITLE = Platform.select({
  ios: "Start by voice",
  android: "Start from home screen",
});

async function setUpStartedGame(role = "owner") {
  const context = await setUpGroup({ role });
  await pressButton("Start game");
  return { ...context, shortcuts: context.device.voiceShortcuts };
}

test("starting a game registers the group as a user action", async () => {
  const { shortcuts, groupId, groupName } = await setUpStartedGame();
  expect(shortcuts.register.mock.calls).toEqual([[groupId, groupName, true]]);
});

test("a rename on another device updates the shortcut", async () => {
  const { shortcuts, groupId, ownerCalls } = await setUpStartedGame();
  await ownerCalls.editGroup(groupId, { name: "Sunday" }, randomUUID());
  await advanceTime();
  expect(shortcuts.register).toHaveBeenLastCalledWith(groupId, "Sunday", false);
});

test.each([
  ["the group is deleted", "owner", ["Group menu", "Delete group", "Delete"]],
  ["the user leaves", "editor", ["Group menu", "Leave group", "Leave group"]],
  ["the user signs out", "owner", ["Back", "Account", "Sign out"]],
])("the shortcut is removed when %s", async (_cause, role, buttonNames) => {
  const { shortcuts, groupId } = await setUpStartedGame(role);
  for (const name of buttonNames) await pressButton(name);
  expect(shortcuts.remove.mock.calls).toEqual([[groupId]]);
});

test.each([
  ["deletes the group", ({ ownerCalls, groupId }) => ownerCalls.deleteGroup(groupId, randomUUID())],
  [
    "revokes edit rights",
    ({ ownerCalls, groupId, userId }) => ownerCalls.setMemberCanEdit(groupId, userId, false),
  ],
  [
    "removes the member",
    ({ ownerCalls, groupId, userId }) => ownerCalls.removeMember(groupId, userId),
  ],
])("the shortcut is removed when another device %s", async (_cause, applyChange) => {
  const context = await setUpStartedGame("editor");
  await applyChange(context);
  await advanceTime();
  expect(context.shortcuts.remove.mock.calls).toEqual([[context.groupId]]);
});

test("the shortcut survives an offline restart", async () => {
  const { device, shortcuts } = await setUpStartedGame();
  device.backend.setOnline(false);
  await restartApp(device);
  expect(shortcuts.remove).not.toHaveBeenCalled();
});

test("a failed registration does not stop the game from starting", async () => {
  const { device, readServerGames } = await setUpGroup();
  device.voiceShortcuts.register.mockRejectedValue(new Error("Rate limited"));
  await pressButton("Start game");
  expect(await readServerGames()).toMatchObject([{ state: "open" }]);
});

test("the suggestion appears after the first start and stays dismissed after a restart", async () => {
  const { device, groupName } = await setUpStartedGame();
  expect(screen.getByText(SUGGESTION_TITLE)).toBeOnTheScreen();
  await pressButton("Dismiss");
  await restartApp(device);
  await pressButton(groupName);
  expect(screen.queryByText(SUGGESTION_TITLE)).toBeNull();
});

test("the group menu leads to the system's shortcut set-up", async () => {
  const { device, groupId, groupName } = await setUpGroup();
  await selectMenuItem(SUGGESTION_TITLE);
  const { buttonName, systemCall, expectedArgs } = Platform.select({
    ios: {
      buttonName: "Open Shortcuts",
      systemCall: linkingMock.openURL,
      expectedArgs: ["shortcuts://create-shortcut"],
    },
    android: {
      buttonName: "Add to home screen",
      systemCall: device.voiceShortcuts.requestPin,
      expectedArgs: [groupId, groupName],
    },
  });
  await pressButton(buttonName);
  expect(systemCall).toHaveBeenCalledWith(...expectedArgs);
});

test("the shortcut returns after signing out and in again", async () => {
  const { shortcuts, groupId, groupName } = await setUpStartedGame();
  for (const name of ["Back", "Account", "Sign out", "Sign in"]) await pressButton(name);
  expect(shortcuts.register).toHaveBeenLastCalledWith(groupId, groupName, false);
});
