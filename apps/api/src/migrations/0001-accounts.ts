import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      provider text not null,
      subject text not null,
      display_name text not null check (char_length(display_name) <= 40),
      created_at timestamptz not null,
      unique (provider, subject)
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      token_hash bytea not null unique,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index sessions_user_id on sessions (user_id);

    create table nonces (
      nonce_hash bytea primary key,
      expires_at timestamptz not null
    );

    -- The columns and their order are those that rate-limiter-flexible expects.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(db);
}
