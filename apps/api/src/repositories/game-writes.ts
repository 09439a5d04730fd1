import {
  type ClosedGame,
  computeGameResult,
  computeGameTotals,
  type GameRecord,
  isTombstone,
} from "@potright/domain";
import { type Insertable, type RawBuilder, sql } from "kysely";

import { assignExcluded, buildBulkInsert } from "../database/expressions";
import { type BindValue, precompileQuery } from "../database/precompile-query";
import type { Executor, Tables } from "../database/tables";
import {
  buildGroupChange,
  type ChangeValues,
  createChangeValues,
  type WriteKey,
} from "./group-changes";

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

/** What is stored with each game besides its record. */
export interface GameStamp {
  groupId: string;
  userId: string;
  version: number;
}

function buildGameRow(record: GameRecord, stamp: GameStamp): Insertable<Tables["games"]> {
  const { game } = record;
  const closedGame = game.state === "closed" ? game : undefined;
  const totals = closedGame && computeGameTotals(closedGame);
  return {
    id: game.id,
    group_id: stamp.groupId,
    state: game.state,
    started_at: isTombstone(game) ? null : game.startedAt,
    duration_min: closedGame?.durationMin,
    guest_count: closedGame?.guestCount,
    games_played: closedGame?.gamesPlayed,
    bet_per_player: closedGame?.betPerPlayer,
    guest_rebuy: closedGame?.guestRebuy,
    remainder: totals?.remainder,
    has_error: totals?.hasError,
    overwritten: record.overwritten,
    write_id: record.writeId,
    version: stamp.version,
    created_by: stamp.userId,
    updated_at: new Date(record.updatedAt),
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

function createRowValues(records: readonly GameRecord[], stamp: GameStamp) {
  const gameRows = records.map((record) => buildGameRow(record, stamp));
  const entryRows = records.flatMap(({ game }) =>
    game.state === "closed" ? buildEntryRows(game) : [],
  );
  return { gamesJson: JSON.stringify(gameRows), entriesJson: JSON.stringify(entryRows) };
}

type RowValues = ReturnType<typeof createRowValues>;

/** Builds the WITH items that store the bound rows in order, provided that `condition` holds. */
function buildGameUpsert(
  bind: BindValue<RowValues>,
  condition: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`
    stored_games as (
      ${buildBulkInsert("games", GAME_COLUMNS, bind("gamesJson"))} where ${condition}
      on conflict (id) do update set ${assignExcluded(GAME_UPDATE_COLUMNS)}
      returning id, state
    ), stored_entries as (
      ${buildBulkInsert("game_entries", ENTRY_COLUMNS, bind("entriesJson"))} where ${condition}
      on conflict (game_id, player_id) do update set ${assignExcluded(ENTRY_UPDATE_COLUMNS)}
    ), deleted_entries as (
      delete from game_entries
      where game_id = any(array(select id from stored_games where state <> 'closed'))
    )`;
}

const upsertRows = precompileQuery<RowValues, unknown>(
  (bind) => sql`with ${buildGameUpsert(bind, sql`true`)} select`,
);

/** Stores `records` with their derived fields. The caller must hold the group's lock. */
export async function upsertGameRecords(
  transaction: Executor,
  records: readonly GameRecord[],
  stamp: GameStamp,
): Promise<void> {
  for (let start = 0; start < records.length; start += GAMES_PER_STATEMENT) {
    const batch = records.slice(start, start + GAMES_PER_STATEMENT);
    await upsertRows(transaction, createRowValues(batch, stamp));
  }
}

interface GameChange {
  write: WriteKey;
  record: GameRecord | undefined;
  gameCountDelta: number;
  expectedVersion: number;
}

const applyGameChange = precompileQuery<ChangeValues & RowValues, unknown>(
  (bind) => sql`
    with ${buildGroupChange(bind)},
      ${buildGameUpsert(bind, sql`exists (select from changed_group)`)}
    select id from changed_group`,
);

/**
 * Stores `record` and accepts `write` in one atomic statement. Returns false, having stored
 * nothing, when the group no longer has `expectedVersion`.
 */
export async function commitGameChange(
  db: Executor,
  { write, record, gameCountDelta, expectedVersion }: GameChange,
  now: Date,
): Promise<boolean> {
  const { groupId, userId } = write;
  const stamp = { groupId, userId, version: expectedVersion + 1 };
  const rows = await applyGameChange(db, {
    ...createChangeValues(
      { type: "game.changed", groupId, write, gameCountDelta, expectedVersion },
      now,
    ),
    ...createRowValues(record ? [record] : [], stamp),
  });
  return rows.length > 0;
}
