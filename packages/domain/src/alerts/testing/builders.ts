import type { Transition } from '../../geofencing/schemas';
import { buildPlace } from '../../places/testing/build-place';
import { START_TIME } from '../../testing/household-fixture';
import { createAlert } from '../build-alert';
import type { Alert, AlertPosition, HelpRequest, Reply } from '../schemas';

type LostRequest = Extract<HelpRequest, { kind: 'lost' }>;

const METRES_PER_LATITUDE_DEGREE = 111_320;

export const HOME = buildPlace();

/** Builds a fix that is `distanceM` north of the centre of `HOME`. */
export function buildPosition(
  distanceM: number,
  overrides: Partial<AlertPosition> = {},
): AlertPosition {
  const lat = HOME.lat + distanceM / METRES_PER_LATITUDE_DEGREE;
  return { lat, lng: HOME.lng, accuracyM: 15, recordedAt: START_TIME, ...overrides };
}

export function buildLostRequest(overrides: Partial<LostRequest> = {}): LostRequest {
  const createdAt = overrides.createdAt ?? START_TIME;
  return {
    id: crypto.randomUUID(),
    kind: 'lost',
    isPractice: false,
    createdAt,
    requestedAt: createdAt,
    position: null,
    safeAt: null,
    ...overrides,
  };
}

/** Builds an exit from `HOME`. */
export function buildTransition(overrides: Partial<Transition> = {}): Transition {
  return {
    id: crypto.randomUUID(),
    kind: 'geofence_exit',
    placeId: HOME.id,
    createdAt: START_TIME,
    isUncertain: false,
    position: null,
    ...overrides,
  };
}

/** Builds an unacknowledged "Get me home" alert. */
export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  const createdAt = overrides.createdAt ?? START_TIME;
  return createAlert({ id: crypto.randomUUID(), kind: 'lost', ...overrides, createdAt }, createdAt);
}

export function buildReply(overrides: Partial<Reply> = {}): Reply {
  return {
    id: crypto.randomUUID(),
    kind: 'stay',
    text: 'Stay there. I am coming.',
    placeId: null,
    parentName: 'Mum',
    createdAt: START_TIME,
    ...overrides,
  };
}
