import {
  closeOpenGame,
  completeSignIn,
  getButton,
  getGameRows,
  getVisibleText,
  openGroup,
  pressButton,
  saveEntry,
  selectMenuItem,
  setUpGroup,
  signInAs,
} from "./helpers/actions";
import { expect, test } from "./helpers/fixtures";

function buildStartLink(groupId: string): string {
  return `/start-game?group=${groupId}&n=${crypto.randomUUID()}&t=${Date.now()}`;
}

test("a start link starts a game without a tap", async ({ page }) => {
  const groupId = await setUpGroup(page);
  await page.goto(buildStartLink(groupId));
  await expect(getVisibleText(page, "Game started")).toBeVisible();
  await expect(getButton(page, /^Game in progress/)).toBeVisible();
  await expect(page).toHaveURL(`/groups/${groupId}`);
});

test("a start link reports a game that is already open", async ({ page }) => {
  const groupId = await setUpGroup(page);
  await pressButton(page, "Start game");
  await page.goto(buildStartLink(groupId));
  await expect(getVisibleText(page, "Game already in progress")).toBeVisible();
  await expect(getButton(page, /^Game in progress/)).toHaveCount(1);
});

test("a start link reports an unknown group", async ({ page }) => {
  await signInAs(page, 1);
  await page.goto(buildStartLink(crypto.randomUUID()));
  await expect(getVisibleText(page, "Group not found")).toBeVisible();
});

test("a start link replayed after its game was closed starts nothing", async ({ page }) => {
  const link = buildStartLink(await setUpGroup(page));
  await page.goto(link);
  await closeOpenGame(page);
  await saveEntry(page);

  await page.goto(link);
  await openGroup(page, "Tuesday");
  await expect(getGameRows(page)).toHaveCount(1);
  await expect(getButton(page, /^Game in progress/)).toHaveCount(0);
});

test("a start link survives a sign-in that reloads the page", async ({ page, openDevice }) => {
  const signedOutPage = await openDevice();
  await signedOutPage.goto(buildStartLink(await setUpGroup(page)));
  await expect(getButton(signedOutPage, "Sign in")).toBeVisible();
  await signedOutPage.goto("/");
  await completeSignIn(signedOutPage, 1);
  await expect(getButton(signedOutPage, /^Game in progress/)).toBeVisible();
});

test("the copied start link asks before it starts a game", async ({ page }) => {
  await setUpGroup(page);
  await selectMenuItem(page, "Start link");
  await pressButton(page, "Copy start link");
  await expect(getVisibleText(page, "Start link copied")).toBeVisible();
  await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(getVisibleText(page, "No games yet – tap + to start")).toBeVisible();
  await pressButton(page, "Start now");
  await expect(getButton(page, /^Game in progress/)).toBeVisible();
});
