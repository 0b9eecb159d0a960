import { randomUUID } from 'node:crypto';
import type { PictureId } from '@daily-routine/design/pictures';
import type { TaskFields, TaskStep } from '@daily-routine/domain/tasks/schemas';

type DemoTask = Partial<TaskFields> & { icon: PictureId };

const onSchoolDays: Pick<TaskFields, 'repeat' | 'weekdays'> = {
  repeat: 'weekly',
  weekdays: [1, 2, 3, 4, 5],
};

function createStep(title: string, icon: PictureId, timerSeconds: number | null = null): TaskStep {
  return { id: randomUUID(), title, icon, timerSeconds };
}

export const childTasks: DemoTask[] = [
  { title: 'Eat breakfast', icon: 'bowl-with-spoon', dueTime: '07:15', stars: 2 },
  {
    title: 'Brush teeth',
    icon: 'toothbrush',
    dueTime: '07:30',
    stars: 2,
    reminderMinutes: 0,
    steps: [
      createStep('Put toothpaste on the brush', 'lotion-bottle'),
      createStep('Brush your teeth', 'toothbrush', 120),
      createStep('Rinse your toothbrush', 'droplet'),
    ],
  },
  {
    title: 'Get dressed',
    icon: 't-shirt',
    dueTime: '07:45',
    stars: 3,
    reminderMinutes: 5,
    steps: [
      createStep('Put on a T-shirt', 't-shirt'),
      createStep('Put on trousers', 'jeans', 120),
      createStep('Put on socks', 'socks'),
      createStep('Put on shoes', 'running-shoe'),
    ],
  },
  {
    title: 'Pack school bag',
    icon: 'backpack',
    dueTime: '08:05',
    stars: 2,
    reminderMinutes: 5,
    ...onSchoolDays,
    steps: [
      createStep('Put in your books', 'books'),
      createStep('Put in your lunch', 'sandwich'),
      createStep('Put in your headphones', 'headphone'),
    ],
  },
  {
    title: 'Tidy bedroom',
    icon: 'broom',
    dueTime: '10:00',
    stars: 4,
    repeat: 'weekly',
    weekdays: [6],
  },
  {
    title: 'Go swimming',
    icon: 'person-swimming',
    dueTime: '11:00',
    stars: 2,
    reminderMinutes: 30,
    repeat: 'weekly',
    weekdays: [7],
  },
  { title: 'Feed the dog', icon: 'dog-face', dueTime: '16:00', stars: 2, reminderMinutes: 10 },
  {
    title: 'Get ready for bed',
    icon: 'bed',
    dueTime: '20:00',
    stars: 3,
    reminderMinutes: 15,
    steps: [
      createStep('Put on your pyjamas', 't-shirt'),
      createStep('Brush your teeth', 'toothbrush', 120),
      createStep('Read a book', 'open-book', 600),
      createStep('Turn off the light', 'light-bulb'),
    ],
  },
];

export const siblingTasks: DemoTask[] = [
  { title: 'Have a shower', icon: 'shower', dueTime: '07:00', stars: 1 },
  {
    title: 'Take the bus',
    icon: 'bus',
    dueTime: '08:10',
    stars: 1,
    reminderMinutes: 15,
    ...onSchoolDays,
  },
  {
    title: 'Practise guitar',
    icon: 'guitar',
    dueTime: '17:30',
    stars: 2,
    repeat: 'weekly',
    weekdays: [2, 4, 6],
  },
];
