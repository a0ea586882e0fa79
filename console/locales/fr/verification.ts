export const verification = {
  title: 'Contrôle des comptes',
  description:
    'Chaque nuit, les soldes qui ont changé sont recalculés à partir de leurs écritures.',
  never: 'Aucun contrôle n’a encore eu lieu',
  neverHint: 'Le premier résultat apparaîtra ici demain matin.',
  checkedAt: 'Dernier contrôle',
  affiliationCount: 'Affiliations contrôlées',
  differenceCount: 'Écarts',
  sound: 'Chaque solde contrôlé est égal à la somme de ses écritures.',
  unsound:
    'Des soldes enregistrés diffèrent de leurs écritures. Transmettez cette page à l’exploitant du service.',
  figure: 'Solde',
  stored: 'Enregistré',
  computed: 'Somme des écritures',
};
