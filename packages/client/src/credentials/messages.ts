import type { IconName } from '@daily-routine/design/icons';
import type { Household } from '@daily-routine/domain/household/schemas';
import { formatAge } from '../format/dates';

interface StatusTexts {
  title: string;
  subtitle: string;
}

export const credentialMessages = {
  getPinAction: (pin: Household['pin']): string => (pin === null ? 'Set PIN' : 'Change PIN'),
  getPinAdvice: (childName: string): string =>
    `Choose 4 to 6 numbers that ${childName} will not guess. The phone gets the new PIN the next time it connects.`,
  pinGuideTitle: 'How the PIN works',
  listPinFacts: (childName: string): { icon: IconName; text: string }[] => [
    {
      icon: 'check-circle',
      text: `Type it on ${childName}'s phone to approve a task. It works without the internet.`,
    },
    {
      icon: 'lock-simple',
      text: 'It also opens parent mode on that phone. All parents use the same PIN.',
    },
    {
      icon: 'eye',
      text: `Change it if you think ${childName} has seen it. If you forget it, change it on the website or on your own phone.`,
    },
  ],
  cardRemoval: {
    title: 'Remove the card?',
    description:
      'The card stops working the next time the phone connects. You can still use the PIN.',
    success: 'Card removed',
  },
};

export function describePin(pin: Household['pin'], now: string): StatusTexts {
  return pin === null
    ? { title: 'No PIN yet', subtitle: 'Choose 4 to 6 numbers' }
    : {
        title: `A ${pin.length}-digit PIN is set`,
        subtitle: `Saved ${formatAge(pin.updatedAt, now)}`,
      };
}

export function describeCard(card: Household['card'], now: string): StatusTexts {
  return card === null
    ? { title: 'No card registered', subtitle: 'Optional: tap a card instead of typing the PIN' }
    : { title: 'A card is registered', subtitle: `Registered ${formatAge(card.updatedAt, now)}` };
}
