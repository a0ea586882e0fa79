// The model imports no product code, so that it cannot share a fault with it.

// Hundredths of a franc, times two rates in basis points.
const UNITS_PER_FRANC = 100n * 10_000n * 10_000n;

/**
 * One affiliation's expected figures. A posting maps `cashDebt`, `savings` or a
 * SIM id to its change, and a commission's also counts what it left unposted.
 */
export class BalanceModel {
  changes = [];
  lastTransactionAt = new Date(0);

  constructor({ timezone, openedAt, opening, rate }) {
    this.dayFormat = new Intl.DateTimeFormat('sv-SE', { timeZone: timezone });
    this.rates = [{ ...rate, startsAt: openedAt }];
    this.addPosting(opening, openedAt);
  }

  getMonth(at) {
    return this.dayFormat.format(at).slice(0, 7);
  }

  addPosting(posting, at, sign = 1n) {
    for (const [name, amount] of Object.entries(posting)) {
      this.changes.push({
        name,
        amount: sign * amount,
        at,
        month: this.getMonth(at),
      });
    }
  }

  getTotal(name, isIncluded = () => true) {
    return this.changes
      .filter((change) => change.name === name && isIncluded(change))
      .reduce((total, { amount }) => total + amount, 0n);
  }

  buildCommissionPosting(hundredths, hasStarted) {
    const rate = this.rates.findLast(({ startsAt }) => hasStarted(startsAt));
    const share = hundredths * BigInt(rate.commissionShareBps);
    const exactCommission = share * 10_000n;
    const exactSavings = share * BigInt(rate.savingsRateBps);
    const unpostedCommission = this.getTotal('unpostedCommission');
    const unpostedSavings = this.getTotal('unpostedSavings');
    const commission = (unpostedCommission + exactCommission) / UNITS_PER_FRANC;
    const savings = (unpostedSavings + exactSavings) / UNITS_PER_FRANC;
    return {
      cashDebt: savings - commission,
      savings,
      unpostedCommission: exactCommission - commission * UNITS_PER_FRANC,
      unpostedSavings: exactSavings - savings * UNITS_PER_FRANC,
    };
  }

  /** Returns whether the rate is added. */
  addRate(rate) {
    const latest = this.rates.at(-1);
    const isSame =
      rate.commissionShareBps === latest.commissionShareBps &&
      rate.savingsRateBps === latest.savingsRateBps;
    const isTooEarly =
      rate.startsAt <= this.lastTransactionAt ||
      rate.startsAt < latest.startsAt;
    if (isSame || isTooEarly) {
      return false;
    }
    this.rates.push(rate);
    return true;
  }
}
