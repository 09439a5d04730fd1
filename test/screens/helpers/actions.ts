import type { Game, Group } from "@potright/domain";
import { fireEvent, screen } from "@testing-library/react-native";

import { buildGroup } from "../../api/helpers/builders";
import {
  advanceTime,
  connectAs,
  createDevice,
  createServer,
  launchApp,
  OWNER_SUBJECT,
} from "./device";

/** Presses the last match, which is the one in a dialog when a dialog is open. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press((await screen.findAllByRole("button", { name })).at(-1));
  await advanceTime();
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function setSwitch(label: string, value: boolean): Promise<void> {
  fireEvent(screen.getByLabelText(label), "valueChange", value);
  await advanceTime();
}

export async function selectMenuItem(name: string | RegExp): Promise<void> {
  await pressButton("Group menu");
  await pressButton(name);
}

export async function openTab(name: string): Promise<void> {
  fireEvent.press(screen.getByRole("tab", { name }));
  await advanceTime();
}

export async function closeOpenGame(): Promise<void> {
  await pressButton(/^Game in progress/);
  await pressButton("Close game");
}

export async function fillAmounts(bet: string, gains: Record<string, string>): Promise<void> {
  await fillField("Bet per player", bet);
  for (const [name, gain] of Object.entries(gains)) await fillField(`Gain for ${name}`, gain);
}

interface GroupSetup {
  group?: Group;
  games?: Game[];
  role?: "owner" | "editor" | "viewer";
}

/** Seeds a group (by default of Ann, Ben and Cy), launches the app and signs in with `role`. */
export async function signInWithGroup({
  group = buildGroup(),
  games = [],
  role = "owner",
}: GroupSetup = {}) {
  const server = createServer();
  const groupId = server.seedGroup(OWNER_SUBJECT, { group, games });
  const ownerCalls = connectAs(server, OWNER_SUBJECT);
  const subject = role === "owner" ? OWNER_SUBJECT : "member";
  const userCalls = connectAs(server, subject);
  const { id: userId } = await userCalls.getAccount();
  if (role !== "owner") {
    await userCalls.subscribeToGroup((await ownerCalls.pullGroup(groupId, null)).sharing.shareCode);
    await ownerCalls.setMemberCanEdit(groupId, userId, role === "editor");
  }

  const device = createDevice(server, subject);
  await launchApp(device);
  await pressButton("Sign in");
  const readServerGames = async () =>
    (await ownerCalls.pullGroup(groupId, null)).records.map((record) => record.game);
  return { device, groupId, groupName: group.name, userId, ownerCalls, readServerGames };
}

/** As `signInWithGroup`, then opens the group. */
export async function setUpGroup(setup?: GroupSetup) {
  const context = await signInWithGroup(setup);
  await pressButton(context.groupName);
  return context;
}

/** As `setUpGroup`, then starts a game and opens its entry. */
export async function setUpEntry(setup?: GroupSetup) {
  const context = await setUpGroup(setup);
  await pressButton("Start game");
  await closeOpenGame();
  return context;
}
