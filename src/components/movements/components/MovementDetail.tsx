import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Movement } from '../../../../domain/records';
import { useLiveRecord } from '../../../hooks';
import { AuditTrail, DetailScreen, Screen, ScreenHeader } from '../../common';
import { DecisionButtons } from './DecisionButtons';
import {
  MovementActionDialog,
  type MovementAction,
} from './MovementActionDialog';
import { MovementCorrections } from './MovementCorrections';
import { MovementFacts } from './MovementFacts';
import { MovementNotices } from './MovementNotices';
import { ReceiptButton } from './ReceiptButton';

function MovementView({ movement }: { movement: Movement }): ReactElement {
  const { t } = useTranslation();
  const [action, setAction] = useState<MovementAction>();
  const footers = {
    pending: <DecisionButtons movement={movement} onAction={setAction} />,
    validated: <ReceiptButton movement={movement} />,
    rejected: null,
  };
  return (
    <Screen
      header={<ScreenHeader title={t(`sources.${movement.type}`)} />}
      footer={footers[movement.status]}
    >
      <MovementFacts movement={movement} />
      <MovementNotices movement={movement} />
      <MovementCorrections movement={movement} onAction={setAction} />
      <AuditTrail
        targetType="movement"
        targetId={movement.id}
        origin={{
          title: t('auditActions.movement.create'),
          actorName: movement.createdByName,
          at: movement.createdAt,
        }}
        revision={[movement.status, movement.flag?.at].join()}
      />
      {action && (
        <MovementActionDialog
          movement={movement}
          action={action}
          onDismiss={() => setAction(undefined)}
        />
      )}
    </Screen>
  );
}

export function MovementDetail({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen
      title={t('movements.detail')}
      query={useLiveRecord('movements', id)}
    >
      {(movement) => <MovementView movement={movement} />}
    </DetailScreen>
  );
}
