import { type Cents, toCents, ZERO_CENTS } from "../money/cents";
import type { ClosedGame, GameEntry } from "./game";

/** The inputs of the formulas. `gamesPlayed` is deliberately not among them. */
export type GameAmounts = Pick<
  ClosedGame,
  "betPerPlayer" | "guestCount" | "guestRebuy" | "entries"
>;

export interface GameTotals {
  presentCount: number;
  rebuyTotal: Cents;
  pot: Cents;
  /** The amount left to distribute or, when the game has guests, the guests' gain. */
  remainder: Cents;
  hasError: boolean;
  /** Null when the game has no guests. */
  guestBalance: Cents | null;
}

export interface EntryResult extends GameEntry {
  balance: Cents;
  /** Null for an absent player. Ties share a rank: 1, 1, 3. */
  rank: number | null;
}

export interface GameResult extends GameTotals {
  /** In the order of the game's entries. */
  entries: EntryResult[];
}

/** Stands for all guests together wherever a player id is expected. */
export const GUESTS_ID = "guests";

export function computeBalance(game: GameAmounts, entry: GameEntry): Cents {
  return entry.absent ? ZERO_CENTS : toCents(entry.gain - game.betPerPlayer - entry.rebuy);
}

export function computeGameTotals(game: GameAmounts): GameTotals {
  const hasGuests = game.guestCount > 0;
  let presentCount = 0;
  let gainTotal = 0;
  let rebuyTotal: number = hasGuests ? game.guestRebuy : 0;
  for (const entry of game.entries) {
    if (entry.absent) continue;
    presentCount += 1;
    gainTotal += entry.gain;
    rebuyTotal += entry.rebuy;
  }

  const pot = game.betPerPlayer * (presentCount + game.guestCount) + rebuyTotal;
  const remainder = pot - gainTotal;
  const guestStake = game.betPerPlayer * game.guestCount + game.guestRebuy;
  return {
    presentCount,
    rebuyTotal: toCents(rebuyTotal),
    pot: toCents(pot),
    remainder: toCents(remainder),
    hasError: hasGuests ? remainder < 0 : remainder !== 0,
    guestBalance: hasGuests ? toCents(remainder - guestStake) : null,
  };
}

export function computeGameResult(game: GameAmounts): GameResult {
  const presentBalances = game.entries
    .filter((entry) => !entry.absent)
    .map((entry) => computeBalance(game, entry));
  const entries = game.entries.map((entry) => {
    const balance = computeBalance(game, entry);
    const higherCount = presentBalances.filter((other) => other > balance).length;
    return { ...entry, balance, rank: entry.absent ? null : higherCount + 1 };
  });
  return { ...computeGameTotals(game), entries };
}

/** The players at rank 1, or GUESTS_ID when only the guests have a positive balance. */
export function getWinners(result: GameResult): { partyIds: string[]; balance: Cents } {
  const leaders = result.entries.filter((entry) => entry.rank === 1);
  const balance = leaders[0]?.balance ?? ZERO_CENTS;
  if (balance <= 0 && result.guestBalance !== null && result.guestBalance > 0) {
    return { partyIds: [GUESTS_ID], balance: result.guestBalance };
  }
  return { partyIds: leaders.map((entry) => entry.playerId), balance };
}
