import { addMilliseconds, DAY_MS } from '../../../domain/calendar';
import { setAffiliationTerms } from '../../../functions/administration/affiliations/setAffiliationTerms';

export function planRateChange(scenario, { affiliation }) {
  const { random } = scenario;
  const { administrator } = scenario.network;
  const pickBasisPoints = () =>
    random.pickBoolean(0.2)
      ? random.pickItem([0, 10_000])
      : random.pickInteger(1, 9_999);
  const rate = {
    commissionShareBps: pickBasisPoints(),
    savingsRateBps: pickBasisPoints(),
    startsAt: random.pickBoolean(0.3)
      ? addMilliseconds(scenario.now, -random.pickInteger(0, DAY_MS))
      : null,
  };
  const call = {
    refusalReasons: rate.startsAt ? ['invalidInput'] : [],
    callUseCase: (context) =>
      setAffiliationTerms(context, administrator, {
        ...rate,
        affiliationId: affiliation.id,
        creditLimit: null,
        lowStockThreshold: null,
      }),
    updateModel({ model: { balance } }) {
      const hasEffect = balance.addRate({
        ...rate,
        startsAt: rate.startsAt ?? scenario.now,
      });
      if (hasEffect) {
        scenario.expectAuditEntry(
          'affiliation.setTerms',
          affiliation.id,
          administrator,
          balance.rates.length
        );
      }
      return hasEffect;
    },
  };
  return { description: `set rate ${JSON.stringify(rate)}`, calls: [call] };
}
