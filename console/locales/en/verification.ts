export const verification = {
  title: 'Books check',
  description:
    'Every night, the balances that changed are added up again from their lines.',
  never: 'No check has run yet',
  neverHint: 'The first result appears here tomorrow morning.',
  checkedAt: 'Last check',
  affiliationCount: 'Affiliations checked',
  differenceCount: 'Differences',
  sound: 'Every figure that was checked equals the sum of its lines.',
  unsound:
    'Some stored figures differ from their lines. Send this page to the service’s operator.',
  figure: 'Figure',
  stored: 'Stored',
  computed: 'Sum of the lines',
};
