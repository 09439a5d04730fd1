import {
  closeOpenGame,
  fillAmounts,
  getButton,
  getField,
  getFooter,
  getGameRows,
  getVisibleText,
  openGroup,
  pressButton,
  pressDialogButton,
  recordGame,
  saveEntry,
  selectMenuItem,
  setUpGroup,
  signInAs,
  startAndCloseGame,
} from "./helpers/actions";
import { expect, test } from "./helpers/fixtures";

test("a night of 7 players with last week's bet takes at most 10 taps", async ({ page }) => {
  await setUpGroup(page, ["Ann", "Ben", "Cy", "Di", "Ed", "Flo", "Gus"]);
  await recordGame(page, "20", { Ann: "140" });
  let tapCount = 0;
  await page.exposeFunction("countTap", () => (tapCount += 1));
  await page.evaluate(() => {
    addEventListener("pointerdown", () => window.countTap(), true);
    addEventListener("keydown", (event) => /^\d$/.test(event.key) || window.countTap(), true);
  });

  await startAndCloseGame(page);
  await page.keyboard.type("5\n10\n15\n20\n25\n30\n35");
  await saveEntry(page);

  await expect(getGameRows(page).filter({ hasText: "Gus won 15" })).not.toContainText("Off by");
  expect(tapCount).toBe(10);
});

test("Next skips an absent player", async ({ page }) => {
  await setUpGroup(page);
  await startAndCloseGame(page);
  await page.getByRole("switch", { name: "Ben absent" }).check();
  await getField(page, "Gain for Ann").press("Enter");
  await expect(getField(page, "Gain for Cy")).toBeFocused();
});

test("focusing a gain selects it, so typing replaces it", async ({ page }) => {
  await setUpGroup(page);
  await startAndCloseGame(page);
  await fillAmounts(page, "5", { Ben: "12", Ann: "1" });
  await page.keyboard.type("\n7", { delay: 50 });
  await expect(getField(page, "Gain for Ben")).toHaveValue("7");
});

test("a reload in the middle of an entry loses nothing", async ({ page }) => {
  await setUpGroup(page);
  await startAndCloseGame(page);
  await page.getByRole("switch", { name: "Cy absent" }).check();
  await fillAmounts(page, "5", { Ann: "7,5" });
  await page.reload();
  await expect(getField(page, "Gain for Ann")).toHaveValue("7,5");
  await expect(getFooter(page)).toContainText("2.50 to distribute");
  await saveEntry(page);
  await expect(getGameRows(page)).toContainText("Ann won 2.50");
});

test("the focused field and the footer stay visible in a window cut by a keyboard", async ({
  page,
}) => {
  await setUpGroup(page, ["Ann", "Ben", "Cy", "Di", "Ed", "Flo", "Gus"]);
  await startAndCloseGame(page);
  await getField(page, "Gain for Flo").click();
  await page.setViewportSize({ width: 320, height: 308 });
  await expect(getField(page, "Gain for Flo")).toBeInViewport({ ratio: 1 });
  await page.keyboard.press("Enter");
  await expect(getField(page, "Gain for Gus")).toBeInViewport({ ratio: 1 });
  await expect(getFooter(page)).toBeInViewport({ ratio: 1 });
});

test("a past game is saved while another game is open", async ({ page }) => {
  await setUpGroup(page);
  await pressButton(page, "Start game");
  await selectMenuItem(page, "Add past game");
  await page.getByLabel("Date").fill("2026-03-06");
  await page.getByLabel("Hours").selectOption("4");
  await page.getByLabel("Minutes").selectOption("30");
  await fillAmounts(page, "5", { Ann: "15" });
  await saveEntry(page);
  await expect(getGameRows(page)).toContainText(/Fri 6 Mar 2026.*4 h 30 min/);
  await expect(getButton(page, /^Game in progress/)).toBeVisible();
});

test("a game on New Year's Eve in Los Angeles keeps its date in Berlin", async ({
  page,
  openDevice,
}) => {
  const losAngelesPage = await openDevice({ timezoneId: "America/Los_Angeles" });
  await setUpGroup(losAngelesPage);
  await losAngelesPage.clock.setFixedTime("2027-12-31T21:00:00-08:00");
  await recordGame(losAngelesPage);

  await signInAs(page, 1);
  await openGroup(page, "Tuesday");
  await expect(getGameRows(page)).toContainText("Fri 31 Dec 2027");
});

test("a German device reads and shows amounts in its own format", async ({ openDevice }) => {
  const page = await openDevice({ locale: "de-DE" });
  await setUpGroup(page);
  await startAndCloseGame(page);
  await fillAmounts(page, "1.234", { Ann: "7,5" });
  await expect(getFooter(page)).toContainText("3.694,50 to distribute");
});

test("a flagged game leads to its edit and is corrected there", async ({ page }) => {
  await setUpGroup(page);
  await recordGame(page, "5", { Ann: "10", Ben: "7", Cy: "8" });
  await getGameRows(page).click();
  await expect(getVisibleText(page, "Off by 10")).toBeVisible();
  await pressButton(page, "Correct the amounts");
  await getField(page, "Gain for Ann").fill("0");
  await saveEntry(page);
  await expect(getGameRows(page)).toContainText("Cy won 3");
  await expect(getGameRows(page)).not.toContainText("Off by");
});

test("a closed game is deleted after a confirmation", async ({ page }) => {
  await setUpGroup(page);
  await recordGame(page);
  await getGameRows(page).click();
  await pressButton(page, "Delete game");
  await pressDialogButton(page, "Delete");
  await expect(getVisibleText(page, "No games yet – tap + to start")).toBeVisible();
});

test("rebuys noted during the game reach the entry, the payments and the shared text", async ({
  page,
}) => {
  await setUpGroup(page, ["Ann", "Ben"]);
  await pressButton(page, "Start game");
  await pressButton(page, "Note a rebuy");
  await getField(page, "Bet per player").fill("20");
  await pressButton(page, "Add a rebuy for Ben");
  await pressButton(page, "Add a rebuy for Ben");
  await pressButton(page, "Done");
  await expect(getVisibleText(page, "40 in rebuys noted")).toBeVisible();

  await closeOpenGame(page);
  await expect(getField(page, "Rebuy for Ben")).toHaveValue("40");
  await getField(page, "Gain for Ann").fill("80");
  await saveEntry(page);
  await getGameRows(page).click();
  await expect(page.getByTestId("payment-row")).toContainText("Ben pays Ann60");

  await pressButton(page, "Share result");
  await expect(getVisibleText(page, "Result copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    "1. Ann: 60\n2. Ben: −60\n\nWho pays whom\nBen pays Ann: 60",
  );
});

test("the second click of a double click on Save does not reach the tab under it", async ({
  page,
}) => {
  await setUpGroup(page);
  await startAndCloseGame(page);
  await getButton(page, "Save").dblclick({ delay: 150 });
  await expect(getGameRows(page)).toHaveCount(1);
  await expect(page.getByRole("tab", { selected: true })).toHaveText("Games");
});
