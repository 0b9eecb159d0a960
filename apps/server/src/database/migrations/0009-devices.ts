import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type notification_status as enum ('not_asked', 'denied', 'granted');
    create type location_status as enum (
      'switched_off', 'not_asked', 'denied', 'approximate', 'foreground_only', 'always'
    );

    alter table sessions
      alter notification_status type notification_status
        using notification_status::notification_status,
      alter location_status type location_status using location_status::location_status,
      add silence_reported_at timestamptz,
      add unique (push_token);

    alter table household_members
      add receives_redemptions boolean not null default true,
      add receives_awaiting_tasks boolean not null default true;

    -- Pushes whose receipt has not been read yet.
    create table push_tickets (
      id text primary key,
      household_id uuid not null references households on delete cascade,
      push_token text not null,
      created_at timestamptz not null
    );
    create index on push_tickets (household_id);

    -- Events that wait to be combined into one push per household and type.
    create type deferred_push_type as enum ('awaiting_tasks', 'settings_changed', 'sync_hint');
    create table deferred_pushes (
      household_id uuid not null references households on delete cascade,
      type deferred_push_type not null,
      subject text not null,
      due_at timestamptz not null,
      primary key (household_id, type, subject)
    );
    create index on deferred_pushes (due_at);
  `.execute(database);
}
