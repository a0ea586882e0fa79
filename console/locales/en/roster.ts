export const roster = {
  title: 'Import a roster',
  description:
    'Create members, points of sale, SIMs and opening balances from one spreadsheet.',
  downloadTemplate: 'Download the template',
  templateFileName: 'guinze-roster.xlsx',
  dropTitle: 'Drop the roster here',
  dropHint: 'Excel or CSV. You review it before anything is saved.',
  rulesTitle: 'How to fill it in',
  rules: [
    'One row for each SIM, and one for a member who has none. Repeat the login and the operator on each row.',
    'Write cash debt and savings once for each agent and operator. An empty balance is 0.',
    'Give the date (day first) and the time at which the balances were counted.',
    'The role is Agent, Branch manager or Administrator. Empty means Agent.',
    'An empty commission share is 100%, and an empty savings rate 0%.',
    'An import only adds what is missing. It never changes an existing member or balance.',
  ],
  checking: 'Checking: {{doneCount}} of {{totalCount}}',
  importing: 'Importing: {{doneCount}} of {{totalCount}}. Keep this tab open.',
  problemCount_one:
    '{{count}} problem. Nothing was saved: correct the file and choose it again.',
  problemCount_other:
    '{{count}} problems. Nothing was saved: correct the file and choose it again.',
  row: 'Row',
  column: 'Column',
  value: 'Value',
  problem: 'Problem',
  ignoredColumns: 'These columns are not read: {{columns}}.',
  totalsHint:
    'These are the whole file’s totals. Compare them with your own books.',
  workingHours: 'Working hours of new members',
  statuses: {
    new: 'New',
    extended: 'Extended',
    unchanged: 'Unchanged',
    refused: 'Refused',
  },
  counts: {
    new: 'New members',
    extended: 'Gaining an affiliation or a SIM',
    unchanged: 'Already there',
  },
  nothingToImport: 'Everything in this file is already there.',
  start_one: 'Import {{count}} member',
  start_other: 'Import {{count}} members',
  resume: 'Resume',
  finished_one: '{{count}} member imported.',
  finished_other: '{{count}} members imported.',
  refusedHint:
    'These rows were refused. Correct them and import the file again.',
  downloadPasswords: 'Download the passwords',
  passwordFileName: 'guinze-temporary-passwords.xlsx',
  passwordsHint:
    'Download the temporary passwords now. They are kept nowhere else.',
};
