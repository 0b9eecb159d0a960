import { HOME_REQUIRED_MESSAGE, PLACE_LIMIT_MESSAGE } from '@daily-routine/domain/places/mutators';
import { MAX_PLACE_COUNT, type Place } from '@daily-routine/domain/places/schemas';
import { formatDistance } from '../maps/format-distance';

export const alertOnOptions: { value: Place['alertOn']; label: string }[] = [
  { value: 'enter', label: 'Arrives' },
  { value: 'exit', label: 'Leaves' },
  { value: 'both', label: 'Both' },
];

const alertOnSummaries = { enter: 'Arrives', exit: 'Leaves', both: 'Arrives or leaves' };

export const placeMessages = {
  empty: {
    title: 'Start with home',
    getDescription: (childName: string) =>
      `${childName} can then be guided there with “Get me home”, and you can be told about arriving and leaving.`,
  },
  addHome: 'Set home',
  addPlace: 'New place',
  limitReached: PLACE_LIMIT_MESSAGE,
  mapLabel: 'Map of your places',
  homeBadge: '“Get me home” leads here',
  privacyNote: 'There is no tracking. The phone shares where it is only with an alert.',
  delayNote: 'An alert can take a few minutes to arrive.',
  saved: 'Place saved',
  deleted: 'Place deleted',
  getCount: (placeCount: number) => `${placeCount} of ${MAX_PLACE_COUNT} places`,
  getSummary: ({ alertOn, radiusM }: Place, countryCode: string) =>
    `${alertOnSummaries[alertOn]} · ${formatDistance(radiusM, countryCode).replace(' ', '\u00a0')}`,
  form: {
    search: 'Address or landmark',
    searchPlaceholder: 'Street, postcode or name',
    mapLabel: 'Map for choosing the place',
    centerRequired: 'Search for an address, or choose the spot on the map.',
    unknownAddress: 'The spot marked on the map',
    radius: 'Radius',
    radiusHint: 'A small circle can cause false alerts.',
    isHome: 'This is home',
    getAlertOnLabel: (childName: string) => `Tell me when ${childName}`,
  },
  deletion: {
    confirm: 'Delete place',
    homeTitle: 'Home cannot be deleted yet',
    homeDescription: HOME_REQUIRED_MESSAGE,
    getTitle: (place: Place) => `Delete ${place.name}?`,
    getDescription: (place: Place) =>
      place.isHome
        ? '“Get me home” will still alert you, but it will not show the way.'
        : 'You will get no more alerts for this place. Past alerts are kept.',
  },
};

export function getHomeHint(otherHome: Place | undefined, isHome: boolean): string {
  if (otherHome === undefined) {
    return '“Get me home” leads here. One place must be home.';
  }
  return isHome
    ? `“Get me home” will lead here, not to ${otherHome.name}.`
    : `“Get me home” leads to ${otherHome.name}.`;
}
