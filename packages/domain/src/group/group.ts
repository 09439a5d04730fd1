import { z } from "zod";

import { idSchema } from "../id";
import { LIMITS } from "../limits";
import { getNameKey, groupNameSchema, playerNameSchema } from "./names";

export const playerSchema = z.object({
  id: idSchema,
  name: playerNameSchema,
  color: z.string().regex(/^#(?:[\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$/i, "colorInvalid"),
});

/** A group's players. The array index is the player's position in the order. */
export const playersSchema = z
  .array(playerSchema)
  .min(LIMITS.minPlayerCount, "playerCountOutOfRange")
  .max(LIMITS.maxPlayerCount, "playerCountOutOfRange")
  .superRefine((players, context) => {
    const seenIds = new Set<string>();
    const seenNameKeys = new Set<string>();
    players.forEach((player, index) => {
      const nameKey = getNameKey(player.name);
      if (seenIds.has(player.id)) {
        context.addIssue({ code: "custom", path: [index, "id"], message: "playerRepeated" });
      }
      if (nameKey !== "" && seenNameKeys.has(nameKey)) {
        context.addIssue({ code: "custom", path: [index, "name"], message: "nameTaken" });
      }
      seenIds.add(player.id);
      seenNameKeys.add(nameKey);
    });
  });

export const groupSchema = z.object({
  id: idSchema,
  name: groupNameSchema,
  players: playersSchema,
});

export type Player = z.infer<typeof playerSchema>;
export type Group = z.infer<typeof groupSchema>;

/** True when `playerIds` lists each of `players` exactly once, in any order. */
export function isSamePlayerSet(
  players: readonly Pick<Player, "id">[],
  playerIds: readonly string[],
): boolean {
  return players.length === playerIds.length && players.every(({ id }) => playerIds.includes(id));
}
