import { z } from "zod";

import { LIMITS } from "../limits";

// Control characters, line separators and unpaired surrogates.
const FORBIDDEN_CHARACTER = /[\p{Cc}\p{Zl}\p{Zp}\p{Cs}]/u;
const VISIBLE_CHARACTER = /[^\s\p{Cf}]/u;
/** Normalization is quadratic in a run of combining marks, so longer input is refused before it. */
export const MAX_NORMALIZATION_LENGTH = 500;

function createNameSchema(maxLength: number, tooLongMessage: string) {
  return z
    .string()
    .trim()
    .refine((name) => name.length <= MAX_NORMALIZATION_LENGTH, {
      error: tooLongMessage,
      abort: true,
    })
    .normalize("NFC")
    .refine((name) => VISIBLE_CHARACTER.test(name), "nameRequired")
    .refine((name) => !FORBIDDEN_CHARACTER.test(name), "nameInvalid")
    .refine(
      (name) => name.length <= maxLength * 2 && Array.from(name).length <= maxLength,
      tooLongMessage,
    );
}

export const groupNameSchema = createNameSchema(LIMITS.groupNameLength, "groupNameTooLong");
export const playerNameSchema = createNameSchema(LIMITS.playerNameLength, "playerNameTooLong");
export const displayNameSchema = createNameSchema(LIMITS.displayNameLength, "displayNameTooLong");

/** Two player names collide when their keys are equal. Passing through upper case folds "ß" to "ss". */
export function getNameKey(name: string): string {
  return name.trim().normalize("NFKC").toLowerCase().toUpperCase().toLowerCase().normalize("NFKC");
}
