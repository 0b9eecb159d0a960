import { sortByKey } from '../common/arrays';
import type { HouseholdState } from '../household/state';
import { tagCategories, type CustomTag, type TagCategory } from './schemas';
import { sortNewestFirst } from './selectors';

/** Entries store these labels, so renaming one splits its history. */
export const builtInTags: Record<TagCategory, string[]> = {
  situation: [
    'Too loud',
    'Too bright',
    'Too many people',
    'Plans changed',
    'Waiting',
    'Something new',
    'School work',
    'An argument',
    'With friends',
    'Favourite thing',
  ],
  body: [
    'Tummy hurts',
    'Head hurts',
    'In pain',
    'Hungry',
    'Thirsty',
    'Too hot',
    'Too cold',
    'Itchy clothes',
    'Not much sleep',
  ],
  behaviour: [
    'Pacing',
    'Hiding',
    'Stimming',
    'Crying',
    'Shouting',
    'Not talking',
    'Meltdown',
    'Shutdown',
    'Playing',
    'Resting',
  ],
};

export function listCustomTags(state: HouseholdState, category: TagCategory): CustomTag[] {
  const customTags = state.customTags.filter((tag) => tag.category === category);
  return sortByKey(customTags, (tag) => tag.label.toLowerCase());
}

/** Lists the labels of `category`, the family's own first. */
export function listTags(state: HouseholdState, category: TagCategory): string[] {
  return [...listCustomTags(state, category).map((tag) => tag.label), ...builtInTags[category]];
}

export function listAllTags(state: HouseholdState): string[] {
  return tagCategories.flatMap((category) => listTags(state, category));
}

/** Lists the tags of the snapshot's entries that still exist, the most recently used first. */
export function listRecentTags(state: HouseholdState): string[] {
  const existingTags = new Set(listAllTags(state));
  const usedTags = new Set(sortNewestFirst(state.logEntries).flatMap((entry) => entry.tags));
  return [...usedTags].filter((tag) => existingTags.has(tag));
}
