import type { Page } from "@playwright/test";
import { DEV_WEB_DIRECTORY } from "@potright/dev/scripts/expo-cli";

import { startTestServer } from "../api/helpers/test-server";
import {
  getButton,
  getField,
  getGameRows,
  getVisibleText,
  joinGroup,
  pressButton,
  pressDialogButton,
  readShareCode,
  recordGame,
  selectMenuItem,
  setCanEdit,
  setUpGroup,
  signInAs,
  submitShareCode,
} from "./helpers/actions";
import { expect, test as baseTest } from "./helpers/fixtures";

const test = baseTest.extend<{ memberPage: Page }>({
  memberPage: async ({ page, openDevice }, provide) => {
    await setUpGroup(page);
    const memberPage = await openDevice();
    await joinGroup(memberPage, page);
    await provide(memberPage);
  },
});

test("a viewer sees the owner's game within 5 seconds and has no + button", async ({
  page,
  memberPage,
}) => {
  await expect(getVisibleText(memberPage, "No games yet")).toBeVisible();
  await recordGame(page);
  await expect(getGameRows(memberPage)).toContainText("Cy won 3", { timeout: 5000 });
  await expect(getButton(memberPage, "Start game")).toHaveCount(0);
});

test("a viewer on another API instance sees the game within 5 seconds", async ({
  page,
  server,
  openDevice,
}) => {
  const secondServer = await startTestServer({
    databaseUrl: server.databaseUrl,
    webDirectory: DEV_WEB_DIRECTORY,
  });
  try {
    await setUpGroup(page);
    const memberPage = await openDevice({ baseURL: secondServer.url });
    await joinGroup(memberPage, page);
    await recordGame(page);
    await expect(getGameRows(memberPage)).toContainText("Cy won 3", { timeout: 5000 });
  } finally {
    await secondServer.stop();
  }
});

test("a member who can edit records a game that the owner sees", async ({ page, memberPage }) => {
  await setCanEdit(page, true);
  await recordGame(memberPage);
  await expect(getGameRows(page)).toContainText("Cy won 3");
});

test("a game saved offline by a demoted editor is kept under Not saved and can be retried", async ({
  page,
  memberPage,
}) => {
  await setCanEdit(page, true);
  await expect(getButton(memberPage, "Start game")).toBeVisible();
  await memberPage.context().setOffline(true);
  await recordGame(memberPage);
  await setCanEdit(page, false);
  await memberPage.context().setOffline(false);
  await expect(memberPage.getByRole("alert")).toHaveText("You no longer have edit rights");
  await expect(getGameRows(memberPage)).toHaveCount(0);

  await setCanEdit(page, true);
  await pressButton(memberPage, "Review");
  await pressButton(memberPage, "Retry");
  await expect(getGameRows(page)).toContainText("Cy won 3");
});

test("a subscriber is told when the owner deletes the group", async ({ page, memberPage }) => {
  await selectMenuItem(page, "Delete group");
  await pressDialogButton(page, "Delete");
  await expect(getVisibleText(memberPage, "Group removed by owner")).toBeVisible();
  await expect(getVisibleText(memberPage, "No groups yet")).toBeVisible();
});

test("a subscriber is told when the owner deletes the account", async ({ page, memberPage }) => {
  await page.goto("/account");
  await pressButton(page, "Delete account");
  await pressDialogButton(page, "Delete account");
  await expect(getButton(page, "Sign in")).toBeVisible();
  await expect(getVisibleText(memberPage, "Group removed by owner")).toBeVisible();
});

test("a removed member is told so", async ({ page, memberPage }) => {
  await selectMenuItem(page, "Share");
  await pressButton(page, "Remove Test user 2");
  await pressDialogButton(page, "Remove");
  await expect(getVisibleText(memberPage, "The owner removed you from the group")).toBeVisible();
});

test("a member who leaves disappears from the owner's list", async ({ page, memberPage }) => {
  await selectMenuItem(page, "Share");
  await selectMenuItem(memberPage, "Leave group");
  await pressDialogButton(memberPage, "Leave group");
  await expect(getVisibleText(memberPage, "No groups yet")).toBeVisible();
  await expect(getVisibleText(page, "Nobody has subscribed yet.")).toBeVisible();
});

test("a member's new display name reaches the owner", async ({ page, memberPage }) => {
  await selectMenuItem(page, "Share");
  await memberPage.goto("/account");
  await getField(memberPage, "Display name").fill("Benedikt");
  await pressButton(memberPage, "Save");
  await expect(getVisibleText(page, "Benedikt")).toBeVisible();
});

test("the previous share code is refused after it is renewed", async ({ page, openDevice }) => {
  await setUpGroup(page);
  const previousCode = await readShareCode(page);
  await selectMenuItem(page, "Share");
  await pressButton(page, "Renew code");
  await pressDialogButton(page, "Renew code");
  await expect(page.getByTestId("share-code")).not.toHaveText(previousCode);

  const outsiderPage = await openDevice();
  await signInAs(outsiderPage, 3);
  await submitShareCode(outsiderPage, previousCode);
  await expect(outsiderPage.getByRole("alert")).toContainText("No group has this code");
});

test("the owner's own code is recognised in lower case with a dash", async ({ page }) => {
  await setUpGroup(page);
  const shareCode = (await readShareCode(page)).toLowerCase();
  await pressButton(page, "Back");
  await submitShareCode(page, `${shareCode.slice(0, 4)}-${shareCode.slice(4)}`);
  await expect(getVisibleText(page, "This is your own group")).toBeVisible();
});
