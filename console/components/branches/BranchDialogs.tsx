import type { ReactElement } from 'react';
import type { Branch } from '../../../domain/records';
import { type DismissProps } from '../../../src/components/common';
import { useConsoleText, useOperationForm } from '../../hooks';
import { NameDialog } from './NameDialog';

export function NewBranchDialog({ onDismiss }: DismissProps): ReactElement {
  const t = useConsoleText();
  const form = useOperationForm('createBranch', {
    initialValues: { name: '' },
    toPayload: (values, requestId) => ({ ...values, requestId }),
    onSaved: onDismiss,
  });
  return (
    <NameDialog title={t('console:branches.add')} {...{ form, onDismiss }} />
  );
}

export function RenameBranchDialog({
  branch,
  onDismiss,
}: DismissProps & { branch: Branch }): ReactElement {
  const t = useConsoleText();
  const form = useOperationForm('renameBranch', {
    initialValues: { name: branch.name },
    toPayload: (values) => ({ ...values, branchId: branch.id }),
    onSaved: onDismiss,
  });
  return (
    <NameDialog title={t('console:shared.rename')} {...{ form, onDismiss }} />
  );
}
