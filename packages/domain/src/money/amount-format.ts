import type { Outcome } from "../outcome";
import type { Cents } from "./cents";
import { type AmountError, parseAmount } from "./parse-amount";

export interface AmountFormat {
  /** For display: grouped, with a true minus sign, and with decimals only when there are cents. */
  formatAmount: (amount: Cents) => string;
  /** For a text field: ungrouped, so that editing one digit cannot make it ambiguous. */
  formatAmountInput: (amount: Cents) => string;
  parseAmountInput: (text: string) => Outcome<Cents, AmountError>;
}

function createFormatter(locale: string, useGrouping: boolean): (amount: Cents) => string {
  const wholeFormat = new Intl.NumberFormat(locale, { useGrouping });
  const fractionFormat = new Intl.NumberFormat(locale, { useGrouping, minimumFractionDigits: 2 });
  return (amount) => {
    const numberFormat = amount % 100 === 0 ? wholeFormat : fractionFormat;
    return (amount < 0 ? "−" : "") + numberFormat.format(Math.abs(amount) / 100);
  };
}

export function createAmountFormat(locale: string, groupingSeparator: string): AmountFormat {
  return {
    formatAmount: createFormatter(locale, true),
    formatAmountInput: createFormatter(locale, false),
    parseAmountInput: (text) => parseAmount(text, groupingSeparator),
  };
}
