import type { ReactElement } from 'react';
import { CURRENCY, type Amount } from '../../../domain/money';
import { FIGURES, type Figure } from '../../../domain/records';
import { AppText, Card, Stack } from '../../../src/components/common';
import { useFormatters } from '../../../src/hooks';
import { useConsoleText } from '../../hooks';
import { Columns } from './Panel';

interface StatisticProps {
  label: string;
  value: string;
  variant?: 'title' | 'heading';
}

export function Statistic({
  label,
  value,
  variant = 'title',
}: StatisticProps): ReactElement {
  return (
    <Card testID="statistic">
      <Stack gap="xs">
        <AppText variant="label" tone="muted">
          {label}
        </AppText>
        <AppText variant={variant}>{value}</AppText>
      </Stack>
    </Card>
  );
}

export function FigureStatistics({
  figures,
}: {
  figures: Record<Figure, Amount | bigint>;
}): ReactElement {
  const t = useConsoleText();
  const { formatAmount } = useFormatters();
  return (
    <Columns minWidth={240}>
      {FIGURES.map((figure) => (
        <Statistic
          key={figure}
          label={`${t(`figures.${figure}`)} (${CURRENCY})`}
          value={formatAmount(figures[figure])}
        />
      ))}
    </Columns>
  );
}
