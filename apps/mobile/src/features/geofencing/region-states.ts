import type { JsonStorage } from '@daily-routine/client/storage/json-storage';
import { transitionKindSchema } from '@daily-routine/domain/alerts/schemas';
import * as v from 'valibot';
import type { GeofenceRegion } from '../../platform/geofencing';

const regionStateSchema = v.object({
  /** The most recent accepted reading: `geofence_enter` means inside. */
  kind: transitionKindSchema,
  lastAlertTimes: v.record(transitionKindSchema, v.string()),
});
type RegionState = v.InferOutput<typeof regionStateSchema>;

const storedStatesSchema = v.record(
  v.string(),
  v.object({ ...regionStateSchema.entries, geometryKey: v.string() }),
);

/** Whether the phone was last inside or outside each region. */
interface RegionStates {
  /** Returns undefined for a region that is new, moved or resized. */
  findState(region: GeofenceRegion): RegionState | undefined;
  setState(region: GeofenceRegion, state: RegionState): void;
  clearStates(): void;
}

/** Rounds the values, which may lose precision on their way through the operating system. */
export function getGeometryKey({ id, lat, lng, radiusM }: GeofenceRegion): string {
  return [id, lat.toFixed(5), lng.toFixed(5), Math.round(radiusM)].join();
}

export function createRegionStates(storage: JsonStorage, storageKey: string): RegionStates {
  let statesById = storage.readValue(storageKey, storedStatesSchema) ?? {};
  return {
    findState(region) {
      const state = statesById[region.id];
      return state?.geometryKey === getGeometryKey(region) ? state : undefined;
    },
    setState(region, state) {
      statesById[region.id] = { ...state, geometryKey: getGeometryKey(region) };
      storage.writeValue(storageKey, statesById);
    },
    clearStates() {
      statesById = {};
      storage.removeValue(storageKey);
    },
  };
}
