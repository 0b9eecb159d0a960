export const sessionMessages = {
  noHousehold: "Your account isn't set up yet; ask your support contact.",
  unreachable: "Can't sign in right now.",
  sessionEnded: 'You have been signed out. Please sign in again.',
};

export const signInErrorMessages: Record<string, string> = {
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new code.',
  rate_limited: 'That was too many tries. Wait a few minutes, then try again.',
  use_phone_app: 'This website is for parents. Sign in with the Daily Routine app on your phone.',
  use_portal: 'This app is for families. Administrators sign in on the Daily Routine website.',
};
