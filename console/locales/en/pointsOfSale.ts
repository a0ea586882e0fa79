export const pointsOfSale = {
  title: 'Points of sale',
  description:
    'An agent works at one point of sale, and sees only its records.',
  add: 'New point of sale',
  empty: 'No points of sale yet',
  emptyHint: 'Create its branch first, then add it here.',
};
