import assert from 'node:assert/strict';
import { reconcile } from '../../../domain/transactions/reconciliation';
import { assertSameValues } from './assertSameValues';

function sumLinkedAmounts(records, ids) {
  return records
    .filter(({ id }) => ids.includes(id))
    .reduce((total, { amount }) => total + BigInt(amount), 0n);
}

function assertSymmetric({ transfers, movements }) {
  const fromTransfers = transfers.flatMap(({ id, movementIds = [] }) =>
    movementIds.map((movementId) => [`${id} with ${movementId}`, true])
  );
  const fromMovements = movements.flatMap(({ id, transactionIds = [] }) =>
    transactionIds.map((transactionId) => [`${transactionId} with ${id}`, true])
  );
  assertSameValues(
    'movementIds against transactionIds',
    Object.fromEntries(fromTransfers),
    Object.fromEntries(fromMovements)
  );
}

function assertBalanced({ transfers, movements }) {
  for (const { reference, movementIds = [] } of transfers) {
    const movement = movements.find(({ id }) => id === movementIds[0]);
    assert(
      sumLinkedAmounts(movements, movementIds) ===
        sumLinkedAmounts(transfers, movement?.transactionIds ?? []),
      `The two sides of the link of ${reference} have different totals`
    );
  }
}

/** The server pairs a few days at a time. Pairing the whole history must change nothing. */
function assertEqualToFullPairing(records, coverage, timezone) {
  const changes = reconcile(records, coverage, timezone);
  const describePairings = ({ transfers, movements }) =>
    Object.fromEntries([
      ...transfers.map(({ id, reference, at, status, movementIds }) => [
        `transfer ${id} (${reference}, ${at.toISOString()})`,
        JSON.stringify({ status, movementIds }),
      ]),
      ...movements.map(
        ({ id, transactionIds, unpaired, missingFromOperatorFile }) => [
          `movement ${id}`,
          JSON.stringify({ transactionIds, unpaired, missingFromOperatorFile }),
        ]
      ),
    ]);
  const stored = describePairings(records);
  assertSameValues('the pairings', stored, {
    ...stored,
    ...describePairings(changes),
  });
}

/** Requires that every movement's create trigger has run. */
export async function checkPairings({ network, timezone }, { sims }) {
  for (const { id: simId } of sims) {
    const [transfers, topUps, returns, coverage] = await Promise.all([
      network.listRecords('transactions', { simId, transfer: true }),
      network.listRecords('movements', { simId, type: 'topUp' }),
      network.listRecords('movements', { simId, type: 'uvReturn' }),
      network.getRecord('operatorCoverages', simId),
    ]);
    const records = { transfers, movements: [...topUps, ...returns] };
    assertSymmetric(records);
    assertBalanced(records);
    assertEqualToFullPairing(records, coverage?.ranges ?? [], timezone);
  }
}
