import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table photos (
      household_id uuid not null references households on delete cascade,
      id uuid not null,
      jpeg bytea not null,
      created_at timestamptz not null,
      primary key (household_id, id)
    );
  `.execute(database);
}
