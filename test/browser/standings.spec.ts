import { signIn } from "../api/helpers/api-client";
import { buildClosedGame, buildGroup, buildGroupImport } from "../api/helpers/builders";
import { importGroup, pullGroup, saveGame } from "../api/helpers/group-calls";
import {
  fillAmounts,
  getButton,
  getVisibleText,
  openGroup,
  openTab,
  pressButton,
  saveEntry,
  signInAs,
  startAndCloseGame,
} from "./helpers/actions";
import { expect, test } from "./helpers/fixtures";

const GROUP = buildGroup(["Ann", "Ben", "Cy", "Dee"]);
/** Ann's balances are −5, 2 and 3. */
const GAMES = [
  buildClosedGame(GROUP, { startedAt: "2025-06-06T20:00:00+02:00", gains: [0, 1000] }),
  buildClosedGame(GROUP, { startedAt: "2026-03-06T20:00:00+01:00", gains: [700, 300] }),
  buildClosedGame(GROUP, { startedAt: "2026-09-04T20:00:00+02:00", gains: [800, 500, 200] }),
];

async function openImportedGroup(page, server, content = { group: GROUP, games: GAMES }) {
  const owner = await signIn(server.url, "test-user-1");
  const groupId = await importGroup(owner, content);
  await signInAs(page, 1);
  await openGroup(page, content.group.name);
  return { owner, groupId };
}

const getRows = (page) => page.getByTestId("scoreboard-row");
const getPlayerStats = (page, name) => page.getByTestId("player-stats").filter({ hasText: name });
const getLegendItem = (page, name) => page.getByRole("checkbox", { name, exact: true });
const selectOption = (page, name) => page.getByRole("radio", { name }).click();

async function selectYear(page, year) {
  await pressButton(page, /^Year: /);
  await selectOption(page, year);
}

/** Drags one finger from the centre of the chart by the given distances. */
async function swipeChart(page, xDistance, yDistance) {
  const { x, y, width, height } = await page.getByTestId("chart").boundingBox();
  const session = await page.context().newCDPSession(page);
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step += 1) {
    const progress = step / stepCount;
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: [
        { x: x + width / 2 + xDistance * progress, y: y + height / 2 + yDistance * progress },
      ],
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("an absent player shows a dash and keeps their attendance", async ({ page, server }) => {
  await openImportedGroup(page, server);
  await openTab(page, "Stats");
  await expect(getPlayerStats(page, "Dee")).toContainText("3 games attended");

  await openTab(page, "Games");
  await startAndCloseGame(page);
  await page.getByRole("switch", { name: "Dee absent" }).check();
  await fillAmounts(page, "5", { Ann: "0", Ben: "7", Cy: "8" });
  await saveEntry(page);

  await openTab(page, "Scoreboard");
  await expect(getRows(page).getByLabel("Dee: absent")).toHaveText("–");
  await openTab(page, "Stats");
  await expect(getPlayerStats(page, "Ann")).toContainText("4 games attended");
  await expect(getPlayerStats(page, "Dee")).toContainText("3 games attended");
});

test.describe("scoreboard", () => {
  test("a row opens its game", async ({ page, server }) => {
    await openImportedGroup(page, server);
    await openTab(page, "Scoreboard");
    await getRows(page).nth(1).click();
    await expect(page.getByRole("heading", { name: "Fri 6 Mar 2026" })).toBeVisible();
  });

  test("a flagged game from another device shows by how much the totals are off", async ({
    page,
    server,
  }) => {
    const { owner, groupId } = await openImportedGroup(page, server);
    await openTab(page, "Scoreboard");
    const { group } = await pullGroup(owner, groupId);
    await saveGame(owner, groupId, buildClosedGame(group, { gains: [1000, 700, 800] }));
    await expect(
      getVisibleText(page, "Flagged games leave the totals 10 above zero"),
    ).toBeVisible();
    await expect(
      getRows(page)
        .first()
        .getByRole("img", { name: /^Warning/ }),
    ).toBeVisible();
  });

  test("names, dates and totals stay in view while it scrolls both ways", async ({
    page,
    server,
  }) => {
    await openImportedGroup(page, server, buildGroupImport(300, 20));
    await openTab(page, "Scoreboard");
    await getRows(page)
      .first()
      .getByLabel(/^Guests: /)
      .hover();
    await page.mouse.wheel(0, 20_000);

    await expect(getRows(page).last().getByText("2015")).toBeInViewport({ ratio: 1 });
    await expect(getVisibleText(page, "Guests")).toBeInViewport({ ratio: 1 });
    await expect(page.getByLabel(/^Total for Guests/)).toBeInViewport({ ratio: 1 });
    await expect(page.getByLabel(/^Total for Maya/)).not.toBeInViewport();
  });

  test("few players fill the width", async ({ page, server }) => {
    await openImportedGroup(page, server);
    await openTab(page, "Scoreboard");
    const { x, width } = await page.getByLabel("Total for Dee: 0").boundingBox();
    const rowEndPadding = 10;
    expect(x + width).toBeCloseTo(page.viewportSize().width - rowEndPadding, 0);
  });

  test("the largest amounts stay on one line", async ({ page, server }) => {
    const game = buildClosedGame(GROUP, {
      betPerPlayer: 999_999_999,
      gains: [0, 0, 0, 0],
      guestCount: 10,
    });
    await openImportedGroup(page, server, { group: GROUP, games: [game, ...GAMES] });
    await openTab(page, "Scoreboard");
    const getHeight = async (label) => (await getRows(page).getByLabel(label).boundingBox()).height;
    expect(await getHeight("Ann: −9,999,999.99")).toBe(await getHeight("Ann: 2"));
    expect(await getHeight("Guests: 39,999,999.96")).toBe(await getHeight("Ann: 2"));
  });
});

test.describe("charts", () => {
  test.use({ hasTouch: true, viewport: { width: 320, height: 568 } });
  test.beforeEach(async ({ page, server }) => {
    await openImportedGroup(page, server);
    await openTab(page, "Charts");
  });

  for (const [chartType, expected] of [
    ["Evolution", "3"],
    ["Cumulated", "0"],
    ["Per year", "5"],
  ]) {
    test(`${chartType} starts with the latest values`, async ({ page }) => {
      await selectOption(page, chartType);
      await expect(getLegendItem(page, `Ann: ${expected}`)).toBeVisible();
    });
  }

  test("a tap reads out the nearest game", async ({ page }) => {
    await page.getByTestId("chart").tap();
    await expect(page.getByTestId("chart-cursor-title")).toHaveText("Fri 6 Mar 2026");
    await expect(getLegendItem(page, "Ann: 2")).toBeVisible();
  });

  test("a horizontal swipe moves the cursor", async ({ page }) => {
    await swipeChart(page, -110, 0);
    await expect(getLegendItem(page, "Ann: −5")).toBeVisible();
  });

  test("a vertical swipe scrolls instead of moving the cursor", async ({ page }) => {
    await swipeChart(page, 0, -150);
    await expect(page.getByRole("radio", { name: "Evolution" })).not.toBeInViewport();
    await expect(getLegendItem(page, "Ann: 3")).toBeVisible();
  });

  test("the keyboard steps through the values", async ({ page }) => {
    await getButton(page, "Previous game").press("Enter");
    await expect(getLegendItem(page, "Ann: 2")).toBeVisible();
  });

  test("the legend hides and shows lines", async ({ page }) => {
    await pressButton(page, "Hide all");
    await getLegendItem(page, "Ann: 3").check();
    await expect(page.getByTestId("chart-line")).toHaveCount(1);
    await pressButton(page, "Show all");
    await getLegendItem(page, "Ann: 3").uncheck();
    await expect(page.getByTestId("chart-line")).toHaveCount(3);
  });

  test("a year with one game has not enough games", async ({ page }) => {
    await selectYear(page, "2025");
    await expect(getVisibleText(page, "Not enough games")).toBeVisible();
  });

  test("the selected year also filters the stats", async ({ page }) => {
    await selectYear(page, "2026");
    await openTab(page, "Stats");
    await expect(page.getByTestId("player-stats").first()).toHaveAccessibleName(
      "Ann, Rank 1, Total 5, 2 games attended, Wins 2, Average 2.50, Best 3, Worst 2",
    );
  });
});

test("a tab that was left is hidden from the keyboard", async ({ page, server }) => {
  await openImportedGroup(page, server);
  await openTab(page, "Scoreboard");
  await expect(getRows(page).first()).toBeVisible();
  await openTab(page, "Stats");
  await expect(getRows(page).first()).toBeHidden();
});
