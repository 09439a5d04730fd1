import type { ClosedGame } from "../game/game";
import { type BalanceTable, buildBalanceTable } from "../standings/balance-table";
import { buildId } from "./game-builders";

/** Builds the table of games made by `buildGame`, with the players in the order of their entries. */
export function buildTable(gamesOldestFirst: readonly ClosedGame[]): BalanceTable {
  const playerCount = gamesOldestFirst[0]?.entries.length ?? 2;
  const players = Array.from({ length: playerCount }, (_, index) => ({ id: buildId(index) }));
  return buildBalanceTable(players, [...gamesOldestFirst].reverse());
}
