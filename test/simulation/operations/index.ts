// An operation is `{ description, calls }`. A call has `callUseCase(context)`, and
// may have `updateModel(subject)` and the `refusalReasons` that it can meet.
import {
  planConflictSettlement,
  planLink,
  planRecordedMovement,
  planTransferSettlement,
} from './anomalies';
import { planDecision } from './decisions';
import { planImport } from './imports';
import { planMovement, planTwin } from './movements';
import { planRateChange } from './rates';

/** Sends an earlier operation again, after others have changed the books. */
function planReplay({ random, completedOperations }) {
  const operation = random.pickItem(completedOperations.slice(-60));
  return (
    operation && {
      ...operation,
      description: `replay ${operation.description}`,
    }
  );
}

function planResumption({ suspendedOperations }) {
  return suspendedOperations.shift();
}

const PLANNERS = [
  [planMovement, 28],
  [planTwin, 3],
  [planDecision, 32],
  [planImport, 10],
  [planConflictSettlement, 5],
  [planTransferSettlement, 3],
  [planRecordedMovement, 3],
  [planLink, 4],
  [planRateChange, 2],
  [planReplay, 3],
  [planResumption, 7],
].flatMap(([planner, weight]) => Array(weight).fill(planner));

/** Draws planners until one finds something to act on. */
export async function planOperation(scenario, subject) {
  const planner = scenario.random.pickItem(PLANNERS);
  return (await planner(scenario, subject)) ?? planOperation(scenario, subject);
}
