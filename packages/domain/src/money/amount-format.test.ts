import fc from "fast-check";
import { expect, test } from "vitest";

import { LIMITS } from "../limits";
import { createAmountFormat } from "./amount-format";

test.each([
  ["en-US", -500, "−5"],
  ["en-US", 200, "2"],
  ["en-US", 750, "7.50"],
  ["en-US", -0, "0"],
  ["en-US", -1, "−0.01"],
  ["en-US", 165_984, "1,659.84"],
  ["de-DE", 165_984, "1.659,84"],
])("formats for %s %i cents as %s", (locale, amount, expected) => {
  expect(createAmountFormat(locale, "").formatAmount(amount)).toBe(expected);
});

test.each(["en-US", "de-DE", "fr-FR", "de-CH", "ar-EG", "fa-IR", "mr-IN", "bn-BD", "my-MM"])(
  "parses what it formats for an input in %s",
  (locale) => {
    const { formatAmountInput, parseAmountInput } = createAmountFormat(locale, "");
    fc.assert(
      fc.property(fc.nat(LIMITS.maxAmountCents), (amount) => {
        expect(parseAmountInput(formatAmountInput(amount))).toEqual({ ok: true, value: amount });
      }),
      { seed: 1 },
    );
  },
);
