export const pointsOfSale = {
  title: 'Points de vente',
  description:
    'Un agent travaille dans un seul point de vente et ne voit que ses données.',
  add: 'Nouveau point de vente',
  empty: 'Aucun point de vente pour l’instant',
  emptyHint: 'Créez d’abord son agence, puis ajoutez-le ici.',
};
