import type { PictureId } from '@daily-routine/design/pictures';

export const suggestedStrategies: { title: string; icon: PictureId }[] = [
  { title: 'Put on my headphones', icon: 'headphone' },
  { title: 'Go to a quiet place', icon: 'tent' },
  { title: 'Squeeze something soft', icon: 'teddy-bear' },
  { title: 'Drink some water', icon: 'droplet' },
  { title: 'Listen to music', icon: 'musical-notes' },
  { title: 'Use my fidget', icon: 'yo-yo' },
  { title: 'Lie under my blanket', icon: 'person-in-bed' },
  { title: 'Push against a wall', icon: 'flexed-biceps' },
  { title: 'Count slowly to 10', icon: 'input-numbers' },
  { title: 'Draw or colour', icon: 'crayon' },
  { title: 'Hold something cold', icon: 'ice' },
  { title: 'Ask for a hug', icon: 'people-hugging' },
];
