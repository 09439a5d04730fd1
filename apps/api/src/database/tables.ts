import type { ErrorCode, GameRecord, OverwrittenResult, Role } from "@potright/domain";
import type { ColumnType, Generated, Kysely } from "kysely";

/** The driver returns a `bigint` column as a string. */
type BigintColumn<Null = never> = ColumnType<string | Null, number | Null, number | Null>;

export type DepartureReason = Extract<
  ErrorCode,
  "group_deleted" | "member_removed" | "member_left"
>;

export interface Tables {
  users: {
    id: Generated<string>;
    provider: string;
    subject: string;
    display_name: string;
    created_at: Date;
  };
  sessions: { id: Generated<string>; token_hash: Buffer; user_id: string; expires_at: Date };
  nonces: { nonce_hash: Buffer; expires_at: Date };
  rate_limits: { key: string; points: number; expire: string | null };
  groups: {
    id: string;
    owner_id: string;
    name: string;
    share_code: string;
    player_count: number;
    game_count: Generated<number>;
    version: Generated<number>;
    cursor: Generated<string>;
    created_at: Date;
    updated_at: Date;
  };
  players: {
    id: string;
    group_id: string;
    name: string;
    name_key: string;
    color: string;
    position: number;
  };
  memberships: { group_id: string; user_id: string; role: Role; joined_at: Date };
  former_memberships: { group_id: string; user_id: string; reason: DepartureReason };
  games: {
    id: string;
    group_id: string;
    state: GameRecord["game"]["state"];
    started_at: string | null;
    duration_min: number | null;
    guest_count: number | null;
    games_played: number | null;
    bet_per_player: number | null;
    guest_rebuy: number | null;
    remainder: BigintColumn<null>;
    has_error: boolean | null;
    overwritten: OverwrittenResult[];
    write_id: string;
    version: number;
    created_by: string | null;
    updated_at: Date;
  };
  game_entries: {
    game_id: string;
    player_id: string;
    absent: boolean;
    gain: number;
    rebuy: number;
    balance: BigintColumn;
    rank: number | null;
  };
  group_changes: {
    cursor: string;
    group_id: string;
    version: number;
    user_id: string | null;
    write_id: string | null;
  };
}

/** The connection pool or an open transaction. */
export type Executor = Kysely<Tables>;
