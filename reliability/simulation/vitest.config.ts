import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const TARGET_SHARD_SIZE = 500;

function readPositiveInteger(variableName: string, defaultValue: number): number {
  const text = process.env[variableName] ?? String(defaultValue);
  if (!/^[1-9]\d*$/.test(text)) {
    throw new RangeError(`${variableName} must be a positive integer, received "${text}"`);
  }
  return Number(text);
}

const firstSeed = readPositiveInteger('SIMULATION_SEED', 1);
const sequenceCount = readPositiveInteger('SIMULATION_SEQUENCE_COUNT', 2000);
const seeds = Array.from({ length: sequenceCount }, (_, index) => firstSeed + index);
const shardCount = Math.min(availableParallelism(), Math.ceil(sequenceCount / TARGET_SHARD_SIZE));

// Each shard is a process with its own server, clock and database.
export default defineConfig({
  test: {
    maxWorkers: shardCount,
    reporters: 'verbose',
    projects: Array.from({ length: shardCount }, (_, shardIndex) => ({
      test: {
        name: `shard ${shardIndex + 1}`,
        include: ['reliability/simulation/simulation.test.ts'],
        provide: { simulationSeeds: seeds.filter((_, index) => index % shardCount === shardIndex) },
      },
    })),
  },
});

declare module 'vitest' {
  interface ProvidedContext {
    simulationSeeds?: number[];
  }
}
