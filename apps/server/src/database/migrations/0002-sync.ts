import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- pin and card hold what clients need for an offline check. credential_keys holds the signing
    -- keys, and never leaves the server.
    alter table households
      add column child_phone text,
      add column is_setup_finished boolean not null default false,
      add column closed_through_date date,
      add column pin jsonb,
      add column card jsonb,
      add column credential_keys jsonb not null default '[]';

    -- rejection is null for an applied mutation. Rows are kept, so that no request can be replayed.
    create table mutation_results (
      household_id uuid not null references households on delete cascade,
      id uuid not null,
      rejection jsonb,
      processed_at timestamptz not null,
      primary key (household_id, id)
    );
    create index invalid_signatures on mutation_results (household_id, processed_at)
      where rejection ->> 'code' = 'invalid_signature';
  `.execute(database);
}
