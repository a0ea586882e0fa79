import { randomBytes, randomUUID } from 'node:crypto';
import { listOpenSims } from '../../domain/ledger/balances';
import { buildNewMovement } from '../../domain/movements/buildNewMovement';
import { requiresField } from '../../domain/movements/movementTypes';
import type {
  Actor,
  Affiliation,
  Movement,
  MovementInput,
  NewMovement,
} from '../../domain/records';
import type { ServerContext } from '../../functions/context';
import { registerMovement } from '../../functions/movements/registerMovement';

export type MovementOptions = Partial<MovementInput> &
  Pick<MovementInput, 'type' | 'amount'>;

/** Builds what the form would send, with the first SIM and the affiliation's agent. */
export function buildMovementDocument(
  creator: Actor,
  affiliation: Affiliation,
  options: MovementOptions
): NewMovement {
  const shape = { adjustment: null, ...options };
  const input: MovementInput = {
    requestId: randomUUID(),
    simId:
      (requiresField(shape, 'simId') && listOpenSims(affiliation)[0]?.id) ||
      null,
    fromAgentId: requiresField(shape, 'fromAgentId')
      ? affiliation.userId
      : null,
    note: null,
    operatorReference: null,
    commissionMonth: null,
    reversesId: null,
    ...shape,
  };
  return buildNewMovement(input, affiliation, creator);
}

/** Writes a movement as a client does, dated by the context's clock. */
export async function writeMovement(
  context: ServerContext,
  ...args: Parameters<typeof buildMovementDocument>
): Promise<Movement> {
  const id = randomBytes(10).toString('hex');
  const document = {
    ...buildMovementDocument(...args),
    createdAt: context.getNow(),
  };
  await context.database.firestore.doc(`movements/${id}`).create(document);
  return { ...document, id };
}

/** Writes a movement and runs its create trigger's use case. */
export async function recordMovement(
  context: ServerContext,
  ...args: Parameters<typeof buildMovementDocument>
): Promise<Movement> {
  const movement = await writeMovement(context, ...args);
  await registerMovement(context, movement);
  return movement;
}
