import type { IconName } from '@daily-routine/design/icons';
import { formatAge } from '../format/dates';
import { useChildName } from '../household/hooks';
import { useNow } from '../time/hooks';
import { useDeviceSummary } from './use-device-summary';

/** `value` and `label` fill a tile. `sentence` and `detail` say the same as running text. */
interface PhoneStatus {
  icon: IconName;
  value: string;
  label: string;
  sentence: string;
  detail?: string;
}

/** Describes when the child's phone last connected, and whether it has the latest changes. */
export function usePhoneStatus(): PhoneStatus {
  const { data: summary, isError } = useDeviceSummary();
  const childName = useChildName();
  const now = useNow();

  if (summary === undefined) {
    return {
      icon: 'device-mobile',
      value: isError ? 'Not known' : 'Checking…',
      label: 'phone last connected',
      sentence: isError ? "Can't check the phone right now" : 'Checking the phone…',
    };
  }
  if (summary.childPhone === null) {
    const sentence = `${childName} is not signed in`;
    return {
      icon: 'device-mobile-slash',
      value: 'No phone',
      label: sentence,
      sentence: `${sentence} on a phone`,
    };
  }
  const { lastContactAt, hasLatestChanges } = summary.childPhone;
  const age = formatAge(lastContactAt, now);
  return {
    icon: 'device-mobile',
    value: age.charAt(0).toUpperCase() + age.slice(1),
    label: `phone last connected, ${hasLatestChanges ? 'up\u00A0to\u00A0date' : 'changes\u00A0waiting'}`,
    sentence: `Phone last connected ${age}`,
    detail: hasLatestChanges
      ? 'It has the latest changes.'
      : "It doesn't have the latest changes yet.",
  };
}
