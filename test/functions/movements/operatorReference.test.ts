import { markOwnTransfer } from '../../../functions/transactions/settleTransfer';
import { setUpNetwork } from '../../support/networkFixture';
import { buildSupply } from '../../support/rows';

const TOP_UP = { type: 'topUp', amount: '5000000' };

const network = setUpNetwork();

test('a second top-up with the same reference and amount is refused', async () => {
  const topUp = { ...TOP_UP, operatorReference: 'SUPPLY' };
  await network.addValidatedMovement(topUp);

  await expect(network.addValidatedMovement(topUp)).rejects.toMatchObject({
    reason: 'transferAlreadyPosted',
  });
});

test("a top-up that names the agent's own transfer is refused", async () => {
  await network.importRows([buildSupply({ reference: 'SUPPLY' })]);
  const [supply] = await network.listRecords('transactions');
  await markOwnTransfer(network.context, network.manager, {
    transactionId: supply.id,
  });

  await expect(
    network.addValidatedMovement({ ...TOP_UP, operatorReference: 'SUPPLY' })
  ).rejects.toMatchObject({ reason: 'transferAlreadyPosted' });
});
