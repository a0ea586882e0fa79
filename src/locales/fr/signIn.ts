export const signInTexts = {
  signIn: {
    step: 'Étape {{stepNumber}} sur 3',
    workspaceTitle: 'Votre espace de travail',
    workspaceDescription: 'Saisissez le code que votre réseau vous a donné.',
    workspaceCode: 'Code de l’espace',
    credentialsTitle: 'Connexion',
    credentialsDescription:
      'Utilisez le compte que votre réseau a ouvert pour vous.',
    login: 'Identifiant',
    password: 'Mot de passe',
    forgotPassword: 'Oublié ? Votre administrateur peut le réinitialiser.',
    signIn: 'Se connecter',
    attemptsLeft_one: 'Il reste {{count}} essai.',
    attemptsLeft_other: 'Il reste {{count}} essais.',
    locked: 'Compte bloqué après 5 échecs. Réessayez dans {{time}}.',
    codeTitle: 'Saisissez votre code',
    codeDescription:
      'Nous avons envoyé 6 chiffres à {{sentTo}}. Le code est valable 5 minutes.',
    code: 'Code à 6 chiffres',
    verify: 'Vérifier',
    resend: 'Envoyer un nouveau code',
    resendIn: 'Nouveau code possible dans {{time}}',
    deviceDescription:
      'Dictez cet identifiant à votre administrateur. Une fois l’appareil autorisé, demandez un nouveau code.',
    deviceId: 'Identifiant de l’appareil',
    deviceRetry: 'Il est autorisé : envoyer un code',
    newPasswordTitle: 'Choisissez votre mot de passe',
    newPasswordDescription:
      'Celui que vous avez reçu était provisoire. Choisissez-en un que personne d’autre ne connaît.',
    newPassword: 'Nouveau mot de passe',
    passwordConfirmation: 'Saisissez-le à nouveau',
  },
};
