import { utils, write } from '@e965/xlsx';
import moment from 'moment-timezone';
import seedrandom from 'seedrandom';
import { readSpreadsheet } from '../../console/services/readSpreadsheet';
import {
  getDay,
  getTimeRange,
  SECOND_MS,
  type Period,
} from '../../domain/calendar';
import { chunk, groupBy } from '../../domain/collections';
import { CURRENCY } from '../../domain/money';
import type {
  OperatorFile,
  OperatorRow,
} from '../../domain/operatorFiles/operatorFile';
import { readOperatorFile } from '../../domain/operatorFiles/readOperatorFile';
import {
  TableError,
  type Cell,
  type Field,
  type Sheet,
} from '../../domain/tables';

export const FILE_FORMATS = ['csv', 'xlsx', 'xls'] as const;
export type FileFormat = (typeof FILE_FORMATS)[number];
export type Grid = (string | number)[][];

export interface RowOptions {
  seed: string | number;
  rowCount: number;
  accounts?: readonly string[];
  period?: Period;
  timezone?: string;
  /** Shares of the rows, from 0 to 1. */
  failedRatio?: number;
  transferRatio?: number;
  /** False for rows that an MTN file must hold. */
  hasCommission?: boolean;
}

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

const DEFAULT_TIMEZONE = 'Africa/Conakry';
const DEFAULT_PERIOD = { start: '2027-01-05', end: '2027-01-05' };
const XLS_SHEET_ROW_COUNT = 65_536;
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

/** Returns rows in time order, with references that are unique for a seed. */
export function generateOperatorRows({
  seed,
  rowCount,
  accounts = ['620000002'],
  period = DEFAULT_PERIOD,
  timezone = DEFAULT_TIMEZONE,
  failedRatio = 0.1,
  transferRatio = 0.02,
  hasCommission = true,
}: RowOptions): OperatorRow[] {
  const random = seedrandom(String(seed));
  const pickInteger = (limit: number) => Math.floor(random() * limit);
  const { from, until } = getTimeRange(period, timezone);
  const secondCount = (until.getTime() - from.getTime()) / SECOND_MS;
  const series = 100_000 + pickInteger(900_000);
  return Array.from({ length: rowCount }, (_unused, index) => {
    const second = Math.floor(((index + random()) * secondCount) / rowCount);
    const at = new Date(from.getTime() + second * SECOND_MS).toISOString();
    const direction = random() < 0.5 ? 'send' : 'receive';
    const transfer = random() < transferRatio;
    const status = random() < failedRatio ? 'failed' : 'succeeded';
    const amount = 500 * (1 + pickInteger(4_000));
    const earnsCommission =
      hasCommission && !transfer && status === 'succeeded';
    const prefix = transfer ? 'PP' : { send: 'CI', receive: 'CO' }[direction];
    const timestamp = at.slice(2, 16).replace(/[-:]/g, '').replace('T', '.');
    return {
      reference: `${prefix}${timestamp}.A${series}${index}`,
      account: accounts[pickInteger(accounts.length)]!,
      direction,
      transfer,
      amount: String(amount),
      commission: (earnsCommission ? amount * 0.0019 : 0).toFixed(2),
      counterpart: String(621_000_000 + pickInteger(1_000_000)),
      status,
      at,
      currency: CURRENCY,
    };
  });
}

export function formatCsv(
  grid: Grid,
  separator = ',',
  lineEnd = '\r\n'
): string {
  const quoteCell = (cell: string | number) =>
    String(cell).includes(separator) || /["\n]/.test(String(cell))
      ? `"${String(cell).replace(/"/g, '""')}"`
      : cell;
  return grid
    .map((row) => row.map(quoteCell).join(separator) + lineEnd)
    .join('');
}

export function encodeGrid(grid: Grid, format: FileFormat = 'csv'): Buffer {
  if (format === 'csv') {
    return Buffer.from(formatCsv(grid));
  }
  const workbook = utils.book_new();
  const pages = format === 'xls' ? chunk(grid, XLS_SHEET_ROW_COUNT) : [grid];
  for (const page of pages) {
    const cells = page.map((row) =>
      row.map((cell) => (cell === '' ? null : cell))
    );
    utils.book_append_sheet(
      workbook,
      utils.aoa_to_sheet(cells, { dense: true })
    );
  }
  return write(workbook, {
    type: 'buffer',
    bookType: format,
    compression: true,
  });
}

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

/** The layout has no commission column. */
export function readOperatorBytes(
  content: Uint8Array | string,
  timezone = DEFAULT_TIMEZONE
): OperatorFile {
  return readOperatorFile(readSpreadsheet(Buffer.from(content)), timezone);
}

export function buildSheet(grid: Cell[][], name = 'Sheet1'): Sheet {
  return {
    name,
    rows: grid.map((cells, index) => ({ rowNumber: index + 1, cells })),
  };
}

export function buildField(cell: Cell): Field {
  return { sheetName: null, rowNumber: 2, column: 'Column', cell };
}

/** Returns the refusal that `action` throws, and fails if there is none. */
export function catchTableError(action: () => unknown): TableError {
  try {
    action();
  } catch (error) {
    if (error instanceof TableError) {
      return error;
    }
    throw error;
  }
  throw new Error('expected action to throw a TableError');
}
