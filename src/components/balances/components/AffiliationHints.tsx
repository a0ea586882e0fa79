import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countDaysBetween, getDay } from '../../../../domain/calendar';
import {
  listLowStockSims,
  listOpenSims,
} from '../../../../domain/ledger/balances';
import type { Affiliation } from '../../../../domain/records';
import { useFormatters, useToday } from '../../../hooks';
import { Hint } from '../../common';

const LATE_PAYMENT_DAY_COUNT = 3;

interface AffiliationHintsProps {
  affiliation: Affiliation;
}

export function AffiliationHints({
  affiliation,
}: AffiliationHintsProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { today } = useToday();
  const { pendingCount, latestPending, lastPaymentAt, timezone } = affiliation;
  const unpaidDayCount = countDaysBetween(
    getDay(lastPaymentAt, timezone),
    today
  );
  const isLate =
    unpaidDayCount >= LATE_PAYMENT_DAY_COUNT &&
    BigInt(affiliation.cashDebt) > 0n;
  const pendingText =
    pendingCount === 1 && latestPending !== null
      ? t('balances.pendingMovement', {
          type: t(`sources.${latestPending.type}`),
          amount: formatAmount(latestPending.amount),
        })
      : t('balances.pendingCount', { count: pendingCount });
  return (
    <>
      {pendingCount > 0 && (
        <Hint tone="warning" icon="clock-outline" text={pendingText} />
      )}
      {isLate && (
        <Hint
          tone="warning"
          text={t('balances.noPaymentSince', { count: unpaidDayCount })}
        />
      )}
      {listOpenSims(affiliation)
        .filter((sim) => sim.reopened)
        .map((sim) => (
          <Hint
            key={sim.id}
            tone="warning"
            text={t('balances.reopenedSim', { sim: sim.msisdnMasked })}
          />
        ))}
      {listLowStockSims(affiliation).map((sim) => (
        <Hint
          key={sim.id}
          tone="danger"
          text={t('balances.lowStock', { sim: sim.msisdnMasked })}
        />
      ))}
    </>
  );
}
