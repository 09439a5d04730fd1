import { expect, test } from "vitest";

import { parseAmount } from "./parse-amount";

test.each([
  ["", 0],
  ["7.5", 750],
  ["7,5", 750],
  [" 7,50 ", 750],
  [".5", 50],
  ["5.", 500],
  ["007", 700],
  ["$1,659.84", 165_984],
  ["1.659,84", 165_984],
  ["1 659,84 €", 165_984],
  ["1\u202F659,84\u00A0€", 165_984],
  ["1’659.84", 165_984],
  ["1,234,567", 123_456_700],
  ["1,23,456.78", 12_345_678],
  ["20+15", 3500],
  ["20 + 1,5", 2150],
  ["٧٫٥", 750],
  ["７.５", 750],
  ["\u200E7.5", 750],
  ["9999999.99", 999_999_999],
])("parses %j as %i cents on every device", (text, expected) => {
  for (const groupingSeparator of [",", ".", "\u202F"]) {
    expect(parseAmount(text, groupingSeparator)).toEqual({ ok: true, value: expected });
  }
});

test.each([
  ["1,234", ","],
  ["1.234", "."],
])("parses %j as thousands where the device groups with %j", (text, groupingSeparator) => {
  expect(parseAmount(text, groupingSeparator)).toEqual({ ok: true, value: 123_400 });
});

test.each([
  ["1,234", "."],
  ["1.234", ","],
  ["1,234", "\u202F"],
])("refuses %j as ambiguous where the device groups with %j", (text, groupingSeparator) => {
  expect(parseAmount(text, groupingSeparator)).toEqual({ ok: false, error: "amountAmbiguous" });
});

test.each([
  ["-5", "amountNegative"],
  ["−5", "amountNegative"],
  ["5+-1", "amountNegative"],
  ["1.2345", "amountTooPrecise"],
  ["0,125", "amountTooPrecise"],
  ["1234,567", "amountTooPrecise"],
  ["1e3", "amountUnreadable"],
  ["abc", "amountUnreadable"],
  ["20 15", "amountUnreadable"],
  ["1.2.3", "amountUnreadable"],
  ["20-5", "amountUnreadable"],
  ["20+", "amountUnreadable"],
  ["5²", "amountUnreadable"],
  ["50¢", "amountUnreadable"],
  ["5€50", "amountUnreadable"],
  ["10000000", "amountTooLarge"],
  ["9999999+1", "amountTooLarge"],
  ["9".repeat(400), "amountTooLarge"],
])("refuses %j with %s", (text, error) => {
  expect(parseAmount(text, ",")).toEqual({ ok: false, error });
});
