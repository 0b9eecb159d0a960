import { useChildName, useHouseholdState } from '../household/hooks';
import { useNow } from '../time/hooks';
import { listDeviceWarnings, type DeviceWarning } from './device-warnings';
import { useDeviceSummary } from './use-device-summary';

export function useDeviceWarnings(): DeviceWarning[] {
  const { data: summary } = useDeviceSummary();
  const context = {
    childName: useChildName(),
    hasPlaces: useHouseholdState().places.length > 0,
    now: useNow(),
  };
  return summary === undefined ? [] : listDeviceWarnings(summary, context);
}
