import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listOpenSims } from '../../../../domain/ledger/balances';
import type { Affiliation, SimBalance } from '../../../../domain/records';
import { useFormatters } from '../../../hooks';
import { AppText, Card, Hint, Row, Stack } from '../../common';

function SimRow({ sim }: { sim: SimBalance }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatSignedAmount, formatInstant } = useFormatters();
  const { operatorDataAt, operatorGap } = sim;
  return (
    <Stack gap="xs" testID="sim-row">
      <Row isSpread isWrapping>
        <AppText>{sim.msisdnMasked}</AppText>
        <AppText isStrong>{formatAmount(sim.uvStock)}</AppText>
      </Row>
      <AppText variant="caption" tone="muted">
        {operatorDataAt === null
          ? t('balances.noOperatorData')
          : t('balances.operatorDataAsOf', {
              time: formatInstant(operatorDataAt),
            })}
      </AppText>
      {operatorGap !== null && operatorGap.amount !== '0' && (
        <Hint
          tone="warning"
          text={t('balances.operatorGap', {
            amount: formatSignedAmount(operatorGap.amount),
          })}
        />
      )}
    </Stack>
  );
}

export function SimList({
  affiliation,
}: {
  affiliation: Affiliation;
}): ReactElement {
  const { t } = useTranslation();
  const sims = listOpenSims(affiliation);
  return (
    <Card>
      <AppText variant="label" tone="muted">
        {t(sims.length === 0 ? 'balances.noSims' : 'balances.stockBySim')}
      </AppText>
      {sims.map((sim) => (
        <SimRow key={sim.id} sim={sim} />
      ))}
    </Card>
  );
}
