export const branches = {
  title: 'Agences',
  description:
    'Une agence regroupe les points de vente suivis par ses chefs d’agence.',
  add: 'Nouvelle agence',
  empty: 'Aucune agence pour l’instant',
  emptyHint: 'Créez-en une, ou importez une liste depuis la page Membres.',
};
