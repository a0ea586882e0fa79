import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requiresField } from '../../../../domain/movements/movementTypes';
import type { Movement } from '../../../../domain/records';
import { useFormatters } from '../../../hooks';
import { Card, DetailRow, LargeAmount, Row, StatusPill } from '../../common';

export function MovementFacts({
  movement,
}: {
  movement: Movement;
}): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatMonth } = useFormatters();
  const { adjustment, commissionMonth, cashDebtAfter, fromAgentId } = movement;
  return (
    <Card isLarge testID="movement-facts">
      <Row>
        <StatusPill status={movement.status} />
      </Row>
      <LargeAmount text={formatAmount(movement.amount)} />
      <DetailRow
        label={t(
          fromAgentId === null ? 'roles.agent' : 'movements.collectedFrom'
        )}
        value={movement.agentName}
      />
      <DetailRow label={t('common.pointOfSale')} value={movement.posName} />
      <DetailRow
        label={t('common.affiliation')}
        value={movement.operatorName}
      />
      <DetailRow label={t('common.sim')} value={movement.msisdnMasked} />
      <DetailRow
        label={t('common.month')}
        value={commissionMonth && formatMonth(commissionMonth)}
      />
      {adjustment && (
        <DetailRow
          label={t(`figures.${adjustment.figure}`)}
          value={t(`movements.${adjustment.direction}`)}
        />
      )}
      <DetailRow
        label={t('common.reference')}
        value={movement.operatorReference}
      />
      <DetailRow
        label={t(
          requiresField(movement, 'note') ? 'common.reason' : 'movements.note'
        )}
        value={movement.note}
      />
      <DetailRow
        label={t('movements.debtAfterLabel')}
        value={cashDebtAfter && formatAmount(cashDebtAfter)}
      />
    </Card>
  );
}
