import type { Page } from "@playwright/test";

import { signIn } from "../api/helpers/api-client";
import { buildGroupImport } from "../api/helpers/builders";
import { importGroup } from "../api/helpers/group-calls";
import {
  getGameRows,
  openGroup,
  pressButton,
  signInAs,
  startAndCloseGame,
} from "./helpers/actions";
import { expect, test } from "./helpers/fixtures";

const MAX_MOUNTED_ROW_COUNT = 80;

function countMutationsInOneSecond(page: Page): Promise<number> {
  return page.evaluate(async () => {
    let mutationCount = 0;
    const observer = new MutationObserver(() => (mutationCount += 1));
    observer.observe(document.body, { childList: true, subtree: true });
    await new Promise((resolve) => setTimeout(resolve, 1000));
    observer.disconnect();
    return mutationCount;
  });
}

async function expectBoundedIdleList(page: Page) {
  await expect.poll(() => countMutationsInOneSecond(page), { timeout: 30_000 }).toBe(0);
  expect(await getGameRows(page).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
}

test.beforeEach(async ({ page, server }) => {
  const { group, games } = buildGroupImport(300);
  // Every third row gets a badge, so that the rows differ in height.
  const mixedGames = games.map((game, index) => ({
    ...game,
    gamesPlayed: index % 3 === 0 ? 2 : 1,
  }));
  mixedGames[0].gamesPlayed = 99;
  await importGroup(await signIn(server.url, "test-user-1"), { group, games: mixedGames });
  await signInAs(page, 1);
  await openGroup(page, group.name);
  await expectBoundedIdleList(page);
});

test("the list stops rendering after a card appears above it", async ({ page }) => {
  await pressButton(page, "Start game");
  await expectBoundedIdleList(page);
});

test("the list does not grow while the entry covers it", async ({ page }) => {
  await startAndCloseGame(page);
  await expectBoundedIdleList(page);
});

test("the list scrolls to the oldest game with a bounded number of rows", async ({ page }) => {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(page.getByText("99 games")).toBeInViewport({ timeout: 2000 });
  }).toPass();
  await expectBoundedIdleList(page);
});
