import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table households add column help_card jsonb;

    create table contacts (
      household_id uuid not null references households on delete cascade,
      id uuid not null,
      name text not null,
      phone text not null,
      icon text,
      priority integer not null,
      updated_at timestamptz not null,
      primary key (household_id, id)
    );

    create table places (
      household_id uuid not null references households on delete cascade,
      id uuid not null,
      name text not null,
      icon text not null,
      lat double precision not null,
      lng double precision not null,
      address text,
      radius_m integer not null,
      is_home boolean not null,
      alert_on text not null,
      updated_at timestamptz not null,
      primary key (household_id, id)
    );
  `.execute(database);
}
