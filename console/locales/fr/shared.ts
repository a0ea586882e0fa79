import { tableErrors } from './tableErrors';

export const shared = {
  sections: {
    network: 'Réseau',
    books: 'Comptes',
    oversight: 'Contrôle',
  },
  actions: 'Actions',
  status: 'État',
  name: 'Nom',
  member: 'Membre',
  date: 'Date',
  start: 'Début',
  end: 'Fin',
  create: 'Créer',
  edit: 'Modifier',
  rename: 'Renommer',
  refresh: 'Actualiser',
  saved: 'Enregistré',
  none: 'Aucun',
  optional: 'Facultatif',
  chooseFile: 'Choisir un fichier',
  oneFileOnly: 'Déposez un seul fichier à la fois.',
  administratorsOnly: 'La console est réservée aux administrateurs du réseau',
  administratorsOnlyHint:
    'Votre compte s’utilise dans l’application Guinzé, sur votre téléphone.',
  missingSettings: 'Cette console n’est pas configurée',
  missingSettingsHint:
    'Ajoutez ces paramètres au fichier .env, puis recompilez la console :',
  tableErrors,
};
