import {
  type ClosedGame,
  computeGameResult,
  computeGameTotals,
  type GameRecord,
  isTombstone,
} from "@potright/domain";
import { type Insertable, type RawBuilder, sql } from "kysely";

import { assignExcluded, buildBulkInsert } from "../database/expressions";
import type { Executor, Tables } from "../database/tables";
import { buildGroupChange, type WriteKey } from "./group-changes";

/** Bounds the duration of one statement, and of the synchronous work that precedes it. */
const GAMES_PER_STATEMENT = 500;

// Assigning group_id makes the games_fixed_group trigger refuse the id of another group's game.
const GAME_UPDATE_COLUMNS = [
  "group_id",
  "state",
  "started_at",
  "duration_min",
  "guest_count",
  "games_played",
  "bet_per_player",
  "guest_rebuy",
  "remainder",
  "has_error",
  "overwritten",
  "write_id",
  "version",
  "updated_at",
] as const;
const GAME_COLUMNS = ["id", "created_by", ...GAME_UPDATE_COLUMNS] as const;
const ENTRY_UPDATE_COLUMNS = ["absent", "gain", "rebuy", "balance", "rank"] as const;
const ENTRY_COLUMNS = ["game_id", "player_id", ...ENTRY_UPDATE_COLUMNS] as const;
const GAME_ASSIGNMENTS = assignExcluded(GAME_UPDATE_COLUMNS);
const ENTRY_ASSIGNMENTS = assignExcluded(ENTRY_UPDATE_COLUMNS);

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

/** Builds the WITH items that store `records` in order, provided that `condition` holds. */
function buildGameUpsert(
  records: readonly GameRecord[],
  stamp: GameStamp,
  condition: RawBuilder<unknown>,
): RawBuilder<unknown> {
  const gameRows = records.map((record) => buildGameRow(record, stamp));
  const entryRows = records.flatMap(({ game }) =>
    game.state === "closed" ? buildEntryRows(game) : [],
  );
  return sql`
    stored_games as (
      ${buildBulkInsert("games", GAME_COLUMNS, gameRows)} where ${condition}
      on conflict (id) do update set ${GAME_ASSIGNMENTS}
      returning id, state
    ), stored_entries as (
      ${buildBulkInsert("game_entries", ENTRY_COLUMNS, entryRows)} where ${condition}
      on conflict (game_id, player_id) do update set ${ENTRY_ASSIGNMENTS}
    ), deleted_entries as (
      delete from game_entries
      where game_id = any(array(select id from stored_games where state <> 'closed'))
    )`;
}

/** Stores `records` with their derived fields. The caller must hold the group's lock. */
export async function upsertGameRecords(
  transaction: Executor,
  records: readonly GameRecord[],
  stamp: GameStamp,
): Promise<void> {
  for (let start = 0; start < records.length; start += GAMES_PER_STATEMENT) {
    const batch = records.slice(start, start + GAMES_PER_STATEMENT);
    await sql`with ${buildGameUpsert(batch, stamp, sql`true`)} select`.execute(transaction);
  }
}

interface GameChange {
  write: WriteKey;
  record: GameRecord | undefined;
  gameCountDelta: number;
  expectedVersion: number;
}

/**
 * Stores `record` and accepts `write` in one atomic statement. Returns false, having stored
 * nothing, when the group no longer has `expectedVersion`.
 */
export async function commitGameChange(
  db: Executor,
  { record, ...change }: GameChange,
  now: Date,
): Promise<boolean> {
  const { groupId, userId } = change.write;
  const stamp = { groupId, userId, version: change.expectedVersion + 1 };
  const { rows } = await sql`
    with ${buildGroupChange({ ...change, type: "game.changed", groupId }, now)},
      ${buildGameUpsert(record ? [record] : [], stamp, sql`exists (select from changed_group)`)}
    select id from changed_group
  `.execute(db);
  return rows.length > 0;
}
