import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type task_repeat as enum ('none', 'daily', 'weekly');
    create type instance_state as enum ('todo', 'awaiting', 'done', 'missed');
    create type validation_method as enum ('nfc', 'pin', 'account');
    create type ledger_reason as enum ('task', 'redeem', 'refund');

    alter table households
      add column star_balance integer not null default 0 check (star_balance >= 0);

    create table tasks (
      household_id uuid not null references households on delete cascade,
      id uuid not null,
      title text not null,
      icon text not null,
      stars integer not null,
      due_time text not null,
      repeat task_repeat not null,
      weekdays integer[] not null,
      start_date date not null,
      reminder_minutes integer,
      steps jsonb not null,
      paused boolean not null,
      previous_due_time text,
      time_changed_at timestamptz,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      deleted_at timestamptz,
      primary key (household_id, id)
    );

    create table task_instances (
      household_id uuid not null references households on delete cascade,
      id text not null,
      task_id uuid not null,
      date date not null,
      title text not null,
      icon text not null,
      stars integer not null,
      due_time text not null,
      state instance_state not null,
      completed_at timestamptz,
      validated_by validation_method,
      validated_at timestamptz,
      return_reason text,
      returned_by_user_id uuid,
      primary key (household_id, id),
      unique (household_id, date, task_id)
    );
    create index awaiting_instances on task_instances (household_id) where state = 'awaiting';

    create table ledger_entries (
      household_id uuid not null references households on delete cascade,
      id text not null,
      delta integer not null,
      reason ledger_reason not null,
      ref_id text not null,
      title text not null,
      icon text not null,
      date date not null,
      created_at timestamptz not null,
      primary key (household_id, reason, ref_id)
    );
    create index on ledger_entries (household_id, id);
    create index on ledger_entries (household_id, date, created_at, id);

    create table days_off (
      household_id uuid not null references households on delete cascade,
      id uuid not null,
      label text not null,
      start_date date not null,
      end_date date not null,
      task_ids uuid[],
      updated_at timestamptz not null,
      primary key (household_id, id)
    );
  `.execute(database);
}
