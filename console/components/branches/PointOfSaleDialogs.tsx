import type { ReactElement } from 'react';
import type { PointOfSale } from '../../../domain/records';
import { RecordField, type DismissProps } from '../../../src/components/common';
import { useConsoleText, useOperationForm } from '../../hooks';
import { BRANCH_SOURCE } from '../common';
import { NameDialog } from './NameDialog';

export function NewPointOfSaleDialog({
  branchId,
  onDismiss,
}: DismissProps & { branchId: string | null }): ReactElement {
  const t = useConsoleText();
  const form = useOperationForm('createPointOfSale', {
    initialValues: { name: '', branchId: branchId ?? '' },
    toPayload: (values, requestId) => ({ ...values, requestId }),
    onSaved: onDismiss,
  });
  return (
    <NameDialog title={t('console:pointsOfSale.add')} {...{ form, onDismiss }}>
      <RecordField
        label={t('common.branch')}
        source={BRANCH_SOURCE}
        {...form.bindField('branchId')}
      />
    </NameDialog>
  );
}

export function RenamePointOfSaleDialog({
  pointOfSale,
  onDismiss,
}: DismissProps & { pointOfSale: PointOfSale }): ReactElement {
  const t = useConsoleText();
  const form = useOperationForm('renamePointOfSale', {
    initialValues: { name: pointOfSale.name },
    toPayload: (values) => ({ ...values, posId: pointOfSale.id }),
    onSaved: onDismiss,
  });
  return (
    <NameDialog title={t('console:shared.rename')} {...{ form, onDismiss }} />
  );
}
