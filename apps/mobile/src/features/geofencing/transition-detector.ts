import type { Client } from '@daily-routine/client/create-client';
import { convertFixToServerTime } from '@daily-routine/client/help/positions';
import type { HouseholdClient } from '@daily-routine/client/household/household-client';
import { createPersistentQueue } from '@daily-routine/client/storage/persistent-queue';
import { getMillisecondsBetween, MINUTE_MS, SECOND_MS } from '@daily-routine/domain/common/dates';
import {
  DEBOUNCE_WINDOW_MS,
  isAlertEnabled,
  verifyTransition,
} from '@daily-routine/domain/geofencing/rules';
import { transitionSchema } from '@daily-routine/domain/geofencing/schemas';
import type { Place } from '@daily-routine/domain/places/schemas';
import * as v from 'valibot';
import type { GeofenceEvent } from '../../platform/geofencing';
import type { Location, Position } from '../../platform/location';
import { createRegionStates, getGeometryKey } from './region-states';

/** Leaves time to send the alert within the 10 seconds or so that a background task gets. */
const FIX_TIMEOUT_MS = 4 * SECOND_MS;
/** A fix says nothing about an event that is older than this. */
const MAX_EVENT_AGE_FOR_FIX_MS = MINUTE_MS;

const pendingEventSchema = v.pick(transitionSchema, ['id', 'kind', 'placeId', 'createdAt']);
type PendingEvent = v.InferOutput<typeof pendingEventSchema>;

/** Turns the operating system's events, which repeat and can be wrong, into queued transitions. */
export interface TransitionDetector {
  household: HouseholdClient;
  /** Stores `event` at once. Resolves when any transition that it stands for has been queued. */
  handleEvent(event: GeofenceEvent): Promise<void>;
  /** Forgets where the phone was, so that the next reading of each place raises no alert. */
  clearStates(): void;
}

export function createTransitionDetector(
  { clock, storage, dependencies }: Client,
  household: HouseholdClient,
  location: Location,
): TransitionDetector {
  const { keyPrefix, alertOutbox } = household;
  const regionStates = createRegionStates(storage, `${keyPrefix}geofence-states`);
  const pendingEvents = createPersistentQueue(
    storage,
    `${keyPrefix}geofence-events/`,
    pendingEventSchema,
  );
  /** The events of one place are processed in order; those of different places, concurrently. */
  const lastOperationByPlaceId = new Map<string, Promise<void>>();

  function findPlace(placeId: string): Place | undefined {
    return household.store.getState().confirmedState?.places.find(({ id }) => id === placeId);
  }

  async function locateEvent({ createdAt }: PendingEvent): Promise<Position | null> {
    const isRecent = getMillisecondsBetween(createdAt, clock.getNow()) <= MAX_EVENT_AGE_FOR_FIX_MS;
    const fix = isRecent ? await location.getCurrentPosition(FIX_TIMEOUT_MS) : null;
    return fix && convertFixToServerTime(fix, clock);
  }

  /** Predicts the server's decision, because only an alert may carry a position. */
  function willAlertAtOnce(place: Place, { kind, createdAt }: PendingEvent): boolean {
    const alerts = household.store.getState().confirmedState?.alerts ?? [];
    const alertTimes = [
      regionStates.findState(place)?.lastAlertTimes[kind],
      ...alerts
        .filter((alert) => alert.placeId === place.id && alert.kind === kind)
        .map((alert) => alert.createdAt),
    ];
    const isDebounced = alertTimes.some(
      (time) => time && Math.abs(getMillisecondsBetween(time, createdAt)) < DEBOUNCE_WINDOW_MS,
    );
    return isAlertEnabled(place, kind) && !isDebounced;
  }

  async function detectTransition(event: PendingEvent, place: Place): Promise<void> {
    const { kind, createdAt } = event;
    const state = regionStates.findState(place);
    if (state === undefined) {
      regionStates.setState(place, { kind, lastAlertTimes: {} });
      return;
    }
    if (state.kind === kind) {
      return;
    }
    const position = await locateEvent(event);
    const verdict = verifyTransition(place, kind, position);
    if (verdict === 'contradicted') {
      return;
    }
    const isAlert = willAlertAtOnce(place, event);
    const isUncertain = verdict === 'uncertain';
    // The transition is stored first: if the process stops here, the event repeats with the same id.
    alertOutbox.transitions.putReport({
      ...event,
      isUncertain,
      position: isAlert ? position : null,
    });
    const lastAlertTimes = { ...state.lastAlertTimes, ...(isAlert && { [kind]: createdAt }) };
    regionStates.setState(place, { kind, lastAlertTimes });
    void alertOutbox.transitions.flushReports();
  }

  function processEvent(event: PendingEvent): Promise<void> {
    const previousOperation = lastOperationByPlaceId.get(event.placeId) ?? Promise.resolve();
    const operation = previousOperation.then(async () => {
      const place = findPlace(event.placeId);
      if (place !== undefined) {
        await detectTransition(event, place);
      }
      pendingEvents.removeItem(event.id);
    });
    lastOperationByPlaceId.set(event.placeId, operation);
    return operation;
  }

  // An earlier process may have been suspended while it waited for a fix.
  pendingEvents.listItems().forEach((event) => void processEvent(event));

  return {
    household,
    clearStates: regionStates.clearStates,
    async handleEvent({ type, region }) {
      const place = findPlace(region.id);
      if (place === undefined || getGeometryKey(place) !== getGeometryKey(region)) {
        return;
      }
      const event: PendingEvent = {
        id: dependencies.cryptography.createUuid(),
        kind: `geofence_${type}`,
        placeId: place.id,
        createdAt: clock.getNow(),
      };
      pendingEvents.putItem(event);
      await processEvent(event);
    },
  };
}
