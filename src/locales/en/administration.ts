export const administrationTexts = {
  refusals: {
    memberHasNoPointOfSale: 'Only an agent can hold an affiliation.',
  },
  validation: {
    alreadyUsed: 'This is already in use.',
    timeInvalid: 'Write the time as 08:00.',
    emailInvalid: 'This is not an e-mail address.',
    phoneNumberInvalid: 'A phone number has 9 digits, such as 620 00 00 00.',
    percentageInvalid:
      'Enter a percentage from 0 to 100, with at most 2 decimals.',
    balanceTooLarge: 'At most 12 digits.',
  },
  auditActions: {
    session: {
      signIn: 'Signed in',
      signOut: 'Signed out',
    },
    workspace: {
      create: 'Workspace created',
    },
    branch: {
      create: 'Branch created',
    },
    pointOfSale: {
      create: 'Point of sale created',
    },
    member: {
      create: 'Member created',
      lock: 'Account locked',
      changePassword: 'Password changed',
    },
    device: {
      authorise: 'Device authorised',
      refuse: 'Device refused',
    },
    affiliation: {
      open: 'Affiliation opened',
    },
  },
};
