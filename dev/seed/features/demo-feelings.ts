import type { Emotion } from '@daily-routine/domain/feelings/schemas';

/** An hour in which the child may log a feeling, and the equally likely entries. */
export interface CheckIn {
  hour: string;
  choices: [emotion: Emotion, intensity: number, tags?: string[], note?: string][];
}

/** Lunch at school is often loud, so that the insights have a pattern to show. */
export const schoolDayCheckIns: CheckIn[] = [
  {
    hour: '07',
    choices: [
      ['happy', 3],
      ['happy', 2],
      ['calm', 3],
      ['tired', 3, ['Not much sleep'], 'I woke up when it was still dark.'],
      ['worried', 2, ['Tummy hurts'], 'Spelling test today.'],
    ],
  },
  {
    hour: '12',
    choices: [
      ['worried', 4, ['Too loud'], 'The dinner hall was very noisy.'],
      ['worried', 3, ['Too loud', 'Too many people'], 'We had to stay inside at break.'],
      ['worried', 4, ['Too loud', 'Tummy hurts']],
      ['confused', 3, ['Supply teacher', 'Plans changed'], 'Maths was in a different room.'],
      ['angry', 4, ['Plans changed', 'Pacing'], 'Computer club was cancelled. Nobody told me.'],
      ['happy', 3, ['With friends']],
      ['calm', 2, [], 'I ate lunch in the library.'],
    ],
  },
  {
    hour: '16',
    choices: [
      ['calm', 3],
      ['calm', 4, ['Resting']],
      ['happy', 4, ['Playing'], 'The dog learned to roll over.'],
      ['excited', 4, ['Favourite thing']],
      ['tired', 4, ['Not talking']],
    ],
  },
  {
    hour: '19',
    choices: [
      ['calm', 3],
      ['tired', 3],
      ['happy', 3, ['Playing']],
      ['sad', 2, ['An argument'], 'I had to stop my game before the end.'],
    ],
  },
];

export const weekendCheckIns: CheckIn[] = [
  {
    hour: '09',
    choices: [
      ['happy', 4, [], 'Pancakes for breakfast.'],
      ['excited', 4, ['Favourite thing']],
      ['calm', 3],
    ],
  },
  {
    hour: '14',
    choices: [
      ['excited', 5, ['Favourite thing'], 'I saw a steam train!'],
      ['happy', 3, ['Playing']],
      ['worried', 3, ['Too many people', 'Too bright'], 'The supermarket was full.'],
    ],
  },
  {
    hour: '18',
    choices: [
      ['calm', 4, ['Resting']],
      ['tired', 2],
      ['sad', 2, [], 'I do not want the weekend to end.'],
    ],
  },
];
