import { z } from "zod";

import { LIMITS } from "../limits";

/** One amount that a user enters: a bet, a gain or a rebuy. */
export const amountSchema = z.int().min(0).max(LIMITS.maxAmountCents).brand<"Cents">();

/** An integer number of cents. Derived values (balances, sums) may be negative or exceed one amount. */
export type Cents = z.infer<typeof amountSchema>;

export function toCents(value: number): Cents {
  if (!Number.isSafeInteger(value)) throw new RangeError("Cents value must be a safe integer");
  // Adding 0 converts -0 to 0.
  return (value + 0) as Cents;
}

export const ZERO_CENTS = toCents(0);
