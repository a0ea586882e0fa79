export const monthEnd = {
  title: 'Fin de mois',
  description:
    'Le mois de chaque agent et de chaque agence, du solde initial au solde final.',
  export: 'Exporter vers Excel',
  fileName: 'guinze-fin-de-mois-{{month}}.xlsx',
  byBranch: 'Par agence',
  byAgent: 'Par agent',
  anomalies: 'Anomalies ouvertes',
  gap: 'Écart actuel avec l’opérateur',
  empty: 'Aucune affiliation n’était ouverte ce mois-là',
};
