import { LIMITS } from "../limits";
import { failWith, type Outcome, succeedWith } from "../outcome";
import { type Cents, toCents, ZERO_CENTS } from "./cents";

export type AmountError =
  | "amountUnreadable"
  | "amountNegative"
  | "amountTooPrecise"
  | "amountAmbiguous"
  | "amountTooLarge";

/** Code points of "0" in Arabic, Persian, Devanagari, Bengali, Thai, Myanmar and full-width digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040, 0xff10];
const ASCII_PUNCTUATION: Record<string, string> = {
  "٫": ".",
  "．": ".",
  "，": ",",
  "＋": "+",
  "٬": " ",
  "'": " ",
  "’": " ",
  "−": "-",
};
const FORMAT_CHARACTERS = /\p{Cf}/gu;
// The cent sign is excluded because it changes the value by a factor of 100.
const OUTER_CURRENCY_SIGN = /^(?![¢￠])\p{Sc}|(?![¢￠])\p{Sc}$/gu;

const UNGROUPED_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
// Inner groups of two digits are the Indian format. The decimal mark must differ from the group mark.
const GROUPED_NUMBER =
  /^([1-9]\d{0,2}([., ])(?:(?:\d{3}\2)*|(?:\d{2}\2)*)\d{3})(?:(?!\2)[.,](\d*))?$/;
const SINGLE_SEPARATOR_THOUSANDS = /^[1-9]\d{0,2}([.,])\d{3}$/;

function convertToAscii(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  if (zero !== undefined) return String(codePoint - zero);
  return /\s/.test(character) ? " " : (ASCII_PUNCTUATION[character] ?? character);
}

function combineDigits(integerPart = "", fractionPart = ""): Outcome<number, AmountError> {
  if (fractionPart.length > 2) return failWith("amountTooPrecise");
  return succeedWith(Number(integerPart.replace(/\D/g, "") + fractionPart.padEnd(2, "0")));
}

function parseTerm(text: string, groupingSeparator: string): Outcome<number, AmountError> {
  const term = text.trim().replace(OUTER_CURRENCY_SIGN, "").trim();
  if (term === "") return failWith("amountUnreadable");
  if (term.startsWith("-")) return failWith("amountNegative");

  const singleSeparator = SINGLE_SEPARATOR_THOUSANDS.exec(term)?.[1];
  if (singleSeparator && singleSeparator !== groupingSeparator) return failWith("amountAmbiguous");

  const grouped = GROUPED_NUMBER.exec(term);
  if (grouped) return combineDigits(grouped[1], grouped[3]);
  const ungrouped = UNGROUPED_NUMBER.exec(term);
  if (ungrouped) return combineDigits(ungrouped[1], ungrouped[2]);
  return failWith("amountUnreadable");
}

/**
 * Parses a typed or pasted amount, or a sum of amounts. Blank text is 0.
 * `groupingSeparator` is the device's thousands separator; it only decides inputs like "1,234".
 */
export function parseAmount(text: string, groupingSeparator: string): Outcome<Cents, AmountError> {
  const asciiText = Array.from(text.replace(FORMAT_CHARACTERS, ""), convertToAscii).join("");
  if (asciiText.trim() === "") return succeedWith(ZERO_CENTS);

  let total = 0;
  for (const termText of asciiText.split("+")) {
    const term = parseTerm(termText, groupingSeparator);
    if (!term.ok) return term;
    total += term.value;
  }
  return total > LIMITS.maxAmountCents ? failWith("amountTooLarge") : succeedWith(toCents(total));
}
