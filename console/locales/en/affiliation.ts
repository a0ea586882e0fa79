export const affiliation = {
  title: 'Affiliation',
  active: 'Active',
  opened: 'opened on {{time}}',
  operator: 'Operator',
  openedAt: 'Balances as of',
  openedAtHint:
    'In the network’s time. Earlier operator transactions are not loaded.',
  debtHint: 'Negative when the network owes the agent.',
  viewAgent: 'View agent',
  termsTitle: 'Terms',
  editTerms: 'Edit terms',
  terms: {
    commissionShareBps: 'Commission share',
    savingsRateBps: 'Savings rate',
    creditLimit: 'Credit limit',
    lowStockThreshold: 'Low-stock threshold',
  },
  termHints: {
    commissionShareBps: 'The agent’s % of the operator’s commission.',
    savingsRateBps: 'The % of that share kept as savings.',
    creditLimit: 'Optional. Validators are warned above it.',
    lowStockThreshold: 'Optional. A SIM below it is flagged.',
  },
  ratesInForce: 'These rates apply since {{time}}.',
  ratesSince: 'Rates apply from',
  backdate: 'Apply new rates from an earlier time',
  backdateHint: 'Otherwise they start now. Posted commissions never change.',
  sims: 'SIMs',
  simNumber: 'SIM number',
  operatorAccount: 'Operator account',
  operatorData: 'Operator data as of',
  addSim: 'Add a SIM',
  addSimHint:
    'Opening stock adds no debt. For units that the network lends, enter 0 and record a top-up.',
  removeSim: 'Remove this SIM',
  moveSim: 'Move',
  moveSimTitle: 'Move SIM {{sim}}',
  moveSimDescription:
    'Its stock of {{amount}} GNF goes with it, and so does the debt for that stock. Import the latest operator files first.',
  noTarget: 'Choose an agent who has another open affiliation.',
  debtChange: '{{name}}: cash debt goes from {{before}} to {{after}}.',
  closeSim: 'Close SIM',
  closeSimTitle: 'Close SIM {{sim}}?',
  closeSimDescription:
    'Its stock must be 0, with every operator file imported. Its history is kept.',
  close: 'Close affiliation',
  closeTitle: 'Close this affiliation?',
  closeDescription:
    'Every balance must be 0, with every operator file imported. Its history is kept. Only a late operator transaction reopens it.',
  remainder:
    'Operator transactions were posted after the closure, and left a balance behind.',
  carryOver: 'Carry over',
  carryOverTitle: 'Carry the remainder over?',
  carryOverDescription:
    'It goes where the move took the rest. Without a move, the SIM or the affiliation reopens.',
};
