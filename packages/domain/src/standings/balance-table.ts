import type { ClosedGame } from "../game/game";
import { computeBalance, computeGameTotals, type GameTotals, GUESTS_ID } from "../game/game-result";
import type { Player } from "../group/group";
import type { Cents } from "../money/cents";

/** One party's amounts, per game or per year. Null where the party did not attend. */
export type Series = readonly (Cents | null)[];

export interface BalanceRow {
  game: ClosedGame;
  totals: GameTotals;
  /** In the order of `partyIds`. Null for an absent player, and for the guests when there were none. */
  balances: (Cents | null)[];
  /** The balance of the players at rank 1. */
  winningBalance: number;
}

/** The source of every figure on the scoreboard, in the charts and in the stats. */
export interface BalanceTable {
  /** The player ids in the group's order, followed by GUESTS_ID when any game had guests. */
  partyIds: string[];
  /** Newest first. */
  rows: BalanceRow[];
}

export function buildBalanceTable(
  players: readonly Pick<Player, "id">[],
  gamesNewestFirst: readonly ClosedGame[],
): BalanceTable {
  const partyIds = players.map((player) => player.id);
  if (gamesNewestFirst.some((game) => game.guestCount > 0)) partyIds.push(GUESTS_ID);
  const columnIndexes = new Map(partyIds.map((partyId, index) => [partyId, index]));
  const emptyBalances = partyIds.map((): Cents | null => null);

  function buildRow(game: ClosedGame): BalanceRow {
    const totals = computeGameTotals(game);
    const balances = emptyBalances.slice();
    let winningBalance = -Infinity;
    for (const entry of game.entries) {
      const columnIndex = columnIndexes.get(entry.playerId);
      if (entry.absent || columnIndex === undefined) continue;
      const balance = computeBalance(game, entry);
      balances[columnIndex] = balance;
      if (balance > winningBalance) winningBalance = balance;
    }
    if (totals.guestBalance !== null) balances[players.length] = totals.guestBalance;
    return { game, totals, balances, winningBalance };
  }

  return { partyIds, rows: gamesNewestFirst.map(buildRow) };
}

export function getColumnBalances(rows: BalanceRow[], columnIndex: number): Series {
  return rows.map((row) => row.balances[columnIndex] ?? null);
}
