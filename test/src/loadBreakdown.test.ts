import 'moment-timezone';
import { loadBreakdown } from '../../src/services/loadBreakdown';

const AGENT = { role: 'agent', userId: 'u1', networkId: 'n1', posId: 'p1' };
const AFFILIATION = {
  id: 'a1',
  uvStock: '100',
  version: 1,
  timezone: 'Africa/Conakry',
  updatedAt: new Date('2025-03-10'),
};

function loadWith(latestAffiliation) {
  const backend = {
    // 100 from earlier months, and 10 in each of the two kinds of line.
    sumRecords: async () => ({ uvStock: '100', amountValue: '10' }),
    getRecord: async () => latestAffiliation,
  };
  return loadBreakdown(backend, AGENT, {
    affiliation: AFFILIATION,
    month: '2025-03',
    figure: 'uvStock',
  });
}

test('a posting during the read is not a mismatch', async () => {
  expect(
    await loadWith({ ...AFFILIATION, uvStock: '120', version: 2 })
  ).toMatchObject({ closing: '120', storedClosing: '120' });
});

test('a difference with no posting during the read is a mismatch', async () => {
  expect(await loadWith(AFFILIATION)).toMatchObject({
    closing: '120',
    storedClosing: '100',
  });
});
