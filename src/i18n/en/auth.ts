export const auth = {
  appName: 'Naru',
  email: 'E-mail',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  createAccount: 'Create account',
  browseMarkets: 'Browse markets first',
  contactSupport: 'Contact support',
  continue: 'Continue',
  language: { name: 'English', switch: 'Switch to Korean' },
  welcome: {
    start: 'Get started',
    position: 'Page {{page}} of {{pageCount}}',
    pages: {
      won: {
        title: 'Your crossing\nfrom won to crypto',
        message:
          'Buy, sell and hold Bitcoin, Ethereum and more, straight from your bank account.',
      },
      markets: {
        title: 'Live markets,\nat your price',
        message:
          'Follow every tick with charts and indicators, and see the exact fee before you order.',
      },
      custody: {
        title: 'Kept cold,\nwatched all night',
        message:
          'Coins rest in cold wallets, and every withdrawal needs your 2-step code.',
      },
      league: {
        title: 'A new league\nevery season',
        message:
          'Join under an alias and see how your return ranks against the top 100.',
      },
    },
  },
  signIn: {
    tagline: 'Buy and sell crypto in won',
    forgotPassword: 'Forgot password?',
    codeTitle: '2-step verification',
    useRecoveryCode: 'Use a recovery code',
  },
  signUp: {
    title: 'Create your account',
    message: 'Next, you’ll add an authenticator app.',
    confirmPassword: 'Confirm password',
  },
  strength: {
    label: 'Password strength',
    hint: 'At least 10 characters',
    weak: 'Weak',
    fair: 'Fair',
    strong: 'Strong',
  },
  consent: {
    title: 'Finish signing up',
    message: 'We need your consent to open the account.',
    agree: 'I agree to the collection of my personal data and photos',
    details: 'What we collect and why',
    items: {
      personalData: {
        title: 'Personal data',
        message:
          'Your e-mail, name, date of birth, phone, bank account and devices, to run and protect your account.',
      },
      photos: {
        title: 'Photos',
        message:
          'Your ID and a selfie, to verify your identity, and any screenshot you send to support.',
      },
      retention: {
        title: 'How long we keep them',
        message:
          'Until you delete your account. After that, identity records stay in a restricted archive for {{identity}} years, and trade records for {{trade}}.',
      },
      refusal: {
        title: 'If you don’t agree',
        message:
          'You can still browse prices and charts, but we can’t open an account.',
      },
    },
  },
  reset: {
    title: 'Reset your password',
    message: 'We’ll e-mail you a link to choose a new one.',
    hold: 'Withdrawals pause for 24 hours after a password change.',
    send: 'Send reset link',
    sentTitle: 'Check your e-mail',
    sentMessage: 'If {{email}} has a Naru account, a reset link is on its way.',
    backToSignIn: 'Back to sign in',
    sendAgain: 'Use another address',
  },
  code: {
    instruction: 'Enter the code from your authenticator app',
    progress: 'Code, {{digitCount}} of 6 digits entered',
    paste: 'Paste',
    checking: 'Checking the code',
    lockedTitle: 'Too many wrong codes',
    lockedCountdown: 'Try again in {{countdown}}',
  },
  setup: {
    header: '2-step verification',
    title: 'Set up your authenticator',
    message:
      'Scan the code with an app such as Google Authenticator, or enter the key by hand.',
    qrLabel: 'QR code of your setup key',
    key: 'Setup key',
    openApp: 'Open authenticator app',
    noApp:
      'No authenticator app is installed. Install one, or scan the code with another phone.',
    enterCode: 'Enter the 6-digit code',
    codeTitle: 'Confirm your authenticator',
    codeMessage: 'Enter the code of the entry you just added',
  },
  recoveryCodes: {
    header: 'Recovery codes',
    title: 'Save your recovery codes',
    message:
      'If you lose your authenticator, each code gets you back in once. We won’t show them again.',
    copy: 'Copy all',
    share: 'Save to…',
    shareFailed: 'Saving didn’t work. Copy the codes instead.',
    saved: 'I’ve saved these codes somewhere safe',
    notSaved: 'Save the codes first, then tick this box.',
  },
  recovery: {
    title: 'Use a recovery code',
    message: 'Enter one of the ten codes you saved.',
    field: 'Recovery code',
    effects:
      'You’ll set up a new authenticator. Every device is signed out and withdrawals pause for 24 hours.',
  },
  ready: {
    title: 'Your account is ready',
    message: 'One more step before you can trade.',
    accountStep: 'Account created',
    mfaStep: '2-step is on',
    identityHint: 'Have your ID and bank account ready',
    verify: 'Verify identity',
    later: 'Maybe later',
  },
  lock: {
    title: 'Naru is locked',
    message: 'Use your face or fingerprint to continue.',
    prompt: 'Unlock Naru',
    unlock: 'Unlock',
    usePassword: 'Sign in with password',
  },
  signedOut: {
    requested: {
      title: 'Signed out',
      message: 'You can keep browsing markets.',
    },
    idle: {
      title: 'Signed out after 30 minutes idle',
      message: 'Sign in again to keep trading.',
    },
    revoked: {
      title: 'This device was signed out',
      message: 'Sign in again to keep trading.',
    },
    unlock_failed: {
      title: 'Naru wasn’t unlocked',
      message: 'Sign in with your password and 2-step code.',
    },
    deletion_requested: {
      title: 'Deletion requested',
      message: 'We’ll e-mail you when your account is closed.',
    },
  },
  errors: {
    email_required: 'Enter your e-mail address.',
    email_invalid: 'Enter an address like name@example.com.',
    email_in_use: 'This e-mail already has an account. Sign in instead.',
    password_required: 'Enter your password.',
    password_too_short: 'Use at least 10 characters.',
    password_too_long: 'Use 128 characters or fewer.',
    password_mismatch: 'The two passwords don’t match.',
    consent_required: 'Please agree to continue.',
    credentials_wrong: 'The e-mail or password is wrong.',
    sign_in_throttled:
      'Sign-in is locked after too many attempts. Try again later, or reset your password.',
    account_disabled: 'This account is locked. Please contact support.',
    mfa_code_malformed: 'That isn’t a 6-digit code.',
    mfa_code_wrong: 'Wrong code. Tries left: {{remainingAttemptCount}}',
    mfa_code_expired: 'That code has expired. Enter the new one.',
    mfa_code_early: 'That code isn’t valid yet. Check your phone’s clock.',
    mfa_code_used: 'That code was already used. Wait for the next one.',
    mfa_locked: 'Too many wrong codes. Try again {{retryAt, deadline}}.',
    mfa_not_enrolled:
      '2-step verification was reset. Sign in again to set it up.',
    mfa_already_enrolled:
      '2-step verification is already on. Sign in again with your code.',
    mfa_replacement_not_started:
      'This setup key is no longer waiting for a code. Go back and start again.',
    recovery_code_malformed: 'A recovery code has 16 letters and digits.',
    recovery_code_wrong:
      'That code is wrong or already used. Tries left: {{remainingAttemptCount}}',
  },
};
