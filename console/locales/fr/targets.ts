export const targets = {
  title: 'Objectifs',
  description:
    'Objectifs mensuels des indicateurs. Ceux d’un membre remplacent ceux du réseau.',
  network: 'Pour tout le réseau',
  member: 'Pour {{name}}',
  networkTarget: 'Vide : l’objectif du réseau, {{target}}',
};
