import { GUESTS_ID } from "../game/game-result";
import { type Cents, toCents } from "../money/cents";
import type { BalanceRow, BalanceTable } from "./balance-table";

export interface GameCounts {
  /** The sum of `gamesPlayed`. */
  gameCount: number;
  /** A grouped entry counts once. */
  entryCount: number;
}

export interface GroupStats extends GameCounts {
  /** The sum of the pots. */
  totalBet: Cents;
  /** Per entry. */
  averageGuestCount: number;
}

/** The counts cover attended entries only. Average, best and worst are null without any. */
export interface PartyStats extends GameCounts {
  partyId: string;
  /** Null for the guests, who are not ranked. */
  winCount: number | null;
  total: Cents;
  average: Cents | null;
  best: Cents | null;
  worst: Cents | null;
}

export interface Standing extends PartyStats {
  /** By total. Null for the guests and for a player who attended nothing. */
  rank: number | null;
}

export function computeGroupStats({ rows }: BalanceTable): GroupStats {
  let gameCount = 0;
  let totalBet = 0;
  let guestCount = 0;
  for (const { game, totals } of rows) {
    gameCount += game.gamesPlayed;
    totalBet += totals.pot;
    guestCount += game.guestCount;
  }
  return {
    gameCount,
    entryCount: rows.length,
    totalBet: toCents(totalBet),
    averageGuestCount: rows.length === 0 ? 0 : guestCount / rows.length,
  };
}

/** Rounds half away from zero, so that opposite totals have opposite averages. */
function divideCents(total: number, divisor: number): Cents {
  return toCents(Math.sign(total) * Math.round(Math.abs(total) / divisor));
}

function summarizeColumn(rows: BalanceRow[], partyId: string, columnIndex: number): PartyStats {
  let gameCount = 0;
  let entryCount = 0;
  let winCount = 0;
  let total = 0;
  let best: Cents | null = null;
  let worst: Cents | null = null;
  for (const row of rows) {
    const balance = row.balances[columnIndex] ?? null;
    if (balance === null) continue;
    gameCount += row.game.gamesPlayed;
    entryCount += 1;
    total += balance;
    if (balance === row.winningBalance) winCount += 1;
    if (best === null || balance > best) best = balance;
    if (worst === null || balance < worst) worst = balance;
  }
  return {
    partyId,
    gameCount,
    entryCount,
    winCount: partyId === GUESTS_ID ? null : winCount,
    total: toCents(total),
    average: entryCount === 0 ? null : divideCents(total, entryCount),
    best,
    worst,
  };
}

/** In the order of the table's `partyIds`. */
export function computePartyStats({ partyIds, rows }: BalanceTable): PartyStats[] {
  return partyIds.map((partyId, columnIndex) => summarizeColumn(rows, partyId, columnIndex));
}

/** The sum of all totals. Only flagged games can make it differ from 0. */
export function computeImbalance(partyStats: readonly PartyStats[]): Cents {
  return toCents(partyStats.reduce((sum, { total }) => sum + total, 0));
}

/** Sorts by total, descending. Ties share a rank and keep their order; unranked parties come last. */
export function rankByTotal(partyStats: readonly PartyStats[]): Standing[] {
  const isRanked = (stats: PartyStats) => stats.partyId !== GUESTS_ID && stats.entryCount > 0;
  const sortedStats = partyStats.filter(isRanked).sort((left, right) => right.total - left.total);
  const sortedTotals = sortedStats.map(({ total }) => total);
  return [
    ...sortedStats.map((stats) => ({ ...stats, rank: sortedTotals.indexOf(stats.total) + 1 })),
    ...partyStats.filter((stats) => !isRanked(stats)).map((stats) => ({ ...stats, rank: null })),
  ];
}
