import { expect, test } from "vitest";

import { buildGroup } from "../test/export-builders";
import { buildGame } from "../test/game-builders";
import { writeScoreboardCsv } from "./scoreboard-csv";

const labels = {
  date: "Date",
  guests: "Guests",
  pot: "Pot",
  rebuys: "Rebuys",
  offBy: "Off by",
  total: "Total",
};

async function writeLines(closedGames, { names, decimalSeparator = ".", regionCode = "US" } = {}) {
  const text = await writeScoreboardCsv(
    { players: buildGroup(names).players, closedGames },
    { labels, locale: { decimalSeparator, regionCode } },
  );
  return text.split("\r\n");
}

test("the file has a byte-order mark, a row per game from the oldest, and totals", async () => {
  const laterGame = buildGame(500, [1000, 0, null], { startedAt: "2027-12-31T21:00:00-08:00" });
  expect(await writeLines([laterGame, buildGame(500, [0, 700, 800])])).toEqual([
    "\uFEFFDate,Ann,Ben,Zoë,Pot",
    "2027-01-08 20:00,-5,2,3,15",
    "2027-12-31 21:00,5,-5,,10",
    "Total,0,-3,3,25",
    "",
  ]);
});

test.each([
  ["US", ".", "Total,-1234.50,1234.50,0,6000"],
  ["DE", ",", "Total;-1234,50;1234,50;0;6000"],
  ["CH", ".", "Total;-1234.50;1234.50;0;6000"],
  [null, null, "Total,-1234.50,1234.50,0,6000"],
])(
  "amounts are numbers for a spreadsheet in region %s",
  async (regionCode, decimalSeparator, expected) => {
    const game = buildGame(200_000, [76_550, 323_450, 200_000]);
    expect(await writeLines([game], { decimalSeparator, regionCode })).toContain(expected);
  },
);

test("rebuys lower the balances and get a column", async () => {
  const game = buildGame(2000, [11_000, 0, null], {
    rebuys: [0, 4000],
    guestCount: 1,
    guestRebuy: 1000,
  });
  const [header, row] = await writeLines([game]);
  expect(header).toBe("\uFEFFDate,Ann,Ben,Zoë,Guests,Pot,Rebuys");
  expect(row).toBe("2027-01-08 20:00,90,-60,,-30,110,50");
});

test("a flagged game shows by how much its gains exceed the pot", async () => {
  const [header, row] = await writeLines([buildGame(500, [1000, 700, 800])]);
  expect(header).toBe("\uFEFFDate,Ann,Ben,Zoë,Pot,Off by");
  expect(row).toBe("2027-01-08 20:00,5,2,3,15,10");
});

test.each([
  ["=1+1", `"'=1+1"`],
  ["+Ann", `"'+Ann"`],
  ["-5", `"'-5"`],
  ["@SUM(A1)", `"'@SUM(A1)"`],
  ["Al;=1+1", "Al;'=1+1"],
  ["007", `"'007"`],
  ["1/2", `"'1/2"`],
  ['Al "Ace", Jr', '"Al ""Ace"", Jr"'],
])("a player named %s stays text", async (name, expected) => {
  const [header] = await writeLines([], { names: [name, "Ben"] });
  expect(header).toBe(`\uFEFFDate,${expected},Ben`);
});
