import { createAmountFormat } from "@potright/domain";
import { expect, test } from "vitest";

import { estimateAmountsWidth, estimateTextWidth } from "./text-width";

const FORMAT = createAmountFormat("en-US", ",");

test("whole amounts need the width of the longest one", () => {
  expect(estimateAmountsWidth(FORMAT, [90_000, null, -10_000], 14)).toBe(
    estimateTextWidth("−100", 14),
  );
});

test("an amount with decimals fits although the extremes are whole", () => {
  expect(estimateAmountsWidth(FORMAT, [10_000, 9950, -100], 14)).toBeGreaterThanOrEqual(
    estimateTextWidth("99.50", 14),
  );
});
