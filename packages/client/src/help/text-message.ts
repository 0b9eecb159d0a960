import type { HelpRequest } from '@daily-routine/domain/alerts/schemas';
import { helpMessageTexts } from '@daily-routine/domain/alerts/wording';
import { getMapUrl } from '../alerts/map-links';
import { formatAge } from '../format/dates';

/** Builds the SMS that replaces an alert which cannot be sent. */
export function buildTextMessage(request: HelpRequest, now: string): string {
  const { position, isPractice, safeAt } = request;
  const prefix = isPractice ? 'This is a practice. ' : '';
  if (safeAt !== null) {
    return `${prefix}I am safe now.`;
  }
  const text =
    request.kind === 'lost' ? 'I need help getting home' : helpMessageTexts[request.message];
  const positionText =
    position === null
      ? ''
      : ` I was here ${formatAge(position.recordedAt, now)}: ${getMapUrl(position)}`;
  return `${prefix}${text}.${positionText}`;
}
