import { z } from "zod";

import { idSchema } from "../id";
import { LIMITS } from "../limits";
import { amountSchema } from "../money/cents";
import { startTimeSchema } from "./start-time";

const gameEntrySchema = z.object({
  playerId: idSchema,
  absent: z.boolean(),
  gain: amountSchema,
  rebuy: amountSchema,
});

export const openGameSchema = z.object({
  id: idSchema,
  state: z.literal("open"),
  startedAt: startTimeSchema,
});

/** Holds inputs only. Pot, remainder, balances and ranks are derived in game-result.ts. */
export const closedGameSchema = z.object({
  id: idSchema,
  state: z.literal("closed"),
  startedAt: startTimeSchema,
  durationMin: z.int("durationOutOfRange").min(0).max(LIMITS.maxDurationMin),
  guestCount: z.int("guestCountOutOfRange").min(0).max(LIMITS.maxGuestCount),
  gamesPlayed: z.int("gamesPlayedOutOfRange").min(1).max(LIMITS.maxGamesPlayed),
  betPerPlayer: amountSchema,
  guestRebuy: amountSchema,
  entries: z
    .array(gameEntrySchema)
    .min(LIMITS.minPlayerCount)
    .max(LIMITS.maxPlayerCount)
    .refine((entries) => entries.some((entry) => !entry.absent), "noPlayerPresent")
    .refine(
      (entries) => new Set(entries.map((entry) => entry.playerId)).size === entries.length,
      "playerRepeated",
    ),
});

export const gameSchema = z.discriminatedUnion("state", [openGameSchema, closedGameSchema]);

/** "discarded" removes a game that the user saw open; "deleted" one that the user saw closed. */
export const tombstoneSchema = z.object({ id: idSchema, state: z.enum(["discarded", "deleted"]) });

export type GameEntry = z.infer<typeof gameEntrySchema>;
export type OpenGame = z.infer<typeof openGameSchema>;
export type ClosedGame = z.infer<typeof closedGameSchema>;
export type Game = OpenGame | ClosedGame;
export type Tombstone = z.infer<typeof tombstoneSchema>;

export function isTombstone(game: Game | Tombstone): game is Tombstone {
  return game.state === "discarded" || game.state === "deleted";
}
