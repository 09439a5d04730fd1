import { getNameKey, type Group, type Player } from "@potright/domain";

import type { Executor } from "../database/tables";

export function listPlayers(db: Executor, groupId: string): Promise<Player[]> {
  return db
    .selectFrom("players")
    .select(["id", "name", "color"])
    .where("group_id", "=", groupId)
    .orderBy("position")
    .execute();
}

/** Returns false when a player id belongs to another group. The caller must then roll back. */
export async function upsertPlayers(db: Executor, group: Group): Promise<boolean> {
  const rows = group.players.map(({ id, name, color }, position) => ({
    id,
    group_id: group.id,
    name,
    name_key: getNameKey(name),
    color,
    position,
  }));
  const { numInsertedOrUpdatedRows } = await db
    .insertInto("players")
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column("id")
        .doUpdateSet((eb) => ({
          name: eb.ref("excluded.name"),
          name_key: eb.ref("excluded.name_key"),
          color: eb.ref("excluded.color"),
          position: eb.ref("excluded.position"),
        }))
        .where("players.group_id", "=", group.id),
    )
    .executeTakeFirst();
  return Number(numInsertedOrUpdatedRows) === rows.length;
}

/** Deletes the stored players that `group.players` does not list. */
export async function deleteUnlistedPlayers(db: Executor, group: Group): Promise<void> {
  const listedIds = group.players.map((player) => player.id);
  await db
    .deleteFrom("players")
    .where("group_id", "=", group.id)
    .where("id", "not in", listedIds)
    .execute();
}
