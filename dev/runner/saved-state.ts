import pg from 'pg';
import * as v from 'valibot';

const savedStateSchema = v.object({
  /** How far the fake clock is ahead. Without it, a restart would leave rows in the future. */
  clockOffsetMs: v.number(),
  /** The fake time until which the demo household has history, whether seeded or made by hand. */
  seededUntil: v.string(),
});
type SavedState = v.InferOutput<typeof savedStateSchema>;

interface SavedStateStore {
  /** Returns null for a database that has not been seeded. */
  loadState(): Promise<SavedState | null>;
  saveState(state: SavedState): Promise<void>;
}

/** Keeps the state in its own schema of the development database, so that both are dropped together. */
export async function openSavedStateStore(databaseUrl: string): Promise<SavedStateStore> {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 1, maxUses: 1 });
  await pool.query(`
    CREATE SCHEMA IF NOT EXISTS dev;
    CREATE TABLE IF NOT EXISTS dev.saved_state (id integer PRIMARY KEY, state jsonb NOT NULL);
  `);

  return {
    async loadState() {
      const { rows } = await pool.query<{ state: unknown }>('SELECT state FROM dev.saved_state');
      return v.parse(v.nullable(savedStateSchema), rows[0]?.state ?? null);
    },
    async saveState(state) {
      await pool.query(
        'INSERT INTO dev.saved_state VALUES (1, $1) ON CONFLICT (id) DO UPDATE SET state = $1',
        [state],
      );
    },
  };
}
