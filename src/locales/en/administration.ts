export const administrationTexts = {
  refusals: {
    memberHasNoPointOfSale: 'Only an agent can hold an affiliation.',
    memberHasAffiliations:
      'Close this agent’s affiliations before changing their role.',
    lastAdministrator:
      'The network needs one active administrator. Appoint another first.',
    movementsPending:
      'Movements are still pending. Have them validated or rejected first.',
    balanceRemains: 'Cash debt, savings and every SIM’s stock must be 0 first.',
    stockRemains:
      'This SIM still holds {{amount}}. Record a UV return, or move the SIM.',
  },
  validation: {
    alreadyUsed: 'This is already in use.',
    timeInvalid: 'Write the time as 08:00.',
    emailInvalid: 'This is not an e-mail address.',
    phoneNumberInvalid: 'A phone number has 9 digits, such as 620 00 00 00.',
    percentageInvalid:
      'Enter a percentage from 0 to 100, with at most 2 decimals.',
    balanceTooLarge: 'At most 12 digits.',
    loginInvalid:
      'Use letters without accents, digits, dots or hyphens, and no spaces.',
    loginOfAnotherMember: 'This login belongs to a member with another name.',
    workspaceCodeInvalid:
      'Use letters without accents and digits, with hyphens between words.',
    workspaceCodeReserved: 'This code is reserved.',
    timezoneUnknown: 'Use a time zone name such as Africa/Conakry.',
    simAccountHeld: 'Another SIM has this number on or after that date.',
    beforeAffiliationOpening: 'This is before the affiliation was opened.',
    rateStartsTooEarly:
      'A new rate starts after the last posted transaction, and not before the current rate.',
    sameAffiliation: 'The SIM is already on this affiliation.',
    tooManySims: 'At most 20 SIMs on an affiliation.',
    tooManyAffiliations: 'At most 10 operators for a member.',
    tooManyMembers: 'At most 20 members at once.',
    balanceRepeated:
      'Write this balance on one row only for each agent and operator.',
    percentageAmbiguous:
      'This may be a fraction or a percentage. Add the % sign.',
    rowsDisagree: 'An earlier row with this login has another value.',
    accountRepeated: 'This number is already on an earlier row.',
    roleUnknown: 'Write Agent, Branch manager or Administrator.',
    affiliationNeedsAgent:
      'Only an agent can have an operator, a SIM or a balance.',
  },
  auditActions: {
    session: {
      signIn: 'Signed in',
      signOut: 'Signed out',
    },
    workspace: {
      create: 'Workspace created',
      setFieldModule: 'Field module switched',
    },
    branch: {
      create: 'Branch created',
      rename: 'Branch renamed',
    },
    pointOfSale: {
      create: 'Point of sale created',
      rename: 'Point of sale renamed',
    },
    member: {
      create: 'Member created',
      lock: 'Account locked',
      changePassword: 'Password changed',
      update: 'Member edited',
      assign: 'Role or scope changed',
      setWorkingHours: 'Working hours changed',
      disable: 'Member disabled',
      enable: 'Member enabled',
      unlock: 'Account unlocked',
      resetPassword: 'Password reset',
    },
    device: {
      authorise: 'Device authorised',
      refuse: 'Device refused',
      revoke: 'Device revoked',
      dismiss: 'Device request dismissed',
    },
    affiliation: {
      open: 'Affiliation opened',
      setTerms: 'Terms changed',
      move: 'Affiliation moved',
      carryOverRemainder: 'Remainder carried over',
      close: 'Affiliation closed',
      reopen: 'Affiliation reopened',
    },
    sim: {
      add: 'SIM added',
      move: 'SIM moved',
      close: 'SIM closed',
      reopen: 'SIM reopened',
    },
  },
};
