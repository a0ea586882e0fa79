import { isActiveMovement } from '../../domain/movements/movementRights';
import {
  buildMovementsByReferenceQuery,
  buildTransfersByReferenceQuery,
} from '../../domain/queries/transactions';
import type { Movement } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { haveSameRoute } from '../../domain/transactions/pairing';
import type { ServerContext } from '../context';

/** Refuses a movement whose reference and amount name a transfer that is in the books. */
export async function assertReferenceUnposted(
  { database }: ServerContext,
  movement: Movement
): Promise<void> {
  const { simId, operatorReference } = movement;
  if (simId === null || operatorReference === null) {
    return;
  }
  const references = [operatorReference.toUpperCase()];
  const [movements, transfers] = await Promise.all([
    database.listRecords(buildMovementsByReferenceQuery(simId, references)),
    database.listRecords(buildTransfersByReferenceQuery(simId, references)),
  ]);
  const posted = [
    ...movements.filter(
      (other) => other.type === movement.type && isActiveMovement(other)
    ),
    ...transfers.filter(
      (transfer) =>
        transfer.resolution === 'ownTransfer' &&
        haveSameRoute({ transfer, movement })
    ),
  ].find(
    ({ status, amount }) => status === 'validated' && amount === movement.amount
  );
  if (posted !== undefined) {
    throw new Refusal(
      'transferAlreadyPosted',
      `operatorReference of movement ${movement.id} was posted by ${posted.id}`
    );
  }
}
