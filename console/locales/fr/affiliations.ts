export const affiliations = {
  title: 'Affiliations',
  description:
    'Le compte d’un agent chez un opérateur : ses soldes en GNF, ses SIM et ses conditions.',
  add: 'Nouvelle affiliation',
  emptyHint:
    'Ouvrez-en une pour chaque opérateur avec lequel un agent travaille.',
};
