import { screen } from "@testing-library/react-native";

import { buildClosedGame, buildGameWrite } from "../api/helpers/builders";
import {
  closeOpenGame,
  fillAmounts,
  fillField,
  pressButton,
  selectMenuItem,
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
