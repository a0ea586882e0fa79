export const member = {
  title: 'Member',
  fullName: 'Full name',
  role: 'Role',
  loginHint: 'It cannot be changed later.',
  contact: 'Phone number or e-mail',
  contactHint: 'Sign-in codes go there.',
  keepContact: 'Leave it empty to keep sending codes to {{contact}}.',
  codesGoTo: 'Codes go to',
  active: 'Active',
  disabled: 'Disabled',
  locked: 'Locked',
  editTitle: 'Name and contact',
  assign: 'Role and scope',
  assignHint: 'A change signs the member out.',
  moveHint:
    'At another point of sale, the agent’s affiliations are closed and opened again there, with their balances and SIMs. Import the latest operator files first.',
  signInDetails: 'Sign-in details',
  temporaryPassword: 'Temporary password',
  passwordShownOnce:
    'Give these to the member now: the password is not shown again. They replace it when they sign in.',
  resetPassword: 'Reset password',
  reset: 'Reset',
  resetDescription:
    '{{name}} is signed out everywhere and gets a temporary password.',
  unlock: 'Unlock',
  unlockTitle: 'Unlock {{name}}?',
  unlockDescription:
    'The failed attempts are cleared. The password stays the same.',
  disable: 'Disable',
  disableTitle: 'Disable {{name}}?',
  disableDescription:
    'The member is signed out and cannot sign in. Balances and history are kept.',
  enable: 'Enable',
  enableTitle: 'Enable {{name}}?',
  enableDescription:
    'The member can sign in again, with the same password and devices.',
  editHours: 'Edit hours',
  hoursHint:
    'Check-in works only in these slots, in the network’s time. A slot that ends before it starts runs past midnight.',
  weekday: 'Day',
  addSlot: 'Add a slot',
  removeSlot: 'Remove this slot',
};
