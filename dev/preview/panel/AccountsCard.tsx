import { getAvatarTint, getInitial } from '@daily-routine/design/avatar';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { DEMO_PIN, demoAccounts } from '../../seed/demo-accounts';
import type { ControlClient } from '../control-client';
import type { AutofillField } from './autofill-input';
import { Card } from './controls';

interface AccountsCardProps {
  controlClient: ControlClient;
  onAutofill: (field: AutofillField, text: string) => void;
}

export function AccountsCard({ controlClient, onAutofill }: AccountsCardProps): ReactElement {
  const { signInCodes } = useStore(controlClient.store);
  const seededAccounts = Object.values(demoAccounts);
  const invitedAccounts = signInCodes
    .filter(({ email }) => !seededAccounts.some((account) => account.email === email))
    .map(({ email }) => ({ email, displayName: email.replace(/@.*/, ''), description: 'Invited' }));

  function autofillAndCopyText(field: AutofillField, text: string): void {
    navigator.clipboard.writeText(text).catch(console.warn);
    onAutofill(field, text);
  }

  return (
    <Card
      icon="sign-in"
      title="Sign in"
      accessory={<span className="panel-badge">Parent PIN {DEMO_PIN}</span>}
    >
      <p>
        Click an address, ask the app for a code, then click the code when it appears here. A click
        also copies it, for the portal.
      </p>
      <ul className="panel-list">
        {[...seededAccounts, ...invitedAccounts].map(({ email, displayName, description }) => {
          const code = signInCodes.find((signInCode) => signInCode.email === email)?.code;
          return (
            <li key={email}>
              <span
                className="panel-avatar"
                style={{ background: `var(--${getAvatarTint(displayName)})` }}
                aria-hidden
              >
                {getInitial(displayName)}
              </span>
              <div>
                <button className="panel-link" onClick={() => autofillAndCopyText('email', email)}>
                  {email}
                </button>
                <p>{description}</p>
              </div>
              {code !== undefined && (
                <button
                  className="panel-button"
                  data-variant="primary"
                  title={`Sign-in code for ${email}`}
                  onClick={() => autofillAndCopyText('one-time-code', code)}
                >
                  {code}
                </button>
              )}
            </li>
          );
        })}
      </ul>
    </Card>
  );
}
