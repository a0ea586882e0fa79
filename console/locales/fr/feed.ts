export const feed = {
  title: 'Flux en direct',
  description:
    'Un système qui dispose de données en direct peut envoyer les transactions en HTTPS, à la place du fichier quotidien.',
  address: 'Adresse',
  key: 'Clé',
  noKey: 'Aucune clé : le flux n’accepte rien.',
  activeKey:
    'La clé qui finit par {{keySuffix}} est active depuis le {{time}}.',
  shownOnce: 'Copiez la clé maintenant. Elle ne sera plus affichée.',
  issue: 'Créer une clé',
  issueHint:
    'Quiconque détient la clé peut charger des transactions dans ce réseau. Toute clé précédente cesse de fonctionner.',
  revoke: 'Révoquer la clé',
  revokeHint:
    'Le flux n’accepte plus rien jusqu’à la création d’une nouvelle clé.',
};
