export const transactionsTexts = {
  transactions: {
    title: 'Transactions',
    detail: 'Transaction',
    search: 'Search a reference',
    searchHint:
      'Type 3 or more characters from the start or the end of a reference, or a whole part between two dots.',
    empty: 'No transactions in this period',
    emptyHint: 'They appear once an administrator loads the operator’s file.',
    filteredHint: 'Try another period, or remove a filter.',
    status: 'Status',
    type: 'Type',
    transfers: {
      receive: 'Supply',
      send: 'Return',
    },
    anomalies: {
      unmatchedSupply: 'No top-up matches this supply',
      unmatchedReturn: 'No UV return matches this transfer',
      conflictingRow:
        'Already loaded with another amount, commission or status',
    },
    notInBooks: 'It is not in the balances until you settle it.',
    managerSettles: 'It is not in the balances until a manager settles it.',
    counterpart: 'Counterpart',
    operatorCommission: 'Operator’s commission',
    agentCommission: 'Agent’s commission',
    keptAsSavings: 'Of which kept as savings',
    operatorStatus: 'At the operator',
    operatorStatuses: {
      succeeded: 'Succeeded',
      failed: 'Failed',
      pending: 'In progress',
    },
    loaded: 'Loaded from the operator’s data',
    liveFeed: 'Live feed',
    pairedMovement: {
      receive: 'See the matching top-up',
      send: 'See the matching UV return',
    },
    firstVersion: 'See the first version',
    replacedBy: 'Replaced by a later version',
    link: {
      receive: 'Link to a top-up',
      send: 'Link to a UV return',
      confirm: 'Link',
      empty: 'This SIM has no unmatched movement',
      totals:
        'Selected: {{movements}} of {{transfers}}. The totals must agree, with a single item on one side.',
      otherTransfers: 'Add other unmatched transfers',
    },
    record: {
      receive: 'Record the top-up',
      send: 'Record the UV return',
    },
    recordHint:
      'This records {{amount}} for {{name}} on SIM {{sim}}, at the time of the transfer. The debt changes once someone else validates it.',
    markOwn: 'The agent’s own transfer',
    markOwnHint:
      'The SIM’s stock changes by {{amount}}. The debt does not change.',
    dismiss: 'Dismiss',
    dismissHint: 'The transfer stays out of the balances for good.',
    keepFirst: 'Keep the first version',
    keepFirstHint: 'This version is rejected. The balances do not change.',
    acceptSecond: 'Accept this version',
    acceptSecondHint:
      'The earlier version is taken out of the balances, and this one takes its place.',
  },
  statements: {
    title: 'Statements',
    detail: 'Statement',
    empty: 'No statements yet',
    selectPeriod: 'Choose a period to see its statement',
    byMonth: 'By month',
    inProgress: 'In progress',
    debtChange: 'Change in debt: {{amount}}',
    lastOpened: 'Last opened: {{time}}',
    share: 'Share',
    saved: 'Statement saved',
  },
};
