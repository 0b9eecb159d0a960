import type { KeyValueStorage } from '@daily-routine/client/dependencies';
import type { Clock } from '@daily-routine/domain/common/clock';
import type { Coordinates } from '@daily-routine/domain/maps/schemas';
import type {
  Location,
  LocationStatus,
  Position,
} from '@daily-routine/mobile/src/platform/location';
import type { StoreApi } from 'zustand/vanilla';
import { createPersistentStore } from './persistent-store';
import { subscribeToValue } from './subscribe-to-value';

interface FakeLocationState {
  status: LocationStatus;
  /** How the user answers a permission dialog. */
  grantsPermission: boolean;
  /** Where the phone really is. Geofences follow this even when there is no fix. */
  coordinates: Coordinates;
  accuracyM: number;
  /** False indoors, where no fresh fix arrives. */
  hasFix: boolean;
  lastKnownPosition: Position | null;
  /** Null on a phone with no compass. */
  headingDegrees: number | null;
}

export interface FakeLocation extends Location {
  store: StoreApi<FakeLocationState>;
  setStatus(status: LocationStatus): void;
  moveTo(coordinates: Coordinates, accuracyM?: number): void;
}

const DEFAULT_ACCURACY_M = 15;
const STATUSES_WITH_POSITION: LocationStatus[] = ['approximate', 'foreground_only', 'always'];

export function createFakeLocation(clock: Clock, systemStorage: KeyValueStorage): FakeLocation {
  const store = createPersistentStore<FakeLocationState>(systemStorage, 'location', {
    status: 'always',
    grantsPermission: true,
    coordinates: { lat: 51.5, lng: -0.12 },
    accuracyM: DEFAULT_ACCURACY_M,
    hasFix: true,
    lastKnownPosition: null,
    headingDegrees: 0,
  });

  function isPermitted(): boolean {
    return STATUSES_WITH_POSITION.includes(store.getState().status);
  }

  function readFix(): Position | null {
    const { coordinates, accuracyM, hasFix } = store.getState();
    return hasFix && isPermitted()
      ? { ...coordinates, accuracyM, recordedAt: clock.getNow() }
      : null;
  }

  function acquireFix(): Position | null {
    const position = readFix();
    if (position !== null) {
      store.setState({ lastKnownPosition: position });
    }
    return position;
  }

  /** Reports the value now and after every change of state, except while it is null. */
  function watchValue<Value>(
    readValue: () => Value | null,
    listener: (value: Value) => void,
  ): () => void {
    function reportValue(): void {
      const value = readValue();
      if (value !== null) {
        listener(value);
      }
    }
    reportValue();
    return store.subscribe(reportValue);
  }

  return {
    store,
    setStatus: (status) => store.setState({ status }),
    moveTo({ lat, lng }, accuracyM = DEFAULT_ACCURACY_M) {
      store.setState({ coordinates: { lat, lng }, accuracyM });
      acquireFix();
    },
    subscribeToStatus: (listener) => subscribeToValue(store, ({ status }) => status, listener),
    getStatus: async () => store.getState().status,
    async requestForegroundPermission() {
      const { status, grantsPermission } = store.getState();
      if (status === 'not_asked') {
        store.setState({ status: grantsPermission ? 'foreground_only' : 'denied' });
      }
      return store.getState().status;
    },
    async requestBackgroundPermission() {
      const { status, grantsPermission } = store.getState();
      if (status === 'foreground_only' && grantsPermission) {
        store.setState({ status: 'always' });
      }
      return store.getState().status;
    },
    getLastKnownPosition: async () => (isPermitted() ? store.getState().lastKnownPosition : null),
    getCurrentPosition: async () => acquireFix(),
    watchPosition: (listener) => watchValue(readFix, listener),
    watchHeading: (listener) => watchValue(() => store.getState().headingDegrees, listener),
  };
}
