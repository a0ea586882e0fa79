import { verifyNetwork } from '../../../functions/verification/verifyNetwork';
import { createSecondInstance, createTestNetwork } from '../../support/network';
import { setUpNetwork } from '../../support/networkFixture';
import {
  administer,
  expectBooksToClose,
  expectRefusal,
  postSend,
} from './support';

const ZERO_FIGURES = { uvStock: '0', cashDebt: '0', savings: '0' };
// At an 80% share and a 10% rate: commission 800, savings 80.
const SEND = { amount: 100_000n, commissionHundredths: 100_000n };

const network = setUpNetwork();
afterEach(() => expectBooksToClose(network));

function carryOverRemainder() {
  return administer(network, 'carryOverRemainder', {
    affiliationId: network.affiliation.id,
  });
}

describe('moving an agent', () => {
  let posId;
  beforeEach(async () => {
    const branchId = await network.builder.addBranch('Agence de Kipé');
    posId = await network.builder.addPointOfSale(branchId, 'Kipé Centre');
  });

  async function moveAgent(toPosId = posId) {
    await administer(network, 'assignMember', {
      userId: network.agent.userId,
      role: 'agent',
      posId: toPosId,
    });
    return network.listRecords('affiliations', { closed: false });
  }

  test('carries every balance and the commission fractions over, once', async () => {
    await postSend(network, { amount: 5_000n, commissionHundredths: 1_938n });
    const before = await network.getRecord(
      'affiliations',
      network.affiliation.id
    );
    await moveAgent();
    const { cashDebt, savings, uvStock, carry, rates, lastPaymentAt } = before;
    expect(carry.commission).not.toBe('0');
    expect(await moveAgent()).toMatchObject([
      {
        posId,
        posName: 'Kipé Centre',
        cashDebt,
        savings,
        uvStock,
        carry,
        rates,
        lastPaymentAt,
      },
    ]);
    expect(await network.getRecord('affiliations', before.id)).toMatchObject({
      ...ZERO_FIGURES,
      closed: true,
      posId: network.posId,
      carry: { commission: '0', savings: '0' },
    });
  });

  test('moves each affiliation, with each of its SIMs', async () => {
    const sims = [
      { msisdn: '620000051', uvStock: '7' },
      { msisdn: '620000052', uvStock: '-2' },
    ];
    await network.addAffiliation(network.agent, { cashDebt: '-9', sims });
    const moved = await moveAgent();
    expect(
      moved.map(({ cashDebt, uvStock }) => [cashDebt, uvStock]).sort()
    ).toEqual([
      ['-9', '5'],
      ['2000000', '3000000'],
    ]);
  });

  test('passes the ledger verification', async () => {
    await network.addValidatedMovement({
      by: network.manager,
      type: 'periodCommission',
      amount: '1237',
      commissionMonth: '2025-01',
    });
    await moveAgent();
    expect(await verifyNetwork(network.context, network.workspace.id)).toEqual({
      affiliationCount: 2,
      differences: [],
    });
  });

  test('hands the number over with no gap and no overlap', async () => {
    await moveAgent();
    const previous = await network.getRecord('simNumbers', network.simId);
    expect(
      await network.listRecords('simNumbers', { endsAt: null })
    ).toMatchObject([{ accounts: ['620000002'], startsAt: previous.endsAt }]);
  });

  test('is refused while a movement is pending', async () => {
    await network.addMovement({ type: 'cashHandover', amount: '1000' });
    await expectRefusal(moveAgent(), 'movementsPending');
    expect(
      await network.getRecord('users', network.agent.userId)
    ).toMatchObject({ posId: network.posId });
  });

  test('a late operator row follows the agent through two moves, once', async () => {
    await moveAgent();
    const [current] = await moveAgent(network.posId);
    await postSend(network, SEND);
    await carryOverRemainder();
    await carryOverRemainder();
    expect(await network.getFigures()).toEqual(ZERO_FIGURES);
    expect(await network.getFigures(current)).toEqual({
      uvStock: '2900000',
      cashDebt: '1999280',
      savings: '50080',
    });
  });
});

describe('moving a SIM', () => {
  let target;
  beforeEach(async () => {
    target = await network.addAffiliation(
      await network.addAgent('Fanta Keïta'),
      { cashDebt: '0', savings: '0', sims: [] }
    );
  });

  function moveSim(toAffiliationId = target.id, instance = network) {
    return administer(instance, 'moveSim', {
      simId: network.simId,
      toAffiliationId,
    });
  }

  test('moves its stock and the debt for that stock, once', async () => {
    expect(await moveSim()).toEqual(await moveSim());
    expect(await network.getFigures()).toEqual({
      uvStock: '0',
      cashDebt: '-1000000',
      savings: '50000',
    });
    expect(await network.getFigures(target)).toEqual({
      uvStock: '3000000',
      cashDebt: '3000000',
      savings: '0',
    });
  });

  test('to two affiliations at once moves it to one', async () => {
    const other = await network.addAffiliation(network.agent, { sims: [] });
    const second = {
      ...network,
      context: createSecondInstance(network.context),
    };
    await Promise.allSettled([moveSim(), moveSim(other.id, second)]);
    expect(await network.listRecords('sims', { closed: false })).toMatchObject([
      { uvStock: '3000000' },
    ]);
  });

  test('is refused while a movement is pending', async () => {
    await network.addMovement({ type: 'topUp', amount: '1000' });
    await expectRefusal(moveSim(), 'movementsPending');
  });

  test('finds no affiliation of another network', async () => {
    const otherNetwork = await createTestNetwork(network.context);
    await expectRefusal(moveSim(otherNetwork.affiliation.id), 'notFound');
  });

  test('a late operator row corrects stock and debt, and its commission stays', async () => {
    await moveSim();
    await postSend(network, SEND);
    await carryOverRemainder();
    expect(await network.getFigures()).toEqual({
      uvStock: '0',
      cashDebt: '-900720',
      savings: '50080',
    });
    expect(await network.getFigures(target)).toEqual({
      uvStock: '2900000',
      cashDebt: '2900000',
      savings: '0',
    });
  });

  test('a late operator row reaches the SIM after its first affiliation closed', async () => {
    await moveSim();
    await network.addValidatedMovement({
      type: 'cashAdvance',
      amount: '1000000',
    });
    await network.addValidatedMovement({
      type: 'savingsPayout',
      amount: '50000',
    });
    await administer(network, 'closeAffiliation', {
      affiliationId: network.affiliation.id,
    });
    await postSend(network, SEND);
    await carryOverRemainder();
    expect(await network.getFigures(target)).toMatchObject({
      uvStock: '2900000',
    });
    expect(await network.getFigures()).toEqual({
      uvStock: '0',
      cashDebt: '99280',
      savings: '80',
    });
  });

  test('a late operator row reaches a SIM that came back', async () => {
    await administer(network, 'moveSim', {
      ...(await moveSim()),
      toAffiliationId: network.affiliation.id,
    });
    await postSend(network, SEND);
    await carryOverRemainder();
    expect(await network.listRecords('sims', { closed: false })).toMatchObject([
      { uvStock: '2900000' },
    ]);
    expect(await network.getFigures()).toMatchObject({ cashDebt: '1999280' });
  });
});
