export const affiliation = {
  title: 'Affiliation',
  active: 'Active',
  opened: 'ouverte le {{time}}',
  operator: 'Opérateur',
  openedAt: 'Soldes arrêtés au',
  openedAtHint:
    'À l’heure du réseau. Les transactions antérieures de l’opérateur ne sont pas chargées.',
  debtHint: 'Négative si le réseau doit à l’agent.',
  viewAgent: 'Voir l’agent',
  termsTitle: 'Conditions',
  editTerms: 'Modifier les conditions',
  terms: {
    commissionShareBps: 'Part de commission',
    savingsRateBps: 'Taux d’épargne',
    creditLimit: 'Plafond de crédit',
    lowStockThreshold: 'Seuil de stock faible',
  },
  termHints: {
    commissionShareBps: 'Le % de la commission qui revient à l’agent.',
    savingsRateBps: 'Le % de cette part mis en épargne.',
    creditLimit: 'Facultatif. Au-delà, le valideur est averti.',
    lowStockThreshold: 'Facultatif. En dessous, la SIM est signalée.',
  },
  ratesInForce: 'Ces taux s’appliquent depuis le {{time}}.',
  ratesSince: 'Taux appliqués à partir du',
  backdate: 'Appliquer les nouveaux taux à une date antérieure',
  backdateHint:
    'Sinon, ils commencent maintenant. Les commissions comptabilisées ne changent pas.',
  sims: 'Cartes SIM',
  simNumber: 'Numéro SIM',
  operatorAccount: 'Compte opérateur',
  operatorData: 'Données de l’opérateur au',
  addSim: 'Ajouter une SIM',
  addSimHint:
    'Le stock d’ouverture ne crée pas de dette. Pour des UV prêtées par le réseau, indiquez 0 et saisissez une recharge.',
  removeSim: 'Retirer cette SIM',
  moveSim: 'Transférer',
  moveSimTitle: 'Transférer la SIM {{sim}}',
  moveSimDescription:
    'Son stock de {{amount}} GNF la suit, ainsi que la dette correspondante. Importez d’abord les derniers fichiers de l’opérateur.',
  noTarget: 'Choisissez un agent qui a une autre affiliation ouverte.',
  debtChange: '{{name}} : la dette espèces passe de {{before}} à {{after}}.',
  closeSim: 'Clôturer',
  closeSimTitle: 'Clôturer la SIM {{sim}} ?',
  closeSimDescription:
    'Son stock doit être à 0, tous les fichiers de l’opérateur étant importés. Son historique est conservé.',
  close: 'Clôturer l’affiliation',
  closeTitle: 'Clôturer cette affiliation ?',
  closeDescription:
    'Tous les soldes doivent être à 0, tous les fichiers de l’opérateur étant importés. Son historique est conservé. Seule une transaction tardive de l’opérateur peut la rouvrir.',
  remainder:
    'Des transactions de l’opérateur ont été comptabilisées après la clôture et ont laissé un reliquat.',
  carryOver: 'Reporter',
  carryOverTitle: 'Reporter le reliquat ?',
  carryOverDescription:
    'Il rejoint les soldes déjà transférés. Sans transfert, la SIM ou l’affiliation est rouverte.',
};
