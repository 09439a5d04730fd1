import type { z } from "zod";

/** The schema messages that are causes of their own. Any other issue is "fieldInvalid". */
const SCHEMA_CAUSES = [
  "amountNegative",
  "amountTooLarge",
  "amountTooPrecise",
  "colorInvalid",
  "dateOutOfRange",
  "gameRepeated",
  "groupNameTooLong",
  "nameTaken",
  "noPlayerPresent",
  "playerCountOutOfRange",
  "playerNameTooLong",
  "playerRepeated",
  "severalOpenGames",
  "tooManyGames",
] as const;

export interface ProblemLocation {
  /** `index` is the game's index in the file. `startedAt` is missing when it is not valid. */
  game?: { index: number; startedAt?: string };
  playerName?: string;
  /** The index in `players`, for a player whose name is not valid. */
  playerIndex?: number;
}

/** The reason why a file cannot be imported. */
export interface FileProblem extends ProblemLocation {
  cause:
    | (typeof SCHEMA_CAUSES)[number]
    | "fileTooLarge"
    | "fileEmpty"
    | "notUtf8"
    | "malformedJson"
    | "structureTooComplex"
    | "otherFormat"
    | "newerVersion"
    | "playerUnknown"
    | "entryMissing"
    | "fieldInvalid";
  /** The JSON key whose value is wrong. */
  field?: string;
}

/** Describes the first issue of `error`. `parentField` is the key that holds the parsed value. */
export function toFileProblem(
  error: z.ZodError,
  parentField: string,
  location: ProblemLocation = {},
): FileProblem {
  const [issue] = error.issues;
  return {
    cause: SCHEMA_CAUSES.find((cause) => cause === issue?.message) ?? "fieldInvalid",
    field: issue?.path.filter((key) => typeof key === "string").at(-1) ?? parentField,
    ...location,
  };
}
