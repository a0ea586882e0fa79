import moment from 'moment-timezone';
import { readSpreadsheet } from '../../console/services/readSpreadsheet';
import { getDay, type Period } from '../../domain/calendar';
import { groupBy } from '../../domain/collections';
import type {
  OperatorFile,
  OperatorRow,
} from '../../domain/operatorFiles/operatorFile';
import { readOperatorFile } from '../../domain/operatorFiles/readOperatorFile';
import { DEFAULT_PERIOD, DEFAULT_TIMEZONE } from './generatedRows';
import { encodeGrid, type FileFormat, type Grid } from './grids';

export interface FileOptions {
  /** CSV by default. SheetJS needs about a minute to write 30,000 rows of xls. */
  format?: FileFormat;
  timezone?: string;
}

export interface OrangeOptions extends FileOptions {
  headAccount?: string;
  /** Defaults to the days of the rows. */
  period?: Period;
  /** Francs by account; 0 by default. An account named here needs no row. */
  openingBalances?: Record<string, number>;
}
const FRENCH_STATUSES = {
  succeeded: 'Succès',
  failed: 'Echec',
  pending: 'En cours',
};
const MTN_STATUSES = {
  succeeded: 'Successful',
  failed: 'Failed',
  pending: 'Pending',
};
const PLAIN_HEADER =
  'Date,Référence,SIM,Sens,Montant,Commission,Correspondant,Statut';
const MTN_HEADER =
  'Id,Date,Status,Type,From,To,To / Fee,Currency,Amount,Currency,Balance,Currency';
const ORANGE_HEADER =
  'N°,Date,Heure,Référence,Service,Paiement,Statut,Mode,N° de Compte,Wallet,' +
  'N° Pseudo,N° de Compte,Wallet,Débit,Crédit,Compte: 620000001,Sous-réseau';

function formatTime(
  row: OperatorRow,
  pattern: string,
  timezone = DEFAULT_TIMEZONE
): string {
  return moment.tz(Date.parse(row.at), timezone).format(pattern);
}

export function buildPlainGrid(
  rows: readonly OperatorRow[],
  { timezone }: FileOptions = {}
): Grid {
  const lines = rows.map((row) => [
    formatTime(row, 'DD/MM/YYYY HH:mm:ss', timezone),
    row.reference,
    row.account,
    row.transfer
      ? { send: 'Retour', receive: 'Approvisionnement' }[row.direction]
      : { send: 'Envoi', receive: 'Réception' }[row.direction],
    Number(row.amount),
    Number(row.commission),
    row.counterpart,
    FRENCH_STATUSES[row.status],
  ]);
  return [PLAIN_HEADER.split(','), ...lines];
}

export function buildMtnGrid(
  rows: readonly OperatorRow[],
  { timezone }: FileOptions = {}
): Grid {
  const lines = rows.map((row) => {
    const isSend = row.direction === 'send';
    const parties = [row.account, row.counterpart].map(
      (party) => party && `FRI:${party}/MSISDN`
    );
    return [
      row.reference,
      formatTime(row, 'YYYY-MM-DD HH:mm:ss', timezone),
      MTN_STATUSES[row.status],
      row.transfer ? 'Transfer' : 'Cash in',
      ...(isSend ? parties : parties.reverse()),
      '',
      '',
      Number(row.amount) * (isSend ? -1 : 1),
      row.currency,
      '',
      '',
    ];
  });
  return [MTN_HEADER.split(','), ...lines];
}

function buildOrangeLine(row: OperatorRow, timezone?: string): Grid[number] {
  const isSend = row.direction === 'send';
  const service = isSend ? 'Cash in' : 'Cash Out';
  return [
    ...formatTime(row, 'DD/MM/YYYY HH:mm:ss', timezone).split(' '),
    row.reference,
    row.transfer ? 'C2C Transfer' : service,
    'Transaction',
    FRENCH_STATUSES[row.status],
    'USSD',
    row.account,
    'Normal',
    '',
    row.counterpart,
    'Normal',
    isSend ? Number(row.amount) : '',
    isSend ? '' : Number(row.amount),
    Number(row.commission),
    0,
  ];
}

/** Returns the debit, credit and commission totals. */
function sumOrangeRows(rows: readonly OperatorRow[]): [number, number, number] {
  const totals = { send: 0, receive: 0, hundredths: 0 };
  for (const row of rows) {
    totals[row.direction] += Number(row.amount);
    totals.hundredths += Number(row.commission.replace('.', ''));
  }
  return [totals.send, totals.receive, totals.hundredths / 100];
}

function buildOrangeAccount(
  account: string,
  rows: readonly OperatorRow[],
  { headAccount, openingBalances, timezone }: OrangeOptions
): Grid {
  const buildLines = (section: OperatorRow[]) =>
    section.map((row, index) => [index + 1, ...buildOrangeLine(row, timezone)]);
  const buildSummary = (label: string, amounts: number[]) => [
    label.split(' ')[0]!,
    ...`,,,,,,,${account},Normal,,${label},`.split(','),
    ...amounts.map((amount) => amount || ''),
    '',
  ];
  const failedRows = rows.filter(({ status }) => status !== 'succeeded');
  const succeededRows = rows.filter(({ status }) => status === 'succeeded');
  const [debit, credit, commission] = sumOrangeRows(succeededRows);
  const opening = openingBalances?.[account] ?? 0;
  const title =
    account === headAccount ? `${account} (Tête de réseau)` : account;
  return [
    ['.'],
    ['Compte Orange Money :', '', '', title],
    ',,,,Opération,,,,Agent,,,Correspondant,,Montant (GNF),,Commissions (GNF),'.split(
      ','
    ),
    ORANGE_HEADER.split(','),
    ...buildLines(failedRows),
    buildSummary('Total échecs', sumOrangeRows(failedRows)),
    buildSummary('Solde initial', [0, opening, 0]),
    ...buildLines(succeededRows),
    buildSummary('Total activités', [debit, credit, commission]),
    buildSummary('Solde final', [0, opening - debit + credit, 0]),
  ];
}

function getRowsPeriod(
  rows: readonly OperatorRow[],
  timezone = DEFAULT_TIMEZONE
): Period {
  if (rows.length === 0) {
    return DEFAULT_PERIOD;
  }
  const instants = rows.map(({ at }) => at).sort();
  return {
    start: getDay(new Date(instants[0]!), timezone),
    end: getDay(new Date(instants.at(-1)!), timezone),
  };
}

/** Groups the rows by account, with failures first, as Orange does. */
export function buildOrangeGrid(
  rows: readonly OperatorRow[],
  options: OrangeOptions = {}
): Grid {
  const { start, end } =
    options.period ?? getRowsPeriod(rows, options.timezone);
  const rowsByAccount = groupBy(rows, ({ account }) => account);
  const accounts = new Set([
    ...rowsByAccount.keys(),
    ...Object.keys(options.openingBalances ?? {}),
  ]);
  return [
    ['Relevé de vos opérations'],
    ['Début de Période :', '', '', moment.utc(start).format('DD/MM/YYYY')],
    ['Fin de Période :', '', '', moment.utc(end).format('DD/MM/YYYY')],
    ...[...accounts].flatMap((account) =>
      buildOrangeAccount(account, rowsByAccount.get(account) ?? [], options)
    ),
  ];
}

export function buildOrangeFile(
  rows: readonly OperatorRow[],
  options: OrangeOptions = {}
): Buffer {
  return encodeGrid(buildOrangeGrid(rows, options), options.format);
}

export function readOperatorBytes(
  content: Uint8Array | string,
  timezone = DEFAULT_TIMEZONE
): OperatorFile {
  return readOperatorFile(readSpreadsheet(Buffer.from(content)), timezone);
}
