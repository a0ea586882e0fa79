import type { ReactElement } from 'react';
import { hasRemainder } from '../../../domain/administration/remainder';
import type { Affiliation } from '../../../domain/records';
import { Button, ConfirmButton } from '../../../src/components/common';
import { useAdministration, useConsoleText, useOpenPage } from '../../hooks';

export function AffiliationActions({
  affiliation,
}: {
  affiliation: Affiliation;
}): ReactElement {
  const t = useConsoleText();
  const openPage = useOpenPage();
  const closeAffiliation = useAdministration('closeAffiliation');
  const carryOverRemainder = useAdministration('carryOverRemainder');
  const payload = { affiliationId: affiliation.id };
  return (
    <>
      <Button
        variant="secondary"
        icon="account-outline"
        label={t('console:affiliation.viewAgent')}
        onPress={() => openPage('member', affiliation.userId)}
      />
      {!affiliation.closed && (
        <ConfirmButton
          isDestructive
          icon="lock-outline"
          label={t('console:affiliation.close')}
          title={t('console:affiliation.closeTitle')}
          description={t('console:affiliation.closeDescription')}
          onConfirm={() => closeAffiliation.mutateAsync(payload)}
        />
      )}
      {hasRemainder(affiliation) && (
        <ConfirmButton
          variant="primary"
          label={t('console:affiliation.carryOver')}
          title={t('console:affiliation.carryOverTitle')}
          description={t('console:affiliation.carryOverDescription')}
          onConfirm={() => carryOverRemainder.mutateAsync(payload)}
        />
      )}
    </>
  );
}
