import type { User } from '../accounts/memberships';
import type { EmailContent } from '../email/render-email';

type Person = Pick<User, 'role' | 'displayName' | 'email'>;

const UNEXPECTED_INVITATION = 'If you were not expecting this, you can ignore this email.';
const UNEXPECTED_CHANGE =
  'If you were not expecting this, tell your support contact straight away.';

export function createInvitationEmail(
  { role, displayName, email }: Person,
  publicUrl: string,
  householdName?: string,
): EmailContent {
  const signInText = `Sign in with ${email}. There is no password: we email you a code.`;
  const portalAction = { label: 'Sign in to Daily Routine', url: publicUrl };
  switch (role) {
    case 'child':
      return {
        subject: 'Your Daily Routine app is ready',
        heading: `Hello, ${displayName}`,
        paragraphs: [
          'Daily Routine is an app for your phone. It shows your tasks and your stars. You can use it to get help.',
          '1. Open the Daily Routine app.',
          `2. Type your email address: ${email}`,
          '3. We will email you a code with 6 numbers. Type the code into the app.',
        ],
        footnote: 'You can ask your parent to do this with you.',
      };
    case 'parent':
      return {
        subject: 'Your invitation to Daily Routine',
        heading: `Welcome, ${displayName}`,
        paragraphs: [
          `Your support organisation has added you as a parent in ${householdName ?? 'Daily Routine'}. You can plan your child's day, give stars and get an alert when they need help.`,
          signInText,
          'To get alerts on your phone, also sign in to the Daily Routine app.',
        ],
        action: portalAction,
        footnote: UNEXPECTED_INVITATION,
      };
    case 'admin':
      return {
        subject: 'Your invitation to manage Daily Routine',
        heading: `Welcome, ${displayName}`,
        paragraphs: [
          "You are now an administrator of Daily Routine. You can set up households and manage their accounts. You cannot see any family's tasks, feelings, places or alerts.",
          signInText,
        ],
        action: portalAction,
        footnote: UNEXPECTED_INVITATION,
      };
  }
}

export function createMemberJoinedEmail(
  { role, displayName, email }: Person,
  householdName: string,
): EmailContent {
  const person = email === null ? displayName : `${displayName} (${email})`;
  return {
    subject: `${displayName} has joined ${householdName}`,
    heading: `${displayName} has joined your household`,
    paragraphs: [
      `Your support organisation has added ${person} to ${householdName}.`,
      role === 'parent'
        ? 'As a parent, they can see and change everything that you can, including feelings, places and alerts.'
        : 'They can now sign in to the Daily Routine app on their phone. If they do not use email, sign in yourself to get a code for them.',
    ],
    footnote: UNEXPECTED_CHANGE,
  };
}

export function createAddressChangedEmail(
  { displayName, email }: Person,
  householdName: string,
): EmailContent {
  const title = `${displayName}'s email address has changed`;
  return {
    subject: title,
    heading: title,
    paragraphs: [
      `Your support organisation has changed how ${displayName} signs in to ${householdName}.`,
      email === null
        ? 'They no longer have an email address, and sign in with a code that a parent shows them.'
        : `Their address is now ${email}.`,
    ],
    footnote: UNEXPECTED_CHANGE,
  };
}

export function createOwnAddressChangedEmail(): EmailContent {
  return {
    subject: 'Your Daily Routine email address has changed',
    heading: 'Your email address has changed',
    paragraphs: [
      'Your support organisation has changed the email address of your account. This address no longer signs you in.',
      'You have been signed out on every device.',
    ],
    footnote: UNEXPECTED_CHANGE,
  };
}

export function createParentRemovedEmail(householdName: string): EmailContent {
  return {
    subject: `You have been removed from ${householdName}`,
    heading: 'You have been removed from a household',
    paragraphs: [
      `Your support organisation has removed you from ${householdName}. You will no longer get its alerts.`,
      'You have been signed out on every device. If you belong to another household, sign in again to keep getting its alerts.',
    ],
    footnote: UNEXPECTED_CHANGE,
  };
}
