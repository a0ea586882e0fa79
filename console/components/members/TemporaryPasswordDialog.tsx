import type { ReactElement } from 'react';
import {
  Button,
  CopyableRow,
  Dialog,
  Notice,
  type DismissProps,
} from '../../../src/components/common';
import { useRecord, useSession } from '../../../src/hooks';
import { useConsoleText } from '../../hooks';

interface TemporaryPasswordDialogProps extends DismissProps {
  userId: string;
  password: string;
}

export function TemporaryPasswordDialog({
  userId,
  password,
  onDismiss,
}: TemporaryPasswordDialogProps): ReactElement {
  const t = useConsoleText();
  const workspace = useRecord('workspaces', useSession().workspace.id).data;
  const user = useRecord('users', userId).data;
  return (
    <Dialog
      title={t('console:member.signInDetails')}
      footer={<Button label={t('common.done')} onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <CopyableRow
        label={t('signIn.workspaceCode')}
        value={workspace?.code ?? '…'}
      />
      <CopyableRow label={t('signIn.login')} value={user?.login ?? '…'} />
      <CopyableRow
        label={t('console:member.temporaryPassword')}
        value={password}
      />
      <Notice tone="warning" text={t('console:member.passwordShownOnce')} />
    </Dialog>
  );
}
