import { SECOND_MS } from '@daily-routine/domain/common/dates';
import fc from 'fast-check';
import { commandSequence } from './command-sequence';
import { listReachedCases } from './coverage';
import { abbreviateUuids } from './initial-household';
import { invariants, type Invariant } from './invariants';
import { runSequence } from './run-sequence';
import type { SimulatedServer } from './simulated-server';

const SHRINK_TIMEOUT_MS = 30 * SECOND_MS;

/** Each seed generates one sequence. With bias, fast-check would make that first one very short. */
const generatorOptions = { numRuns: 1, unbiased: true };

interface SimulationResults {
  violations: { invariant: Invariant; seed: number; error: unknown }[];
  caseCounts: Map<string, number>;
}

/** Runs the sequence of each seed once, and checks every invariant on it. */
export async function runSeeds(
  server: SimulatedServer,
  seeds: number[],
): Promise<SimulationResults> {
  const { violations, caseCounts }: SimulationResults = { violations: [], caseCounts: new Map() };
  for (const seed of seeds) {
    const commands = fc.sample(commandSequence, { ...generatorOptions, seed }).flat();
    const observation = await runSequence(server, commands).catch((cause: unknown) => {
      throw new Error(`The sequence threw. ${formatReplayCommand(seed)}`, { cause });
    });
    for (const invariant of Object.values(invariants)) {
      try {
        invariant(observation);
      } catch (error) {
        violations.push({ invariant, seed, error });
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
  const { seed, error } = violations[0];
  const { counterexample, errorInstance } = await fc.check(
    fc.asyncProperty(commandSequence, async (commands) =>
      invariant(await runSequence(server, commands)),
    ),
    // Unlike an interruption, skipping leaves no sequence running on the shared server.
    { ...generatorOptions, seed, skipAllAfterTimeLimit: SHRINK_TIMEOUT_MS },
  );
  const traceLines = counterexample
    ? (await runSequence(server, counterexample[0])).recorder.traceLines
    : ['The violation did not recur when the sequence was run again.'];
  const summary = `Violated by ${violations.length} sequences. ${formatReplayCommand(seed)}`;
  throw new Error([summary, ...traceLines.map(abbreviateUuids)].join('\n'), {
    cause: errorInstance ?? error,
  });
}

function formatReplayCommand(seed: number): string {
  return `Replay: SIMULATION_SEED=${seed} SIMULATION_SEQUENCE_COUNT=1 npm run test:simulation`;
}
