export const tableErrors = {
  fileTooLarge: 'Le fichier dépasse {{expected}} octets.',
  tooManyRows: 'Le fichier compte plus de {{expected}} lignes. Scindez-le.',
  emptyFile: 'Le fichier ne contient aucune ligne.',
  unreadableFile:
    'Le fichier est endommagé, protégé par un mot de passe, ou n’est ni Excel ni CSV.',
  truncatedFile: 'Le fichier s’arrête au milieu d’une ligne.',
  unclosedQuote: 'Un guillemet n’est jamais refermé.',
  headerNotFound: 'Aucune ligne ne porte les noms de colonnes attendus.',
  missingColumn: 'Cette colonne manque.',
  duplicateColumn: 'Cette colonne figure plusieurs fois.',
  extraCell:
    'La ligne a plus de cellules que l’en-tête. Une valeur contient peut-être un séparateur.',
  rowOutsideTable: 'Cette ligne n’a pas d’en-tête au-dessus d’elle.',
  mixedLayouts:
    'Les feuilles ont des formats différents. Importez-les séparément.',
  missingValue: 'Une valeur est obligatoire ici.',
  errorValue: 'La cellule contient une erreur de tableur.',
  textTooLong: '{{expected}} caractères au plus.',
  unknownKeyword:
    'Ce mot est inconnu. Utilisez l’un de ceux-ci : {{expected}}.',
  roundedNumber:
    'Un tableur a arrondi ce nombre. Utilisez le fichier d’origine ou mettez la colonne au format texte.',
  unexpectedDate:
    'Un tableur a changé cette valeur en date. Mettez la colonne au format texte.',
  invalidAmount: 'Ce montant n’est pas un nombre.',
  fractionalAmount: 'Écrivez des francs entiers, sans décimales.',
  tooManyDecimals: 'Deux décimales au plus.',
  ambiguousAmount:
    'Le séparateur peut marquer les milliers ou les décimales. Écrivez deux décimales, ou aucun séparateur.',
  amountNotPositive: 'Le montant doit être supérieur à 0.',
  amountTooLarge: 'Le montant ne doit pas dépasser {{expected}}.',
  invalidCurrency: 'La devise n’est pas un code de trois lettres.',
  invalidDate: 'Écrivez la date au format JJ/MM/AAAA ou AAAA-MM-JJ.',
  ambiguousDate:
    'Le jour et le mois sont peut-être inversés. Écrivez AAAA-MM-JJ.',
  missingTime: 'Il manque l’heure à cette date.',
  invalidTime: 'Écrivez l’heure ainsi : 08:00.',
  nonexistentTime:
    'Un changement d’heure saute cette heure dans le fuseau {{expected}}.',
  invalidPeriod: 'La période finit avant son début.',
  debitAndCredit: 'La ligne porte à la fois un débit et un crédit.',
  totalMismatch:
    'Le total indiqué diffère de la somme des lignes, {{expected}}.',
  balanceMismatch:
    'Le solde final diffère du solde initial augmenté des lignes, {{expected}}.',
  missingTotal: 'Le fichier est tronqué : un compte s’arrête avant ses totaux.',
};
