import assert from 'node:assert/strict';
import { verifyNetwork } from '../../../functions/verification/verifyNetwork';
import { CLOSING_BALANCE } from '../operations/imports';
import { assertSameValues } from './assertSameValues';

function getExpectedFigures({ sims, model: { balance } }, isIncluded) {
  return {
    cashDebt: balance.getTotal('cashDebt', isIncluded),
    savings: balance.getTotal('savings', isIncluded),
    uvStock: sims.reduce(
      (total, { id }) => total + balance.getTotal(id, isIncluded),
      0n
    ),
  };
}

function getLastPaymentTime({ affiliation, model }) {
  const payments = model.movements
    .listByStatus('validated')
    .filter(
      ({ type, isReversed }) =>
        ['cashHandover', 'collection'].includes(type) && !isReversed
    );
  return new Date(
    Math.max(
      affiliation.openedAt,
      ...payments.map(({ createdAt }) => createdAt)
    )
  );
}

function checkSim({ id, uvStock, operatorGap }, balance) {
  const getStockBefore = (until) =>
    balance.getTotal(id, ({ at }) => at < until);
  assertSameValues(
    `SIM ${id}`,
    { uvStock, gap: operatorGap && operatorGap.amount },
    {
      uvStock: balance.getTotal(id),
      gap:
        operatorGap && BigInt(CLOSING_BALANCE) - getStockBefore(operatorGap.at),
    }
  );
}

export async function checkBalance({ network }, subject) {
  const { balance, movements } = subject.model;
  const { cashDebt, savings, uvStock, pendingCount, lastPaymentAt, sims } =
    await network.getRecord('affiliations', subject.affiliation.id);
  assertSameValues(
    'the balance',
    { cashDebt, savings, uvStock, pendingCount, lastPaymentAt },
    {
      ...getExpectedFigures(subject),
      pendingCount: movements.listByStatus('pending').length,
      lastPaymentAt: getLastPaymentTime(subject),
    }
  );
  subject.sims.forEach(({ id }) => checkSim(sims[id], balance));
}

export async function checkMonthTotals({ network }, subject) {
  const stored = await network.listRecords('monthTotals', {
    affiliationId: subject.affiliation.id,
  });
  const months = [...stored, ...subject.model.balance.changes].map(
    ({ month }) => month
  );
  for (const month of new Set(months)) {
    const {
      cashDebt = 0,
      savings = 0,
      uvStock = 0,
    } = stored.find((total) => total.month === month) ?? {};
    assertSameValues(
      `the totals of ${month}`,
      { cashDebt, savings, uvStock },
      getExpectedFigures(subject, (change) => change.month === month)
    );
  }
}

/** Checks that the stored figures equal the sums of the stored lines. */
export async function checkLines({ network, subjects }) {
  const report = await verifyNetwork(network.context, network.workspace.id);
  assert.equal(report.affiliationCount, subjects.length);
  assert(
    report.differences.length === 0,
    `verifyNetwork found ${JSON.stringify(report.differences)}`
  );
}
