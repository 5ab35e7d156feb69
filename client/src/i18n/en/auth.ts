export const auth = {
  welcome: {
    headline: 'Ride your city.\nOwn it by Sunday.',
    description:
      'Every ride paints the squares it crosses. Close a loop of up to 100\u00a0km² and claim the inside.',
    email: 'E-mail address',
    submit: 'Send me a code',
    footnote: 'Free. No password. Nothing to record.',
  },
  code: {
    title: 'Check your e-mail',
    description: 'Enter the 6-digit code we sent to',
    label: '6-digit code',
    hint: 'It works for 10 minutes. No e-mail? Check spam.',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{time}}',
    resent: 'A new code is on its way.',
    incomplete: 'Enter all 6 digits.',
    lockedTitle: 'Too many wrong codes',
    lockedMessage: 'Sign-in is paused for this address. Try again in {{time}}.',
    changeEmail: 'Use another address',
  },
  onboarding: {
    profileTitle: 'Make it yours',
    visibilityTitle: 'Who sees your squares?',
    visibilityDescription: 'Squares can show where you live and ride. You can change this at any time.',
  },
} as const;
