import { applyTraces } from './applyTraces';
import { checkAuditEntries } from './checks/audit';
import { checkBalance, checkLines, checkMonthTotals } from './checks/figures';
import { checkPairings } from './checks/pairings';
import {
  checkMovementStatuses,
  checkTransactionStatuses,
} from './checks/statuses';
import { deliverCalls, planDelivery, sendCall } from './delivery';
import { planOperation } from './operations';
import { Scenario } from './Scenario';

const STEP_SIZES = [1, 1, 1, 1, 2, 2, 3, 4];
const REPORTED_LOG_LINE_COUNT = 12;

/** Runs operations on one affiliation in parallel, then checks its balance. */
async function runStep(scenario, operationCount) {
  scenario.advanceClock();
  const subject = scenario.random.pickItem(scenario.subjects);
  const operations = [];
  while (operations.length < operationCount) {
    const operation = await planOperation(scenario, subject);
    scenario.log.push(`${scenario.now.toISOString()} ${operation.description}`);
    scenario.incrementCount('operations');
    operations.push(operation);
  }
  const results = await Promise.all(
    operations.map(({ calls }) =>
      deliverCalls(
        scenario,
        calls.map((call) => planDelivery(scenario, call))
      )
    )
  );
  results.forEach(({ suspended }, index) => {
    if (suspended.length === 0) {
      scenario.completedOperations.push(operations[index]);
    } else {
      scenario.suspendedOperations.push({
        description: `resume ${operations[index].description}`,
        calls: suspended.map(({ call }) => call),
      });
    }
  });
  applyTraces(
    scenario,
    results.flatMap(({ traces }) => traces)
  );
  await checkBalance(scenario, subject);
}

async function completeSuspendedOperations(scenario) {
  for (const { description, calls } of scenario.suspendedOperations.splice(0)) {
    scenario.log.push(`${scenario.now.toISOString()} ${description}`);
    for (const call of calls) {
      applyTraces(
        scenario,
        await sendCall(scenario, call, scenario.instances[0])
      );
    }
  }
}

async function runToCheckpoint(scenario, operationCount) {
  let remainingCount = operationCount;
  while (remainingCount > 0) {
    const stepSize = Math.min(
      remainingCount,
      scenario.random.pickItem(STEP_SIZES)
    );
    await runStep(scenario, stepSize);
    remainingCount -= stepSize;
  }
  await completeSuspendedOperations(scenario);
  for (const subject of scenario.subjects) {
    await checkBalance(scenario, subject);
    await checkPairings(scenario, subject);
  }
}

async function checkFinalState(scenario) {
  for (const subject of scenario.subjects) {
    await checkMonthTotals(scenario, subject);
    await checkMovementStatuses(scenario, subject);
    await checkTransactionStatuses(scenario, subject);
  }
  await checkAuditEntries(scenario);
  await checkLines(scenario);
}

/**
 * Runs random operations on an empty database, and returns counts of what
 * happened. Rejects at the first difference from the model. `seed` fixes the
 * operations and the faults, but not the winner of a race.
 */
export async function runSimulation({
  seed,
  operationCount,
  operationsPerCheckpoint,
}) {
  const scenario = new Scenario(seed);
  try {
    await scenario.createNetwork();
    for (
      let count = 0;
      count < operationCount;
      count += operationsPerCheckpoint
    ) {
      await runToCheckpoint(
        scenario,
        Math.min(operationsPerCheckpoint, operationCount - count)
      );
    }
    await checkFinalState(scenario);
    return scenario.counts;
  } catch (error) {
    const lines = [
      `Seed ${seed} failed after ${scenario.counts.operations ?? 0} operations: ${error.message}`,
      `Last operations (${scenario.timezone}):`,
      ...scenario.log.slice(-REPORTED_LOG_LINE_COUNT),
    ];
    throw Object.assign(new Error(lines.join('\n'), { cause: error }), {
      log: scenario.log,
    });
  } finally {
    await scenario.deleteDatabase();
  }
}
