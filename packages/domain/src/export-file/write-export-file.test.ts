import fc from "fast-check";
import { expect, test, vi } from "vitest";

import { sortNewestFirst } from "../game/game-history";
import { normalizeClosedGame } from "../game/normalize-game";
import { getNameKey, playerNameSchema } from "../group/names";
import { LIMITS } from "../limits";
import { buildGroup, readFileText } from "../test/export-builders";
import { buildGame, buildId, gameArbitrary } from "../test/game-builders";
import { writeExportFile } from "./write-export-file";

const OPEN_GAME = { id: buildId(900), state: "open", startedAt: "2027-12-31T21:00:00-08:00" };

async function exportAsJson(games, group = buildGroup()) {
  return JSON.parse(await writeExportFile(group, games));
}

test("the file has the keys of schema version 1, with decimal amounts", async () => {
  const group = buildGroup(["Ann", "Ben"]);
  const { id: groupId, createdAt, updatedAt } = group;
  const gameId = buildId(999);
  expect(await exportAsJson([buildGame(500, [410, null], { guestCount: 1 })], group)).toStrictEqual(
    {
      format: "winnings-group",
      schemaVersion: 1,
      group: { id: groupId, name: "Würfel 1/2", createdAt, updatedAt, version: 4 },
      players: [
        { id: buildId(0), groupId, name: "Ann", color: "#1E7FE0", order: 0 },
        { id: buildId(1), groupId, name: "Ben", color: "#1E7FE0", order: 1 },
      ],
      games: [
        {
          id: gameId,
          groupId,
          state: "closed",
          startedAt: "2027-01-08T20:00:00+01:00",
          durationMin: 180,
          guestCount: 1,
          gamesPlayed: 1,
          betPerPlayer: 5,
          remainder: 5.9,
          hasError: false,
          createdBy: "owner",
          updatedAt,
          entries: [
            { gameId, playerId: buildId(0), absent: false, gain: 4.1, balance: -0.9, rank: 1 },
            { gameId, playerId: buildId(1), absent: true, gain: 0, balance: 0, rank: null },
          ],
        },
      ],
    },
  );
});

test("rebuys are written only where they are above 0", async () => {
  const game = buildGame(500, [0, 0, 0], { rebuys: [0, 250], guestCount: 1, guestRebuy: 1000 });
  const { games } = await exportAsJson([game]);
  expect(games[0].guestRebuy).toBe(10);
  expect(games[0].entries.map(({ rebuy }) => rebuy)).toEqual([undefined, 2.5, undefined]);
});

test("the file is not indented", async () => {
  const text = await writeExportFile(buildGroup(), [OPEN_GAME]);
  expect(text).toBe(JSON.stringify(JSON.parse(text)));
});

test("the file holds neither the share code nor the members", async () => {
  const sharing = { shareCode: "ABCD2345", members: [{ userId: "account-1" }] };
  expect(await writeExportFile({ ...buildGroup(), sharing }, [])).not.toMatch(/ABCD2345|account-1/);
});

test("a name with the replacement character can be imported again", async () => {
  const { value } = await readFileText(await writeExportFile(buildGroup(["Zo\uFFFD", "Ben"]), []));
  expect(value.group.players[0].name).toBe("Zo\uFFFD");
});

test("progress rises while the games are written", async () => {
  const reportProgress = vi.fn();
  await writeExportFile(buildGroup(), Array(400).fill(OPEN_GAME), reportProgress);
  expect(reportProgress.mock.calls.flat()).toEqual([0, 0, 0.25, 0.5, 0.75]);
});

test("the largest allowed group exports to a file that can be imported", async () => {
  const amounts = Array(LIMITS.maxPlayerCount).fill(LIMITS.maxAmountCents - 1);
  const game = buildGame(
    LIMITS.maxAmountCents,
    amounts.map((_, index) => 100_000_001 + index * 10),
    {
      rebuys: amounts,
      startedAt: "2027-12-31T21:00:00.000000000+00:00",
      durationMin: LIMITS.maxDurationMin,
      gamesPlayed: LIMITS.maxGamesPlayed,
      guestCount: LIMITS.maxGuestCount,
      guestRebuy: LIMITS.maxAmountCents,
    },
  );
  const games = Array.from({ length: LIMITS.gamesPerGroup }, (_, index) => ({
    ...game,
    id: buildId(1000 + index),
  }));
  const names = amounts.map((_, index) =>
    String.fromCodePoint(0x1f600 + index).repeat(LIMITS.playerNameLength),
  );

  const text = await writeExportFile(buildGroup(names), games);

  expect(Buffer.byteLength(text)).toBeLessThan(LIMITS.importFileBytes);
  expect((await readFileText(text)).value.games.length).toBe(LIMITS.gamesPerGroup);
}, 30_000);

const nameArbitrary = fc
  .string({ unit: "grapheme", minLength: 1 })
  .map((text) => playerNameSchema.safeParse(text).data)
  .filter(Boolean);

/** Further games rotate the first game's amounts among the players. */
function rotateAmounts(game, offset) {
  const entries = game.entries.map((entry, index) => ({
    ...entry,
    playerId: buildId((index + offset) % game.entries.length),
  }));
  return normalizeClosedGame({ ...game, id: buildId(1000 + offset), entries });
}

const contentArbitrary = gameArbitrary.chain((game) => {
  const playerCount = game.entries.length;
  const dateArbitrary = fc.date({
    min: new Date(0),
    max: new Date("2199-01-01"),
    noInvalidDate: true,
  });
  return fc
    .record({
      name: nameArbitrary,
      playerNames: fc.uniqueArray(nameArbitrary, {
        minLength: playerCount,
        maxLength: playerCount,
        selector: getNameKey,
      }),
      dates: fc.array(dateArbitrary, { maxLength: 5 }),
      openGames: fc.constantFrom([], [OPEN_GAME]),
    })
    .map(({ name, playerNames, dates, openGames }) => ({
      group: { id: buildId(500), name, players: buildGroup(playerNames).players.reverse() },
      games: dates
        .map((date, index) => ({ ...rotateAmounts(game, index), startedAt: date.toISOString() }))
        .concat(openGames),
    }));
});

test("export, then import, gives the same group", async () => {
  await fc.assert(
    fc.asyncProperty(contentArbitrary, async ({ group, games }) => {
      const text = await writeExportFile({ ...buildGroup(), ...group }, games);
      const expected = { group, games: sortNewestFirst(games).reverse() };
      expect(await readFileText(text)).toEqual({ ok: true, value: expected });
    }),
    { seed: 11, numRuns: 200 },
  );
});
