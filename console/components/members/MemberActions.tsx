import type { ReactElement } from 'react';
import type { User } from '../../../domain/records';
import { ConfirmButton, DialogButton } from '../../../src/components/common';
import { useAdministration, useConsoleText } from '../../hooks';
import { AssignMemberDialog } from './AssignMemberDialog';
import { EditMemberDialog } from './EditMemberDialog';

export function MemberActions({ user }: { user: User }): ReactElement {
  const t = useConsoleText();
  const setDisabled = useAdministration('setMemberDisabled');
  const action = user.disabled ? 'enable' : 'disable';
  return (
    <>
      <DialogButton
        variant="secondary"
        icon="pencil-outline"
        label={t('console:shared.edit')}
        renderDialog={(close) => (
          <EditMemberDialog user={user} onDismiss={close} />
        )}
      />
      <DialogButton
        variant="secondary"
        icon="swap-horizontal"
        label={t('console:member.assign')}
        renderDialog={(close) => (
          <AssignMemberDialog user={user} onDismiss={close} />
        )}
      />
      <ConfirmButton
        key={action}
        icon={user.disabled ? 'account-check-outline' : 'account-off-outline'}
        label={t(`console:member.${action}`)}
        title={t(`console:member.${action}Title`, { name: user.displayName })}
        description={t(`console:member.${action}Description`)}
        isDestructive={!user.disabled}
        onConfirm={() =>
          setDisabled.mutateAsync({ userId: user.id, disabled: !user.disabled })
        }
      />
    </>
  );
}
