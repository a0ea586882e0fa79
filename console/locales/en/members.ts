export const members = {
  title: 'Members',
  description: 'Everyone who can sign in to this network.',
  add: 'New member',
  search: 'Name or login',
  empty: 'No member matches these filters',
};
