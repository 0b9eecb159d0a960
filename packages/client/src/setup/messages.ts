import type { IconName } from '@daily-routine/design/icons';

export const setupMessages = {
  title: 'Get started',
  getProgress: (doneCount: number, stepCount: number): string =>
    doneCount === 0
      ? `${stepCount} steps, about 5 minutes`
      : `${doneCount} of ${stepCount} steps done`,
  hideLabel: 'Hide the set-up checklist',
  practiceTitle: 'Try a practice alert',
  practiceDescription: 'It works like a real alert, and says “Practice” on both sides.',
  listPracticeInstructions: (childName: string): { icon: IconName; text: string }[] => [
    {
      icon: 'lifebuoy',
      text: `On ${childName}'s phone, open Help and tap “Practise asking for help”.`,
    },
    {
      icon: 'bell-ringing',
      text: 'Open the alert on your own phone or on the website, and send a reply.',
    },
    { icon: 'thumbs-up', text: `${childName} reads your reply, then taps “I'm safe now”.` },
  ],
};
