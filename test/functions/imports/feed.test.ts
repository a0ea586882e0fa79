import { createEmulatorContext } from '../../../dev/stack/emulatorContext';
import {
  issueFeedKey,
  revokeFeedKey,
} from '../../../functions/imports/feedKeys';
import { createTestNetwork } from '../../support/network';
import { buildRow } from '../../support/rows';
import { getTestStack } from '../../support/testStack';

let network;
let key;

beforeEach(async () => {
  network = await createTestNetwork(createEmulatorContext(getTestStack()));
  ({ key } = await issueFeedKey(network.context, network.administrator));
});

async function postRows(rows) {
  const response = await fetch(`${getTestStack().functionsUrl}/operatorFeed`, {
    method: 'POST',
    headers: {
      'Authorization': `Bearer ${key}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify({ rows }),
  });
  return { status: response.status, ...(await response.json()) };
}

test('rows post to the key’s network, with an outcome for each', async () => {
  const response = await postRows([
    buildRow(),
    buildRow({ account: '620999999' }),
  ]);
  expect(response).toMatchObject({
    status: 200,
    outcomes: ['loaded', 'unknownAccount'],
  });
  expect((await network.getFigures()).uvStock).toBe('2900000');
});

test('a bad row is refused by its index and field', async () => {
  expect(
    await postRows([buildRow(), buildRow({ currency: 'XAF' })])
  ).toMatchObject({ status: 400, error: 'rows.1.currency must be "GNF"' });
});

test.each([
  ['revoked', revokeFeedKey],
  ['replaced', issueFeedKey],
])('a %s key is refused', async (_name, runUseCase) => {
  await runUseCase(network.context, network.administrator);
  expect((await postRows([buildRow()])).status).toBe(401);
});

test('the key is stored only as a hash', async () => {
  const stored = await network.getRecord('feedKeys', network.workspace.id);
  expect(JSON.stringify(stored)).not.toContain(key.split('_')[2]);
});
