import type { HouseholdState } from '../household/state';
import { listTasks } from '../tasks/schedule';

const PHOTO_PREFIX = 'photo:';

export interface PictureUse {
  kind: 'task' | 'step' | 'reward' | 'contact' | 'place' | 'calm_strategy' | 'help_card_line';
  name: string;
  picture: string | null;
}

export function formatPhotoPicture(photoId: string): string {
  return PHOTO_PREFIX + photoId;
}

/** Returns null unless `picture` is `photo:<uuid>`. */
export function parsePhotoId(picture: string | null): string | null {
  return picture?.startsWith(PHOTO_PREFIX) ? picture.slice(PHOTO_PREFIX.length) : null;
}

function createUse(kind: PictureUse['kind'], name: string, picture: string | null): PictureUse {
  return { kind, name, picture };
}

function listPictureUses(state: HouseholdState): PictureUse[] {
  const tasks = listTasks(state);
  const steps = tasks.flatMap((task) => task.steps);
  const helpCardLines = state.household.helpCard?.lines ?? [];
  return [
    ...tasks.map(({ title, icon }) => createUse('task', title, icon)),
    ...steps.map(({ title, icon }) => createUse('step', title, icon)),
    ...state.rewards.map(({ title, icon }) => createUse('reward', title, icon)),
    ...state.contacts.map(({ name, icon }) => createUse('contact', name, icon)),
    ...state.places.map(({ name, icon }) => createUse('place', name, icon)),
    ...state.calmStrategies.map(({ title, icon }) => createUse('calm_strategy', title, icon)),
    ...helpCardLines.map(({ text, icon }) => createUse('help_card_line', text, icon)),
  ];
}

/** Lists the current settings whose picture is the photo. History is left out. */
export function listPhotoUses(state: HouseholdState, photoId: string): PictureUse[] {
  return listPictureUses(state).filter(({ picture }) => parsePhotoId(picture) === photoId);
}

/** Lists each photo that a screen can show from `state`, including those in recent history. */
export function listReferencedPhotoIds(state: HouseholdState): string[] {
  const historyRows = [...state.taskInstances, ...state.redemptions, ...state.ledgerEntries];
  const pictures = new Set([
    ...listPictureUses(state).map(({ picture }) => picture),
    ...historyRows.map(({ icon }) => icon),
  ]);
  return [...pictures].flatMap((picture) => parsePhotoId(picture) ?? []);
}
