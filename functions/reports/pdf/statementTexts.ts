import type { Language } from '../../../domain/language';

const en = {
  title: 'Account statement',
  currency: 'Amounts in Guinean francs (GNF)',
  summary: 'Summary',
  debtSign:
    'A positive cash debt is owed by the agent; a negative one is owed by the network.',
  operatorDataAsOf: 'operator data as of',
  noOperatorData: 'no operator data yet',
  movements: 'Validated movements',
  noMovements: 'No movements in this period.',
  transactions: 'Operator transactions',
  noTransactions: 'No transactions in this period.',
  tooManyTransactions:
    'More than 10,000 transactions: the summary counts them all. Choose a shorter period to list them.',
  date: 'Date',
  description: 'Description',
  recordedBy: 'Recorded by',
  validatedBy: 'validated by',
  reference: 'Reference',
  counterpart: 'Counterpart',
  commission: 'Commission',
  total: 'Total',
  generatedAt: 'Made by Guinzé on',
  page: 'Page',
};

export type StatementTexts = typeof en;

const fr: StatementTexts = {
  title: 'Relevé de compte',
  currency: 'Montants en francs guinéens (GNF)',
  summary: 'Synthèse',
  debtSign:
    'Une dette positive est due par l’agent ; une dette négative est due par le réseau.',
  operatorDataAsOf: 'données de l’opérateur au',
  noOperatorData: 'pas encore de données de l’opérateur',
  movements: 'Mouvements validés',
  noMovements: 'Aucun mouvement sur cette période.',
  transactions: 'Transactions de l’opérateur',
  noTransactions: 'Aucune transaction sur cette période.',
  tooManyTransactions:
    'Plus de 10 000 transactions : la synthèse les compte toutes. Réduisez la période pour les lister.',
  date: 'Date',
  description: 'Libellé',
  recordedBy: 'Saisi par',
  validatedBy: 'validé par',
  reference: 'Référence',
  counterpart: 'Correspondant',
  commission: 'Commission',
  total: 'Total',
  generatedAt: 'Établi par Guinzé le',
  page: 'Page',
};

export const STATEMENT_TEXTS: Record<Language, StatementTexts> = { en, fr };
