import { createSampleNetworks } from '../../dev/sample/createSampleNetworks';
import { MOVEMENT_TYPES } from '../../domain/records';
import { createIsolatedContext } from '../support/network';

const context = createIsolatedContext();

beforeAll(() => createSampleNetworks(context), 300_000);

function listRecords(collection, ...filters) {
  return context.database.listRecords({ collection, filters });
}

test('the sample network has a validated movement of each type', async () => {
  const movements = await listRecords('movements', [
    'status',
    '==',
    'validated',
  ]);
  expect(new Set(movements.map(({ type }) => type))).toEqual(
    new Set(MOVEMENT_TYPES)
  );
});

test('the sample network’s only anomalies are its two unrecorded supplies', async () => {
  expect(
    await listRecords('transactions', ['status', '==', 'anomaly'])
  ).toMatchObject([{ amount: '2000000' }, { amount: '2000000' }]);
});
