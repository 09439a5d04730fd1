import type { Page } from "@playwright/test";

import {
  getButton,
  getField,
  getGameRows,
  getVisibleText,
  openTab,
  pressButton,
  pressDialogButton,
  recordGame,
  selectMenuItem,
  setUpGroup,
  signInAs,
} from "./helpers/actions";
import { expect, test } from "./helpers/fixtures";

async function openNewGroupEditor(page: Page) {
  await signInAs(page, 1);
  await pressButton(page, "New group");
}

/** Presses the handle of the player at `position` and moves the pointer to `targetY`, without releasing. */
async function dragHandle(page: Page, position: number, targetY: number) {
  const handle = getButton(page, `Reorder player ${position}`);
  await handle.hover();
  const box = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2, targetY, { steps: 12 });
}

test("dragging player 3 to the top reorders the scoreboard's columns", async ({ page }) => {
  await setUpGroup(page);
  await recordGame(page);
  await selectMenuItem(page, "Edit group");
  await dragHandle(page, 3, (await getButton(page, "Reorder player 1").boundingBox()).y);
  await page.mouse.up();
  await expect(getField(page, "Player 1 name")).toHaveValue("Cy");
  await pressButton(page, "Save");

  await openTab(page, "Scoreboard");
  await expect(page.getByLabel(/^Total for /)).toHaveText(["3", "−5", "2"]);
});

test("holding a dragged row at the bottom edge scrolls to the end of the list", async ({
  page,
}) => {
  await setUpGroup(
    page,
    Array.from({ length: 20 }, (_, index) => `P${index + 1}`),
  );
  await selectMenuItem(page, "Edit group");
  await dragHandle(page, 1, 780);
  await expect(getField(page, "Player 20 name")).toBeInViewport({ ratio: 1 });
  await expect
    .poll(async () => (await getField(page, "Player 20 name").boundingBox()).y)
    .toBeLessThan(660);
  await page.mouse.up();
  await expect(getField(page, "Player 20 name")).toHaveValue("P1");
});

test("a player can be moved by keyboard", async ({ page }) => {
  await setUpGroup(page);
  await selectMenuItem(page, "Edit group");
  await getButton(page, "Reorder player 3").press("Enter");
  await getButton(page, "Move up").press("Enter");
  await getButton(page, "Done").press("Enter");
  await expect(getField(page, "Player 2 name")).toHaveValue("Cy");
  await expect(getField(page, "Player 3 name")).toHaveValue("Ben");
});

test("lowering the player count and raising it again keeps the names", async ({ page }) => {
  await openNewGroupEditor(page);
  await getField(page, "Player 4 name").fill("Di");
  await getField(page, "Number of players").fill("2");
  await expect(getField(page, "Player 4 name")).toHaveCount(0);
  await getField(page, "Number of players").fill("5");
  await expect(getField(page, "Player 4 name")).toHaveValue("Di");
});

test("Return moves to the next name", async ({ page }) => {
  await openNewGroupEditor(page);
  await getField(page, "Player 1 name").press("Enter");
  await expect(getField(page, "Player 2 name")).toBeFocused();
});

test("a repeated name disables Save until either name changes", async ({ page }) => {
  await setUpGroup(page);
  await selectMenuItem(page, "Edit group");
  await getField(page, "Player 1 name").fill(" BEN ");
  await expect(getVisibleText(page, "Another player already has this name")).toBeVisible();
  await expect(getButton(page, "Save")).toBeDisabled();
  await getField(page, "Player 1 name").fill("Bea");
  await expect(getVisibleText(page, "Another player already has this name")).toHaveCount(0);
  await expect(getButton(page, "Save")).toBeEnabled();
});

test("a new name and colour apply to past games", async ({ page }) => {
  await setUpGroup(page);
  await recordGame(page);
  await selectMenuItem(page, "Edit group");
  await getField(page, "Player 3 name").fill("Zoë");
  await pressButton(page, "Player 3 colour");
  await page.getByRole("radio", { name: "Purple" }).click();
  await pressButton(page, "Save");
  await expect(getGameRows(page)).toContainText("Zoë won");
  await expect(getGameRows(page).getByText("Z", { exact: true }).locator("..")).toHaveCSS(
    "background-color",
    "rgb(160, 67, 220)",
  );
});

test("leaving the editor with changes asks first", async ({ page }) => {
  await openNewGroupEditor(page);
  await getField(page, "Group name").fill("Tuesday");
  await pressButton(page, "Back");
  await pressDialogButton(page, "Cancel");
  await expect(getField(page, "Group name")).toHaveValue("Tuesday");
  await pressButton(page, "Back");
  await pressDialogButton(page, "Discard");
  await expect(getVisibleText(page, "No groups yet")).toBeVisible();
});
