import type { Email, EmailSender } from '@daily-routine/server/src/services/email-sender';
import { createModeSwitch, type ServiceMode } from './service-mode';

export interface FakeEmailSender extends EmailSender {
  /** The accepted emails, oldest first. */
  sentEmails: Email[];
  setMode(mode: ServiceMode): void;
}

export function createFakeEmailSender(): FakeEmailSender {
  const { setMode, waitForMode } = createModeSwitch();
  const sentEmails: Email[] = [];

  return {
    sentEmails,
    setMode,
    async sendEmail(email) {
      if ((await waitForMode()) === 'failing') {
        throw new Error('The fake email sender is in mode=failing');
      }
      sentEmails.push(email);
    },
  };
}
