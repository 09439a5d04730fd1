import { readFile, truncate, writeFile } from "node:fs/promises";

import type { Page } from "@playwright/test";
import { LIMITS, PLAYER_COLORS } from "@potright/domain";
import pg from "pg";

import {
  createGroup,
  expectTotals,
  getButton,
  getGameRows,
  getVisibleText,
  joinGroup,
  pressButton,
  pressDialogButton,
  readShareCode,
  recordGame,
  selectMenuItem,
  setUpGroup,
  signInAs,
} from "./helpers/actions";
import { expect, test } from "./helpers/fixtures";

interface TextFile {
  name: string;
  text: string;
}

async function exportGroup(page: Page, choice = /^Backup/): Promise<TextFile> {
  await selectMenuItem(page, "Export");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressDialogButton(page, choice),
  ]);
  await pressDialogButton(page, "Done");
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), "utf8"),
  };
}

async function pickFilePath(page: Page, filePath: string, buttonName = "Import"): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles(filePath);
}

async function pickFile(page: Page, { name, text }: TextFile, buttonName?: string): Promise<void> {
  const filePath = test.info().outputPath(name);
  await writeFile(filePath, text);
  await pickFilePath(page, filePath, buttonName);
}

async function importAsNewGroup(page: Page, file: TextFile): Promise<void> {
  await pickFile(page, file);
  await pressButton(page, "Import as new group");
  await expect(getButton(page, "Group menu")).toBeVisible();
}

/** Creates "Tuesday" with one game and returns its export. */
async function setUpBackup(page: Page): Promise<TextFile> {
  await setUpGroup(page);
  await recordGame(page);
  return exportGroup(page);
}

/** Returns the file's content without the ids and timestamps that an import assigns anew. */
function parseContent({ text }: TextFile) {
  return JSON.parse(text, (key, value) =>
    /^(id|\w+Id|createdAt|updatedAt|version)$/.test(key) ? undefined : value,
  );
}

test("an exported, deleted and imported group has identical games, balances and colours", async ({
  page,
}) => {
  await setUpGroup(page);
  await selectMenuItem(page, "Edit group");
  await page.getByRole("textbox", { name: "Group name" }).fill("Würfel 1/2");
  await pressButton(page, "Player 1 colour");
  await page.getByRole("radio", { name: "Olive" }).click();
  await pressButton(page, "Save");
  await recordGame(page);
  await recordGame(page, "5", { Ann: "4.10", Ben: "10.20", Cy: "0.70" });
  await pressButton(page, "Start game");
  const backup = await exportGroup(page);
  expect(backup.name).toMatch(/^Würfel-1-2_\d{4}-\d\d-\d\d\.json$/);
  await selectMenuItem(page, "Delete group");
  await pressDialogButton(page, "Delete");
  await expect(getVisibleText(page, "No groups yet")).toBeVisible();

  await importAsNewGroup(page, backup);

  await expect(getVisibleText(page, "Würfel 1/2")).toBeVisible();
  await expect(getGameRows(page)).toHaveCount(2);
  await expect(getButton(page, /^Game in progress/)).toBeVisible();
  const importedContent = parseContent(await exportGroup(page));
  expect(importedContent).toEqual(parseContent(backup));
  expect(importedContent.players[0].color).toBe(
    PLAYER_COLORS.find(({ name }) => name === "olive").hex,
  );
  await expectTotals(page, { Ann: "−5.90", Ben: "7.20", Cy: "−1.30" });
});

test("an export in airplane mode includes the unsent game", async ({ page, context }) => {
  await setUpGroup(page);
  await context.setOffline(true);
  await recordGame(page);
  const { games } = parseContent(await exportGroup(page));
  expect(games).toMatchObject([{ entries: [{ balance: -5 }, { balance: 2 }, { balance: 3 }] }]);
});

test("a group that the server has never heard of can be exported and imported", async ({
  page,
  server,
}) => {
  await setUpGroup(page);
  const gameSaved = page.waitForResponse((response) =>
    /"closed"/.test(response.request().postData() ?? ""),
  );
  await recordGame(page);
  await gameSaved;
  await page.reload({ waitUntil: "networkidle" });
  const database = new pg.Client(server.databaseUrl);
  await database.connect();
  await database.query("TRUNCATE groups CASCADE");
  await database.end();
  await page.reload();
  await expect(getVisibleText(page, "Only on this device")).toBeVisible();

  const backup = await exportGroup(page);
  await pressButton(page, "Back");
  await importAsNewGroup(page, backup);

  await expect(getGameRows(page)).toContainText("Cy won 3");
  await expect(getVisibleText(page, "Only on this device")).toHaveCount(0);
});

test("a viewer exports the scoreboard in their device's number format", async ({
  page,
  openDevice,
}) => {
  await setUpGroup(page, ["Zoë", "=1+1"]);
  await recordGame(page, "5", { Zoë: "2.50", "=1+1": "7.50" });
  const viewerPage = await openDevice({ locale: "de-DE" });
  await joinGroup(viewerPage, page);
  await expect(getGameRows(viewerPage)).toHaveCount(1);
  const lines = (await exportGroup(viewerPage, /^Scoreboard/)).text.split("\r\n");
  expect(lines[0]).toBe(`\uFEFFDate;Zoë;"'=1+1";Pot`);
  expect(lines[2]).toBe("Total;-2,50;2,50;10");
});

test("Replace restores the suggested group for its members and keeps the share code", async ({
  page,
  openDevice,
}) => {
  const backup = await setUpBackup(page);
  await recordGame(page, "5", { Ann: "15" });
  const memberPage = await openDevice();
  await joinGroup(memberPage, page);
  await expect(getGameRows(memberPage)).toHaveCount(2);
  const shareCode = await readShareCode(page);
  await pressButton(page, "Back");
  await createGroup(page, "Friday", ["Di", "Ed", "Flo"]);

  await pickFile(page, backup);
  await pressButton(page, "Replace group");
  await pressDialogButton(page, /^Suggested Tuesday/);
  await expect(page.getByRole("dialog")).toContainText("Its 2 games will go");
  await pressDialogButton(page, "Replace");

  await expect(getGameRows(page)).toHaveText([/Cy won 3/]);
  await expect(getGameRows(memberPage)).toHaveText([/Cy won 3/]);
  expect(await readShareCode(page)).toBe(shareCode);
});

test("Replace from the group menu applies to that group", async ({ page }) => {
  const backup = await setUpBackup(page);
  await recordGame(page, "5", { Ann: "15" });
  await selectMenuItem(page, "Import");
  await pickFile(page, backup, "Choose file");
  await pressButton(page, "Replace group");
  await pressDialogButton(page, "Replace");
  await expect(getVisibleText(page, "Group replaced")).toBeVisible();
  await expect(getGameRows(page)).toHaveText([/Cy won 3/]);
  await pressButton(page, "Back");
  await expect(getButton(page, "New group")).toBeVisible();
});

test("Replace is refused for a group with another player count", async ({ page }) => {
  const backup = await setUpBackup(page);
  await pressButton(page, "Back");
  await createGroup(page, "Friday", ["Di", "Ed"]);
  await pickFile(page, backup);
  await pressButton(page, "Replace group");
  await pressDialogButton(page, /^Friday/);
  await expect(page.getByRole("heading", { name: "Player count differs" })).toBeVisible();
  await expect(getButton(page, "Replace")).toHaveCount(0);
});

test("an import that failed for lack of a connection can be repeated", async ({
  page,
  context,
}) => {
  const backup = await setUpBackup(page);
  await pressButton(page, "Back");
  await context.setOffline(true);
  await pickFile(page, backup);
  await expect(getVisibleText(page, "Importing needs a connection.")).toBeVisible();
  await pressButton(page, "Import as new group");
  await expect(getVisibleText(page, /^This needs a connection/)).toBeVisible();
  await context.setOffline(false);
  await pressButton(page, "Import as new group");
  await expect(getGameRows(page)).toContainText("Cy won 3");
});

test("an invalid file is refused with its cause, and another can be chosen", async ({ page }) => {
  const { name, text } = await setUpBackup(page);
  await pressButton(page, "Back");
  await pickFile(page, { name, text: "" });
  await expect(getVisibleText(page, "The file is empty.")).toBeVisible();

  for (const [invalidText, expectedCause] of [
    [text.slice(0, -20), "The file is cut off or damaged."],
    [text.replace('"schemaVersion":1', '"schemaVersion":2'), /^A newer version/],
    [text.replace('"gain":7', '"gain":-7'), /^Game 1 \(.+\), Ben: “gain” is below 0\.$/],
    [`{"a":${"[".repeat(100_000)}`, /nested too deeply/],
  ]) {
    await pickFile(page, { name, text: invalidText }, "Choose another file");
    await expect(getVisibleText(page, expectedCause)).toBeVisible();
    await expect(getVisibleText(page, "File not valid")).toBeVisible();
  }
});

test("a file over the size limit is refused", async ({ page }) => {
  const filePath = test.info().outputPath("large.json");
  await writeFile(filePath, "");
  await truncate(filePath, LIMITS.importFileBytes + 1);
  await signInAs(page, 1);
  await pickFilePath(page, filePath);
  await expect(getVisibleText(page, "The file is larger than 50 MB.")).toBeVisible();
});
