import type { PictureId } from '@daily-routine/design/pictures';

export interface TaskTemplate {
  title: string;
  icon: PictureId;
  dueTime: string;
  stars: number;
  /** ISO weekdays. All seven make a daily task. */
  weekdays: number[];
  steps: { title: string; icon: PictureId; timerSeconds?: number }[];
}

const everyDay = [1, 2, 3, 4, 5, 6, 7];
const schoolDays = [1, 2, 3, 4, 5];

const childTemplates: TaskTemplate[] = [
  {
    title: 'Brush teeth',
    icon: 'toothbrush',
    dueTime: '07:30',
    stars: 2,
    weekdays: everyDay,
    steps: [
      { title: 'Wet your toothbrush', icon: 'droplet' },
      { title: 'Put toothpaste on the brush', icon: 'lotion-bottle' },
      { title: 'Brush your top teeth', icon: 'toothbrush', timerSeconds: 60 },
      { title: 'Brush your bottom teeth', icon: 'toothbrush', timerSeconds: 60 },
      { title: 'Spit in the sink', icon: 'tooth' },
      { title: 'Rinse your toothbrush', icon: 'droplet' },
    ],
  },
  {
    title: 'Get dressed',
    icon: 't-shirt',
    dueTime: '07:45',
    stars: 3,
    weekdays: everyDay,
    steps: [
      { title: 'Take off your pyjamas', icon: 'shorts' },
      { title: 'Put on underwear', icon: 'briefs' },
      { title: 'Put on a top', icon: 't-shirt', timerSeconds: 120 },
      { title: 'Put on trousers', icon: 'jeans', timerSeconds: 120 },
      { title: 'Put on socks', icon: 'socks' },
    ],
  },
  {
    title: 'Eat breakfast',
    icon: 'bowl-with-spoon',
    dueTime: '07:15',
    stars: 2,
    weekdays: everyDay,
    steps: [
      { title: 'Get a bowl and a spoon', icon: 'spoon' },
      { title: 'Pour cereal and milk', icon: 'glass-of-milk' },
      { title: 'Eat at the table', icon: 'bowl-with-spoon', timerSeconds: 600 },
      { title: 'Put your bowl by the sink', icon: 'sponge' },
    ],
  },
  {
    title: 'Pack school bag',
    icon: 'backpack',
    dueTime: '08:05',
    stars: 2,
    weekdays: schoolDays,
    steps: [
      { title: 'Put in your books', icon: 'books' },
      { title: 'Put in your pencil case', icon: 'pencil' },
      { title: 'Put in your lunch', icon: 'sandwich' },
      { title: 'Put in your water bottle', icon: 'cup-with-straw' },
      { title: 'Put your bag by the door', icon: 'door' },
    ],
  },
  {
    title: 'Wash hands',
    icon: 'soap',
    dueTime: '17:25',
    stars: 1,
    weekdays: everyDay,
    steps: [
      { title: 'Wet your hands', icon: 'droplet' },
      { title: 'Put soap on your hands', icon: 'soap' },
      { title: 'Rub your hands together', icon: 'bubbles', timerSeconds: 30 },
      { title: 'Rinse off the soap', icon: 'droplet' },
      { title: 'Dry your hands', icon: 'open-hands' },
    ],
  },
  {
    title: 'Feed the pet',
    icon: 'dog-face',
    dueTime: '16:00',
    stars: 2,
    weekdays: everyDay,
    steps: [
      { title: 'Put food in the bowl', icon: 'bowl-with-spoon' },
      { title: 'Fill the water bowl', icon: 'droplet' },
      { title: 'Wash your hands', icon: 'soap' },
    ],
  },
  {
    title: 'Tidy bedroom',
    icon: 'broom',
    dueTime: '10:00',
    stars: 4,
    weekdays: [6],
    steps: [
      { title: 'Put dirty clothes in the basket', icon: 'basket' },
      { title: 'Put toys in their box', icon: 'teddy-bear', timerSeconds: 300 },
      { title: 'Put books on the shelf', icon: 'books' },
      { title: 'Make your bed', icon: 'bed' },
    ],
  },
  {
    title: 'Get ready for bed',
    icon: 'bed',
    dueTime: '20:00',
    stars: 3,
    weekdays: everyDay,
    steps: [
      { title: 'Put on your pyjamas', icon: 't-shirt' },
      { title: 'Go to the toilet', icon: 'toilet' },
      { title: 'Brush your teeth', icon: 'toothbrush', timerSeconds: 120 },
      { title: 'Read a book', icon: 'open-book', timerSeconds: 900 },
      { title: 'Turn off the light', icon: 'light-bulb' },
    ],
  },
];

const teenagerTemplates: TaskTemplate[] = [
  {
    title: 'Have a shower',
    icon: 'shower',
    dueTime: '07:00',
    stars: 3,
    weekdays: everyDay,
    steps: [
      { title: 'Check that the water is warm', icon: 'droplet' },
      { title: 'Wash your hair with shampoo', icon: 'lotion-bottle', timerSeconds: 60 },
      { title: 'Wash your body with soap', icon: 'soap', timerSeconds: 120 },
      { title: 'Rinse off all the bubbles', icon: 'shower', timerSeconds: 60 },
      { title: 'Dry yourself with a towel', icon: 'person-in-steamy-room' },
      { title: 'Put on deodorant', icon: 'lotion-bottle' },
    ],
  },
  {
    title: 'Take the bus',
    icon: 'bus',
    dueTime: '08:10',
    stars: 4,
    weekdays: schoolDays,
    steps: [
      { title: 'Take your pass, keys and phone', icon: 'key' },
      { title: 'Walk to the bus stop', icon: 'bus-stop' },
      { title: 'Check the number on the bus', icon: 'eyes' },
      { title: 'Show your pass', icon: 'ticket' },
      { title: 'Press the bell before your stop', icon: 'bell' },
      { title: 'Get off the bus', icon: 'person-walking' },
    ],
  },
  {
    title: 'Do homework',
    icon: 'memo',
    dueTime: '16:30',
    stars: 4,
    weekdays: schoolDays,
    steps: [
      { title: 'Check what homework is due', icon: 'spiral-calendar' },
      { title: 'Get the things you need', icon: 'books' },
      { title: 'Work on one subject', icon: 'memo', timerSeconds: 1200 },
      { title: 'Have a break', icon: 'cup-with-straw', timerSeconds: 300 },
      { title: 'Put your work in your bag', icon: 'backpack' },
    ],
  },
  {
    title: 'Make a packed lunch',
    icon: 'sandwich',
    dueTime: '19:00',
    stars: 3,
    weekdays: [1, 2, 3, 4, 7],
    steps: [
      { title: 'Wash your hands', icon: 'soap' },
      { title: 'Make a sandwich', icon: 'sandwich' },
      { title: 'Add fruit and a snack', icon: 'red-apple' },
      { title: 'Put the lunchbox in the fridge', icon: 'ice' },
      { title: 'Wipe the worktop', icon: 'sponge' },
    ],
  },
  {
    title: 'Wash the dishes',
    icon: 'sponge',
    dueTime: '18:30',
    stars: 3,
    weekdays: everyDay,
    steps: [
      { title: 'Scrape the plates into the bin', icon: 'wastebasket' },
      { title: 'Fill the sink with warm, soapy water', icon: 'bubbles' },
      { title: 'Wash and rinse each thing', icon: 'sponge' },
      { title: 'Put everything on the rack', icon: 'fork-and-knife-with-plate' },
    ],
  },
  {
    title: 'Do the laundry',
    icon: 'basket',
    dueTime: '10:30',
    stars: 5,
    weekdays: [7],
    steps: [
      { title: 'Collect your dirty clothes', icon: 'basket' },
      { title: 'Empty the pockets', icon: 'jeans' },
      { title: 'Put the clothes in the machine', icon: 't-shirt' },
      { title: 'Add washing liquid', icon: 'lotion-bottle' },
      { title: 'Start the machine', icon: 'bubbles' },
    ],
  },
  {
    title: 'Get ready for tomorrow',
    icon: 'crescent-moon',
    dueTime: '21:00',
    stars: 2,
    weekdays: everyDay,
    steps: [
      { title: "Look at tomorrow's plan", icon: 'spiral-calendar' },
      { title: 'Choose your clothes', icon: 't-shirt' },
      { title: 'Set your alarm', icon: 'alarm-clock' },
      { title: 'Plug in your phone', icon: 'electric-plug' },
      { title: 'Do something quiet', icon: 'headphone', timerSeconds: 900 },
    ],
  },
];

export const taskTemplateGroups = [
  { label: 'For younger children', templates: childTemplates },
  { label: 'For teenagers', templates: teenagerTemplates },
];
