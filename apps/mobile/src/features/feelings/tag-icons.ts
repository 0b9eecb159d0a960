import type { IconName } from '@daily-routine/design/icons';

const iconsByTag = new Map<string, IconName>([
  ['Too loud', 'speaker-high'],
  ['Too bright', 'sun'],
  ['Too many people', 'users-three'],
  ['Plans changed', 'calendar-x'],
  ['Waiting', 'hourglass'],
  ['Something new', 'sparkle'],
  ['School work', 'note-pencil'],
  ['An argument', 'chat-circle-dots'],
  ['With friends', 'users'],
  ['Favourite thing', 'heart'],
  ['Tummy hurts', 'person'],
  ['Head hurts', 'brain'],
  ['In pain', 'first-aid'],
  ['Hungry', 'fork-knife'],
  ['Thirsty', 'pint-glass'],
  ['Too hot', 'thermometer-hot'],
  ['Too cold', 'snowflake'],
  ['Itchy clothes', 't-shirt'],
  ['Not much sleep', 'moon'],
  ['Pacing', 'person-simple-walk'],
  ['Hiding', 'eye-slash'],
  ['Stimming', 'hand-waving'],
  ['Crying', 'drop'],
  ['Shouting', 'megaphone'],
  ['Not talking', 'chat-circle-slash'],
  ['Meltdown', 'lightning'],
  ['Shutdown', 'battery-low'],
  ['Playing', 'puzzle-piece'],
  ['Resting', 'couch'],
]);

export function getTagIcon(tag: string): IconName {
  return iconsByTag.get(tag) ?? 'tag';
}
