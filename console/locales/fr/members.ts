export const members = {
  title: 'Membres',
  description: 'Toutes les personnes qui peuvent se connecter à ce réseau.',
  add: 'Nouveau membre',
  search: 'Nom ou identifiant',
  empty: 'Aucun membre ne correspond à ces filtres',
};
