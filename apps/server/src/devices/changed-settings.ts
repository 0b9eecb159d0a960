import type { Change } from '@daily-routine/domain/household/changes';
import type { Household } from '@daily-routine/domain/household/schemas';
import type { CollectionName } from '@daily-routine/domain/household/state';

/** Day-to-day answers, such as checking a task or approving a reward, are not settings. */
const settingNamesByKey: Record<string, string> = {
  calmStrategies: 'the calm plan',
  card: 'the card',
  childPhone: 'the phone number',
  contacts: 'contacts',
  countryCode: 'the country',
  customTags: 'feeling tags',
  daysOff: 'days off',
  helpCard: 'the help card',
  pin: 'the PIN',
  places: 'places',
  rewards: 'rewards',
  tasks: 'tasks',
} satisfies Partial<Record<CollectionName | keyof Household, string>>;

function listChangedKeys(change: Change): string[] {
  if (change.type === 'update_household') {
    return Object.keys(change.fields);
  }
  return 'collection' in change ? [change.collection] : [];
}

/** Names, in a parent's words, the settings that `changes` affect. */
export function listChangedSettings(changes: Change[]): string[] {
  return changes.flatMap(listChangedKeys).flatMap((key) => settingNamesByKey[key] ?? []);
}
