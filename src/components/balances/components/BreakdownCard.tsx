import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import type { Month } from '../../../../domain/calendar';
import {
  hasMismatch,
  type Breakdown,
} from '../../../../domain/ledger/breakdown';
import type { Affiliation, Figure, LineKind } from '../../../../domain/records';
import { spacing } from '../../../App.styles';
import { useFormatters } from '../../../hooks';
import {
  AppText,
  Card,
  getToggleProps,
  Notice,
  QueryView,
  Row,
  Stack,
  Touchable,
} from '../../common';
import { useBreakdown } from '../hooks/useBreakdown';

interface KindSelection {
  /** The kind that the list of lines is narrowed to. */
  kind: LineKind | null;
  onSelectKind(kind: LineKind | null): void;
}

function BreakdownRows({
  breakdown,
  kind,
  onSelectKind,
}: KindSelection & { breakdown: Breakdown }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatSignedAmount } = useFormatters();
  return (
    <Stack>
      {breakdown.rows.map((row) => {
        const isSelected = row.kind === kind;
        const tone = isSelected ? 'accent' : 'text';
        const formatRow =
          row.kind === 'opening' ? formatAmount : formatSignedAmount;
        return (
          <Touchable
            key={row.kind}
            {...getToggleProps(isSelected)}
            onPress={() => onSelectKind(isSelected ? null : row.kind)}
          >
            <Row isSpread isWrapping>
              <AppText tone={tone} isStrong={isSelected}>
                {t(`kinds.${row.kind}`)}
              </AppText>
              <AppText
                tone={tone}
                isStrong={isSelected}
                testID="breakdown-amount"
              >
                {formatRow(row.amount)}
              </AppText>
            </Row>
          </Touchable>
        );
      })}
      <Divider />
      <Row isSpread isWrapping style={styles.closing}>
        <AppText variant="heading">{t('kinds.closing')}</AppText>
        <AppText variant="heading" testID="breakdown-closing">
          {formatAmount(breakdown.closing)}
        </AppText>
      </Row>
      {hasMismatch(breakdown) && (
        <Notice tone="danger" text={t('balances.mismatch')}>
          <AppText variant="label">
            {t('balances.mismatchHint', {
              amount: formatAmount(breakdown.storedClosing),
            })}
          </AppText>
        </Notice>
      )}
    </Stack>
  );
}

interface BreakdownCardProps extends KindSelection {
  affiliation: Affiliation;
  month: Month;
  figure: Figure;
  /** The control that selects the month. */
  children: ReactNode;
}

export function BreakdownCard({
  affiliation,
  month,
  figure,
  children,
  ...selection
}: BreakdownCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      {children}
      <QueryView query={useBreakdown(affiliation, month, figure)}>
        {(breakdown) => <BreakdownRows breakdown={breakdown} {...selection} />}
      </QueryView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.sm },
  closing: { paddingVertical: spacing.md },
});
