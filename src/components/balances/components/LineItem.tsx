import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BalanceLine } from '../../../../domain/records';
import { useFormatters, useStackNavigation } from '../../../hooks';
import { joinParts } from '../../../utils/text';
import { ListItem, SOURCE_ICONS } from '../../common';

export function LineItem({ line }: { line: BalanceLine }): ReactElement {
  const { t } = useTranslation();
  const { formatSignedAmount, formatRelativeInstant } = useFormatters();
  const navigation = useStackNavigation();
  const { kind, source, movementId, transactionId } = line;
  const isEarning = kind === 'commission' || kind === 'savingsContribution';

  function openSource(): void {
    if (movementId !== null) {
      navigation.push('MovementDetail', { id: movementId });
    } else if (transactionId !== null) {
      navigation.push('TransactionDetail', { id: transactionId });
    }
  }

  return (
    <ListItem
      testID="balance-line"
      {...SOURCE_ICONS[isEarning ? kind : source]}
      title={
        isEarning ? t(`balances.lineKinds.${kind}`) : t(`sources.${source}`)
      }
      subtitle={joinParts(
        formatRelativeInstant(line.at),
        isEarning && movementId !== null && t(`sources.${source}`),
        line.label
      )}
      value={formatSignedAmount(line.amount)}
      onPress={(movementId ?? transactionId) ? openSource : undefined}
    />
  );
}
