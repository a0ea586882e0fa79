import { getDay, getTimeOfDay } from '../../../domain/calendar';
import { formatInstant, formatPeriod } from '../../../domain/dateText';
import { LEDGER_LABELS, type LedgerLabels } from '../../../domain/labels';
import type { Language } from '../../../domain/language';
import { listOpenSims } from '../../../domain/ledger/balances';
import {
  formatAmount,
  formatSignedAmount,
  sumAmounts,
} from '../../../domain/money';
import { FIGURES, LINE_KINDS, type BalanceLine } from '../../../domain/records';
import { getStockChange } from '../../../domain/transactions/transactionEffect';
import type { StatementData, StatementTransaction } from '../statementData';
import { CONTENT_WIDTH, PdfWriter, type Column } from './PdfWriter';
import { STATEMENT_TEXTS, type StatementTexts } from './statementTexts';

const SECTION_GAP = 18;
const MIN_SECTION_HEIGHT = 70;
const EVENT_HEIGHT = 27;
const DATE_WIDTH = 72;

interface Sheet extends StatementData {
  writer: PdfWriter;
  language: Language;
  texts: StatementTexts;
  labels: LedgerLabels;
}

function buildColumns(textWidths: number[], amountWidths: number[]): Column[] {
  return [
    ...textWidths.map((width) => ({ width })),
    ...amountWidths.map((width) => ({ width, isRightAligned: true })),
  ];
}

function formatRowTime(
  instant: Date,
  { affiliation: { timezone } }: Sheet
): string {
  const dayFirst = getDay(instant, timezone).split('-').reverse().join('/');
  return `${dayFirst} ${getTimeOfDay(instant, timezone)}`;
}

function startTable(
  { writer }: Sheet,
  title: string,
  columns: Column[],
  headers: string[]
): void {
  writer.onPageBreak = null;
  writer.addSpace(SECTION_GAP);
  writer.reserveSpace(MIN_SECTION_HEIGHT);
  writer.writeLine(title, 'heading');
  writer.onPageBreak = () =>
    writer.writeShadedRow(columns, headers, 'strongRow');
  writer.onPageBreak();
}

function drawHeader({
  writer,
  texts,
  language,
  affiliation,
  networkName,
  period,
}: Sheet): void {
  writer.writeLine(networkName, 'title');
  writer.writeLine(
    `${texts.title} · ${formatPeriod(period, language)}`,
    'heading'
  );
  writer.writeLine(texts.currency, 'note');
  writer.addSpace(SECTION_GAP);
  writer.writeLine(affiliation.userName, 'heading');
  writer.writeLine(
    `${affiliation.posName} · ${affiliation.operatorName}`,
    'body'
  );
  for (const { msisdnMasked, operatorDataAt } of listOpenSims(affiliation)) {
    const freshness = operatorDataAt
      ? `${texts.operatorDataAsOf} ${formatInstant(operatorDataAt, affiliation.timezone, language)}`
      : texts.noOperatorData;
    writer.writeLine(`SIM ${msisdnMasked} · ${freshness}`, 'note');
  }
}

function drawSummary(sheet: Sheet): void {
  const { writer, texts, labels, language, totals } = sheet;
  const columns = buildColumns([170], [115, 115, 115]);
  startTable(sheet, texts.summary, columns, [
    '',
    ...FIGURES.map((figure) => labels.figures[figure]),
  ]);
  for (const kind of LINE_KINDS) {
    const formatCell = kind === 'opening' ? formatAmount : formatSignedAmount;
    const cells = totals.map((kindTotals) => {
      const total = kindTotals.find((kindTotal) => kindTotal.kind === kind);
      return total === undefined ? '–' : formatCell(total.amount, language);
    });
    writer.writeRow(columns, [labels.kinds[kind], ...cells], 'body');
  }
  const closings = totals.map((kindTotals) =>
    formatAmount(sumAmounts(kindTotals.map(({ amount }) => amount)), language)
  );
  writer.writeShadedRow(columns, [labels.kinds.closing, ...closings], 'strong');
  writer.writeLine(texts.debtSign, 'note');
}

function formatFigureChanges(
  lines: BalanceLine[],
  language: Language
): string[] {
  return FIGURES.map((figure) => {
    const amounts = lines
      .filter((line) => line.figure === figure)
      .map(({ amount }) => amount);
    return amounts.length === 0
      ? ''
      : formatSignedAmount(sumAmounts(amounts), language);
  });
}

function drawMovements(sheet: Sheet): void {
  const { writer, texts, labels, language, events } = sheet;
  const columns = buildColumns([DATE_WIDTH, 173], [90, 90, 90]);
  const noteColumns = buildColumns(
    [DATE_WIDTH, CONTENT_WIDTH - DATE_WIDTH],
    []
  );
  startTable(sheet, texts.movements, columns, [
    texts.date,
    texts.description,
    ...FIGURES.map((figure) => labels.figures[figure]),
  ]);
  for (const { lines, movement } of events) {
    const [{ at, source, label }] = lines as [BalanceLine];
    const description = [labels.sources[source], movement?.msisdnMasked]
      .filter(Boolean)
      .join(' · ');
    const people = movement
      ? `${texts.recordedBy} ${movement.createdByName}, ${texts.validatedBy} ${movement.validatedByName}`
      : `${texts.recordedBy} ${label}`;
    writer.reserveSpace(EVENT_HEIGHT);
    writer.addSpace(3);
    writer.writeRow(
      columns,
      [
        formatRowTime(at, sheet),
        description,
        ...formatFigureChanges(lines, language),
      ],
      'row'
    );
    writer.writeRow(
      noteColumns,
      ['', [people, movement?.note].filter(Boolean).join(' · ')],
      'note'
    );
  }
  if (events.length === 0) {
    writer.writeLine(texts.noMovements, 'note');
  }
}

function formatTransactionAmounts(
  transactions: StatementTransaction[],
  language: Language
): string[] {
  return [
    formatSignedAmount(sumAmounts(transactions.map(getStockChange)), language),
    formatAmount(
      sumAmounts(transactions.map(({ commission }) => commission)),
      language
    ),
    formatAmount(
      sumAmounts(transactions.map(({ savings }) => savings)),
      language
    ),
  ];
}

function drawTransactions(sheet: Sheet): void {
  const { writer, texts, labels, language, transactions } = sheet;
  const columns = buildColumns([DATE_WIDTH, 108, 52, 88], [80, 62, 53]);
  startTable(sheet, texts.transactions, columns, [
    texts.date,
    texts.reference,
    'SIM',
    texts.counterpart,
    labels.figures.uvStock,
    texts.commission,
    labels.figures.savings,
  ]);
  if (transactions === null || transactions.length === 0) {
    writer.writeLine(
      transactions ? texts.noTransactions : texts.tooManyTransactions,
      'note'
    );
    return;
  }
  for (const transaction of transactions) {
    const { at, reference, msisdnMasked, counterpart } = transaction;
    const amounts = formatTransactionAmounts([transaction], language);
    writer.writeRow(
      columns,
      [
        formatRowTime(at, sheet),
        reference,
        msisdnMasked,
        counterpart,
        ...amounts,
      ],
      'row'
    );
  }
  const totals = formatTransactionAmounts(transactions, language);
  writer.writeShadedRow(
    columns,
    [texts.total, '', '', '', ...totals],
    'strongRow'
  );
}

export function drawStatement(
  data: StatementData,
  language: Language
): Promise<Buffer> {
  const texts = STATEMENT_TEXTS[language];
  const { userName, timezone } = data.affiliation;
  const writer = new PdfWriter(`${texts.title} · ${userName}`, language);
  const sheet = {
    ...data,
    writer,
    language,
    texts,
    labels: LEDGER_LABELS[language],
  };
  drawHeader(sheet);
  drawSummary(sheet);
  drawMovements(sheet);
  drawTransactions(sheet);
  const footer = `${texts.generatedAt} ${formatInstant(data.generatedAt, timezone, language)} · ${userName}`;
  return writer.finish((pageNumber, pageCount) => [
    footer,
    `${texts.page} ${pageNumber} / ${pageCount}`,
  ]);
}
