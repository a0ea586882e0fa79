import { randomUUID } from 'node:crypto';
import { readRosterText, ROSTER_TEXT } from '../../domain/roster/support';
import { setUpNetwork } from '../../support/networkFixture';
import { administer, expectBooksToClose, requestCode } from './support';

const password = randomUUID();

const network = setUpNetwork();

async function runRoster(operation, text = ROSTER_TEXT, overrides = {}) {
  const members = readRosterText(text).entries.map(({ member }) => member);
  const entries = members.map((member) => ({ member, password }));
  const { outcomes } = await administer(network, operation, {
    members,
    entries,
    workingHours: [],
    ...overrides,
  });
  return outcomes;
}

test('a preview reports what is new and writes nothing', async () => {
  const entriesBefore = await network.listRecords('auditEntries');
  expect(await runRoster('previewRoster')).toMatchObject(
    Array(3).fill({ status: 'new' })
  );
  expect(await network.listRecords('auditEntries')).toEqual(entriesBefore);
});

test('an import creates the branch once, the members and their balances', async () => {
  await runRoster('importRoster');
  expect(await network.listRecords('branches')).toHaveLength(2);
  expect(
    await network.listRecords('affiliations', {
      userName: 'Fanta Keïta',
      operatorName: 'Orange Money',
    })
  ).toMatchObject([
    {
      posName: 'Matam Lido',
      cashDebt: '4500000',
      savings: '120000',
      uvStock: '4250000',
      creditLimit: '20000000',
      rates: [{ commissionShareBps: 8000, savingsRateBps: 1250 }],
    },
  ]);
  expect(
    await requestCode(network, { login: 'fanta.keita', password })
  ).toMatchObject({ sentTo: '••• •• 00 11' });
  await expectBooksToClose(network);
});

test('running it again changes nothing, even after an agent moved', async () => {
  await runRoster('importRoster');
  const [{ id: userId }] = await network.listRecords('users', {
    login: 'fanta.keita',
  });
  await administer(network, 'assignMember', {
    userId,
    role: 'agent',
    posId: network.posId,
  });
  const entriesBefore = await network.listRecords('auditEntries');
  expect(await runRoster('importRoster')).toMatchObject(
    Array(3).fill({ status: 'unchanged', isPasswordSet: false })
  );
  expect(await network.listRecords('auditEntries')).toEqual(entriesBefore);
});

test('a repeated request is told that its passwords are in force', async () => {
  await runRoster('importRoster', ROSTER_TEXT, { requestId: 'request' });
  expect(
    await runRoster('importRoster', ROSTER_TEXT, { requestId: 'request' })
  ).toMatchObject(Array(3).fill({ isPasswordSet: true }));
});

test('a longer roster adds the missing SIM and affiliation alone', async () => {
  await runRoster(
    'importRoster',
    ROSTER_TEXT.replace(/.*(620000102|MTN).*\n/g, '')
  );
  const outcomes = await runRoster('importRoster');
  expect(outcomes.map(({ status }) => status)).toEqual([
    'extended',
    'unchanged',
    'unchanged',
  ]);
  const affiliations = await network.listRecords('affiliations', {
    userName: 'Fanta Keïta',
  });
  expect(
    affiliations.map(({ cashDebt, uvStock }) => [cashDebt, uvStock]).sort()
  ).toEqual([
    ['-35000', '400000'],
    ['4500000', '4250000'],
  ]);
});

test('a held number refuses its member whole, and no other', async () => {
  const outcomes = await runRoster(
    'importRoster',
    ROSTER_TEXT.replace('660000103', '620000002')
  );
  expect(outcomes).toMatchObject([
    {
      status: 'refused',
      refusal: { details: { field: 'affiliations.1.sims.0.msisdn' } },
    },
    { status: 'new' },
    { status: 'new' },
  ]);
  expect(await network.listRecords('users', { login: 'fanta.keita' })).toEqual(
    []
  );
});

test('a login that belongs to someone else gets no balance', async () => {
  const outcomes = await runRoster(
    'importRoster',
    ROSTER_TEXT.replace('lansana.soumah', network.agent.login)
  );
  expect(outcomes[1].refusal.details.messageKey).toBe('loginOfAnotherMember');
  expect(await network.getFigures()).toMatchObject({ uvStock: '3000000' });
});
