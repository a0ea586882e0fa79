import {
  findLatestRate,
  getEarliestRateStart,
} from '../../../domain/administration/rates';
import type { Input } from '../../../domain/api';
import type { Actor, Affiliation } from '../../../domain/records';
import { createFieldRefusal } from '../../../domain/validation';
import type { ServerContext } from '../../context';
import { describeChanges } from '../describeChanges';
import { auditAffiliation } from './affiliationAudit';
import { assertOpen, runAffiliationTransaction } from './affiliationRecords';
import { assertNotFuture } from './openingBalances';

function resolveRateStart(
  context: ServerContext,
  affiliation: Affiliation,
  requestedStart: Date | null
): Date {
  const earliestStart = getEarliestRateStart(affiliation);
  if (requestedStart === null) {
    const now = context.getNow();
    return now < earliestStart ? earliestStart : now;
  }
  assertNotFuture(context, 'startsAt', requestedStart);
  if (requestedStart < earliestStart) {
    throw createFieldRefusal('startsAt', 'rateStartsTooEarly');
  }
  return requestedStart;
}

export function setAffiliationTerms(
  context: ServerContext,
  actor: Actor,
  input: Input<'setAffiliationTerms'>
): Promise<void> {
  const { affiliationId, startsAt, creditLimit, lowStockThreshold, ...rate } =
    input;
  const limits = { creditLimit, lowStockThreshold };
  return runAffiliationTransaction(
    context,
    actor,
    affiliationId,
    async (ledger) => {
      const { affiliation } = ledger;
      assertOpen(affiliation);
      const rateChanges = describeChanges(findLatestRate(affiliation), rate);
      const limitChanges = describeChanges(affiliation, limits);
      if (rateChanges === null && limitChanges === null) {
        return;
      }
      const newRates =
        rateChanges === null
          ? []
          : [
              {
                ...rate,
                startsAt: resolveRateStart(context, affiliation, startsAt),
              },
            ];
      ledger.updateAffiliation({
        ...limits,
        rates: [...affiliation.rates, ...newRates],
      });
      auditAffiliation(context, ledger, {
        actor,
        action: 'affiliation.setTerms',
        details: { ...rateChanges, ...limitChanges },
      });
    }
  );
}
