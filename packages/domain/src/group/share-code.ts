import { z } from "zod";

import { MAX_NORMALIZATION_LENGTH } from "./names";

/** Excludes the look-alikes 0, O, 1, I and L. */
const SHARE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const SHARE_CODE_LENGTH = 8;

/** Accepts a code in any case, with spaces or dashes. */
export const shareCodeSchema = z
  .string()
  .max(MAX_NORMALIZATION_LENGTH, { error: "shareCodeMalformed", abort: true })
  .normalize("NFKC")
  .overwrite((text) => text.replace(/[\s\p{Pd}\p{Cf}]/gu, "").toUpperCase())
  .regex(new RegExp(`^[A-Z0-9]{${SHARE_CODE_LENGTH}}$`), "shareCodeMalformed");

/** `getRandomIndex(length)` must return a cryptographically random integer below `length`. */
export function generateShareCode(getRandomIndex: (length: number) => number): string {
  return Array.from({ length: SHARE_CODE_LENGTH }, () =>
    SHARE_CODE_ALPHABET.charAt(getRandomIndex(SHARE_CODE_ALPHABET.length)),
  ).join("");
}
