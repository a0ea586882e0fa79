import type { Language } from '../language';

const TEMPLATE_WORDS = {
  fr: {
    header: [
      'Date',
      'Référence',
      'SIM',
      'Sens',
      'Montant',
      'Commission',
      'Correspondant',
      'Statut',
    ],
    send: 'Envoi',
    receive: 'Réception',
    supply: 'Approvisionnement',
    return: 'Retour',
    succeeded: 'Succès',
  },
  en: {
    header: [
      'Date',
      'Reference',
      'SIM',
      'Direction',
      'Amount',
      'Commission',
      'Counterpart',
      'Status',
    ],
    send: 'Send',
    receive: 'Receive',
    supply: 'Supply',
    return: 'Return',
    succeeded: 'Successful',
  },
};

// No SIM has this number, so an example that stays in the file posts nothing.
const EXAMPLE_NUMBER = '000 00 00 00';
const EXAMPLES = [
  { time: '07:55', kind: 'supply', amount: 5_000_000, commission: 0 },
  { time: '09:03', kind: 'send', amount: 322_500, commission: 612.75 },
  { time: '10:15', kind: 'receive', amount: 500_000, commission: 2_893.75 },
  { time: '18:30', kind: 'return', amount: 1_000_000, commission: 0 },
] as const;

/** Returns the plain table's header and one example of each direction. */
export function buildPlainTemplateRows(
  language: Language
): (string | number)[][] {
  const words = TEMPLATE_WORDS[language];
  const examples = EXAMPLES.map(({ time, kind, amount, commission }, index) => [
    `25/01/2027 ${time}`,
    `EX-000${index + 1}`,
    EXAMPLE_NUMBER,
    words[kind],
    amount,
    commission,
    EXAMPLE_NUMBER,
    words.succeeded,
  ]);
  return [words.header, ...examples];
}
