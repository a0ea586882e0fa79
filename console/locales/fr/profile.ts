export const profile = {
  title: 'Profil',
  description: 'Votre compte et les préférences de cet onglet.',
};
