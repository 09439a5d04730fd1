import { describe, expect, test, vi } from "vitest";

import { LIMITS } from "../limits";
import { buildGroup, readFileText } from "../test/export-builders";
import { buildGame, buildId } from "../test/game-builders";
import { readExportFile } from "./read-export-file";
import { writeExportFile } from "./write-export-file";

const SECOND_GAME = { index: 1, startedAt: "2027-01-15T20:00:00+01:00" };
const games = [
  buildGame(500, [410, 1020, 70]),
  buildGame(500, [0, 1000, null], { id: buildId(998), startedAt: SECOND_GAME.startedAt }),
];
const validText = await writeExportFile(buildGroup(), games);
const { id, name, players } = buildGroup();
const validOutcome = { ok: true, value: { group: { id, name, players }, games } };

function readEditedFile(editFile) {
  const file = JSON.parse(validText);
  editFile(file);
  return readFileText(JSON.stringify(file));
}

function mapObjects(mapEntries) {
  return JSON.stringify(JSON.parse(validText), (_key, value) =>
    value?.constructor === Object ? Object.fromEntries(mapEntries(Object.entries(value))) : value,
  );
}

describe("a file that is not a readable export", () => {
  test.each([
    ["no content", "", "fileEmpty"],
    ["only a byte-order mark and white space", "\uFEFF \r\n", "fileEmpty"],
    ["CSV", "Date,Ann\r\n2027-01-08,5", "otherFormat"],
    ["a JSON array", "[]", "otherFormat"],
    ["another app's JSON", '{"format":"budget","schemaVersion":2}', "otherFormat"],
    ["Latin-1 text", Buffer.from(validText, "latin1").toString(), "notUtf8"],
    ["UTF-16 text", Buffer.from(`\uFEFF${validText}`, "utf16le").toString(), "notUtf8"],
    [
      "a million nested arrays",
      `{"a":${"[".repeat(1e6)}${"]".repeat(1e6)}}`,
      "structureTooComplex",
    ],
    ["a million unclosed objects", '{"a":'.repeat(1e6), "structureTooComplex"],
    ["five million values", `{"a":[${"0,".repeat(5e6)}0]}`, "structureTooComplex"],
  ])("is refused when it has %s", async (_title, text, cause) => {
    expect(await readFileText(text)).toEqual({ ok: false, error: { cause } });
  });

  test("is refused wherever it is truncated", async () => {
    for (let length = 1; length < validText.length; length += 1) {
      const { error } = await readFileText(validText.slice(0, length));
      expect(error).toEqual({ cause: "malformedJson" });
    }
  });

  test("is refused without being read when it is over the size limit", async () => {
    const readText = vi.fn();
    const { error } = await readExportFile({ sizeBytes: LIMITS.importFileBytes + 1, readText });
    expect(error).toEqual({ cause: "fileTooLarge" });
    expect(readText).not.toHaveBeenCalled();
  });
});

describe("invalid content", () => {
  test.each([
    ["a newer version", { schemaVersion: 2, games: {} }, { cause: "newerVersion" }],
    ["no version", { schemaVersion: undefined }, { cause: "fieldInvalid", field: "schemaVersion" }],
    ["no group name", { group: { id } }, { cause: "fieldInvalid", field: "group.name" }],
    ["no games key", { games: undefined }, { cause: "fieldInvalid", field: "games" }],
    ["a null game", { games: [null] }, { cause: "fieldInvalid", game: { index: 0 } }],
    ["no players", { players: [] }, { cause: "playerCountOutOfRange" }],
    ["21 players", { players: Array(21).fill({}) }, { cause: "playerCountOutOfRange" }],
    ["10,001 games", { games: Array(10_001).fill({}) }, { cause: "tooManyGames" }],
    ["a long group name", { group: { id, name: "x".repeat(41) } }, { cause: "groupNameTooLong" }],
  ])("a file with %s is refused", async (_title, fields, expected) => {
    const { error } = await readEditedFile((file) => Object.assign(file, fields));
    expect(error).toMatchObject(expected);
  });

  test.each([
    [{ id: buildId(0) }, { cause: "playerRepeated", playerName: "Ben" }],
    [{ name: " ANN" }, { cause: "nameTaken", playerName: "ANN" }],
    [{ name: "x".repeat(31) }, { cause: "playerNameTooLong", playerIndex: 1 }],
    [{ name: "Ben\0" }, { cause: "fieldInvalid", field: "name", playerIndex: 1 }],
    [{ color: "red" }, { cause: "colorInvalid", playerName: "Ben" }],
    [{ order: null }, { cause: "fieldInvalid", field: "order", playerName: "Ben" }],
  ])("a player with %j is refused", async (fields, expected) => {
    const { error } = await readEditedFile((file) => Object.assign(file.players[1], fields));
    expect(error).toMatchObject(expected);
  });

  test.each([
    [{ id: buildId(999) }, { cause: "gameRepeated", game: SECOND_GAME }],
    [{ betPerPlayer: 5.001 }, { cause: "amountTooPrecise", field: "betPerPlayer" }],
    [{ guestRebuy: -1 }, { cause: "amountNegative", field: "guestRebuy" }],
    [{ guestCount: 11 }, { cause: "fieldInvalid", field: "guestCount" }],
    [{ state: "deleted" }, { cause: "fieldInvalid", field: "state" }],
    [{ startedAt: "2027-02-30T20:00:00Z" }, { cause: "fieldInvalid", field: "startedAt" }],
    [{ startedAt: "1969-01-01T20:00:00Z" }, { cause: "dateOutOfRange" }],
  ])("a game with %j is refused", async (fields, expected) => {
    const { error } = await readEditedFile((file) => Object.assign(file.games[1], fields));
    expect(error).toMatchObject({ game: { index: 1 }, ...expected });
  });

  test.each([
    [{ playerId: buildId(77) }, { cause: "playerUnknown" }],
    [{ playerId: buildId(0) }, { cause: "playerRepeated", playerName: "Ann" }],
    [{ gain: -5 }, { cause: "amountNegative", field: "gain", playerName: "Ben" }],
    [{ gain: 7.505 }, { cause: "amountTooPrecise", field: "gain", playerName: "Ben" }],
    [{ gain: 1e-9 }, { cause: "amountTooPrecise" }],
    [{ gain: 10_000_000 }, { cause: "amountTooLarge" }],
    [{ gain: 1e300 }, { cause: "amountTooLarge" }],
    [{ gain: "7,50" }, { cause: "fieldInvalid", field: "gain" }],
    [{ rebuy: -5 }, { cause: "amountNegative", field: "rebuy" }],
  ])("an entry with %j is refused", async (fields, expected) => {
    const { error } = await readEditedFile((file) =>
      Object.assign(file.games[1].entries[1], fields),
    );
    expect(error).toMatchObject({ game: SECOND_GAME, ...expected });
  });

  test("a game that lacks a player's entry is refused", async () => {
    const { error } = await readEditedFile((file) => file.games[1].entries.pop());
    expect(error).toEqual({ cause: "entryMissing", game: SECOND_GAME, playerName: "Zoë" });
  });

  test("a game with every player absent is refused", async () => {
    const { error } = await readFileText(validText.replaceAll('"absent":false', '"absent":true'));
    expect(error).toMatchObject({ cause: "noPlayerPresent", game: { index: 0 } });
  });

  test("a second open game is refused", async () => {
    const { error } = await readFileText(validText.replaceAll('"closed"', '"open"'));
    expect(error).toMatchObject({ cause: "severalOpenGames", game: SECOND_GAME });
  });
});

describe("an edited file", () => {
  const IGNORED_KEY = /^(remainder|hasError|balance|rank|g\w+Id|created\w+|updatedAt|version)$/;

  test.each([
    ["a byte-order mark", `\uFEFF${validText}`],
    ["tabs and CRLF", JSON.stringify(JSON.parse(validText), null, "\t").replaceAll("\n", "\r\n")],
    ["a space in its times", validText.replaceAll("T20:", " 20:")],
    ["offsets without a colon", validText.replaceAll("+01:00", "+0100")],
    ["decomposed accents", validText.normalize("NFD")],
    ["another spelling of a number", validText.replace('"gain":4.1', '"gain":0.4100e1')],
    ["reversed keys", mapObjects((entries) => entries.reverse())],
    ["extra keys", mapObjects((entries) => [...entries, ["shareCode", "X"], ["ownerId", [1]]])],
    [
      "brackets in a string",
      mapObjects((entries) => [...entries, ["note", `"${"[".repeat(99)}\\`]]),
    ],
    [
      "no derived fields",
      mapObjects((entries) => entries.filter(([key]) => !IGNORED_KEY.test(key))),
    ],
    ["wrong derived fields", validText.replaceAll(/"(balance|remainder)":[^,]+/g, '"$1":99')],
  ])("reads like the original with %s", async (_title, text) => {
    expect(text).not.toBe(validText);
    expect(await readFileText(text)).toEqual(validOutcome);
  });

  test("has its players sorted by order", async () => {
    expect(await readEditedFile((file) => file.players.reverse())).toEqual(validOutcome);
  });

  test("has an absent player's amounts ignored", async () => {
    const outcome = await readEditedFile((file) =>
      Object.assign(file.games[1].entries[2], { gain: 5, rebuy: 5 }),
    );
    expect(outcome).toEqual(validOutcome);
  });

  test("may have ids that are not UUIDs", async () => {
    const text = validText.replaceAll(buildId(0), "ann").replaceAll(`"${buildId(1)}"`, "2");
    const { value } = await readFileText(text.replaceAll(buildId(999), "night-1"));
    const gains = value.group.players.map(
      (player) => value.games[0].entries.find(({ playerId }) => playerId === player.id).gain,
    );
    expect(gains).toEqual([410, 1020, 70]);
  });
});

test("progress is reported before the file is read", async () => {
  const reportProgress = vi.fn();
  const readText = vi.fn(async () => validText);
  await readExportFile({ sizeBytes: validText.length, readText }, reportProgress);
  expect(reportProgress).toHaveBeenCalledBefore(readText);
});
