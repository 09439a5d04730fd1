import { screen } from "@testing-library/react-native";

import { buildClosedGame, buildGameWrite, buildOpenGame } from "../api/helpers/builders";
import {
  closeOpenGame,
  fillAmounts,
  fillField,
  pressButton,
  selectMenuItem,
  setSwitch,
  setUpEntry,
  setUpGroup,
} from "./helpers/actions";
import { advanceTime, restartApp } from "./helpers/device";

/** Saves the gains 0, 7 and 8 for the open game from another device. */
async function closeGameElsewhere({ ownerCalls, groupId }) {
  const { group, records } = await ownerCalls.pullGroup(groupId, null);
  await ownerCalls.writeGame(
    groupId,
    buildGameWrite(buildClosedGame(group, { id: records[0].game.id }), {
      baseWriteId: records[0].writeId,
    }),
  );
  await advanceTime();
}

async function editFirstGame() {
  await pressButton(/won/);
  await pressButton("Edit game");
}

test("typed text and its error survive a restart", async () => {
  const { device, groupName } = await setUpEntry();
  await fillAmounts("5", { Ann: "7,5", Ben: "-1" });
  await restartApp(device);
  await pressButton(groupName);
  await closeOpenGame();
  expect(screen.getByLabelText("Gain for Ann")).toHaveDisplayValue("7,5");
  expect(screen.getByText("An amount can’t be below 0")).toBeOnTheScreen();
});

test("a result that arrives while the form is open leaves the typed text", async () => {
  const context = await setUpEntry();
  await fillAmounts("5", { Ben: "15" });
  await closeGameElsewhere(context);
  expect(screen.getByLabelText("Gain for Ben")).toHaveDisplayValue("15");
});

test("a draft of an older version is offered instead of restored", async () => {
  const context = await setUpEntry();
  await fillAmounts("5", { Ben: "15" });
  await pressButton("Back");
  await closeGameElsewhere(context);
  await editFirstGame();
  expect(screen.getByLabelText("Gain for Ben")).toHaveDisplayValue("7");
  await pressButton("Restore what I typed");
  expect(screen.getByLabelText("Gain for Ben")).toHaveDisplayValue("15");
});

test("an abandoned edit is restored and can be discarded", async () => {
  await setUpEntry();
  await fillAmounts("5", { Ben: "15" });
  await pressButton("Save");
  await editFirstGame();
  await fillField("Gain for Ben", "3");
  await pressButton("Back");
  await pressButton("Edit game");
  expect(screen.getByLabelText("Gain for Ben")).toHaveDisplayValue("3");
  await pressButton("Discard changes");
  expect(screen.getByLabelText("Gain for Ben")).toHaveDisplayValue("15");
});

test("a leftover draft of a saved past game does not overwrite that game", async () => {
  const { device, readServerGames } = await setUpGroup();
  const { removeItem } = device.storage;
  device.storage.removeItem = async (key) => key.startsWith("entry-draft") || removeItem(key);
  for (const bet of ["5", "10"]) {
    await selectMenuItem("Add past game");
    await fillField("Bet per player", bet);
    await pressButton("Save");
  }
  expect(await readServerGames()).toMatchObject([{ betPerPlayer: 500 }, { betPerPlayer: 1000 }]);
});

test("an offered draft survives typing in the newer version", async () => {
  const context = await setUpEntry();
  await fillAmounts("5", { Ben: "15" });
  await pressButton("Back");
  await closeGameElsewhere(context);
  await editFirstGame();
  await fillField("Gain for Ben", "1");
  await pressButton("Back");
  await pressButton("Edit game");
  await pressButton("Restore what I typed");
  expect(screen.getByLabelText("Gain for Ben")).toHaveDisplayValue("15");
});

test("a restored invalid gain is marked when its player is no longer absent", async () => {
  await setUpEntry();
  await fillField("Gain for Ann", "1.2345");
  await setSwitch("Ann absent", true);
  await pressButton("Back");
  await closeOpenGame();
  await setSwitch("Ann absent", false);
  expect(screen.getByText("Use at most two decimals")).toBeOnTheScreen();
});

describe("a rebuy noted in a game that another phone's start displaced", () => {
  async function displaceOfflineGame(startedAtMs: number) {
    const { device, ownerCalls, groupId } = await setUpGroup();
    device.backend.setOnline(false);
    await pressButton("Start game");
    await pressButton("Note a rebuy");
    await fillField("Rebuy for Ann", "40");
    await pressButton("Done");
    await ownerCalls.writeGame(
      groupId,
      buildGameWrite({ ...buildOpenGame(), startedAt: new Date(startedAtMs).toISOString() }),
    );
    device.backend.setOnline(true);
    await advanceTime(10_000);
    await closeOpenGame();
  }

  test("moves to the remaining game", async () => {
    await displaceOfflineGame(Date.now());
    expect(screen.getByLabelText("Rebuy for Ann")).toHaveDisplayValue("40");
  });

  test("does not reach the game after that", async () => {
    await displaceOfflineGame(Date.now());
    await pressButton("Save");
    await pressButton("Start game");
    await closeOpenGame();
    expect(screen.queryByLabelText("Rebuy for Ann")).toBeNull();
  });

  test("does not move to a game of another night", async () => {
    await displaceOfflineGame(Date.now() + 7 * 86_400_000);
    expect(screen.queryByLabelText("Rebuy for Ann")).toBeNull();
  });
});

test("an open form says that the game changed on another device", async () => {
  await closeGameElsewhere(await setUpEntry());
  expect(screen.getByText("This game has just changed on another device")).toBeOnTheScreen();
});

test("an overwritten result is dismissed only after a confirmation", async () => {
  const context = await setUpEntry();
  await closeGameElsewhere(context);
  await pressButton("Save");
  await pressButton("Dismiss");
  expect(screen.getByText("A result was overwritten")).toBeOnTheScreen();
  await pressButton("Discard");
  expect(screen.queryByText("A result was overwritten")).toBeNull();
});

test("rebuys noted here are restored on top of a result saved elsewhere", async () => {
  const context = await setUpGroup({ games: [buildOpenGame()] });
  await pressButton("Note a rebuy");
  await fillField("Rebuy for Ann", "5");
  await pressButton("Done");
  await closeGameElsewhere(context);
  await editFirstGame();
  await pressButton("Restore what I typed");
  expect(screen.getByLabelText("Rebuy for Ann")).toHaveDisplayValue("5");
  expect(screen.getByLabelText("Gain for Ben")).toHaveDisplayValue("7");
});
