import { groupByKey, sortByKey } from '@daily-routine/domain/common/arrays';
import { getMillisecondsBetween } from '@daily-routine/domain/common/dates';
import { DEBOUNCE_WINDOW_MS } from '@daily-routine/domain/geofencing/rules';
import {
  collectionSchemas,
  type CollectionName,
  type HouseholdState,
} from '@daily-routine/domain/household/state';
import { expect } from 'vitest';
import type { RaisedAlert } from './recorder';
import type { Observation } from './run-sequence';

/** Throws if `observation` violates the invariant. */
export type Invariant = (observation: Observation) => void;

/** Each key is the title of a test. */
export const invariants: Record<string, Invariant> = {
  "the clients converge on the server's state": ({ replicas, snapshot, storedState }) => {
    const snapshotRows = indexRows(snapshot);
    const storedRows = indexRows(storedState);
    for (const { deviceName, replica } of replicas) {
      // A client that synced earlier can still hold rows that have since become too old.
      const currentRows = Object.entries(
        replica?.visible ? indexRows(replica.visible.state) : {},
      ).filter(([key]) => key in snapshotRows || !(key in storedRows));
      expect(Object.fromEntries(currentRows), deviceName).toEqual(snapshotRows);
    }
  },

  'every outbox empties': ({ replicas }) => {
    for (const { deviceName, replica } of replicas) {
      expect(replica?.pendingCount, deviceName).toBe(0);
    }
  },

  "the balance equals the ledger's sum": ({ storedState }) => {
    const ledgerSum = storedState.ledgerEntries.reduce((sum, { delta }) => sum + delta, 0);
    expect(storedState.household.starBalance).toBe(ledgerSum);
  },

  'the balance is never negative': ({ recorder }) => {
    expect(Math.min(...recorder.visibleBalances)).toBeGreaterThanOrEqual(0);
  },

  'a done instance pays once, and no other instance pays': ({ storedState }) => {
    const payments = storedState.ledgerEntries
      .filter(({ reason }) => reason === 'task')
      .map(({ refId, delta }) => `${refId} pays ${delta}`);
    const expectedPayments = storedState.taskInstances
      .filter(({ state }) => state === 'done')
      .map(({ taskId, date, stars }) => `${taskId}:${date} pays ${stars}`);
    expect(payments.sort()).toEqual(expectedPayments.sort());
  },

  'a swap is charged once, and refunded once if it is declined or undone': ({ storedState }) => {
    for (const { id, state, cost } of storedState.redemptions) {
      const entries = storedState.ledgerEntries.filter(({ refId }) => refId === id);
      const isRefunded = state === 'declined' || state === 'cancelled';
      expect(
        entries.map(({ delta }) => delta),
        id,
      ).toEqual(isRefunded ? [-cost, cost] : [-cost]);
    }
  },

  'no mutation is applied twice': ({ storedState, expectedState }) => {
    expect(indexRows({ ...storedState, alerts: [] })).toEqual(indexRows(expectedState));
  },

  'a repeated mutation gets the same answer': ({ serverAnswers }) => {
    for (const [id, answers] of groupByKey(serverAnswers, ({ envelope }) => envelope.id)) {
      answers.forEach(({ outcome }) => expect(outcome, id).toEqual(answers[0]?.outcome));
    }
  },

  'every mutation is applied or reported to its user': ({ recorder, serverAnswers, replicas }) => {
    const lostSubmissions = recorder.submissions.filter(({ id, deviceName, answer }) => {
      const isApplied = serverAnswers.some(
        ({ envelope, outcome }) => envelope.id === id && outcome.status === 'applied',
      );
      const isReported = replicas
        .filter((device) => device.deviceName === deviceName)
        .every(({ replica }) => replica?.rejectedMutations.some((rejected) => rejected.id === id));
      const isMisreported = answer.status === 'applied' && isApplied === isReported;
      return answer.status === 'pending' || isMisreported;
    });
    expect(lostSubmissions).toEqual([]);
  },

  'every alert arrives': (observation) => {
    const lostAlerts = observation.recorder.raisedAlerts.filter(
      (alert) =>
        alert.isStored &&
        !observation.storedAlerts.some(({ id }) => id === alert.id) &&
        !isDebounced(observation, alert),
    );
    expect(lostAlerts).toEqual([]);
  },

  'no alert arrives twice': ({ recorder, storedAlerts, alertAnnouncementCount }) => {
    const arrivedAlerts = recorder.raisedAlerts.filter((alert) =>
      storedAlerts.some(({ id }) => id === alert.id),
    );
    expect(alertAnnouncementCount).toBe(arrivedAlerts.length);
  },

  'every alert keeps its original time': (observation) => {
    const { recorder, storedAlerts } = observation;
    const expectedAlerts = recorder.raisedAlerts
      .filter((alert) => storedAlerts.some(({ id }) => id === alert.id))
      .map((alert) => ({ id: alert.id, createdAt: getExpectedTime(observation, alert) }));
    expect(sortByKey(storedAlerts, ({ id }) => id)).toMatchObject(expectedAlerts);
  },

  'the server fails no request and no mutation': ({ recorder }) => {
    const failedRequests = recorder.serverEvents.filter(
      (event) =>
        event.type === 'request' &&
        // 401 is the answer to an expired access token.
        (![200, 401].includes(event.statusCode) || event.responseBody.includes('internal_error')),
    );
    expect(failedRequests).toEqual([]);
  },
};

/** Keys each row by collection and id, because collections are unordered. */
function indexRows(state: HouseholdState): Record<string, unknown> {
  const rowEntries = (Object.keys(collectionSchemas) as CollectionName[]).flatMap((collection) =>
    state[collection].map((row): [string, unknown] => [`${collection}/${row.id}`, row]),
  );
  return { household: state.household, members: state.members, ...Object.fromEntries(rowEntries) };
}

/** Returns the phone's time of the alert, or its first arrival if a fast clock put that earlier. */
function getExpectedTime({ recorder }: Observation, { id, createdAt }: RaisedAlert): string {
  const arrivedAt = recorder.serverEvents.find(
    (event) =>
      event.type === 'request' && event.statusCode === 200 && event.requestBody.includes(id),
  )?.occurredAt;
  return arrivedAt !== undefined && arrivedAt < createdAt ? arrivedAt : createdAt;
}

function isDebounced(observation: Observation, alert: RaisedAlert): boolean {
  const expectedTime = getExpectedTime(observation, alert);
  return (
    alert.kind.startsWith('geofence_') &&
    observation.storedAlerts.some(
      ({ kind, createdAt }) =>
        kind === alert.kind &&
        Math.abs(getMillisecondsBetween(createdAt, expectedTime)) < DEBOUNCE_WINDOW_MS,
    )
  );
}
