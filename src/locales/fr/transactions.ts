export const transactionsTexts = {
  transactions: {
    title: 'Transactions',
    detail: 'Transaction',
    search: 'Rechercher une référence',
    searchHint:
      'Saisissez au moins 3 caractères du début ou de la fin d’une référence, ou une partie entière entre deux points.',
    empty: 'Aucune transaction sur cette période',
    emptyHint:
      'Elles apparaissent dès qu’un administrateur charge le fichier de l’opérateur.',
    filteredHint: 'Essayez une autre période, ou retirez un filtre.',
    status: 'Statut',
    type: 'Type',
    transfers: {
      receive: 'Approvisionnement',
      send: 'Retour',
    },
    anomalies: {
      unmatchedSupply: 'Aucune recharge ne correspond à cet approvisionnement',
      unmatchedReturn: 'Aucun retour d’UV ne correspond à ce transfert',
      conflictingRow:
        'Déjà chargée avec un autre montant, une autre commission ou un autre statut',
    },
    notInBooks:
      'Cette transaction reste hors des soldes tant que vous ne l’avez pas traitée.',
    managerSettles:
      'Cette transaction reste hors des soldes tant qu’un responsable ne l’a pas traitée.',
    counterpart: 'Correspondant',
    operatorCommission: 'Commission de l’opérateur',
    agentCommission: 'Commission de l’agent',
    keptAsSavings: 'Dont mis en épargne',
    operatorStatus: 'Chez l’opérateur',
    operatorStatuses: {
      succeeded: 'Réussie',
      failed: 'Échouée',
      pending: 'En cours',
    },
    loaded: 'Chargée depuis les données de l’opérateur',
    liveFeed: 'Flux en direct',
    pairedMovement: {
      receive: 'Voir la recharge correspondante',
      send: 'Voir le retour d’UV correspondant',
    },
    firstVersion: 'Voir la première version',
    replacedBy: 'Remplacée par une version plus récente',
    link: {
      receive: 'Lier à une recharge',
      send: 'Lier à un retour d’UV',
      confirm: 'Lier',
      empty: 'Cette SIM n’a aucun mouvement à rapprocher',
      totals:
        'Sélection : {{movements}} sur {{transfers}}. Les totaux doivent être égaux, avec un seul élément d’un côté.',
      otherTransfers: 'Ajouter d’autres transferts non rapprochés',
    },
    record: {
      receive: 'Saisir la recharge',
      send: 'Saisir le retour d’UV',
    },
    recordHint:
      'Un mouvement de {{amount}} est saisi pour {{name}} sur la SIM {{sim}}, à l’heure du transfert. La dette change dès qu’une autre personne le valide.',
    markOwn: 'Transfert personnel de l’agent',
    markOwnHint:
      'Le stock de la SIM varie de {{amount}}. La dette ne change pas.',
    dismiss: 'Écarter',
    dismissHint: 'Le transfert reste définitivement hors des soldes.',
    keepFirst: 'Garder la première version',
    keepFirstHint: 'Cette version est rejetée. Les soldes ne changent pas.',
    acceptSecond: 'Accepter cette version',
    acceptSecondHint:
      'La version précédente est retirée des soldes, et celle-ci la remplace.',
  },
  statements: {
    title: 'Relevés',
    detail: 'Relevé',
    empty: 'Aucun relevé pour l’instant',
    selectPeriod: 'Choisissez une période pour voir son relevé',
    byMonth: 'Par mois',
    inProgress: 'En cours',
    debtChange: 'Variation de la dette : {{amount}}',
    lastOpened: 'Dernière ouverture : {{time}}',
    share: 'Partager',
    saved: 'Relevé enregistré',
  },
};
