import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table alerts (
      household_id uuid not null references households on delete cascade,
      id uuid not null,
      kind text not null,
      place_id uuid,
      lat double precision,
      lng double precision,
      accuracy_m double precision,
      position_recorded_at timestamptz,
      created_at timestamptz not null,
      received_at timestamptz not null,
      acknowledged_at timestamptz,
      primary key (household_id, id)
    );
    create index on alerts (household_id, received_at);
  `.execute(database);
}
