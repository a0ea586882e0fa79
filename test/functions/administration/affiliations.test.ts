import { createSecondInstance, OPENED_AT } from '../../support/network';
import { setUpNetwork } from '../../support/networkFixture';
import {
  administer,
  expectBooksToClose,
  expectFieldError,
  expectRefusal,
  listAuditDetails,
  postSend,
} from './support';

const NEW_SIM = { msisdn: '620000050', uvStock: '0' };
const TERMS = {
  commissionShareBps: 8000,
  savingsRateBps: 1000,
  creditLimit: null,
  lowStockThreshold: null,
};

const network = setUpNetwork();
let affiliationId;
beforeEach(async () => {
  affiliationId = network.affiliation.id;
});

function addSim(sim, overrides = {}) {
  return administer(network, 'addSim', {
    affiliationId,
    openedAt: OPENED_AT,
    sim: { ...NEW_SIM, ...sim },
    ...overrides,
  });
}

function setTerms(terms) {
  return administer(network, 'setAffiliationTerms', {
    ...TERMS,
    affiliationId,
    ...terms,
  });
}

describe('SIM numbers', () => {
  test('a number that a SIM holds is refused, however it is typed', async () => {
    await expectFieldError(
      addSim({ msisdn: '+224 620 00 00 02' }),
      'sim.msisdn',
      'simAccountHeld'
    );
  });

  test('an operator account is not claimed twice in one opening', async () => {
    const sims = [
      { ...NEW_SIM, operatorAccountId: 'fri 42' },
      { ...NEW_SIM, msisdn: '620000051', operatorAccountId: 'FRI42' },
    ];
    await expectFieldError(
      network.addAffiliation(network.agent, { sims }),
      'sims.1.operatorAccountId',
      'simAccountHeld'
    );
  });

  test('of two concurrent claims on a number, one stands', async () => {
    const other = await network.addAffiliation(network.agent, { sims: [] });
    const second = {
      ...network,
      context: createSecondInstance(network.context),
    };
    await Promise.allSettled([
      addSim({}),
      administer(second, 'addSim', {
        affiliationId: other.id,
        openedAt: OPENED_AT,
        sim: NEW_SIM,
      }),
    ]);
    expect(await network.listRecords('simNumbers')).toHaveLength(2);
  });

  test('a closed SIM frees its number from the time of closing', async () => {
    await administer(network, 'closeSim', await addSim({}));
    await expectFieldError(addSim({}), 'sim.msisdn', 'simAccountHeld');
    await addSim({}, { openedAt: new Date().toISOString() });
    expect(
      await network.listRecords('simNumbers', { endsAt: null })
    ).toHaveLength(2);
  });
});

describe('addSim', () => {
  test('posts the opening stock once, and no debt', async () => {
    await addSim({ uvStock: '250 000' }, { requestId: 'request' });
    await addSim({ uvStock: '250 000' }, { requestId: 'request' });
    expect(await network.getFigures()).toMatchObject({
      uvStock: '3250000',
      cashDebt: '2000000',
    });
    await expectBooksToClose(network);
  });

  test.each([
    ['2024-12-31T00:00:00.000Z', 'beforeAffiliationOpening'],
    ['2999-01-01T00:00:00.000Z', 'dateInFuture'],
  ])('refuses openedAt %s', async (openedAt, messageKey) => {
    await expectFieldError(addSim({}, { openedAt }), 'openedAt', messageKey);
  });
});

describe('closing', () => {
  test('a SIM with stock stays open', async () => {
    await expectRefusal(
      administer(network, 'closeSim', { simId: network.simId }),
      'stockRemains'
    );
  });

  test('stocks that cancel out keep an affiliation open', async () => {
    const sims = [
      { ...NEW_SIM, uvStock: '5' },
      { msisdn: '620000051', uvStock: '-5' },
    ];
    const { id } = await network.addAffiliation(network.agent, {
      cashDebt: '0',
      savings: '0',
      sims,
    });
    await expectRefusal(
      administer(network, 'closeAffiliation', { affiliationId: id }),
      'balanceRemains'
    );
  });

  test('a settled affiliation closes with its SIMs', async () => {
    const { id } = await network.addAffiliation(network.agent, {
      cashDebt: '0',
      savings: '0',
      sims: [NEW_SIM],
    });
    await administer(network, 'closeAffiliation', { affiliationId: id });
    expect(
      await network.listRecords('sims', { affiliationId: id })
    ).toMatchObject([{ closed: true }]);
    await expectRefusal(addSim({}, { affiliationId: id }), 'affiliationClosed');
  });
});

describe('terms', () => {
  test('a new rate is appended once, and leaves earlier transactions theirs', async () => {
    await setTerms({ commissionShareBps: 5000 });
    await setTerms({ commissionShareBps: 5000 });
    await postSend(network, { amount: 1n, commissionHundredths: 100_000n });
    await postSend(network, {
      amount: 1n,
      commissionHundredths: 100_000n,
      at: new Date(),
    });
    expect(await network.getFigures()).toMatchObject({
      savings: String(50_000 + 80 + 50),
    });
    expect(
      await listAuditDetails(network, 'affiliation.setTerms')
    ).toMatchObject([
      { commissionShareBpsBefore: 8000, commissionShareBps: 5000 },
    ]);
  });

  test('a rate starts after the last posted transaction', async () => {
    const at = new Date('2025-03-01T10:00:00Z');
    await postSend(network, { amount: 1n, commissionHundredths: 0n, at });
    await expectFieldError(
      setTerms({ savingsRateBps: 0, startsAt: at.toISOString() }),
      'startsAt',
      'rateStartsTooEarly'
    );
    await setTerms({ savingsRateBps: 0, startsAt: '2025-03-01T10:01:00.000Z' });
    expect(
      (await network.getRecord('affiliations', affiliationId)).rates
    ).toHaveLength(2);
  });

  test('a threshold flags low stock at once, and adds no rate', async () => {
    await setTerms({ lowStockThreshold: '4 000 000', creditLimit: '9000000' });
    expect(
      await network.getRecord('affiliations', affiliationId)
    ).toMatchObject({
      hasLowStock: true,
      creditLimit: '9000000',
      rates: network.affiliation.rates,
    });
  });
});
