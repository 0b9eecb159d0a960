import type { DeliveryStatus, OwnAlert } from '@daily-routine/client/help/own-alerts';

/** The most important thing to tell the child about an alert. */
export interface Headline {
  tone: 'calm' | 'caution';
  /** A catalog picture, or the name of the parent whose avatar is shown. */
  image: { picture: string } | { parentName: string };
  title: string;
  message?: string;
}

export const unsentTexts: Record<Exclude<DeliveryStatus, 'sent'>, string> = {
  queued: 'Not sent yet.',
  failed: 'Not sent yet. The app will keep trying.',
  refused: 'This did not send. Call or send a text.',
};

export function hasDeliveryFailed({ deliveryStatus }: OwnAlert): boolean {
  return deliveryStatus === 'failed' || deliveryStatus === 'refused';
}

export function getStopAndCallHeadline(contactName: string | undefined): Headline {
  const nextStep =
    contactName === undefined ? 'Then show your help card.' : `Then call ${contactName}.`;
  return {
    tone: 'caution',
    image: { picture: 'raised-hand' },
    title: `Stop somewhere safe.\n${nextStep}`,
  };
}

/** Describes the latest reply or, with none, how far the alert has got. */
export function getProgressHeadline(alert: OwnAlert, parentsText: string): Headline {
  const reply = alert.replies.at(-1);
  if (reply !== undefined) {
    const { parentName, text } = reply;
    return { tone: 'calm', image: { parentName }, title: `${parentName} says:`, message: text };
  }
  if (alert.acknowledgedByName !== null) {
    const parentName = alert.acknowledgedByName;
    return { tone: 'calm', image: { parentName }, title: `${parentName} has seen your message.` };
  }
  if (hasDeliveryFailed(alert)) {
    return {
      tone: 'caution',
      image: { picture: 'mobile-phone' },
      title: 'You can call or send a text.',
    };
  }
  return {
    tone: 'calm',
    image: { picture: 'bell' },
    title: alert.deliveryStatus === 'sent' ? `Sent to ${parentsText}` : 'Sending',
    message: 'Replies will show here.',
  };
}

export function getSpokenHeadline({ title, message }: Headline, alert: OwnAlert): string {
  const status = alert.deliveryStatus !== 'sent' && unsentTexts[alert.deliveryStatus];
  return [title, message, status].filter(Boolean).join('\n');
}
