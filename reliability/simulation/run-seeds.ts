import fc from 'fast-check';
import { commandSequence } from './command-sequence';
import { listReachedCases } from './coverage';
import { abbreviateUuids } from './initial-household';
import { invariants, type Invariant } from './invariants';
import { runSequence } from './run-sequence';
import type { SimulatedServer } from './simulated-server';

interface Failure {
  error: unknown;
  traceLines: string[];
}

interface Violation {
  invariant: Invariant;
  seed: number;
  failure: Failure;
}

interface SimulationResults {
  violations: Violation[];
  caseCounts: Map<string, number>;
}

/** Runs the sequence of each seed once, and checks every invariant on it. */
export async function runSeeds(
  server: SimulatedServer,
  seeds: number[],
): Promise<SimulationResults> {
  const { violations, caseCounts }: SimulationResults = { violations: [], caseCounts: new Map() };
  for (const seed of seeds) {
    const commands = generateCommands(seed);
    const observation = await runSequence(server, commands).catch((cause: unknown) => {
      throw new Error(`The sequence threw. ${formatReplayCommand(seed)}`, { cause });
    });
    for (const invariant of Object.values(invariants)) {
      const failure = findFailure(invariant, observation);
      if (failure !== null) {
        violations.push({ invariant, seed, failure });
      }
    }
    for (const label of listReachedCases(observation)) {
      caseCounts.set(label, (caseCounts.get(label) ?? 0) + 1);
    }
  }
  return { violations, caseCounts };
}

/** @throws Error with the seed and the shrunk sequence of the first violation of `invariant`. */
export async function assertNoViolation(
  server: SimulatedServer,
  results: SimulationResults,
  invariant: Invariant,
): Promise<void> {
  const violations = results.violations.filter((violation) => violation.invariant === invariant);
  if (violations[0] === undefined) {
    return;
  }
  const { seed } = violations[0];
  const { traceLines, error } = await shrinkViolation(server, violations[0]);
  const summary = `Violated by ${violations.length} of the sequences. ${formatReplayCommand(seed)}`;
  throw new Error([summary, ...traceLines.map(abbreviateUuids)].join('\n'), { cause: error });
}

function findFailure(invariant: Invariant, observation: Observation): Failure | null {
  try {
    invariant(observation);
    return null;
  } catch (error) {
    return { error, traceLines: observation.recorder.traceLines };
  }
}

/**
 * Removes each command that the failure does not need. That takes one run for each command, where
 * fast-check's shrinker would take thousands.
 */
async function shrinkViolation(server: SimulatedServer, violation: Violation): Promise<Failure> {
  let commands = generateCommands(violation.seed);
  let shortestFailure = violation.failure;
  for (let index = commands.length - 1; index >= 0; index -= 1) {
    const remainingCommands = commands.toSpliced(index, 1);
    const failure = findFailure(violation.invariant, await runSequence(server, remainingCommands));
    if (failure !== null) {
      commands = remainingCommands;
      shortestFailure = failure;
    }
  }
  return shortestFailure;
}

function generateCommands(seed: number): Command[] {
  // With bias, fast-check would make the first sequence of every seed very short.
  return fc.sample(commandSequence, { seed, numRuns: 1, unbiased: true }).flat();
}

function formatReplayCommand(seed: number): string {
  return `Replay: SIMULATION_SEED=${seed} SIMULATION_SEQUENCE_COUNT=1 npm run test:simulation`;
}
