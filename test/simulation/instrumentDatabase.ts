import { Refusal } from '../../domain/refusal';

/** Stands for a server instance that stops in the middle of a call. */
export class InjectedCrash extends Error {}

/** Notes in `trace` the affiliation version that is read, and whether any is set. */
function traceTransaction(transaction, trace) {
  function traceSnapshot(snapshot) {
    if (snapshot.ref?.parent.id === 'affiliations') {
      trace.affiliationId = snapshot.id;
      trace.version = snapshot.get('version');
    }
    return snapshot;
  }
  const overrides = {
    get: async (target) => traceSnapshot(await transaction.get(target)),
    getAll: async (...references) =>
      (await transaction.getAll(...references)).map(traceSnapshot),
    set(...args) {
      trace.hasWrites = true;
      return transaction.set(...args);
    },
  };
  return new Proxy(transaction, {
    get: (target, name) => overrides[name] ?? target[name].bind(target),
  });
}

/**
 * Wraps `database` for one call. The transaction at `crash.transactionIndex`
 * throws at `crash.point`. `listTraces` waits for every transaction, and
 * describes those that committed or were refused while holding an affiliation.
 */
export function instrumentDatabase(database, crash) {
  const transactions = [];
  const traces = [];

  async function runTransaction(queueKey, update, crashPoint) {
    let trace;
    try {
      const result = await database.runTransaction(
        queueKey,
        async (transaction) => {
          trace = { hasWrites: false };
          const value = await update(traceTransaction(transaction, trace));
          if (crashPoint === 'beforeCommit') {
            throw new InjectedCrash(crashPoint);
          }
          return value;
        }
      );
      traces.push(trace);
      if (crashPoint === 'afterCommit') {
        throw new InjectedCrash(crashPoint);
      }
      return result;
    } catch (error) {
      if (error instanceof Refusal) {
        traces.push({
          ...trace,
          hasWrites: false,
          refusalReason: error.reason,
        });
      }
      throw error;
    }
  }

  const instrumented = Object.create(database);
  instrumented.runTransaction = (queueKey, update) => {
    const isCrashing = crash?.transactionIndex === transactions.length;
    transactions.push(
      runTransaction(queueKey, update, isCrashing ? crash.point : null)
    );
    return transactions.at(-1);
  };
  return {
    database: instrumented,
    async listTraces() {
      await Promise.allSettled(transactions);
      return traces.filter(({ affiliationId }) => affiliationId !== undefined);
    },
  };
}
