import type { Page } from "@playwright/test";

import {
  closeOpenGame,
  completeSignIn,
  createGroup,
  fillAmounts,
  getButton,
  getField,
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
} from "./helpers/actions";
import { expect, test as baseTest } from "./helpers/fixtures";

const OFFLINE_MESSAGE = "Offline – changes will sync";

/** `page` and `secondDevice` show the same group of one account. */
const test = baseTest.extend<{ secondDevice: Page }>({
  secondDevice: async ({ page, openDevice }, provide) => {
    await setUpGroup(page);
    const secondDevice = await openDevice();
    await signInAs(secondDevice, 1);
    await openGroup(secondDevice, "Tuesday");
    await provide(secondDevice);
  },
});

test("a game added in airplane mode syncs on reconnection and the banner clears", async ({
  page,
  secondDevice,
}) => {
  await page.context().setOffline(true);
  await recordGame(page);
  await expect(getVisibleText(page, OFFLINE_MESSAGE)).toBeVisible();
  await page.context().setOffline(false);
  await expect(getGameRows(secondDevice)).toContainText("Cy won 3");
  await expect(getVisibleText(page, OFFLINE_MESSAGE)).toHaveCount(0);
});

test("an unsent game survives a restart while the API is unreachable", async ({
  page,
  context,
  secondDevice,
}) => {
  await context.route("**", (route) =>
    route.request().resourceType() === "fetch" ? route.abort() : route.continue(),
  );
  await recordGame(page);
  await page.close();

  const reopenedPage = await context.newPage();
  await reopenedPage.goto("/");
  await openGroup(reopenedPage, "Tuesday");
  await expect(getGameRows(reopenedPage)).toContainText("Cy won 3");
  await expect(getVisibleText(reopenedPage, OFFLINE_MESSAGE)).toBeVisible();

  await context.unrouteAll();
  await expect(getGameRows(secondDevice)).toContainText("Cy won 3");
  await expect(getVisibleText(reopenedPage, OFFLINE_MESSAGE)).toHaveCount(0);
});

test("the banner never appears during an online save", async ({ page, secondDevice }) => {
  await page.evaluate((message) => {
    window.wasBannerShown = false;
    new MutationObserver(
      () => (window.wasBannerShown ||= document.body.textContent.includes(message)),
    ).observe(document.body, { childList: true, subtree: true });
  }, OFFLINE_MESSAGE);
  await recordGame(page);
  await expect(getGameRows(secondDevice)).toHaveCount(1);
  expect(await page.evaluate(() => window.wasBannerShown)).toBe(false);
});

test("when two devices close the same game, the overwritten result can be kept", async ({
  page,
  secondDevice,
}) => {
  await pressButton(page, "Start game");
  await closeOpenGame(page);
  await closeOpenGame(secondDevice);
  await fillAmounts(page, "5", { Ann: "15" });
  await fillAmounts(secondDevice, "5", { Ben: "15" });
  await saveEntry(page);
  await saveEntry(secondDevice);

  await expect(getVisibleText(page, "A result was overwritten")).toBeVisible();
  await pressButton(page, "Keep as separate game");
  await expect(getGameRows(secondDevice).filter({ hasText: "Ann won 10" })).toBeVisible();
  await expect(getGameRows(secondDevice).filter({ hasText: "Ben won 10" })).toBeVisible();
});

test("signing out warns of unsent games, which sync after the next sign-in", async ({
  page,
  secondDevice,
}) => {
  await page.context().setOffline(true);
  await recordGame(page);
  await pressButton(page, "Back");
  await pressButton(page, "Account");
  await pressButton(page, "Sign out");
  await expect(getVisibleText(page, "Sign out with unsent changes?")).toBeVisible();
  await pressDialogButton(page, "Sign out");
  await expect(getButton(page, "Sign in")).toBeVisible();

  await page.context().setOffline(false);
  await completeSignIn(page, 1);
  await expect(getGameRows(secondDevice)).toContainText("Cy won 3");
});

for (const isOffline of [false, true]) {
  test.describe(`a group change made ${isOffline ? "offline" : "online"} reaches the other device`, () => {
    async function applyChange(page: Page, changeGroup: () => Promise<void>) {
      await page.context().setOffline(isOffline);
      await changeGroup();
      await page.context().setOffline(false);
    }

    test("creation", async ({ page, secondDevice }) => {
      await pressButton(secondDevice, "Back");
      await pressButton(page, "Back");
      await applyChange(page, () => createGroup(page, "Sunday", ["Di", "Ed"]));
      await expect(getVisibleText(secondDevice, "Sunday")).toBeVisible();
    });

    test("renaming and reordering", async ({ page, secondDevice }) => {
      await selectMenuItem(page, "Edit group");
      await getField(page, "Group name").fill("Wednesday");
      await pressButton(page, "Reorder player 1");
      await pressButton(page, "Move down");
      await pressButton(page, "Done");
      await applyChange(page, () => pressButton(page, "Save"));

      await expect(secondDevice.getByRole("heading", { name: "Wednesday" })).toBeVisible();
      await selectMenuItem(secondDevice, "Edit group");
      await expect(getField(secondDevice, "Player 1 name")).toHaveValue("Ben");
    });

    test("deletion", async ({ page, secondDevice }) => {
      await selectMenuItem(page, "Delete group");
      await applyChange(page, () => pressDialogButton(page, "Delete"));
      await expect(getVisibleText(secondDevice, "No groups yet")).toBeVisible();
    });
  });
}
