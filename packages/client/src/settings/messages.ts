export const settingsMessages = {
  family: {
    title: 'Family',
    description: 'To add or remove a parent, ask your support contact.',
  },
  phoneNumber: {
    label: 'Phone number',
    emptyValue: 'Not added',
    getHint: (childName: string): string =>
      `You can call ${childName} from an alert with one tap. Leave it empty for no number.`,
  },
  region: {
    title: 'Country and time zone',
    countryHint: 'Sets the emergency number and how phone numbers are read.',
    getTimeZoneHint: (childName: string): string =>
      `Sets when the day begins and ends. It changes when ${childName}'s phone moves to another zone.`,
  },
  childCode: {
    label: 'Sign-in code',
    getDescription: (childName: string): string => `Signs ${childName} in with no email address`,
    getTitle: (childName: string): string => `Sign in ${childName}'s phone`,
    getSignedInTitle: (childName: string): string => `${childName} is signed in`,
    signedInDescription: 'The phone now explains the app, and asks to use reminders and location.',
    loadFailed: 'There is no code yet',
    renew: 'Get a new code',
  },
  checklist: {
    label: 'Set-up checklist',
    description: 'Put the first steps back on the dashboard',
  },
};

export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ').replaceAll('/', ' / ');
}
