import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table groups (
      id uuid primary key,
      owner_id uuid not null references users,
      name text not null check (char_length(name) between 1 and 40),
      share_code text not null unique check (char_length(share_code) = 8),
      player_count smallint not null check (player_count between 2 and 20),
      -- Open and closed games. Stored so that a write does not have to count the history.
      game_count integer not null default 0 check (game_count >= 0),
      version integer not null default 0,
      cursor uuid not null default gen_random_uuid(),
      created_at timestamptz not null,
      updated_at timestamptz not null
    );
    create index groups_owner_id on groups (owner_id);

    -- The unique constraints are deferred so that two players can swap names or positions.
    create table players (
      id uuid primary key,
      group_id uuid not null references groups on delete cascade,
      name text not null check (char_length(name) between 1 and 30),
      name_key text not null,
      color text not null,
      position smallint not null check (position >= 0),
      constraint players_unique_name unique (group_id, name_key) deferrable initially deferred,
      constraint players_unique_position unique (group_id, position) deferrable initially deferred
    );

    create function check_player_count() returns trigger language plpgsql as $$
    declare
      group_ids uuid[];
    begin
      if tg_table_name = 'groups' then
        group_ids := array[new.id];
      else
        group_ids := array[old.group_id, new.group_id];
      end if;
      if (tg_table_name = 'groups' and tg_op = 'UPDATE') or exists (
        select from groups
        where id = any(group_ids)
          and player_count <> (select count(*) from players where group_id = groups.id)
      ) then
        raise check_violation using
          message = 'The number of players in a group cannot change',
          constraint = 'fixed_player_count';
      end if;
      return null;
    end $$;

    create constraint trigger fixed_player_count
      after insert or update of player_count on groups
      deferrable initially deferred for each row execute function check_player_count();
    create constraint trigger fixed_player_count
      after insert or delete or update of group_id on players
      deferrable initially deferred for each row execute function check_player_count();

    create table memberships (
      group_id uuid not null references groups on delete cascade,
      user_id uuid not null references users on delete cascade,
      role text not null check (role in ('owner', 'editor', 'viewer')),
      joined_at timestamptz not null,
      primary key (group_id, user_id)
    );
    create index memberships_user_id on memberships (user_id);
    create unique index memberships_one_owner on memberships (group_id) where role = 'owner';

    -- The next two tables hold ids only and outlive their group, so group_id is no foreign key.
    create table former_memberships (
      group_id uuid not null,
      user_id uuid not null references users on delete cascade,
      reason text not null check (reason in ('group_deleted', 'member_removed', 'member_left')),
      primary key (group_id, user_id)
    );
    create index former_memberships_user_id on former_memberships (user_id);

    create table group_changes (
      cursor uuid primary key,
      group_id uuid not null,
      version integer not null,
      user_id uuid references users on delete set null,
      write_id uuid,
      unique (user_id, write_id, group_id)
    );
    create unique index group_changes_version on group_changes (group_id, version);
  `.execute(db);
}
