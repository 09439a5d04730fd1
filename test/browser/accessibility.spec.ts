import type { Locator, Page } from "@playwright/test";

import {
  completeSignIn,
  getButton,
  getField,
  getGameRows,
  joinGroup,
  openGroup,
  openTab,
  pressButton,
  pressDialogButton,
  recordGame,
  selectMenuItem,
  setUpGroup,
  signInAs,
} from "./helpers/actions";
import { expectAccessible } from "./helpers/axe";
import { expect, test } from "./helpers/fixtures";

async function openDemoGroup(page: Page) {
  await signInAs(page, 1);
  await openGroup(page, "Friday Night Poker");
}

for (const colorScheme of ["light", "dark"] as const) {
  test.describe(`axe finds nothing serious in the ${colorScheme} theme`, () => {
    test.use({ colorScheme, seedDemoGroup: true });

    test("on sign-in, groups and account", async ({ page }) => {
      await page.goto("/");
      await getButton(page, "Sign in").waitFor();
      await expectAccessible(page);
      await completeSignIn(page, 1);
      await page.getByText("Friday Night Poker").waitFor();
      await expectAccessible(page);
      for (const name of ["Subscribe", "Cancel", "Account", "Delete account"]) {
        await pressButton(page, name);
        await expectAccessible(page);
      }
    });

    test("in the group editor", async ({ page }) => {
      await openDemoGroup(page);
      for (const name of [
        "Group menu",
        "Edit group",
        "Player 1 colour",
        "Cancel",
        "Reorder player 1",
      ]) {
        await pressButton(page, name);
        await expectAccessible(page);
      }
    });

    test("while a game is played and entered offline", async ({ page }) => {
      await openDemoGroup(page);
      await page.context().setOffline(true);
      for (const name of [
        "Start game",
        "Start game",
        "Note a rebuy",
        "Done",
        /^Game in progress/,
        "Close game",
      ]) {
        await pressButton(page, name);
        await expectAccessible(page);
      }
      await page.getByRole("switch", { name: "Rebuys" }).check();
      await page.getByRole("switch", { name: "Theo absent" }).check();
      await getField(page, "Gain for Maya").fill("30");
      await getField(page, "Gain for Jonas").fill("abc");
      await expectAccessible(page);
    });

    test("on results", async ({ page }) => {
      await openDemoGroup(page);
      for (const row of [
        getGameRows(page).first(),
        getGameRows(page).filter({ hasText: "Off by" }),
      ]) {
        await row.click();
        await getButton(page, "Share result").waitFor();
        await expectAccessible(page);
        await pressButton(page, "Back");
      }
    });

    test("on the scoreboard, charts and stats", async ({ page }) => {
      await openDemoGroup(page);
      for (const [name, testId] of [
        ["Scoreboard", "scoreboard-row"],
        ["Charts", "chart"],
        ["Stats", "player-stats"],
      ]) {
        await openTab(page, name);
        await page.getByTestId(testId).first().waitFor();
        await expectAccessible(page);
      }
    });

    test("on export and import", async ({ page }) => {
      await openDemoGroup(page);
      await selectMenuItem(page, "Export");
      const [download] = await Promise.all([
        page.waitForEvent("download"),
        pressButton(page, /^Backup/),
      ]);
      await expectAccessible(page);
      await page.goto("/");
      const [fileChooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        pressButton(page, "Import"),
      ]);
      await fileChooser.setFiles(await download.path());
      await getButton(page, "Replace group").waitFor();
      await expectAccessible(page);
      await pressButton(page, "Replace group");
      await expectAccessible(page);
    });

    test("on Not saved", async ({ page, openDevice }) => {
      await openDemoGroup(page);
      await page.context().setOffline(true);
      await recordGame(page, "5", { Maya: "35" });
      const secondDevice = await openDevice();
      await openDemoGroup(secondDevice);
      await selectMenuItem(secondDevice, "Delete group");
      await Promise.all([
        secondDevice.waitForResponse(/writeId=/),
        pressDialogButton(secondDevice, "Delete"),
      ]);
      await page.context().setOffline(false);
      await page.getByText("No groups yet").waitFor();
      await pressButton(page, "Review");
      await getButton(page, "Retry").waitFor();
      await expectAccessible(page);
    });

    test("on the share screen", async ({ page, openDevice }) => {
      await openDemoGroup(page);
      await joinGroup(await openDevice(), page);
      await selectMenuItem(page, "Share");
      await page.getByText("Test user 2").waitFor();
      await expectAccessible(page);
    });
  });
}

const MAX_TAB_COUNT = 40;

async function activateByKeyboard(page: Page, target: Locator) {
  await target.waitFor();
  const isFocused = () => target.evaluate((element) => element === document.activeElement);
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT && !(await isFocused()); tabCount += 1)
    await page.keyboard.press("Tab");
  await expect(target).toBeFocused();
  await page.keyboard.press("Enter");
}

test("a night can be recorded by keyboard alone", async ({ page }) => {
  await setUpGroup(page);
  for (const name of ["Start game", /^Game in progress/, "Close game"])
    await activateByKeyboard(page, getButton(page, name));
  await expect(getField(page, "Bet per player")).toBeFocused();
  await page.keyboard.type("5\n0\n7\n8");
  await activateByKeyboard(page, getButton(page, "Save"));
  await activateByKeyboard(page, page.getByRole("tab", { name: "Scoreboard" }));
  await expect(page.getByLabel("Total for Cy: 3")).toBeVisible();
});
