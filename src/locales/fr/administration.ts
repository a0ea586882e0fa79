export const administrationTexts = {
  refusals: {
    memberHasNoPointOfSale: 'Seul un agent peut avoir une affiliation.',
    memberHasAffiliations:
      'Clôturez les affiliations de cet agent avant de changer son rôle.',
    lastAdministrator:
      'Le réseau doit garder un administrateur actif. Nommez-en d’abord un autre.',
    movementsPending:
      'Des mouvements sont en attente. Faites-les d’abord valider ou rejeter.',
    balanceRemains:
      'La dette espèces, l’épargne et le stock de chaque SIM doivent d’abord être à 0.',
    stockRemains:
      'Cette SIM porte encore {{amount}}. Saisissez un retour d’UV ou transférez la SIM.',
  },
  validation: {
    alreadyUsed: 'Cette valeur est déjà utilisée.',
    timeInvalid: 'Écrivez l’heure ainsi : 08:00.',
    emailInvalid: 'Ce n’est pas une adresse e-mail.',
    phoneNumberInvalid: 'Un numéro a 9 chiffres, par exemple 620 00 00 00.',
    percentageInvalid:
      'Saisissez un pourcentage de 0 à 100, avec 2 décimales au plus.',
    balanceTooLarge: '12 chiffres au plus.',
    loginInvalid:
      'Utilisez des lettres sans accent, des chiffres, des points ou des tirets, sans espace.',
    loginOfAnotherMember:
      'Cet identifiant appartient à un membre qui porte un autre nom.',
    workspaceCodeInvalid:
      'Utilisez des lettres sans accent et des chiffres, avec des tirets entre les mots.',
    workspaceCodeReserved: 'Ce code est réservé.',
    timezoneUnknown: 'Indiquez un fuseau horaire tel que Africa/Conakry.',
    simAccountHeld: 'Une autre SIM porte ce numéro à cette date ou après.',
    beforeAffiliationOpening:
      'Cette date précède l’ouverture de l’affiliation.',
    rateStartsTooEarly:
      'Un nouveau taux commence après la dernière transaction comptabilisée, et pas avant le taux actuel.',
    sameAffiliation: 'La SIM est déjà sur cette affiliation.',
    tooManySims: '20 SIM au plus par affiliation.',
    tooManyAffiliations: '10 opérateurs au plus par membre.',
    tooManyMembers: '20 membres au plus à la fois.',
    balanceRepeated:
      'Écrivez ce solde sur une seule ligne par agent et par opérateur.',
    percentageAmbiguous:
      'Il peut s’agir d’une fraction ou d’un pourcentage. Ajoutez le signe %.',
    rowsDisagree:
      'Une ligne précédente avec cet identifiant porte une autre valeur.',
    accountRepeated: 'Ce numéro figure déjà sur une ligne précédente.',
    roleUnknown: 'Écrivez Agent, Chef d’agence ou Administrateur.',
    affiliationNeedsAgent:
      'Seul un agent peut avoir un opérateur, une SIM ou un solde.',
  },
  auditActions: {
    session: {
      signIn: 'Connexion',
      signOut: 'Déconnexion',
    },
    workspace: {
      create: 'Espace créé',
      setFieldModule: 'Module terrain modifié',
    },
    branch: {
      create: 'Agence créée',
      rename: 'Agence renommée',
    },
    pointOfSale: {
      create: 'Point de vente créé',
      rename: 'Point de vente renommé',
    },
    member: {
      create: 'Membre créé',
      lock: 'Compte bloqué',
      changePassword: 'Mot de passe changé',
      update: 'Membre modifié',
      assign: 'Rôle ou rattachement modifié',
      setWorkingHours: 'Horaires modifiés',
      disable: 'Membre désactivé',
      enable: 'Membre réactivé',
      unlock: 'Compte débloqué',
      resetPassword: 'Mot de passe réinitialisé',
    },
    device: {
      authorise: 'Appareil autorisé',
      refuse: 'Appareil refusé',
      revoke: 'Appareil révoqué',
      dismiss: 'Demande d’appareil écartée',
    },
    affiliation: {
      open: 'Affiliation ouverte',
      setTerms: 'Conditions modifiées',
      move: 'Affiliation transférée',
      carryOverRemainder: 'Reliquat reporté',
      close: 'Affiliation clôturée',
      reopen: 'Affiliation rouverte',
    },
    sim: {
      add: 'SIM ajoutée',
      move: 'SIM transférée',
      close: 'SIM clôturée',
      reopen: 'SIM rouverte',
    },
  },
};
