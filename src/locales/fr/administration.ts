export const administrationTexts = {
  refusals: {
    memberHasNoPointOfSale: 'Seul un agent peut avoir une affiliation.',
  },
  validation: {
    alreadyUsed: 'Cette valeur est déjà utilisée.',
    timeInvalid: 'Écrivez l’heure ainsi : 08:00.',
    emailInvalid: 'Ce n’est pas une adresse e-mail.',
    phoneNumberInvalid: 'Un numéro a 9 chiffres, par exemple 620 00 00 00.',
    percentageInvalid:
      'Saisissez un pourcentage de 0 à 100, avec 2 décimales au plus.',
    balanceTooLarge: '12 chiffres au plus.',
  },
  auditActions: {
    session: {
      signIn: 'Connexion',
      signOut: 'Déconnexion',
    },
    workspace: {
      create: 'Espace créé',
    },
    branch: {
      create: 'Agence créée',
    },
    pointOfSale: {
      create: 'Point de vente créé',
    },
    member: {
      create: 'Membre créé',
      lock: 'Compte bloqué',
      changePassword: 'Mot de passe changé',
    },
    device: {
      authorise: 'Appareil autorisé',
      refuse: 'Appareil refusé',
    },
    affiliation: {
      open: 'Affiliation ouverte',
    },
  },
};
