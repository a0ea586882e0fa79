export const member = {
  title: 'Membre',
  fullName: 'Nom complet',
  role: 'Rôle',
  loginHint: 'Il ne pourra plus être modifié.',
  contact: 'Téléphone ou e-mail',
  contactHint: 'Les codes de connexion y sont envoyés.',
  keepContact: 'Laissez vide pour continuer à envoyer les codes à {{contact}}.',
  codesGoTo: 'Codes envoyés à',
  active: 'Actif',
  disabled: 'Désactivé',
  locked: 'Bloqué',
  editTitle: 'Nom et contact',
  assign: 'Rôle et rattachement',
  assignHint: 'Toute modification déconnecte le membre.',
  moveHint:
    'Si le point de vente change, les affiliations de l’agent sont clôturées puis rouvertes sur place, avec leurs soldes et leurs SIM. Importez d’abord les derniers fichiers des opérateurs.',
  signInDetails: 'Informations de connexion',
  temporaryPassword: 'Mot de passe provisoire',
  passwordShownOnce:
    'Transmettez-les maintenant : le mot de passe ne sera plus affiché. Le membre le remplacera à sa connexion.',
  resetPassword: 'Réinitialiser le mot de passe',
  reset: 'Réinitialiser',
  resetDescription:
    'Un mot de passe provisoire est créé pour {{name}}, et toutes ses sessions prennent fin.',
  unlock: 'Débloquer',
  unlockTitle: 'Débloquer {{name}} ?',
  unlockDescription:
    'Les tentatives échouées sont effacées. Le mot de passe ne change pas.',
  disable: 'Désactiver',
  disableTitle: 'Désactiver {{name}} ?',
  disableDescription:
    'Le membre est déconnecté et ne peut plus se connecter. Ses soldes et son historique sont conservés.',
  enable: 'Réactiver',
  enableTitle: 'Réactiver {{name}} ?',
  enableDescription:
    'Le membre pourra se reconnecter avec le même mot de passe et les mêmes appareils.',
  editHours: 'Modifier les horaires',
  hoursHint:
    'Le pointage n’est possible que dans ces créneaux, à l’heure du réseau. Un créneau qui finit avant son début passe minuit.',
  weekday: 'Jour',
  addSlot: 'Ajouter un créneau',
  removeSlot: 'Retirer ce créneau',
};
