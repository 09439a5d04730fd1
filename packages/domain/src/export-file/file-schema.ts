import { z } from "zod";

import { closedGameSchema, openGameSchema } from "../game/game";
import { startTimeSchema } from "../game/start-time";
import { playerSchema } from "../group/group";
import { groupNameSchema } from "../group/names";
import { LIMITS } from "../limits";
import { toCents, ZERO_CENTS } from "../money/cents";

export const FILE_FORMAT = "winnings-group";
export const SCHEMA_VERSION = 1;

export function toDecimal(cents: number): number {
  return cents / 100;
}

const decimalAmountSchema = z
  .number()
  .min(0, "amountNegative")
  .max(toDecimal(LIMITS.maxAmountCents), "amountTooLarge")
  // Exact: dividing whole cents by 100 gives the same double as parsing the decimal text.
  .refine((amount) => toDecimal(Math.round(amount * 100)) === amount, "amountTooPrecise")
  .transform((amount) => toCents(Math.round(amount * 100)));

const rebuySchema = decimalAmountSchema.default(ZERO_CENTS);

/** Also accepts a space for the "T" and an offset without its colon, as scripts often write them. */
export const fileStartTimeSchema = z
  .string()
  .transform((text) => text.replace(" ", "T").replace(/([+-]\d\d)(\d\d)$/, "$1:$2"))
  .pipe(startTimeSchema);

const fileIdSchema = z.union([z.string().min(1), z.int()]);

/** The reader parses the items one by one, so that it stops at the first invalid one. */
const unparsedItemsSchema = z.array(z.unknown());

export const fileHeaderSchema = z.object({
  format: z.literal(FILE_FORMAT),
  schemaVersion: z.unknown().optional(),
});

export const fileOutlineSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  group: z.object({ id: fileIdSchema, name: groupNameSchema }),
  players: unparsedItemsSchema.max(LIMITS.maxPlayerCount, "playerCountOutOfRange"),
  games: unparsedItemsSchema.max(LIMITS.gamesPerGroup, "tooManyGames"),
});

export const filePlayerSchema = playerSchema.extend({ id: fileIdSchema, order: z.int() });

export const fileGameSchema = z.discriminatedUnion("state", [
  openGameSchema.extend({ id: fileIdSchema, startedAt: fileStartTimeSchema }),
  closedGameSchema.extend({
    id: fileIdSchema,
    startedAt: fileStartTimeSchema,
    betPerPlayer: decimalAmountSchema,
    guestRebuy: rebuySchema,
    entries: unparsedItemsSchema,
  }),
]);

export const entryPlayerSchema = z.object({ playerId: fileIdSchema });

export const entryResultSchema = z.object({
  absent: z.boolean(),
  gain: decimalAmountSchema,
  rebuy: rebuySchema,
});
