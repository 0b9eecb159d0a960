import fc from 'fast-check';
import { commandSequence } from './command-sequence';
import type { Command } from './commands';
import { listReachedCases } from './coverage';
import { invariants, type Invariant } from './invariants';
import { runSequence, type Observation } from './run-sequence';
import type { SimulatedServer } from './simulated-server';
import { abbreviateUuids } from './uuids';

interface Failure {
  error: unknown;
  traceLines: string[];
}

interface Violation {
  invariant: Invariant;
  seed: number;
  commands: Command[];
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
        violations.push({ invariant, seed, commands, failure });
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
 * Removes commands until the failure needs all that remain. A pass takes one run for each command,
 * where fast-check's shrinker would take thousands.
 */
async function shrinkViolation(server: SimulatedServer, violation: Violation): Promise<Failure> {
  let { commands, failure } = violation;
  for (let index = commands.length - 1; index >= 0; index -= 1) {
    const remainingCommands = commands.toSpliced(index, 1);
    const observation = await runSequence(server, remainingCommands);
    const remainingFailure = findFailure(violation.invariant, observation);
    if (remainingFailure !== null) {
      commands = remainingCommands;
      failure = remainingFailure;
    }
  }
  const isMinimal = commands.length === violation.commands.length;
  return isMinimal ? failure : shrinkViolation(server, { ...violation, commands, failure });
}

function generateCommands(seed: number): Command[] {
  // With bias, fast-check would make the first sequence of every seed very short.
  return fc.sample(commandSequence, { seed, numRuns: 1, unbiased: true }).flat();
}

function formatReplayCommand(seed: number): string {
  return `Replay: SIMULATION_SEED=${seed} SIMULATION_SEQUENCE_COUNT=1 npm run test:simulation`;
}
