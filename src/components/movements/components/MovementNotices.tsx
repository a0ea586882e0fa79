import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Movement } from '../../../../domain/records';
import { useStackNavigation } from '../../../hooks';
import { AppText, Button, Notice } from '../../common';

/** Why a movement was rejected or flagged, and the movements that it is linked to. */
export function MovementNotices({
  movement,
}: {
  movement: Movement;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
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
      {links.map(
        ({ id, name }) =>
          id && (
            <Notice
              key={name}
              icon="link-variant"
              text={t(`movements.links.${name}`)}
            >
              <Button
                variant="link"
                label={t('movements.openLinked')}
                onPress={() => navigation.push('MovementDetail', { id })}
              />
            </Notice>
          )
      )}
    </>
  );
}
