import { rejectMovement } from '../../../functions/movements/rejectMovement';
import { validateMovement } from '../../../functions/movements/validateMovement';
import { withdrawMovement } from '../../../functions/movements/withdrawMovement';

const DECISIONS = {
  validate: { decide: validateMovement, status: 'validated' },
  reject: { decide: rejectMovement, status: 'rejected' },
  withdraw: { decide: withdrawMovement, status: 'rejected' },
};
const REFUSAL_REASONS = [
  'aboveSavings',
  'alreadyRejected',
  'alreadyValidated',
  'commissionAlreadyPosted',
  'duplicateMovement',
  'notReversible',
  'transferAlreadyPosted',
];

/** Prefers an undecided movement, whose create trigger may not have run yet. */
function pickWrittenMovement(random, { writtenMovements, model }) {
  const undecided = writtenMovements.filter(({ movement }) => {
    const first = model.movements.byRequestId.get(movement.requestId);
    return first === undefined || first.status === 'pending';
  });
  const candidates = {
    recent: undecided.slice(-3),
    old: undecided,
    anyStatus: writtenMovements.slice(-10),
  };
  return random.pickItem(
    candidates[random.pickKey({ recent: 14, old: 5, anyStatus: 1 })]
  );
}

export function planDecision(scenario, subject) {
  const { random, supervisors } = scenario;
  const { movement, creator } = pickWrittenMovement(random, subject) ?? {};
  if (movement === undefined) {
    return undefined;
  }
  const name = random.pickKey({ validate: 8, reject: 1, withdraw: 1 });
  const { decide, status } = DECISIONS[name];
  const actor =
    name === 'withdraw'
      ? creator
      : random.pickItem(
          supervisors.filter((supervisor) => supervisor !== creator)
        );
  const call = {
    refusalReasons: REFUSAL_REASONS,
    callUseCase: (context) =>
      decide(context, actor, {
        movementId: movement.id,
        reason: 'Montant erroné',
      }),
    updateModel({ model }) {
      const hasEffect = model.movements.decideMovement(movement, status);
      if (hasEffect) {
        scenario.expectAuditEntry(`movement.${name}`, movement.id, actor);
        scenario.incrementCount(`${status} ${movement.type}`);
      }
      return hasEffect;
    },
  };
  return {
    description: `${name} ${movement.type} ${movement.id}`,
    calls: [call],
  };
}
