import { createIsolatedContext } from '../support/network';
import { checkQueries } from './checkQueries';

const { database } = createIsolatedContext();

test('the emulator accepts every query', async () => {
  expect((await checkQueries(database)).failures).toEqual([]);
});

test('a refused query is reported with its builder and Firestore’s message', async () => {
  jest
    .spyOn(database, 'sumFields')
    .mockRejectedValueOnce(new Error('The query requires an index'));
  expect((await checkQueries(database)).failures).toEqual([
    'buildEarlierTotalsQuery: The query requires an index',
  ]);
});
