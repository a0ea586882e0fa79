import { importSchemas } from '../../../domain/api/transactions';
import { addDays, getDay, getTimeRange } from '../../../domain/calendar';
import { chunk } from '../../../domain/collections';
import { parseInput } from '../../../domain/validation';
import {
  completeImport,
  importRows,
  startImport,
} from '../../../functions/imports/fileImport';
import { OPENED_AT } from '../../support/network';
import { buildRow } from '../../support/rows';
import {
  addOperatorRow,
  addOppositeLeg,
  reviseOperatorRow,
} from './operatorRows';

export const CLOSING_BALANCE = '4000000';
const UNKNOWN_ACCOUNT = '620000099';
// Under the server's 100 rows a transaction, so a batch posts atomically for each affiliation.
const MAX_BATCH_ROW_COUNT = 40;

function pickPeriod({ random, now, timezone }) {
  const today = getDay(now, timezone);
  const lastDays = {
    today,
    recent: addDays(today, -random.pickInteger(1, 3)),
    late: addDays(today, -random.pickInteger(4, 35)),
    monthStart: `${today.slice(0, 7)}-01`,
  };
  const end =
    lastDays[random.pickKey({ today: 5, recent: 3, late: 1, monthStart: 1 })];
  return { start: addDays(end, -random.pickInteger(0, 1)), end };
}

/** Adds activity to the period, and returns all of the period's rows. */
function exportRows(scenario, subject, subjects, period) {
  const { random, now, timezone } = scenario;
  const { from, until } = getTimeRange(period, timezone);
  const firstMs = Math.min(from, now - 1);
  const lastMs = Math.min(until, now) - 1;
  for (let count = random.pickInteger(1, 5); count > 0; count -= 1) {
    const atMs = random.pickBoolean(0.2)
      ? random.pickItem([firstMs, lastMs])
      : random.pickInteger(firstMs, lastMs);
    const row = addOperatorRow(scenario, subject, new Date(atMs));
    if (row.transfer && random.pickBoolean(0.15)) {
      addOppositeLeg(scenario, row);
    }
  }
  const periodRows = subjects
    .flatMap(({ operatorRows }) => operatorRows)
    .filter(({ at }) => from <= new Date(at) && new Date(at) < until);
  const rows = periodRows.map((row) => ({ ...row }));
  periodRows.forEach((row) => reviseOperatorRow(random, row));
  if (rows.length > 0 && random.pickBoolean(0.1)) {
    rows.push({ ...random.pickItem(periodRows) });
  }
  if (random.pickBoolean(0.1)) {
    rows.push(buildRow({ account: UNKNOWN_ACCOUNT, at: from.toISOString() }));
  }
  return rows;
}

/** Returns the rows of the subject's SIMs since its opening, in order of time. */
function listModelRows({ sims }, rows) {
  return rows
    .map((row) => ({
      ...row,
      simId: sims.find(({ msisdn }) => msisdn === row.account)?.id,
      operatorStatus: row.status,
      commissionHundredths: BigInt(Math.round(row.commission * 100)),
      at: new Date(row.at),
    }))
    .filter(({ simId, at }) => simId !== undefined && at >= new Date(OPENED_AT))
    .sort((left, right) => left.at - right.at);
}

export function planImport(scenario, subject) {
  const { random } = scenario;
  const { administrator } = scenario.network;
  const subjects = random.pickBoolean(0.3) ? scenario.subjects : [subject];
  const period = pickPeriod(scenario);
  const rows = exportRows(scenario, subject, subjects, period);
  const closingBalance = random.pickBoolean(0.2) ? CLOSING_BALANCE : null;
  const accounts = subjects
    .flatMap(({ sims }) => sims)
    .map(({ msisdn }) => ({ account: msisdn, period, closingBalance }));
  const requestId = scenario.createId('import');
  let importId;

  const startCall = {
    async callUseCase(context) {
      const input = {
        requestId,
        fileName: `${requestId}.csv`,
        rowCount: rows.length,
      };
      ({ importId } = await startImport(context, administrator, input));
      scenario.expectAuditEntry('import.start', importId, administrator);
    },
  };
  const batchCalls = chunk(
    rows,
    random.pickInteger(4, MAX_BATCH_ROW_COUNT)
  ).map((batch, batchIndex) => ({
    transactionCount: subjects.length,
    async callUseCase(context) {
      const input = parseInput(importSchemas.importRows, {
        importId,
        batchIndex,
        rows: batch,
      });
      const { outcomes } = await importRows(context, administrator, input);
      outcomes.forEach((outcome) => scenario.incrementCount(`row ${outcome}`));
    },
    updateModel(target) {
      listModelRows(target, batch).forEach((row) =>
        target.model.rows.loadRow(row)
      );
    },
  }));
  const completeCall = {
    transactionCount: accounts.length + 1,
    async callUseCase(context) {
      const input = parseInput(importSchemas.completeImport, {
        importId,
        accounts,
      });
      await completeImport(context, administrator, input);
      scenario.expectAuditEntry('import.complete', importId, administrator);
    },
  };
  return {
    description: `${requestId}: ${rows.length} rows, ${period.start} to ${period.end}`,
    calls: [startCall, ...batchCalls, completeCall],
  };
}
