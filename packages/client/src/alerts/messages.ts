import { type HelpMessage, POSITION_RETENTION_DAYS } from '@daily-routine/domain/alerts/schemas';

export const helpMessagePictures = {
  come_get_me: 'automobile',
  too_much: 'headphone',
  cannot_talk: 'shushing-face',
  difficult_feeling: 'people-hugging',
  ok: 'thumbs-up',
} as const satisfies Record<HelpMessage, string>;

export const alertMessages = {
  acknowledge: 'Got it',
  acknowledgeUrgent: 'I have seen this',
  acknowledgeAll: 'Mark all as seen',
  emptyTitle: 'No alerts yet',
  getEmptyDescription: (childName: string) =>
    `You will see one here when ${childName} asks for help, sends a message, or arrives at or leaves a saved place.`,
  noRecentAlerts: 'No alerts in the last two weeks',
  retention: `Locations are erased after ${POSITION_RETENTION_DAYS} days.`,
  notFoundTitle: 'This alert is not here',
  notFoundDescription: 'It may be about another child, or the link may be incomplete.',
  loadOlder: 'Show older alerts',
  olderAlertsFailed: 'Older alerts did not load.',
  getOwnSessionReason: (childName: string) =>
    `To reply or mark an alert as seen, use your own phone or the website. This keeps alerts from being silenced on ${childName}'s phone.`,
  getAddPhoneLabel: (childName: string) => `Add ${childName}'s phone number`,
};

export const alertErrorMessages = {
  alert_closed: 'This alert has just been closed, so the reply was not sent.',
  place_deleted: 'That place has been deleted. Choose another reply.',
};
