import { type GameRecord, normalizeClosedGame } from "@potright/domain";
import { sql } from "kysely";

import { matchAnyId } from "../database/expressions";
import type { Executor } from "../database/tables";

/** Builds the GameRecord of the current `games` row. The columns that a state lacks are null. */
export const GAME_RECORD_JSON = sql<GameRecord>`
  json_strip_nulls(json_build_object(
    'writeId', write_id,
    'updatedAt', (extract(epoch from updated_at) * 1000)::bigint,
    'game', json_build_object(
      'id', id,
      'state', state,
      'startedAt', started_at,
      'durationMin', duration_min,
      'guestCount', guest_count,
      'gamesPlayed', games_played,
      'betPerPlayer', bet_per_player,
      'guestRebuy', guest_rebuy,
      'entries', (
        select json_agg(entry) from (
          select player_id as "playerId", absent, gain, rebuy
          from game_entries where game_id = games.id
        ) as entry
      )
    ),
    'overwritten', overwritten
  ))`;

/** Restores the entry order and the key order, neither of which the database keeps. */
export function normalizeRecord(record: GameRecord): GameRecord {
  return {
    ...record,
    game: record.game.state === "closed" ? normalizeClosedGame(record.game) : record.game,
    overwritten: record.overwritten.map((result) => ({
      writeId: result.writeId,
      updatedAt: result.updatedAt,
      game: normalizeClosedGame(result.game),
    })),
  };
}

/** Lists the games and tombstones written after `sinceVersion`; 0 selects all of them. */
export async function listGameRecords(
  db: Executor,
  groupId: string,
  sinceVersion: number,
): Promise<GameRecord[]> {
  const rows = await db
    .selectFrom("games")
    .select(GAME_RECORD_JSON.as("record"))
    .where("group_id", "=", groupId)
    .where("version", ">", sinceVersion)
    .orderBy("version")
    .execute();
  return rows.map((row) => normalizeRecord(row.record));
}

/** Returns those of `gameIds` that are stored in a group other than `groupId`. */
export async function filterForeignGameIds(
  db: Executor,
  groupId: string,
  gameIds: readonly string[],
): Promise<Set<string>> {
  const rows = await db
    .selectFrom("games")
    .select("id")
    .where("id", "=", matchAnyId(gameIds))
    .where("group_id", "<>", groupId)
    .execute();
  return new Set(rows.map((row) => row.id));
}
