import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countDaysBetween, DAY_MS, getDay } from '../../../../domain/calendar';
import {
  listLowStockSims,
  listOpenSims,
} from '../../../../domain/ledger/balances';
import type { Affiliation, MovementSummary } from '../../../../domain/records';
import { useFormatters, useToday } from '../../../hooks';
import { Hint } from '../../common';

const LATE_PAYMENT_DAY_COUNT = 3;
const REJECTION_HINT_DURATION_MS = 3 * DAY_MS;

interface AffiliationHintsProps {
  affiliation: Affiliation;
}

export function AffiliationHints({
  affiliation,
}: AffiliationHintsProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { today } = useToday();
  const {
    pendingCount,
    latestPending,
    latestRejected,
    lastPaymentAt,
    timezone,
  } = affiliation;
  const unpaidDayCount = countDaysBetween(
    getDay(lastPaymentAt, timezone),
    today
  );
  const isLate =
    unpaidDayCount >= LATE_PAYMENT_DAY_COUNT &&
    BigInt(affiliation.cashDebt) > 0n;
  const describeMovement = ({ type, amount }: MovementSummary) => ({
    type: t(`sources.${type}`),
    amount: formatAmount(amount),
  });
  const pendingText =
    pendingCount === 1 && latestPending !== null
      ? t('balances.pendingMovement', describeMovement(latestPending))
      : t('balances.pendingCount', { count: pendingCount });
  return (
    <>
      {pendingCount > 0 && (
        <Hint tone="warning" icon="clock-outline" text={pendingText} />
      )}
      {latestRejected &&
        Date.now() - latestRejected.at.getTime() <
          REJECTION_HINT_DURATION_MS && (
          <Hint
            tone="danger"
            icon="close-circle-outline"
            text={t(
              'balances.rejectedMovement',
              describeMovement(latestRejected)
            )}
          />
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
