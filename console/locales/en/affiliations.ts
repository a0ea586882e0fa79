export const affiliations = {
  title: 'Affiliations',
  description:
    'An agent’s account with one operator: its balances in GNF, its SIMs and its terms.',
  add: 'New affiliation',
  emptyHint: 'Open one for each operator that an agent works with.',
};
