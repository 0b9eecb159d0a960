import { getLocalUrl } from '../environment';
import { DEMO_PIN, demoAccounts } from '../seed/demo-accounts';
import type { DevPorts } from './ports';

export function formatSummary(ports: DevPorts): string {
  const accountLines = Object.values(demoAccounts).map(
    ({ email, displayName, description }) =>
      `  ${email.padEnd(20)}${displayName.padEnd(8)}${description}`,
  );
  return [
    '',
    'Daily Routine is ready. Press Ctrl-C to stop.',
    '',
    `  Phone preview       ${getLocalUrl(ports.preview)}   (start here)`,
    `  Portal              ${getLocalUrl(ports.portal)}`,
    `  Mail inbox          ${getLocalUrl(ports.inbox)}   (sign-in codes arrive here)`,
    `  API                 ${getLocalUrl(ports.api)}`,
    '',
    'Demo accounts',
    ...accountLines,
    '',
    `Demo PIN: ${DEMO_PIN}`,
    '',
  ].join('\n');
}
