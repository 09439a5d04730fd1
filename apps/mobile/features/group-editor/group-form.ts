import { groupSchema, LIMITS, pickPlayerColor, type Player } from "@potright/domain";
import { randomUUID } from "expo-crypto";
import { z } from "zod";

import { type CountRange, parseCount } from "../../lib/count-text";

export const PLAYER_COUNT_RANGE: CountRange = {
  min: LIMITS.minPlayerCount,
  max: LIMITS.maxPlayerCount,
};

export const groupFormSchema = groupSchema.extend({
  playerCount: z
    .string()
    .refine((text) => parseCount(text, PLAYER_COUNT_RANGE) !== null, "playerCountOutOfRange"),
});

export type GroupFormValues = z.infer<typeof groupFormSchema>;

/**
 * Returns `count` visible players and the hidden rest. Players hidden by a lower count come back
 * first, so their names are not lost. New players get the least used colour.
 */
export function resizePlayers(
  visible: readonly Player[],
  hidden: readonly Player[],
  count: number,
): { visible: Player[]; hidden: Player[] } {
  const players = [...visible, ...hidden];
  while (players.length < count) {
    players.push({
      id: randomUUID(),
      name: "",
      color: pickPlayerColor(players.map((player) => player.color)),
    });
  }
  return { visible: players.slice(0, count), hidden: players.slice(count) };
}
