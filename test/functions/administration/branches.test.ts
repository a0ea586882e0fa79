import { createSecondInstance } from '../../support/network';
import { setUpNetwork } from '../../support/networkFixture';
import { administer, expectFieldError, listAuditDetails } from './support';

const network = setUpNetwork();

test('a repeated request creates one branch', async () => {
  const payload = { requestId: 'request', name: 'Agence de Kipé' };
  const first = await administer(network, 'createBranch', payload);
  expect(await administer(network, 'createBranch', payload)).toEqual(first);
  expect(await network.listRecords('branches')).toHaveLength(2);
});

test('a branch name is unique in any letter case, also across instances', async () => {
  const second = { ...network, context: createSecondInstance(network.context) };
  const outcomes = await Promise.allSettled([
    administer(network, 'createBranch', { name: 'Kipé' }),
    administer(second, 'createBranch', { name: ' KIPE ' }),
  ]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);
});

test('a point of sale name is unique within its branch alone', async () => {
  const name = 'madina marche';
  await expectFieldError(
    administer(network, 'createPointOfSale', {
      branchId: network.branchId,
      name,
    }),
    'name',
    'alreadyUsed'
  );
  const branchId = await network.builder.addBranch('Kipé');
  await administer(network, 'createPointOfSale', { branchId, name });
  expect(await network.listRecords('pointsOfSale')).toHaveLength(2);
});

test('a branch cannot take another’s name', async () => {
  const branchId = await network.builder.addBranch('Kipé');
  await expectFieldError(
    administer(network, 'renameBranch', { branchId, name: 'Agence de Madina' }),
    'name',
    'alreadyUsed'
  );
});

test('renaming a branch updates its copies and is audited once', async () => {
  const payload = { branchId: network.branchId, name: 'Grand Madina' };
  await administer(network, 'renameBranch', payload);
  await administer(network, 'renameBranch', payload);
  const copy = { branchName: 'Grand Madina' };
  expect(await network.listRecords('users', copy)).toHaveLength(2);
  expect(await network.listRecords('pointsOfSale', copy)).toHaveLength(1);
  expect(await listAuditDetails(network, 'branch.rename')).toEqual([
    { nameBefore: 'Agence de Madina', name: 'Grand Madina' },
  ]);
});

test('renaming a point of sale updates its copies and search terms', async () => {
  await administer(network, 'renamePointOfSale', {
    posId: network.posId,
    name: 'Avaria',
  });
  const copy = { posName: 'Avaria' };
  expect(await network.listRecords('users', copy)).toHaveLength(1);
  expect(await network.listRecords('affiliations', copy)).toHaveLength(1);
  const [{ searchTerms }] = await network.listRecords(
    'affiliationSearchEntries'
  );
  expect(searchTerms).toContain('avaria');
  expect(searchTerms).not.toContain('madina');
});
