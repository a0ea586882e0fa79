export const monthEnd = {
  title: 'Month-end',
  description: 'Each agent’s and each branch’s month, from opening to closing.',
  export: 'Export to Excel',
  fileName: 'guinze-month-end-{{month}}.xlsx',
  byBranch: 'By branch',
  byAgent: 'By agent',
  anomalies: 'Open anomalies',
  gap: 'Current gap to the operator',
  empty: 'No affiliation was open in this month',
};
