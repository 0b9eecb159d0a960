import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type emotion as enum
      ('happy', 'calm', 'excited', 'tired', 'worried', 'sad', 'angry', 'confused', 'unsure');

    create table log_entries (
      household_id uuid not null references households on delete cascade,
      id uuid not null,
      emotion emotion not null,
      intensity integer not null check (intensity between 1 and 5),
      tags text[] not null,
      note text not null,
      date date not null,
      time text not null,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      primary key (household_id, id)
    );
    create index log_entries_by_date on log_entries (household_id, date, created_at, id);

    create table custom_tags (
      household_id uuid not null references households on delete cascade,
      id uuid not null,
      label text not null,
      category text not null,
      primary key (household_id, id)
    );

    create table calm_strategies (
      household_id uuid not null references households on delete cascade,
      id uuid not null,
      title text not null,
      icon text not null,
      sort_index integer not null,
      updated_at timestamptz not null,
      primary key (household_id, id)
    );
  `.execute(database);
}
