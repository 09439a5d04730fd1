import { type AmountFormat, type Series, toCents } from "@potright/domain";

const CHARACTER_WIDTH_EM = 0.7;
const SEPARATOR_WIDTH_EM = 0.35;
const SEPARATORS = /[\s.,'’]/g;

/** Estimates a width without a layout pass. For amounts in tabular figures it is an upper bound. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const separatorCount = text.match(SEPARATORS)?.length ?? 0;
  const widthEm =
    (text.length - separatorCount) * CHARACTER_WIDTH_EM + separatorCount * SEPARATOR_WIDTH_EM;
  return Math.ceil(widthEm * fontSize);
}

/** An upper bound for the width of each of `amounts`, which formats only two values. */
export function estimateAmountsWidth(
  { formatAmount }: AmountFormat,
  amounts: Series,
  fontSize: number,
): number {
  let min = 0;
  let max = 0;
  let hasDecimals = false;
  amounts.forEach((amount) => {
    if (amount === null) return;
    if (amount < min) min = amount;
    if (amount > max) max = amount;
    hasDecimals ||= !isWholeAmount(amount);
  });
  // An amount with decimals can be longer than a whole extreme: 99.50 against 100.
  const texts = [min, max].map(
    (extreme) =>
      formatAmount(toCents(extreme)) + (hasDecimals && isWholeAmount(extreme) ? ".00" : ""),
  );
  return Math.max(...texts.map((text) => estimateTextWidth(text, fontSize)));
}

function isWholeAmount(cents: number): boolean {
  return cents % 100 === 0;
}
