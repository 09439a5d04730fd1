import { randomUUID } from "node:crypto";

import { act, screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";

import {
  buildClosedGame,
  buildGameWrite,
  buildGroup,
  buildOpenGame,
} from "../api/helpers/builders";
import {
  closeOpenGame,
  fillField,
  pressButton,
  setUpGroup,
  signInWithGroup,
} from "./helpers/actions";
import { advanceTime, OWNER_SUBJECT, restartApp } from "./helpers/device";
import { deliverSystemLink } from "./helpers/system-links";

function buildLink(groupId: string | null, issuedAtMs = Date.now()): string {
  return `potright://start-game?${groupId ? `group=${groupId}&` : ""}n=${randomUUID()}&t=${issuedAtMs}`;
}

async function deliverToRunningApp(_device, ...urls: string[]) {
  await act(async () => urls.forEach(deliverSystemLink));
  await advanceTime();
}

function seedSecondGroup(device): string {
  return device.server.seedGroup(OWNER_SUBJECT, {
    group: { ...buildGroup(), name: "Sunday" },
    games: [],
  });
}

function expectGroupScreen(name: string, { hasOpenGame }) {
  expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
  expect(screen.queryAllByText("Game in progress")).toHaveLength(hasOpenGame ? 1 : 0);
}

async function discardOpenGame() {
  for (const name of [/^Game in progress/, "Discard game", "Discard"]) await pressButton(name);
}

describe.each([
  ["cold", restartApp],
  ["warm", deliverToRunningApp],
])("on a %s start, a link", (_name, openLink) => {
  test("starts a game with a confirmation and a haptic", async () => {
    const { device, groupId, groupName, readServerGames } = await signInWithGroup();
    await openLink(device, buildLink(groupId));
    expectGroupScreen(groupName, { hasOpenGame: true });
    expect(screen.getByText("Game started")).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenLastCalledWith("success");
    expect(await readServerGames()).toMatchObject([{ state: "open" }]);
  });

  test("reports a game that is already open", async () => {
    const { device, groupId, groupName } = await signInWithGroup({ games: [buildOpenGame()] });
    await openLink(device, buildLink(groupId));
    expectGroupScreen(groupName, { hasOpenGame: true });
    expect(screen.getByText("Game already in progress")).toBeOnTheScreen();
  });

  test("starts a game when the cached open game was closed on another device", async () => {
    const openGame = buildOpenGame();
    const { device, groupId, ownerCalls, readServerGames } = await signInWithGroup({
      games: [openGame],
    });
    const { group, records } = await ownerCalls.pullGroup(groupId, null);
    await ownerCalls.writeGame(
      groupId,
      buildGameWrite(buildClosedGame(group, { id: records[0].game.id })),
    );
    await openLink(device, buildLink(groupId));
    expect(await readServerGames()).toMatchObject([{ state: "closed" }, { state: "open" }]);
  });

  test.each([
    ["an unknown group", () => buildLink(randomUUID())],
    ["a malformed link", () => "potright://start-game?group=%E0%A4%A&n=1"],
  ])("reports %s as not found", async (_case, createLink) => {
    const { device, readServerGames } = await signInWithGroup();
    await openLink(device, createLink());
    expect(screen.getByText("Group not found")).toBeOnTheScreen();
    expect(await readServerGames()).toEqual([]);
  });

  test("reports a cached group that was deleted on another device as not found", async () => {
    const { device, groupId, ownerCalls } = await signInWithGroup();
    await ownerCalls.deleteGroup(groupId, randomUUID());
    await openLink(device, buildLink(groupId));
    expect(screen.getByText("Group not found")).toBeOnTheScreen();
  });

  test("looks up a group that is missing from the cache", async () => {
    const { device } = await signInWithGroup();
    await openLink(device, buildLink(seedSecondGroup(device)));
    expectGroupScreen("Sunday", { hasOpenGame: true });
  });

  test("tells a viewer why no game starts", async () => {
    const { device, groupId, groupName } = await signInWithGroup({ role: "viewer" });
    await openLink(device, buildLink(groupId));
    expectGroupScreen(groupName, { hasOpenGame: false });
    expect(screen.getByText(/^You can only view this group/)).toBeOnTheScreen();
  });

  test("continues after sign-in", async () => {
    const { device, groupId, groupName } = await signInWithGroup();
    await pressButton("Account");
    await pressButton("Sign out");
    await openLink(device, buildLink(groupId));
    await pressButton("Sign in");
    expectGroupScreen(groupName, { hasOpenGame: true });
  });

  test("starts a game offline that syncs later", async () => {
    const { device, groupId, groupName, readServerGames } = await signInWithGroup();
    device.backend.setOnline(false);
    await openLink(device, buildLink(groupId));
    expectGroupScreen(groupName, { hasOpenGame: true });
    device.backend.setOnline(true);
    await advanceTime(10_000);
    expect(await readServerGames()).toMatchObject([{ state: "open" }]);
  });

  test("without a group starts in the only editable group", async () => {
    const { device, groupName } = await signInWithGroup();
    await openLink(device, buildLink(null));
    expectGroupScreen(groupName, { hasOpenGame: true });
  });

  test("without a group asks which of several", async () => {
    const { device } = await signInWithGroup();
    seedSecondGroup(device);
    await openLink(device, buildLink(null));
    expect(screen.getByText("Start a game in which group?")).toBeOnTheScreen();
    await pressButton("Sunday");
    expectGroupScreen("Sunday", { hasOpenGame: true });
  });

  test("without a nonce only opens the group when the user declines", async () => {
    const { device, groupId, groupName } = await signInWithGroup();
    await openLink(device, `potright://start-game?group=${groupId}`);
    await pressButton("Cancel");
    expectGroupScreen(groupName, { hasOpenGame: false });
  });

  test("without a nonce starts a game when the user confirms", async () => {
    const { device, groupId, groupName } = await signInWithGroup();
    await openLink(device, `potright://start-game?group=${groupId}`);
    await pressButton("Start now");
    expectGroupScreen(groupName, { hasOpenGame: true });
  });

  test("that is over five minutes old starts nothing", async () => {
    const { device, groupId, readServerGames } = await signInWithGroup();
    await openLink(device, buildLink(groupId, Date.now() - 301_000));
    expect(screen.getByText(/too old/)).toBeOnTheScreen();
    expect(await readServerGames()).toEqual([]);
  });

  test("replayed after its game was closed starts nothing", async () => {
    const { device, groupId, readServerGames } = await signInWithGroup();
    const link = buildLink(groupId);
    await openLink(device, link);
    await closeOpenGame();
    await pressButton("Save");
    await openLink(device, link);
    expect(await readServerGames()).toMatchObject([{ state: "closed" }]);
  });

  test("replayed after another link and after both games were discarded starts nothing", async () => {
    const { device, groupId, readServerGames } = await signInWithGroup();
    const links = [buildLink(groupId), buildLink(groupId)];
    for (const link of links) {
      await openLink(device, link);
      await discardOpenGame();
    }
    await openLink(device, links[0]);
    expect(await readServerGames()).toMatchObject([{ state: "discarded" }, { state: "discarded" }]);
  });

  test("that was refused for an open game starts nothing once that game is gone", async () => {
    const { device, groupId, readServerGames } = await signInWithGroup({
      games: [buildOpenGame()],
    });
    const link = buildLink(groupId);
    await openLink(device, link);
    await discardOpenGame();
    await openLink(device, link);
    expect(await readServerGames()).toMatchObject([{ state: "discarded" }]);
  });
});

test("a link delivered twice at once starts one game", async () => {
  const { device, groupId, readServerGames } = await signInWithGroup();
  const link = buildLink(groupId);
  await deliverToRunningApp(device, link, link);
  expect(screen.getByText("Game started")).toBeOnTheScreen();
  expect(await readServerGames()).toHaveLength(1);
});

test("a link switches from another group's entry to its own group", async () => {
  const { device } = await setUpGroup({ games: [buildOpenGame()] });
  await closeOpenGame();
  await deliverToRunningApp(device, buildLink(seedSecondGroup(device)));
  expectGroupScreen("Sunday", { hasOpenGame: true });
  await pressButton("Back");
  expect(screen.getByRole("heading", { name: "Groups" })).toBeOnTheScreen();
});

test("a link does not discard the text in an open group editor", async () => {
  const { device, groupId, groupName } = await signInWithGroup();
  await pressButton("New group");
  await fillField("Group name", "Monday");
  await deliverToRunningApp(device, buildLink(groupId));
  expectGroupScreen(groupName, { hasOpenGame: true });
  await pressButton("Back");
  expect(screen.getByLabelText("Group name")).toHaveDisplayValue("Monday");
});
