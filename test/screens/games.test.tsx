import { fireEvent, screen } from "@testing-library/react-native";
import { Share } from "react-native";

import { buildClosedGame, buildGroup, buildOpenGame } from "../api/helpers/builders";
import { pressButton, setUpGroup } from "./helpers/actions";
import { advanceTime } from "./helpers/device";

const group = buildGroup();

test("the open game's running time advances", async () => {
  await setUpGroup();
  await pressButton("Start game");
  await advanceTime(121_000);
  expect(screen.getByText("2 min")).toBeOnTheScreen();
});

test("an open game can be discarded", async () => {
  await setUpGroup({ games: [buildOpenGame()] });
  await pressButton(/^Game in progress/);
  await pressButton("Discard game");
  await pressButton("Discard");
  expect(screen.getByText("No games yet – tap + to start")).toBeOnTheScreen();
});

test.each([
  ["Ann, Ben won 2.50", { gains: [750, 750, 0] }],
  ["Guests won 15", { gains: [0, 0, 0], guestCount: 1 }],
])("a row reads %j", async (expected, overrides) => {
  await setUpGroup({ group, games: [buildClosedGame(group, overrides)] });
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("a result is shared as plain text through the share sheet", async () => {
  const shareSpy = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await setUpGroup({ group, games: [buildClosedGame(group)] });
  await pressButton(/won/);
  await pressButton("Share result");
  expect(shareSpy).toHaveBeenCalledWith({
    message:
      "Thursday table · Thu 31 Dec 2026\n\n1. Cy: 3\n2. Ben: 2\n3. Ann: −5\n\nWho pays whom\nAnn pays Cy: 3\nAnn pays Ben: 2",
  });
});

test("a viewer cannot edit or delete a result", async () => {
  await setUpGroup({ group, games: [buildClosedGame(group)], role: "viewer" });
  await pressButton(/won/);
  expect(screen.getAllByRole("button").map((button) => button.props.accessibilityLabel)).toEqual([
    "Back",
    "Share result",
  ]);
});

test.each([
  ["owner", ["Edit group", "Share", "Add past game", "Delete group"]],
  ["editor", ["Add past game", "Leave group"]],
  ["viewer", ["Leave group"]],
])("the group menu offers the %s only permitted items", async (role, expected) => {
  await setUpGroup({ group, games: [buildClosedGame(group)], role });
  await pressButton("Group menu");
  const restrictedItems = ["Edit group", "Share", "Add past game", "Delete group", "Leave group"];
  expect(restrictedItems.filter((label) => screen.queryByText(label))).toEqual(expected);
});

test.each([
  [150, ["open"]],
  [600, ["discarded"]],
])(
  "a tap on a confirm button %i ms after the tap that showed it leaves the game %j",
  async (delayMs, expected) => {
    const { readServerGames } = await setUpGroup({ games: [buildOpenGame()] });
    await pressButton(/^Game in progress/);
    for (const [name, timestamp] of [
      ["Discard game", 1000],
      ["Discard", 1000 + delayMs],
    ]) {
      fireEvent(screen.getByRole("button", { name }), "pressIn", {
        nativeEvent: { pageX: 200, pageY: 500, timestamp },
      });
      await pressButton(name);
    }
    expect((await readServerGames()).map((game) => game.state)).toEqual(expected);
  },
);
