import { writeMovement } from '../../../dev/network/movements';
import { withClock } from '../../../dev/stack/emulatorContext';
import {
  addMilliseconds,
  DAY_MS,
  getMonth,
  HOUR_MS,
  listMonths,
} from '../../../domain/calendar';
import { ADJUSTMENT_DIRECTIONS, FIGURES } from '../../../domain/records';
import { registerMovement } from '../../../functions/movements/registerMovement';
import { addOperatorRow, TRANSFER_AMOUNTS } from './operatorRows';

const TYPE_WEIGHTS = {
  topUp: 8,
  uvReturn: 3,
  reversal: 4,
  cashHandover: 2,
  collection: 2,
  cashAdvance: 2,
  savingsPayout: 2,
  periodCommission: 2,
  adjustment: 2,
};
const SUPERVISOR_TYPES = ['collection', 'periodCommission', 'adjustment'];

/** Describes a transfer that the operator made just now, made earlier, or never made. */
function pickTransferFields(scenario, subject, sim, direction) {
  const { random, now } = scenario;
  const earlierRows = subject.operatorRows.filter(
    (row) =>
      row.transfer && row.account === sim.msisdn && row.direction === direction
  );
  const ageMs = random.pickInteger(
    1,
    random.pickItem([HOUR_MS, HOUR_MS, DAY_MS])
  );
  const row = random.pickBoolean(0.5)
    ? addOperatorRow(scenario, subject, addMilliseconds(now, -ageMs), {
        transfer: true,
        account: sim.msisdn,
        direction,
      })
    : random.pickItem(earlierRows.slice(-6));
  return {
    simId: sim.id,
    amount: row?.amount ?? random.pickItem(TRANSFER_AMOUNTS),
    operatorReference: row && random.pickBoolean(0.35) ? row.reference : null,
  };
}

/** Returns undefined for a reversal when no movement is validated. */
function pickFields(scenario, subject, type) {
  const { random, now, timezone } = scenario;
  const { affiliation, model } = subject;
  const sim = random.pickItem(subject.sims);
  const pickAmount = (max) => String(random.pickInteger(1, max));
  switch (type) {
    case 'topUp':
      return pickTransferFields(scenario, subject, sim, 'receive');
    case 'uvReturn':
      return pickTransferFields(scenario, subject, sim, 'send');
    case 'savingsPayout': {
      const savings = Math.max(1, Number(model.balance.getTotal('savings')));
      return {
        amount: random.pickItem([
          pickAmount(savings),
          pickAmount(savings),
          String(savings),
          String(savings + 1),
        ]),
      };
    }
    case 'periodCommission': {
      const months = listMonths(
        getMonth(affiliation.openedAt, timezone),
        getMonth(now, timezone)
      );
      const commissionMonth = random.pickItem(months.slice(0, 3));
      return { amount: pickAmount(900_000), simId: sim.id, commissionMonth };
    }
    case 'adjustment': {
      const figure = random.pickItem(FIGURES);
      return {
        amount: pickAmount(40_000),
        simId: figure === 'uvStock' ? sim.id : null,
        adjustment: {
          figure,
          direction: random.pickItem(ADJUSTMENT_DIRECTIONS),
        },
        note: 'Écart de caisse',
      };
    }
    case 'reversal': {
      const original = random.pickItem(
        model.movements.listByStatus('validated').slice(-12)
      );
      return (
        original && {
          amount: original.amount,
          reversesId: original.id,
          note: 'Erreur de saisie',
        }
      );
    }
    default:
      return {
        amount: pickAmount(random.pickItem([5_000_000, 1_000_000_000])),
      };
  }
}

/** Writes a movement as a client does. The operation is its create trigger. */
async function planTrigger(scenario, subject, creator, options) {
  const context = withClock(scenario.instances[0], scenario.now);
  const movement = await writeMovement(
    context,
    creator,
    subject.affiliation,
    options
  );
  subject.writtenMovements.push({ movement, creator, options });
  const call = {
    callUseCase: (callContext) => registerMovement(callContext, movement),
    updateModel({ model }) {
      model.movements.registerMovement(movement);
    },
  };
  return {
    description: `create ${movement.id} ${JSON.stringify(options)}`,
    calls: [call],
  };
}

export function planMovement(scenario, subject) {
  const { random, supervisors } = scenario;
  const type = random.pickKey(TYPE_WEIGHTS);
  const fields = pickFields(scenario, subject, type);
  const isBySupervisor =
    SUPERVISOR_TYPES.includes(type) || random.pickBoolean(0.2);
  const creator = isBySupervisor ? random.pickItem(supervisors) : subject.agent;
  const requestId = scenario.createId('request');
  return (
    fields &&
    planTrigger(scenario, subject, creator, { type, requestId, ...fields })
  );
}

/** Sends a recent draft again, with the same requestId. */
export function planTwin(scenario, subject) {
  const drafts = subject.writtenMovements.filter(({ options }) => options);
  const draft = scenario.random.pickItem(drafts.slice(-2));
  return draft && planTrigger(scenario, subject, draft.creator, draft.options);
}
