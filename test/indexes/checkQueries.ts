import { mapConcurrently } from '../../functions/services/concurrency';
import { getShape, listQueries } from './queryShapes';

function runQuery(database, { spec, summedFields }) {
  return summedFields
    ? database.sumFields(spec, summedFields)
    : database.listRecords({ ...spec, limit: 1 });
}

/** Runs one query of each shape, and describes those that Firestore refuses. */
export async function checkQueries(database) {
  const queriesByShape = new Map(
    listQueries().map((query) => [JSON.stringify(getShape(query)), query])
  );
  const failures = [];
  await mapConcurrently([...queriesByShape.values()], async (query) => {
    try {
      await runQuery(database, query);
    } catch (error) {
      failures.push(`${query.builderName}: ${error.message}`);
    }
  });
  return { queryCount: queriesByShape.size, failures };
}
