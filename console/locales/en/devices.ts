export const devices = {
  title: 'Devices',
  description:
    'A member signs in only on a device that you authorised for them.',
  requests: 'Waiting requests',
  noRequests: 'No request is waiting',
  noRequestsHint: 'One appears here when a member signs in on a new device.',
  known: 'Registered devices',
  empty: 'No devices yet',
  label: 'Label',
  labelHint: 'A name to recognise it by, such as its model.',
  authorised: 'Authorised',
  revoked: 'Revoked',
  authorise: 'Authorise',
  authoriseTitle: 'Authorise a device',
  compareHint:
    'Ask {{name}} to read out the ID on their screen. Authorise that ID alone.',
  dismiss: 'Dismiss',
  dismissTitle: 'Dismiss this request?',
  dismissDescription:
    'Whoever asked had the password and a code. If it was not {{name}}, reset the password too.',
  revoke: 'Revoke',
  revokeTitle: 'Revoke {{label}}?',
  revokeDescription: '{{name}} is signed out on this device at once.',
  revokeOwnDescription:
    'This is the browser that you are using. You will be signed out, and someone else will have to authorise it again.',
};
