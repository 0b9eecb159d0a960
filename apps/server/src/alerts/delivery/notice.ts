import type { Alert } from '@daily-routine/domain/alerts/schemas';
import { isHelpAlert, needsAttention } from '@daily-routine/domain/alerts/selectors';
import { getAlertTitle } from '@daily-routine/domain/alerts/wording';
import { getLocalDate, getLocalTime } from '@daily-routine/domain/common/dates';
import { loadChildName } from '../../accounts/memberships';
import type { ServerContext } from '../../context';

/** The words of a push or an email. They pass through third parties, so they hold no position. */
export interface AlertNotice {
  title: string;
  body: string;
}

/** Returns "16:00", or "16:00 on 11 January" for an alert that arrives on a later day. */
function formatEventTime(timestamp: string, timeZone: string, now: string): string {
  const time = getLocalTime(timestamp, timeZone);
  if (getLocalDate(timestamp, timeZone) === getLocalDate(now, timeZone)) {
    return time;
  }
  const dateFormat = new Intl.DateTimeFormat('en-GB', { timeZone, day: 'numeric', month: 'long' });
  return `${time} on ${dateFormat.format(Date.parse(timestamp))}`;
}

function buildBody(alert: Alert, timeZone: string, now: string): string {
  const time = formatEventTime(alert.requestedAt, timeZone, now);
  if (!isHelpAlert(alert)) {
    return `At ${time}.`;
  }
  if (alert.safeAt !== null) {
    const safeTime = formatEventTime(alert.safeAt, timeZone, now);
    return `Asked for help at ${time}, and tapped “I'm safe now” at ${safeTime}.`;
  }
  const sentence = `${alert.requestedAt === alert.createdAt ? 'Sent' : 'Sent again'} at ${time}.`;
  return needsAttention(alert) ? `${sentence} Nobody has answered yet.` : sentence;
}

export async function loadAlertNotice(
  { database, clock }: ServerContext,
  householdId: string,
  alert: Alert,
): Promise<AlertNotice> {
  const { timeZone } = await database
    .selectFrom('households')
    .select('timeZone')
    .where('id', '=', householdId)
    .executeTakeFirstOrThrow();
  return {
    title: getAlertTitle(alert, await loadChildName(database, householdId)),
    body: buildBody(alert, timeZone, clock.getNow()),
  };
}
