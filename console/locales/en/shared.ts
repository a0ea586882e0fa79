import { tableErrors } from './tableErrors';

export const shared = {
  sections: {
    network: 'Network',
    books: 'Books',
    oversight: 'Oversight',
  },
  actions: 'Actions',
  status: 'Status',
  name: 'Name',
  member: 'Member',
  date: 'Date',
  start: 'Start',
  end: 'End',
  create: 'Create',
  edit: 'Edit',
  rename: 'Rename',
  refresh: 'Refresh',
  saved: 'Saved',
  none: 'None',
  optional: 'Optional',
  chooseFile: 'Choose a file',
  oneFileOnly: 'Drop one file at a time.',
  administratorsOnly: 'The console is for network administrators',
  administratorsOnlyHint:
    'Your account works in the Guinzé app, on your phone.',
  missingSettings: 'This console is not configured',
  missingSettingsHint:
    'Add these settings to the .env file, then build the console again:',
  tableErrors,
};
