export const signIn = {
  tagline: 'Know what needs emptying.',
  email: 'E-mail',
  emailPlaceholder: 'name@city.gov',
  emailRequired: 'Enter your work e-mail.',
  password: 'Password',
  passwordRequired: 'Enter your password.',
  submit: 'Sign in',
  useSso: 'Use single sign-on',
  failure: {
    wrong_credentials: 'Wrong e-mail or password',
    account_disabled: 'Your account is disabled',
    offline: 'Sign-in needs a connection.',
    rate_limited: 'Too many attempts. Wait a few minutes and try again.',
    sso_not_configured: 'Single sign-on is not set up for this e-mail. Use your password.',
    sso_refused: 'This account has no access to Fillway. Ask your supervisor.',
    failed: 'Sign-in failed. Try again in a moment.',
  },
};
