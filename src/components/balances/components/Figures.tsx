import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getMagnitude, type Amount } from '../../../../domain/money';
import type { Figure } from '../../../../domain/records';
import { isSupervisor } from '../../../../domain/scope';
import { spacing } from '../../../App.styles';
import { useFormatters, useSession } from '../../../hooks';
import { AppText, LargeAmount, Row, Stack } from '../../common';

const SECONDARY_FIGURES = ['savings', 'uvStock'] as const;

interface FiguresProps {
  figures: Record<Figure, Amount>;
}

export function Figures({ figures }: FiguresProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const creditLabel = isSupervisor(useSession().actor)
    ? t('balances.networkOwes')
    : t('balances.networkOwesYou');
  const isCredit = BigInt(figures.cashDebt) < 0n;
  return (
    <>
      <Stack>
        <AppText variant="label" tone={isCredit ? 'positive' : 'muted'}>
          {isCredit ? creditLabel : t('figures.cashDebt')}
        </AppText>
        <LargeAmount
          text={formatAmount(getMagnitude(figures.cashDebt))}
          tone={isCredit ? 'positive' : 'text'}
        />
      </Stack>
      <Row isWrapping style={styles.columns}>
        {SECONDARY_FIGURES.map((figure) => (
          <Stack key={figure} style={styles.column}>
            <AppText variant="label" tone="muted">
              {t(`figures.${figure}`)}
            </AppText>
            <AppText isStrong>{formatAmount(figures[figure])}</AppText>
          </Stack>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { rowGap: spacing.sm },
  column: { flexGrow: 1, minWidth: '45%' },
});
