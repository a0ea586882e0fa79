import * as commission from '../../domain/ledger/commission';
import * as audit from '../../functions/audit';
import { runSimulation } from './runSimulation';

const SEEDS = [3, 4];
// Frequent events only, since a race's winner changes the operations after it.
const REQUIRED_EVENTS = [
  'action movement.validate',
  'row loaded',
  'row skipped',
  'crash beforeCommit',
  'crash afterCommit',
  'fault repeatedInParallel',
];

function runSeed(seed, operationCount) {
  return runSimulation({ seed, operationCount, operationsPerCheckpoint: 25 });
}

afterEach(() => jest.restoreAllMocks());

test('the books equal the model under repeated, parallel and cut-off calls', async () => {
  const runCounts = await Promise.all(SEEDS.map((seed) => runSeed(seed, 60)));

  expect(runCounts.flatMap(Object.keys)).toEqual(
    expect.arrayContaining(REQUIRED_EVENTS)
  );
});

test('it fails when the posting drops the carried remainder', async () => {
  const { splitCommission, EMPTY_CARRY } = commission;
  jest
    .spyOn(commission, 'splitCommission')
    .mockImplementation((hundredths, rate) =>
      splitCommission(hundredths, rate, EMPTY_CARRY)
    );

  await expect(runSeed(1, 75)).rejects.toThrow('Mismatch in the balance');
});

test('it fails when an action is audited twice', async () => {
  const { writeAuditEntry } = audit;
  jest.spyOn(audit, 'writeAuditEntry').mockImplementation((...args) => {
    writeAuditEntry(...args);
    writeAuditEntry(...args);
  });

  await expect(runSeed(1, 5)).rejects.toThrow('Mismatch in the audit entries');
});
