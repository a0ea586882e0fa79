export const signInTexts = {
  signIn: {
    step: 'Step {{stepNumber}} of 3',
    workspaceTitle: 'Your workspace',
    workspaceDescription: 'Enter the code that your network gave you.',
    workspaceCode: 'Workspace code',
    credentialsTitle: 'Sign in',
    credentialsDescription: 'Use the account that your network opened for you.',
    login: 'Login',
    password: 'Password',
    forgotPassword: 'Forgotten? Your administrator can reset it.',
    signIn: 'Sign in',
    attemptsLeft_one: '{{count}} attempt left.',
    attemptsLeft_other: '{{count}} attempts left.',
    locked: 'Account locked after 5 failed attempts. Try again in {{time}}.',
    codeTitle: 'Enter your code',
    codeDescription:
      'We sent 6 digits to {{sentTo}}. The code is valid for 5 minutes.',
    code: '6-digit code',
    verify: 'Verify',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{time}}',
    deviceDescription:
      'Read this ID out to your administrator. Once it is authorised, ask for a new code.',
    deviceId: 'Device ID',
    deviceRetry: 'It is authorised: send a code',
    newPasswordTitle: 'Choose your password',
    newPasswordDescription:
      'The one you were given was temporary. Choose one that only you know.',
    newPassword: 'New password',
    passwordConfirmation: 'Type it again',
  },
};
