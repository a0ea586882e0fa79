// Sends an operation's calls to the server, repeated or cut off.
import { withClock } from '../../dev/stack/emulatorContext';
import { Refusal } from '../../domain/refusal';
import { InjectedCrash, instrumentDatabase } from './instrumentDatabase';

const FAULT_WEIGHTS = {
  none: 76,
  repeated: 4,
  repeatedInParallel: 4,
  retriedAfterCrash: 8,
  suspendedAfterCrash: 4,
  suspended: 4,
};
const SECOND_INSTANCE_PROBABILITY = 0.1;

/** Draws every random choice beforehand, so that timing cannot reorder the draws. */
export function planDelivery({ random, instances }, call) {
  const fault = random.pickKey(FAULT_WEIGHTS);
  const pickInstance = () =>
    instances[random.pickBoolean(SECOND_INSTANCE_PROBABILITY) ? 1 : 0];
  const canLoseReply = !call.needsReply || fault === 'retriedAfterCrash';
  return {
    call,
    fault,
    instance: pickInstance(),
    retryInstance: pickInstance(),
    crash: {
      point:
        canLoseReply && random.pickBoolean(0.5)
          ? 'afterCommit'
          : 'beforeCommit',
      transactionIndex: random.pickInteger(0, (call.transactionCount ?? 1) - 1),
    },
  };
}

/** Returns the traces of the call's ledger transactions. */
export async function sendCall(scenario, call, instance, crash = null) {
  const { database, listTraces } = instrumentDatabase(instance.database, crash);
  scenario.incrementCount('calls');
  try {
    await call.callUseCase(withClock({ ...instance, database }, scenario.now));
  } catch (error) {
    if (error instanceof InjectedCrash) {
      scenario.incrementCount(`crash ${error.message}`);
    } else if (
      error instanceof Refusal &&
      call.refusalReasons?.includes(error.reason)
    ) {
      scenario.incrementCount(`refusal ${error.reason}`);
    } else {
      throw error;
    }
  }
  return (await listTraces()).map((trace) => ({ ...trace, call }));
}

/** Sends calls in order. Those from a suspension on are returned, to be sent later. */
export async function deliverCalls(scenario, deliveries) {
  const traces = [];
  for (const [index, delivery] of deliveries.entries()) {
    const { call, fault, instance, retryInstance, crash } = delivery;
    const sendTo = async (...args) =>
      traces.push(...(await sendCall(scenario, call, ...args)));
    scenario.incrementCount(`fault ${fault}`);
    switch (fault) {
      case 'none':
        await sendTo(instance);
        break;
      case 'repeated':
        await sendTo(instance);
        await sendTo(retryInstance);
        break;
      case 'repeatedInParallel':
        await Promise.all([sendTo(instance), sendTo(retryInstance)]);
        break;
      case 'retriedAfterCrash':
        await sendTo(instance, crash);
        await sendTo(retryInstance);
        break;
      case 'suspendedAfterCrash':
        await sendTo(instance, crash);
        return { traces, suspended: deliveries.slice(index) };
      case 'suspended':
        return { traces, suspended: deliveries.slice(index) };
    }
  }
  return { traces, suspended: [] };
}
