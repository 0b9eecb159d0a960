import { MAX_STRATEGY_COUNT } from '@daily-routine/domain/calm-plan/schemas';

export const calmPlanMessages = {
  getDescription: (childName: string) =>
    `Up to ${MAX_STRATEGY_COUNT} things that help ${childName} feel calmer. The plan is on the Help tab, and is offered after a strong, difficult feeling.`,
  emptyTitle: 'No ideas in the plan yet',
  emptyHint: 'Choose them together at a calm time. Slow breathing is always included.',
  limitReached: `The plan has ${MAX_STRATEGY_COUNT} ideas. Delete one to add another.`,
  titleLabel: 'What to do',
  titleHint: 'Keep it short and literal.',
  getDeleteTitle: (title: string) => `Delete “${title}”?`,
  deleteHint: 'It will not be in the calm plan any more.',
};
