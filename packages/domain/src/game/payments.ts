import { compareIds } from "../id";
import { type Cents, toCents } from "../money/cents";
import { type GameResult, GUESTS_ID } from "./game-result";
import { partitionIntoZeroSumSubsets, type Party } from "./zero-sum-partition";

export interface Payment {
  /** A player id or GUESTS_ID. */
  payerId: string;
  /** A player id or GUESTS_ID. */
  payeeId: string;
  amount: Cents;
}

/** Settles a zero-sum subset, sorted by ascending balance, in one payment fewer than its size. */
function settleSubset(subset: readonly Party[]): Payment[] {
  const creditors = subset.filter((party) => party.balance > 0).map((party) => ({ ...party }));
  creditors.reverse();
  const payments: Payment[] = [];
  for (const debtor of subset.filter((party) => party.balance < 0)) {
    let debt = -debtor.balance;
    for (const creditor of creditors) {
      const amount = Math.min(debt, creditor.balance);
      if (amount === 0) continue;
      payments.push({ payerId: debtor.id, payeeId: creditor.id, amount: toCents(amount) });
      debt -= amount;
      creditor.balance -= amount;
    }
  }
  return payments;
}

/**
 * Returns the minimum number of payments that settle a game, or null for a flagged game.
 * The list depends on ids and balances only, not on the order of the entries.
 */
export function computePayments(result: GameResult): Payment[] | null {
  if (result.hasError) return null;
  const parties = [
    ...result.entries.map((entry) => ({ id: entry.playerId, balance: entry.balance })),
    { id: GUESTS_ID, balance: result.guestBalance ?? 0 },
  ]
    .filter((party) => party.balance !== 0)
    .sort((left, right) => left.balance - right.balance || compareIds(left.id, right.id));
  return partitionIntoZeroSumSubsets(parties).flatMap(settleSubset);
}
