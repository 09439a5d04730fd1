import { screen } from "@testing-library/react-native";

import { closeOpenGame, fillAmounts, fillField, openTab, pressButton } from "./helpers/actions";
import { createDevice, launchApp } from "./helpers/device";

test("a new user records a night and reads the balances", async () => {
  await launchApp(createDevice());
  await pressButton("Sign in");
  await pressButton("Create");
  await fillField("Group name", "Tuesday");
  await fillField("Number of players", "3");
  for (const [index, name] of ["Ann", "Ben", "Cy"].entries())
    await fillField(`Player ${index + 1} name`, name);
  await pressButton("Save");

  await pressButton("Tuesday");
  await pressButton("Start game");
  await closeOpenGame();
  await fillAmounts("5", { Ann: "0", Ben: "7" });
  expect(screen.getByText("8 to distribute")).toBeOnTheScreen();
  await fillField("Gain for Cy", "8");
  await pressButton("Save");

  await openTab("Scoreboard");
  for (const label of ["Total for Ann: −5", "Total for Ben: 2", "Total for Cy: 3"]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});
