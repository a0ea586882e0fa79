import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Amount } from '../../../../domain/money';
import { spacing } from '../../../App.styles';
import { useFormatters } from '../../../hooks';
import { AppText, Card, Hint, Row, Touchable } from '../../common';
import { useMovementText } from '../hooks/useMovementText';
import { DecisionButtons, type DecisionButtonsProps } from './DecisionButtons';
import type { MovementItemProps } from './MovementItem';

interface PendingMovementCardProps
  extends MovementItemProps, DecisionButtonsProps {
  debtAfter: Amount | undefined;
}

export function PendingMovementCard({
  movement,
  debtAfter,
  isSelected,
  onPress,
  onAction,
}: PendingMovementCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const text = useMovementText(movement);
  return (
    <Card isSelected={isSelected} testID="movement" style={styles.card}>
      <Touchable onPress={() => onPress()} style={styles.summary}>
        <Row isSpread isWrapping>
          <AppText isStrong>{text.type}</AppText>
          <AppText variant="heading">{text.amount}</AppText>
        </Row>
        <AppText variant="label" tone="muted">
          {text.context}
        </AppText>
        {debtAfter !== undefined && (
          <AppText variant="label" tone="muted">
            {t('movements.debtAfter', { amount: formatAmount(debtAfter) })}
          </AppText>
        )}
        {text.alert !== '' && <Hint tone="danger" text={text.alert} />}
      </Touchable>
      <DecisionButtons movement={movement} onAction={onAction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  summary: { gap: spacing.xs },
});
