export const devices = {
  title: 'Appareils',
  description:
    'Un membre ne se connecte que sur un appareil que vous lui avez autorisé.',
  requests: 'Demandes en attente',
  noRequests: 'Aucune demande en attente',
  noRequestsHint:
    'Une demande apparaît ici quand un membre se connecte sur un nouvel appareil.',
  known: 'Appareils enregistrés',
  empty: 'Aucun appareil pour l’instant',
  label: 'Libellé',
  labelHint: 'Un nom pour le reconnaître, par exemple son modèle.',
  authorised: 'Autorisé',
  revoked: 'Révoqué',
  authorise: 'Autoriser',
  authoriseTitle: 'Autoriser un appareil',
  compareHint:
    'Demandez à {{name}} de lire l’identifiant affiché sur son écran. N’autorisez que celui-là.',
  dismiss: 'Écarter',
  dismissTitle: 'Écarter cette demande ?',
  dismissDescription:
    'Son auteur avait le mot de passe et un code. Si ce n’est pas {{name}}, réinitialisez aussi le mot de passe.',
  revoke: 'Révoquer',
  revokeTitle: 'Révoquer {{label}} ?',
  revokeDescription: '{{name}} perd immédiatement l’accès depuis cet appareil.',
  revokeOwnDescription:
    'C’est le navigateur que vous utilisez. Votre session prendra fin et une autre personne devra l’autoriser de nouveau.',
};
