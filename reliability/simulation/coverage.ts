import { groupByKey } from '@daily-routine/domain/common/arrays';
import { DAY_MS, getMillisecondsBetween } from '@daily-routine/domain/common/dates';
import { HISTORY_DAY_COUNT } from '@daily-routine/domain/household/state';
import { mutators } from '@daily-routine/domain/sync/mutators';
import type { Mutation } from '@daily-routine/domain/sync/schemas';
import type { Submission } from './recorder';
import type { ServerAnswer } from './reference-model';
import type { Observation } from './run-sequence';

const mutationResults = ['applied', 'rejected by the server', 'rejected on the device'];

/** Lists one label for each occurrence of a case that the sequences are meant to reach. */
export function listReachedCases({ recorder, serverAnswers, storedAlerts }: Observation): string[] {
  const answersById = groupByKey(serverAnswers, ({ envelope }) => envelope.id);
  return [
    ...recorder.faults.map((fault) => `fault: ${fault}`),
    ...storedAlerts.map(({ kind }) => `alert: ${kind}`),
    ...recorder.submissions.flatMap((submission) =>
      listMutationCases(submission, answersById.get(submission.id) ?? []),
    ),
  ];
}

function listMutationCases(submission: Submission, serverAnswers: ServerAnswer[]): string[] {
  const { name, answer, submittedAt } = submission;
  if (serverAnswers[0] === undefined) {
    return answer.status === 'rejected' ? [`mutation: ${name} rejected on the device`] : [];
  }
  const { envelope, outcome, answeredAt } = serverAnswers[0];
  const { createdAt } = JSON.parse(envelope.body) as Mutation;
  const queuedDayCount = getMillisecondsBetween(submittedAt, answeredAt) / DAY_MS;
  const syncCases = Object.entries({
    'sync: received more than once': serverAnswers.length > 1,
    'sync: queued for over a day': queuedDayCount > 1,
    'sync: queued for longer than the history': queuedDayCount > HISTORY_DAY_COUNT,
    'sync: made on a fast clock': createdAt > submittedAt,
    'sync: made on a slow clock': createdAt < submittedAt,
    'sync: shown, then rejected': answer.status === 'applied' && outcome.status === 'rejected',
  }).flatMap(([label, isReached]) => (isReached ? label : []));

  return outcome.status === 'applied'
    ? [...syncCases, `mutation: ${name} applied`]
    : [...syncCases, `mutation: ${name} rejected by the server`, `rejection: ${outcome.code}`];
}

/** Formats a table of results per mutation, followed by the count of every other case. */
export function formatCaseCounts(caseCounts: Map<string, number>): string {
  const rows = [
    ['mutation', ...mutationResults],
    ...Object.keys(mutators).map((name) => [
      name,
      ...mutationResults.map((result) => caseCounts.get(`mutation: ${name} ${result}`) ?? 0),
    ]),
    ...[...caseCounts].filter(([label]) => !label.startsWith('mutation:')).sort(),
  ];
  return rows
    .map(([label, ...cells]) =>
      [`${label}`.padEnd(42), ...cells.map((cell) => `${cell}`.padStart(24))].join(''),
    )
    .join('\n');
}
