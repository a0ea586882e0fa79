import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Movement } from '../../../../domain/records';
import { AppText, Notice, RecordLink } from '../../common';

/** Why a movement was rejected or flagged, and the records that it is linked to. */
export function MovementNotices({
  movement,
}: {
  movement: Movement;
}): ReactElement {
  const { t } = useTranslation();
  const { flag, rejectReason, validatedByName, validatedBy, createdBy } =
    movement;
  const links = [
    { id: movement.duplicateOfId, name: 'duplicateOf' },
    { id: movement.reversesId, name: 'reverses' },
    { id: movement.reversedById, name: 'reversedBy' },
  ] as const;
  return (
    <>
      {rejectReason !== null && validatedByName !== undefined && (
        <Notice
          text={t(
            validatedBy === createdBy
              ? 'movements.withdrawnBy'
              : 'movements.rejectedBy',
            {
              name: validatedByName,
            }
          )}
        >
          <AppText>{rejectReason}</AppText>
        </Notice>
      )}
      {flag && (
        <Notice
          tone="danger"
          icon="flag-outline"
          text={t('movements.flaggedBy', { name: flag.byName })}
        >
          <AppText>{flag.reason}</AppText>
        </Notice>
      )}
      {movement.missingFromOperatorFile && (
        <Notice tone="warning" text={t('movements.notInOperatorFile')} />
      )}
      {links.map(({ id, name }) => (
        <RecordLink
          key={name}
          route="MovementDetail"
          id={id}
          label={t(`movements.links.${name}`)}
        />
      ))}
      {movement.transactionIds?.map((id) => (
        <RecordLink
          key={id}
          route="TransactionDetail"
          id={id}
          label={t('movements.links.transfer')}
        />
      ))}
    </>
  );
}
