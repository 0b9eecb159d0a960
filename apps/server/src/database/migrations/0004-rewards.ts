import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type redemption_state as enum ('pending', 'approved', 'declined', 'cancelled');

    alter table households add column savings_goal_reward_id uuid;

    create table rewards (
      household_id uuid not null references households on delete cascade,
      id uuid not null,
      title text not null,
      icon text not null,
      cost integer not null,
      updated_at timestamptz not null,
      primary key (household_id, id)
    );

    create table redemptions (
      household_id uuid not null references households on delete cascade,
      id uuid not null,
      reward_id uuid not null,
      title text not null,
      icon text not null,
      cost integer not null,
      state redemption_state not null,
      decline_reason text,
      date date not null,
      created_at timestamptz not null,
      decided_at timestamptz,
      decided_by_user_id uuid,
      primary key (household_id, id)
    );
    create index on redemptions (household_id, decided_at);
  `.execute(database);
}
