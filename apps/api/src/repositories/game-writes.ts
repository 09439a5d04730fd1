import {
  type ClosedGame,
  computeGameResult,
  computeGameTotals,
  type GameRecord,
  isTombstone,
} from "@potright/domain";
import { type Insertable, sql } from "kysely";

import { matchAnyId, selectRows } from "../database/expressions";
import type { Executor, Tables } from "../database/tables";
import { discardCachedPlans } from "./maintenance";

/** Bounds the duration of one statement, and of the synchronous work that precedes it. */
const GAMES_PER_STATEMENT = 500;

/** What is stored with each game besides its record. */
export interface GameStamp {
  groupId: string;
  userId: string;
  version: number;
}

function buildGameRow(record: GameRecord, stamp: GameStamp): Insertable<Tables["games"]> {
  const { game } = record;
  const row = {
    id: game.id,
    group_id: stamp.groupId,
    state: game.state,
    started_at: isTombstone(game) ? null : game.startedAt,
    overwritten: record.overwritten,
    write_id: record.writeId,
    version: stamp.version,
    created_by: stamp.userId,
    updated_at: new Date(record.updatedAt),
  };
  if (game.state !== "closed") return row;

  const { remainder, hasError } = computeGameTotals(game);
  return {
    ...row,
    duration_min: game.durationMin,
    guest_count: game.guestCount,
    games_played: game.gamesPlayed,
    bet_per_player: game.betPerPlayer,
    guest_rebuy: game.guestRebuy,
    remainder,
    has_error: hasError,
  };
}

function buildEntryRows(game: ClosedGame): Insertable<Tables["game_entries"]>[] {
  return computeGameResult(game).entries.map(
    ({ playerId, absent, gain, rebuy, balance, rank }) => ({
      game_id: game.id,
      player_id: playerId,
      absent,
      gain,
      rebuy,
      balance,
      rank,
    }),
  );
}

function* splitIntoBatches<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += GAMES_PER_STATEMENT) {
    yield items.slice(start, start + GAMES_PER_STATEMENT);
  }
}

async function upsertGameRows(db: Executor, rows: Insertable<Tables["games"]>[]): Promise<number> {
  const { numAffectedRows } = await sql`
    insert into games ${selectRows("games", rows)}
    on conflict (id) do update set
      state = excluded.state,
      started_at = excluded.started_at,
      duration_min = excluded.duration_min,
      guest_count = excluded.guest_count,
      games_played = excluded.games_played,
      bet_per_player = excluded.bet_per_player,
      guest_rebuy = excluded.guest_rebuy,
      remainder = excluded.remainder,
      has_error = excluded.has_error,
      overwritten = excluded.overwritten,
      write_id = excluded.write_id,
      version = excluded.version,
      updated_at = excluded.updated_at
    where games.group_id = excluded.group_id
  `.execute(db);
  return Number(numAffectedRows);
}

async function upsertEntries(db: Executor, games: ClosedGame[]): Promise<void> {
  await sql`
    insert into game_entries ${selectRows("game_entries", games.flatMap(buildEntryRows))}
    on conflict (game_id, player_id) do update set
      absent = excluded.absent,
      gain = excluded.gain,
      rebuy = excluded.rebuy,
      balance = excluded.balance,
      rank = excluded.rank
  `.execute(db);
}

/**
 * Stores `records` in order, with their derived fields. Returns false when a game id belongs to
 * another group. The caller must then roll back.
 */
export async function upsertGameRecords(
  db: Executor,
  records: readonly GameRecord[],
  stamp: GameStamp,
): Promise<boolean> {
  for (const batch of splitIntoBatches(records)) {
    const rows = batch.map((record) => buildGameRow(record, stamp));
    if ((await upsertGameRows(db, rows)) < rows.length) return false;
  }
  if (records.length > GAMES_PER_STATEMENT) await discardCachedPlans(db);

  const games = records.map((record) => record.game);
  for (const batch of splitIntoBatches(games.filter((game) => game.state === "closed"))) {
    await upsertEntries(db, batch);
  }
  // "deleted" is the only state that can follow "closed", so no other game has stale entries.
  const deletedIds = games.filter((game) => game.state === "deleted").map((game) => game.id);
  for (const batch of splitIntoBatches(deletedIds)) {
    await db.deleteFrom("game_entries").where("game_id", "=", matchAnyId(batch)).execute();
  }
  return true;
}
