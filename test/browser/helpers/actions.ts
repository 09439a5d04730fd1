import { expect, type Locator, type Page } from "@playwright/test";

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole("textbox", { name, exact: true });
}

/** Screens lower in the stack stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getFooter(page: Page): Locator {
  return page.getByTestId("game-entry-footer");
}

export function getGameRows(page: Page): Locator {
  return page.getByTestId("game-row");
}

export async function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await getButton(scope, name).click();
}

export async function pressDialogButton(page: Page, name: string | RegExp): Promise<void> {
  await pressButton(page.getByRole("dialog"), name);
}

export async function completeSignIn(page: Page, userNumber: number): Promise<void> {
  await pressButton(page, "Sign in");
  await pressButton(page, `Test user ${userNumber}`);
}

export async function signInAs(page: Page, userNumber: number): Promise<void> {
  await page.goto("/");
  await completeSignIn(page, userNumber);
  await expect(getButton(page, "New group")).toBeVisible();
}

export async function createGroup(page: Page, name: string, playerNames: string[]): Promise<void> {
  await pressButton(page, "New group");
  await getField(page, "Group name").fill(name);
  await getField(page, "Number of players").fill(String(playerNames.length));
  for (const [index, playerName] of playerNames.entries()) {
    await getField(page, `Player ${index + 1} name`).fill(playerName);
  }
  await pressButton(page, "Save");
}

/** Opens a group from the Groups screen and returns its id. */
export async function openGroup(page: Page, name: string): Promise<string> {
  await page.getByRole("button", { name }).click();
  await page.waitForURL(/\/groups\/[\da-f-]{36}$/);
  return page.url().slice(-36);
}

/** Signs in as user 1, creates the group "Tuesday", opens it and returns its id. */
export async function setUpGroup(page: Page, playerNames = ["Ann", "Ben", "Cy"]): Promise<string> {
  await signInAs(page, 1);
  await createGroup(page, "Tuesday", playerNames);
  return openGroup(page, "Tuesday");
}

export async function selectMenuItem(page: Page, name: string | RegExp): Promise<void> {
  await pressButton(page, "Group menu");
  await pressDialogButton(page, name);
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name, exact: true }).click();
}

export async function closeOpenGame(page: Page): Promise<void> {
  await pressButton(page, /^Game in progress/);
  await pressButton(page, "Close game");
  await expect(getFooter(page)).toBeVisible();
}

export async function startAndCloseGame(page: Page): Promise<void> {
  await pressButton(page, "Start game");
  await closeOpenGame(page);
}

export async function fillAmounts(
  page: Page,
  bet: string,
  gains: Record<string, string>,
): Promise<void> {
  await getField(page, "Bet per player").fill(bet);
  for (const [name, gain] of Object.entries(gains))
    await getField(page, `Gain for ${name}`).fill(gain);
}

export async function saveEntry(page: Page): Promise<void> {
  await pressButton(page, "Save");
  await expect(getButton(page, "Group menu")).toBeVisible();
}

export async function recordGame(
  page: Page,
  bet = "5",
  gains: Record<string, string> = { Ann: "0", Ben: "7", Cy: "8" },
): Promise<void> {
  await startAndCloseGame(page);
  await fillAmounts(page, bet, gains);
  await saveEntry(page);
}

export async function expectTotals(page: Page, totals: Record<string, string>): Promise<void> {
  await openTab(page, "Scoreboard");
  for (const [name, total] of Object.entries(totals)) {
    await expect(page.getByLabel(`Total for ${name}: ${total}`, { exact: true })).toBeVisible();
  }
}

export async function readShareCode(ownerPage: Page): Promise<string> {
  await selectMenuItem(ownerPage, "Share");
  const shareCode = await ownerPage.getByTestId("share-code").innerText();
  await pressButton(ownerPage, "Back");
  return shareCode;
}

export async function submitShareCode(page: Page, shareCode: string): Promise<void> {
  await pressButton(page, "Subscribe");
  await getField(page, "Share code").fill(shareCode);
  await pressDialogButton(page, "Subscribe");
}

/** Signs in as user 2 on `memberPage` and subscribes to the group that `ownerPage` shows. */
export async function joinGroup(memberPage: Page, ownerPage: Page): Promise<void> {
  await signInAs(memberPage, 2);
  await submitShareCode(memberPage, await readShareCode(ownerPage));
  await expect(getButton(memberPage, "Group menu")).toBeVisible();
}

export async function setCanEdit(ownerPage: Page, canEdit: boolean): Promise<void> {
  await selectMenuItem(ownerPage, "Share");
  const response = ownerPage.waitForResponse(/\/members\//);
  await ownerPage.getByRole("switch", { name: "Can edit" }).setChecked(canEdit);
  await response;
  await pressButton(ownerPage, "Back");
}
