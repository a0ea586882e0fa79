import { withClock } from '../../../dev/stack/emulatorContext';
import { recordTransferMovement } from '../../../functions/transactions/recordTransferMovement';
import { setUpNetwork } from '../../support/networkFixture';
import { buildSupply } from '../../support/rows';

const TOP_UP = { type: 'topUp', amount: '5000000' };

const network = setUpNetwork();

test('a top-up that loses its supply days later takes the other one of its day', async () => {
  await network.importRows([
    buildSupply({ reference: 'MORNING', at: '2025-03-10T09:00:00.000Z' }),
    buildSupply({ reference: 'AFTERNOON', at: '2025-03-10T15:00:00.000Z' }),
  ]);
  const topUp = await network.addValidatedMovement({
    ...TOP_UP,
    at: '2025-03-10T09:05:00Z',
  });

  await network.addValidatedMovement({
    ...TOP_UP,
    at: '2025-03-14T09:00:00Z',
    operatorReference: 'MORNING',
  });

  expect(
    await network.listRecords('transactions', { reference: 'AFTERNOON' })
  ).toMatchObject([{ status: 'validated', movementIds: [topUp.id] }]);
});

test('a top-up recorded days after its supply regains it once it is free', async () => {
  await network.importRows([buildSupply({ at: '2025-03-10T09:00:00.000Z' })]);
  const [supply] = await network.listRecords('transactions');
  const { movementId } = await recordTransferMovement(
    withClock(network.context, new Date('2025-03-14T09:00:00Z')),
    network.manager,
    { transactionId: supply.id, requestId: 'request-1' }
  );
  const typedTopUp = await network.addValidatedMovement({
    ...TOP_UP,
    at: '2025-03-18T09:00:00Z',
    operatorReference: supply.transferReference,
  });

  await network.reverseMovement(typedTopUp);

  expect(await network.getRecord('transactions', supply.id)).toMatchObject({
    status: 'pending',
    movementIds: [movementId],
  });
});

test('a return with the same reference does not hide an earlier supply', async () => {
  await network.importRows([
    buildSupply({ reference: 'SHARED', at: '2025-03-10T10:00:00.000Z' }),
    buildSupply({
      reference: 'SHARED',
      at: '2025-03-15T10:00:00.000Z',
      direction: 'send',
    }),
  ]);

  const { id } = await network.addValidatedMovement({
    ...TOP_UP,
    at: '2025-03-15T13:00:00Z',
    operatorReference: 'SHARED',
  });

  expect(await network.getRecord('movements', id)).toMatchObject({
    unpaired: false,
  });
});
