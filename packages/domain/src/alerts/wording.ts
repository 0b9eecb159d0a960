import type { Alert, HelpMessage } from './schemas';

export const helpMessageTexts: Record<HelpMessage, string> = {
  come_get_me: 'Please come and get me',
  too_much: 'It is too much here',
  cannot_talk: "I can't talk right now",
  difficult_feeling: 'I am having a hard time',
  ok: "I'm OK",
};

export const presetReplyTexts = {
  stay: 'Stay there. I am coming.',
  walk_home: 'Walk home. I will meet you.',
  thanks: 'Thank you for telling me.',
};

export function getGoToPlaceText(placeName: string): string {
  return `Go to ${placeName}. I will meet you there.`;
}

/** Returns "left Home", "arrived at School" or "may have left Home". */
function describeTransition({ kind, isUncertain, placeName }: Alert): string {
  const verb = kind === 'geofence_enter' ? 'arrived at' : 'left';
  return `${isUncertain ? 'may have ' : ''}${verb} ${placeName ?? 'a place'}`;
}

function describeEvent(alert: Alert, childName: string): string {
  if (alert.message !== null) {
    return `${childName} says: “${helpMessageTexts[alert.message]}”`;
  }
  if (alert.kind !== 'lost') {
    return `${childName} ${describeTransition(alert)}`;
  }
  return `${childName} ${alert.safeAt === null ? 'needs help getting home' : 'is safe now'}`;
}

function markPractice(alert: Alert, text: string): string {
  return alert.isPractice ? `Practice: ${text}` : text;
}

/** The headline of the push, the email, the banner and the alert's own screen. */
export function getAlertTitle(alert: Alert, childName: string): string {
  return markPractice(alert, describeEvent(alert, childName));
}

/** A title without the child's name, for a row in that child's list. */
export function getAlertLabel(alert: Alert): string {
  if (alert.message !== null) {
    return markPractice(alert, `“${helpMessageTexts[alert.message]}”`);
  }
  if (alert.kind === 'lost') {
    return markPractice(alert, 'Get me home');
  }
  const text = describeTransition(alert);
  return text.charAt(0).toUpperCase() + text.slice(1);
}
