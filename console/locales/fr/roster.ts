export const roster = {
  title: 'Importer une liste',
  description:
    'Créez les membres, les points de vente, les SIM et les soldes d’ouverture à partir d’un tableur.',
  downloadTemplate: 'Télécharger le modèle',
  templateFileName: 'guinze-liste.xlsx',
  dropTitle: 'Déposez la liste ici',
  dropHint: 'Excel ou CSV. Vous la vérifiez avant tout enregistrement.',
  rulesTitle: 'Comment la remplir',
  rules: [
    'Une ligne par SIM, et une pour un membre sans SIM. Répétez l’identifiant et l’opérateur sur chaque ligne.',
    'Écrivez la dette et l’épargne une seule fois par agent et par opérateur. Un solde vide vaut 0.',
    'Indiquez la date (jour en premier) et l’heure auxquelles les soldes ont été arrêtés.',
    'Le rôle est Agent, Chef d’agence ou Administrateur. Vide, il vaut Agent.',
    'Une part de commission vide vaut 100 %, un taux d’épargne vide 0 %.',
    'Un import ajoute seulement ce qui manque. Il ne modifie jamais un membre ni un solde existant.',
  ],
  checking: 'Vérification : {{doneCount}} sur {{totalCount}}',
  importing:
    'Import : {{doneCount}} sur {{totalCount}}. Gardez cet onglet ouvert.',
  problemCount_one:
    '{{count}} problème. Rien n’a été enregistré : corrigez le fichier et choisissez-le de nouveau.',
  problemCount_other:
    '{{count}} problèmes. Rien n’a été enregistré : corrigez le fichier et choisissez-le de nouveau.',
  row: 'Ligne',
  column: 'Colonne',
  value: 'Valeur',
  problem: 'Problème',
  ignoredColumns: 'Ces colonnes ne sont pas lues : {{columns}}.',
  totalsHint:
    'Ces totaux sont ceux du fichier entier. Comparez-les à vos propres comptes.',
  workingHours: 'Horaires des nouveaux membres',
  statuses: {
    new: 'Nouveau',
    extended: 'Complété',
    unchanged: 'Inchangé',
    refused: 'Refusé',
  },
  counts: {
    new: 'Nouveaux membres',
    extended: 'Avec une affiliation ou une SIM en plus',
    unchanged: 'Déjà présents',
  },
  nothingToImport: 'Tout le contenu de ce fichier est déjà présent.',
  start_one: 'Importer {{count}} membre',
  start_other: 'Importer {{count}} membres',
  resume: 'Reprendre',
  finished_one: '{{count}} membre importé.',
  finished_other: '{{count}} membres importés.',
  refusedHint:
    'Ces lignes ont été refusées. Corrigez-les et importez de nouveau le fichier.',
  downloadPasswords: 'Télécharger les mots de passe',
  passwordFileName: 'guinze-mots-de-passe-provisoires.xlsx',
  passwordsHint:
    'Téléchargez les mots de passe provisoires maintenant. Ils ne sont conservés nulle part ailleurs.',
};
