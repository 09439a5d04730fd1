import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- One entered amount in cents. Sums of amounts are bigint.
    create domain amount as integer check (value between 0 and 999999999);

    create table games (
      id uuid primary key,
      group_id uuid not null references groups on delete cascade,
      state text not null check (state in ('open', 'closed', 'discarded', 'deleted')),
      -- ISO 8601 text, because timestamptz drops the UTC offset that decides the game's day.
      started_at text,
      duration_min integer check (duration_min >= 0),
      guest_count smallint check (guest_count between 0 and 10),
      games_played smallint check (games_played between 1 and 99),
      bet_per_player amount,
      guest_rebuy amount,
      remainder bigint,
      has_error boolean,
      overwritten jsonb not null,
      write_id uuid not null,
      -- The group's version at the last write to this game.
      version integer not null,
      created_by uuid references users on delete set null,
      updated_at timestamptz not null,
      constraint games_start_matches_state
        check ((started_at is not null) = (state in ('open', 'closed'))),
      constraint games_result_matches_state check (
        num_nonnulls(
          duration_min, guest_count, games_played, bet_per_player, guest_rebuy, remainder, has_error
        ) = case state when 'closed' then 7 else 0 end
      )
    );
    create unique index games_one_open on games (group_id) where state = 'open';
    create index games_version on games (group_id, version);
    create index games_created_by on games (created_by);

    create function refuse_group_change() returns trigger language plpgsql as $$
    begin
      raise check_violation using
        message = 'A game cannot move to another group',
        constraint = 'games_fixed_group';
    end $$;

    create trigger games_fixed_group before update on games
      for each row when (old.group_id <> new.group_id) execute function refuse_group_change();

    create table game_entries (
      game_id uuid not null references games on delete cascade,
      player_id uuid not null references players,
      absent boolean not null,
      gain amount not null,
      rebuy amount not null,
      balance bigint not null,
      rank smallint,
      primary key (game_id, player_id),
      constraint game_entries_rank_matches_absence check ((rank is null) = absent)
    );
    create index game_entries_player_id on game_entries (player_id);
  `.execute(db);
}
