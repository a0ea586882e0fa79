export const profile = {
  title: 'Profile',
  description: 'Your account, and the preferences of this browser tab.',
};
