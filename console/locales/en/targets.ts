export const targets = {
  title: 'Targets',
  description:
    'Monthly targets for the indicators. A member’s own targets take the place of the network’s.',
  network: 'For the whole network',
  member: 'For {{name}}',
  networkTarget: 'Empty: the network’s target, {{target}}',
};
