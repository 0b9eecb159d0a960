export interface Fact {
  picture: string;
  title: string;
  subtitle: string;
}

export const appFacts: Fact[] = [
  { picture: 'sun', title: 'Today', subtitle: 'See your tasks, one after another.' },
  { picture: 'rainbow', title: 'Feelings', subtitle: 'Save how you feel, if you want to.' },
  { picture: 'star', title: 'Stars', subtitle: 'Tasks earn stars. Swap them for rewards.' },
  { picture: 'ring-buoy', title: 'Help', subtitle: 'Call someone, or find the way home.' },
];

export const visibleFacts: Fact[] = [
  { picture: 'clipboard', title: 'Your tasks and stars', subtitle: 'What you did, and when.' },
  { picture: 'rainbow', title: 'The feelings you save', subtitle: 'Your notes too.' },
  {
    picture: 'round-pushpin',
    title: 'Where you are, sometimes',
    subtitle: 'When you ask for help. Also when you arrive at a saved place, or leave it.',
  },
  {
    picture: 'mobile-phone',
    title: 'If the app is working',
    subtitle: 'When it was last online, and if reminders and location are on.',
  },
];

export const hiddenFacts: Fact[] = [
  {
    picture: 'world-map',
    title: 'Where you are at other times',
    subtitle: 'There is no map that shows you all day.',
  },
  {
    picture: 'speech-balloon',
    title: 'Your other apps',
    subtitle: 'This app does not look at your texts, photos or games.',
  },
  {
    picture: 'pencil',
    title: 'A feeling you do not save',
    subtitle: 'It is only sent when you tap Save.',
  },
];

export const notificationFacts: Fact[] = [
  {
    picture: 'alarm-clock',
    title: 'Before a task',
    subtitle: 'Your phone tells you that it is nearly time.',
  },
  {
    picture: 'speech-balloon',
    title: 'When you ask for help',
    subtitle: 'Your phone shows you the reply.',
  },
];

/** Joins `heading` and `facts` for reading aloud. */
export function formatSpokenFacts(heading: string, facts: Fact[]): string {
  return [`${heading}.`, ...facts.map(({ title, subtitle }) => `${title}. ${subtitle}`)].join(' ');
}
