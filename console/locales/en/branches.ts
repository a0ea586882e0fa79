export const branches = {
  title: 'Branches',
  description:
    'A branch groups the points of sale that its managers look after.',
  add: 'New branch',
  empty: 'No branches yet',
  emptyHint: 'Create one, or import a roster from the Members page.',
};
