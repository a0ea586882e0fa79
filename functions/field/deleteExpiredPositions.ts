import {
  buildExpiredPositionsQuery,
  POSITION_COLLECTIONS,
} from '../../domain/queries/field';
import type { ServerContext } from '../context';

/** Covers every network, whether or not its field module is on. Returns the number deleted. */
export async function deleteExpiredPositions(
  context: ServerContext
): Promise<number> {
  const { database } = context;
  let deletedCount = 0;
  for (const collection of POSITION_COLLECTIONS) {
    for await (const page of database.iteratePages(
      buildExpiredPositionsQuery(collection, context.getNow())
    )) {
      const batch = database.firestore.batch();
      page.forEach(({ id }) =>
        batch.delete(database.getReference(collection, id))
      );
      await batch.commit();
      deletedCount += page.length;
    }
  }
  return deletedCount;
}
