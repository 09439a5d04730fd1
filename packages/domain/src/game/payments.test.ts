import fc from "fast-check";
import { expect, test } from "vitest";

import { buildGame, buildId } from "../test/game-builders";
import { computeGameResult, GUESTS_ID } from "./game-result";
import { computePayments } from "./payments";

const BET = 10_000;

function buildResult(balances: number[]) {
  return computeGameResult(
    buildGame(
      BET,
      balances.map((balance) => BET + balance),
    ),
  );
}

function createBalancesArbitrary(maxLength: number) {
  return fc
    .array(fc.integer({ min: -12, max: 12 }), {
      minLength: 1,
      maxLength: maxLength - 1,
      size: "max",
    })
    .map((balances) => [...balances, 0 - balances.reduce((sum, balance) => sum + balance)]);
}

/** Tries every way to move the first open balance to a party of the opposite sign. */
function countPaymentsByBruteForce([first, ...rest]: number[]): number {
  if (first === undefined) return 0;
  if (first === 0) return countPaymentsByBruteForce(rest);
  return Math.min(
    ...rest.map((balance, index) =>
      balance * first < 0
        ? 1 + countPaymentsByBruteForce(rest.with(index, balance + first))
        : Infinity,
    ),
  );
}

test("40, 30, −30, −20, −20 take 3 payments", () => {
  expect(computePayments(buildResult([40, 30, -30, -20, -20]))).toHaveLength(3);
});

test("the guests count as one party", () => {
  const result = computeGameResult(buildGame(500, [1500, 500], { guestCount: 2 }));
  expect(computePayments(result)).toEqual([
    { payerId: GUESTS_ID, payeeId: buildId(0), amount: 1000 },
  ]);
});

test("a flagged game has no payments", () => {
  expect(computePayments(buildResult([10, -5]))).toBeNull();
});

test("the payments clear every balance", () => {
  fc.assert(
    fc.property(createBalancesArbitrary(21), (balances) => {
      const payments = computePayments(buildResult(balances));
      const sumAmounts = (role, id) =>
        payments.reduce((sum, payment) => sum + (payment[role] === id ? payment.amount : 0), 0);
      expect(
        balances.map(
          (_, index) =>
            sumAmounts("payeeId", buildId(index)) - sumAmounts("payerId", buildId(index)),
        ),
      ).toEqual(balances);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test("the number of payments equals the brute-force minimum", () => {
  fc.assert(
    fc.property(createBalancesArbitrary(11), (balances) => {
      expect(computePayments(buildResult(balances))).toHaveLength(
        countPaymentsByBruteForce(balances),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("the payments do not depend on the order of the entries", () => {
  fc.assert(
    fc.property(createBalancesArbitrary(12), (balances) => {
      const result = buildResult(balances);
      expect(computePayments({ ...result, entries: result.entries.toReversed() })).toEqual(
        computePayments(result),
      );
    }),
    { seed: 1 },
  );
});
