import { z } from "zod";

import { idSchema } from "../id";
import { LIMITS } from "../limits";
import { failWith, type Outcome, succeedWith } from "../outcome";
import type { Refusal } from "../sync/refusal";
import { type Group, isSamePlayerSet, playerSchema, playersSchema } from "./group";
import { groupNameSchema } from "./names";

/** Carries only the changed fields, so concurrent edits of different fields both apply. */
export const groupEditSchema = z.object({
  name: groupNameSchema.optional(),
  players: z
    .array(playerSchema.partial({ name: true, color: true }))
    .max(LIMITS.maxPlayerCount)
    .optional(),
  playerOrder: z.array(idSchema).max(LIMITS.maxPlayerCount).optional(),
});

export type GroupEdit = z.infer<typeof groupEditSchema>;

/** Returns the edit that turns `before` into `after`, or null when they are equal. */
export function diffGroups(before: Group, after: Group): GroupEdit | null {
  const edit: GroupEdit = {};
  if (after.name !== before.name) edit.name = after.name;

  const changedPlayers = after.players.flatMap(({ id, name, color }) => {
    const previous = before.players.find((player) => player.id === id);
    const changes = {
      ...(name !== previous?.name && { name }),
      ...(color !== previous?.color && { color }),
    };
    return Object.keys(changes).length > 0 ? [{ id, ...changes }] : [];
  });
  if (changedPlayers.length > 0) edit.players = changedPlayers;

  if (after.players.some((player, index) => player.id !== before.players[index]?.id)) {
    edit.playerOrder = after.players.map((player) => player.id);
  }
  return Object.keys(edit).length > 0 ? edit : null;
}

export function applyGroupEdit(group: Group, edit: GroupEdit): Outcome<Group, Refusal> {
  const playerOrder = edit.playerOrder ?? group.players.map((player) => player.id);
  if (!isSamePlayerSet(group.players, playerOrder)) {
    return failWith({ code: "player_set_mismatch", field: "playerOrder" });
  }
  if (edit.players?.some((change) => !playerOrder.includes(change.id))) {
    return failWith({ code: "player_set_mismatch", field: "players" });
  }

  const players = group.players
    .map(({ id, name, color }) => {
      const change = edit.players?.find((candidate) => candidate.id === id);
      return { id, name: change?.name ?? name, color: change?.color ?? color };
    })
    .sort((left, right) => playerOrder.indexOf(left.id) - playerOrder.indexOf(right.id));
  // Each field is valid by itself, so only a name collision can fail here.
  if (!playersSchema.safeParse(players).success) {
    return failWith({ code: "player_name_taken", field: "players" });
  }
  return succeedWith({ id: group.id, name: edit.name ?? group.name, players });
}
