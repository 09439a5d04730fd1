import { expect, test } from "vitest";

import { GUESTS_ID } from "../game/game-result";
import { buildGame, buildId } from "../test/game-builders";
import { buildTable } from "../test/table-builders";
import { buildBalanceTable, getColumnBalances } from "./balance-table";

test("columns follow the group's order, not the order of the entries", () => {
  const players = [2, 0, 1].map((index) => ({ id: buildId(index) }));
  const { rows } = buildBalanceTable(players, [buildGame(500, [0, 700, 800])]);
  expect(rows[0].balances).toEqual([300, -500, 200]);
});

test("an absent player's balance is null, unlike that of a player who broke even", () => {
  expect(buildTable([buildGame(500, [500, null])]).rows[0].balances).toEqual([0, null]);
});

test("there is no guests column until a game has guests", () => {
  expect(buildTable([buildGame(500, [0, 1000])]).partyIds).not.toContain(GUESTS_ID);
});

test("the guests column holds their balance, and null for a game without guests", () => {
  const { partyIds, rows } = buildTable([
    buildGame(1000, [500, 500], { guestCount: 1 }),
    buildGame(1000, [0, 2000]),
  ]);
  expect(getColumnBalances(rows, partyIds.indexOf(GUESTS_ID))).toEqual([null, 1000]);
});
