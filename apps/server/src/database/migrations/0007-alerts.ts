import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table alerts (
      household_id uuid not null references households on delete cascade,
      id uuid not null,
      kind text not null,
      is_practice boolean not null,
      message text,
      place_id uuid,
      place_name text,
      is_uncertain boolean not null,
      lat double precision,
      lng double precision,
      accuracy_m double precision,
      position_recorded_at timestamptz,
      address text,
      created_at timestamptz not null,
      requested_at timestamptz not null,
      received_at timestamptz not null,
      acknowledged_at timestamptz,
      acknowledged_by_name text,
      replies jsonb not null,
      safe_at timestamptz,
      primary key (household_id, id)
    );
    create index on alerts (household_id, received_at, created_at, id);
    create index on alerts (household_id, received_at) where kind in ('lost', 'message');
    create index on alerts (place_id, created_at) where place_id is not null;
    create index on alerts (received_at) where lat is not null;

    -- A row exists while the parents are still owed a push or an email for the alert.
    create table alert_deliveries (
      household_id uuid not null,
      alert_id uuid not null,
      started_at timestamptz not null,
      due_at timestamptz not null,
      is_email_due boolean not null,
      is_reminder boolean not null,
      pushed_session_ids uuid[] not null,
      primary key (household_id, alert_id),
      foreign key (household_id, alert_id) references alerts on delete cascade
    );

    create type transition_kind as enum ('geofence_enter', 'geofence_exit');

    -- suppressed_until is set while the debounce holds the transition back.
    create table latest_transitions (
      household_id uuid not null,
      place_id uuid not null,
      id uuid not null,
      kind transition_kind not null,
      is_uncertain boolean not null,
      created_at timestamptz not null,
      suppressed_until timestamptz,
      primary key (household_id, place_id),
      foreign key (household_id, place_id) references places on delete cascade
    );
  `.execute(database);
}
