import { getVersionKey } from '../model/RowModel';
import { assertSameValues } from './assertSameValues';

const STATUS_BY_OPERATOR_STATUS = {
  succeeded: 'validated',
  pending: 'pending',
  failed: 'rejected',
};
const STATUS_BY_STATE = {
  conflicting: 'anomaly',
  ownTransfer: 'validated',
  discarded: 'rejected',
  dismissed: 'rejected',
  replaced: 'rejected',
};

export async function checkMovementStatuses(
  { network },
  { affiliation, model, writtenMovements }
) {
  const stored = await network.listRecords('movements', {
    affiliationId: affiliation.id,
  });
  const expected = writtenMovements.map(({ movement: { id, requestId } }) => {
    const first = model.movements.byRequestId.get(requestId);
    return [id, first.id === id ? first.status : 'rejected'];
  });
  assertSameValues(
    'the movements',
    Object.fromEntries(stored.map(({ id, status }) => [id, status])),
    Object.fromEntries(expected)
  );
}

/** A supply or return takes its status from the movements that it is paired with. */
function getExpectedStatus(
  { state, transfer, operatorStatus },
  movementIds,
  pendingIds
) {
  if (state !== 'current') {
    return STATUS_BY_STATE[state];
  }
  if (!transfer || operatorStatus !== 'succeeded') {
    return STATUS_BY_OPERATOR_STATUS[operatorStatus];
  }
  if (movementIds.length === 0) {
    return 'anomaly';
  }
  return movementIds.some((id) => pendingIds.includes(id))
    ? 'pending'
    : 'validated';
}

export async function checkTransactionStatuses(
  { network },
  { affiliation, model }
) {
  const records = await network.listRecords('transactions', {
    affiliationId: affiliation.id,
  });
  const recordsByKey = new Map(
    records.map((record) => [getVersionKey(record), record])
  );
  const pendingIds = model.movements
    .listByStatus('pending')
    .map(({ id }) => id);
  const stored = [...recordsByKey].map(([key, { status }]) => [key, status]);
  const expected = [...model.rows.versions].map(([key, version]) => [
    key,
    getExpectedStatus(
      version,
      recordsByKey.get(key)?.movementIds ?? [],
      pendingIds
    ),
  ]);
  assertSameValues(
    'the transactions',
    { count: records.length, ...Object.fromEntries(stored) },
    { count: expected.length, ...Object.fromEntries(expected) }
  );
}
