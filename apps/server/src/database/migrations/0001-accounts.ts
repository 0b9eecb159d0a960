import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type user_role as enum ('child', 'parent', 'admin');
    create type client_kind as enum ('phone', 'portal');

    create table users (
      id uuid primary key default gen_random_uuid(),
      role user_role not null,
      display_name text not null,
      email text unique,
      active boolean not null default true,
      created_at timestamptz not null,
      invited_at timestamptz,
      first_signed_in_at timestamptz,
      unique (id, role),
      check (email is not null or role = 'child')
    );

    create table households (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      time_zone text not null,
      country_code text not null,
      version uuid not null default gen_random_uuid(),
      created_at timestamptz not null
    );

    create table household_members (
      household_id uuid not null references households on delete cascade,
      user_id uuid not null,
      role user_role not null check (role <> 'admin'),
      primary key (household_id, user_id),
      foreign key (user_id, role) references users (id, role) on delete cascade
    );
    create index on household_members (user_id);
    create unique index one_child_per_household on household_members (household_id)
      where role = 'child';
    create unique index one_household_per_child on household_members (user_id)
      where role = 'child';

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      client_kind client_kind not null,
      device_name text not null,
      refresh_token_hash text not null unique,
      push_token text,
      created_at timestamptz not null,
      last_contact_at timestamptz not null,
      synced_version uuid,
      notification_status text,
      location_status text
    );
    create index on sessions (user_id);

    -- A code signs in user_id and is entered with the email address of recipient_id. The two differ
    -- when a parent displays a code for their child.
    create table sign_in_codes (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      recipient_id uuid not null references users on delete cascade,
      code_hash text not null,
      attempt_count integer not null default 0,
      expires_at timestamptz not null
    );
    create index on sign_in_codes (user_id);
    create index on sign_in_codes (recipient_id);

    create table rate_limit_counters (
      key text primary key,
      count integer not null,
      expires_at timestamptz not null
    );

    -- actor_id is null for the command line. household_name outlives the household.
    create table audit_entries (
      id bigint primary key generated always as identity,
      created_at timestamptz not null,
      action text not null,
      actor_id uuid references users on delete set null,
      target_user_id uuid references users on delete set null,
      household_id uuid references households on delete set null,
      household_name text
    );
    create index on audit_entries (actor_id);
    create index on audit_entries (target_user_id);
    create index on audit_entries (household_id);
  `.execute(database);
}
