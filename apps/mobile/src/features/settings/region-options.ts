import { formatTimeZone } from '@daily-routine/client/settings/messages';
import { sortByKey } from '@daily-routine/domain/common/arrays';
import { rawTimeZones } from '@vvo/tzdb';

// Hermes has neither Intl.DisplayNames nor Intl.supportedValuesOf, so these lists are bundled.

export interface SearchOption {
  value: string;
  label: string;
  description?: string;
  /** Searched, but not shown. */
  keywords?: string[];
}

const countryNamesByCode = new Map(
  rawTimeZones.map((zone) => [zone.countryCode, zone.countryName]),
);

export function getCountryName(countryCode: string): string {
  return countryNamesByCode.get(countryCode) ?? countryCode;
}

export function listCountryOptions(): SearchOption[] {
  const options = [...countryNamesByCode].map(([value, label]) => ({ value, label }));
  return sortByKey(options, (option) => option.label);
}

/** Lists the zones of `countryCode` first. */
export function listTimeZoneOptions(countryCode: string): SearchOption[] {
  const zones = sortByKey(rawTimeZones, (zone) => zone.name);
  return [
    ...zones.filter((zone) => zone.countryCode === countryCode),
    ...zones.filter((zone) => zone.countryCode !== countryCode),
  ].map((zone) => ({
    value: zone.name,
    label: formatTimeZone(zone.name),
    description: zone.countryName,
    keywords: zone.mainCities,
  }));
}
