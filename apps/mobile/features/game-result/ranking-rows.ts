import { type Cents, type ClosedGame, computeGameResult, type Player } from "@potright/domain";
import type { TFunction } from "i18next";

import { getGuestsParty } from "../../lib/parties";

export interface RankingRow {
  party: Player;
  /** Null for the guests, who are not ranked. */
  rank: number | null;
  gain: Cents;
  rebuy: Cents;
  balance: Cents;
}

/** The present players by rank, ties in the group's order, followed by the guests. */
export function getRankingRows(
  t: TFunction,
  players: readonly Player[],
  game: ClosedGame,
): RankingRow[] {
  const { entries, remainder, guestBalance } = computeGameResult(game);
  const rows: RankingRow[] = players
    .flatMap((party) =>
      entries
        .filter((entry) => entry.playerId === party.id && !entry.absent)
        .map((entry) => ({ ...entry, party })),
    )
    .sort((left, right) => right.balance - left.balance);
  if (guestBalance !== null) {
    rows.push({
      party: getGuestsParty(t),
      rank: null,
      gain: remainder,
      rebuy: game.guestRebuy,
      balance: guestBalance,
    });
  }
  return rows;
}
