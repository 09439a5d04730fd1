import {
  createGroup,
  expectTotals,
  fillAmounts,
  getButton,
  getField,
  getFooter,
  getGameRows,
  getVisibleText,
  openGroup,
  pressButton,
  recordGame,
  saveEntry,
  selectMenuItem,
  setUpGroup,
  signInAs,
  startAndCloseGame,
} from "./helpers/actions";
import { expect, test } from "./helpers/fixtures";

test("a new group is listed and its player count is locked", async ({ page }) => {
  await signInAs(page, 1);
  await expect(getVisibleText(page, "No groups yet")).toBeVisible();
  await createGroup(page, "Tuesday", ["Ann", "Ben", "Cy", "Di"]);
  await openGroup(page, "Tuesday");
  await expect(getVisibleText(page, "No games yet – tap + to start")).toBeVisible();

  await selectMenuItem(page, "Edit group");
  await expect(getField(page, "Number of players")).toHaveValue("4");
  await expect(getField(page, "Number of players")).not.toBeEditable();
});

test("a second tap on + reports the game in progress", async ({ page }) => {
  await setUpGroup(page);
  await pressButton(page, "Start game");
  await pressButton(page, "Start game");
  await expect(getVisibleText(page, "A game is already in progress")).toBeVisible();
  await expect(getButton(page, /^Game in progress/)).toHaveCount(1);
});

test("balances are the gains minus the bet, also on a second device", async ({
  page,
  openDevice,
}) => {
  await setUpGroup(page);
  await startAndCloseGame(page);
  await fillAmounts(page, "5", { Ann: "0", Ben: "7" });
  await expect(getFooter(page)).toContainText("8 to distribute");
  await getField(page, "Gain for Cy").fill("8");
  await expect(getFooter(page).getByRole("status")).toHaveText("0 to distribute");
  await saveEntry(page);
  await expect(getGameRows(page)).toContainText("Cy won 3");
  await expect(page.getByRole("img", { name: "Warning" })).toHaveCount(0);

  const secondDevice = await openDevice();
  await signInAs(secondDevice, 1);
  await openGroup(secondDevice, "Tuesday");
  await expectTotals(secondDevice, { Ann: "−5", Ben: "2", Cy: "3" });
});

test("a distribution error shows in red and flags the saved game", async ({ page }) => {
  await setUpGroup(page);
  await startAndCloseGame(page);
  await fillAmounts(page, "5", { Ann: "10", Ben: "7", Cy: "8" });
  await expect(getFooter(page).getByText("Distribution error −10")).toHaveCSS(
    "color",
    "rgb(189, 37, 44)",
  );
  await saveEntry(page);
  await expect(getGameRows(page).getByRole("img", { name: "Warning" })).toBeVisible();
});

test("the remainder is the guests' gain", async ({ page }) => {
  await setUpGroup(page, ["Ann", "Ben"]);
  await startAndCloseGame(page);
  await getField(page, "Guests").fill("1");
  await fillAmounts(page, "10", { Ann: "15", Ben: "5" });
  await expect(getFooter(page)).toContainText("Guest gain 10");
  await saveEntry(page);
  await expectTotals(page, { Ann: "5", Ben: "−5", Guests: "0" });
});

test("the bet is prefilled from the last game", async ({ page }) => {
  await setUpGroup(page);
  await recordGame(page, "20", { Ann: "60" });
  await startAndCloseGame(page);
  await expect(getField(page, "Bet per player")).toHaveValue("20");
});
