import type { ReactElement } from 'react';
import type { User } from '../../../domain/records';
import {
  Card,
  ConfirmButton,
  DetailRow,
  DialogButton,
  ErrorNotice,
  Pill,
  Row,
} from '../../../src/components/common';
import { useScreenQuery, useServices, useSession } from '../../../src/hooks';
import { useAdministration, useConsoleText } from '../../hooks';
import { Panel } from '../common';
import { MemberStatusPill } from './MemberStatusPill';
import { ResetPasswordDialog } from './ResetPasswordDialog';

export function AccessPanel({ user }: { user: User }): ReactElement {
  const t = useConsoleText();
  const { backend } = useServices();
  const { id: userId, displayName: name } = user;
  // A reset would end this session before it showed the new password.
  const canReset = useSession().actor.userId !== userId;
  const unlockMember = useAdministration('unlockMember');
  const { data: status, error } = useScreenQuery({
    queryKey: ['accounts', 'status', userId],
    queryFn: () => backend.callOperation('getAccountStatus', { userId }),
    staleTime: 0,
  });
  const actions = (
    <>
      {status?.isLocked && (
        <ConfirmButton
          variant="link"
          label={t('console:member.unlock')}
          title={t('console:member.unlockTitle', { name })}
          description={t('console:member.unlockDescription')}
          onConfirm={() => unlockMember.mutateAsync({ userId })}
        />
      )}
      {canReset && (
        <DialogButton
          variant="link"
          label={t('console:member.resetPassword')}
          renderDialog={(close) => (
            <ResetPasswordDialog user={user} onDismiss={close} />
          )}
        />
      )}
    </>
  );
  return (
    <Panel title={t('profile.account')} actions={actions}>
      <Card>
        <Row isWrapping>
          <MemberStatusPill user={user} />
          {status?.isLocked && (
            <Pill tone="danger" label={t('console:member.locked')} />
          )}
          {status?.isPasswordTemporary && (
            <Pill
              tone="warning"
              label={t('console:member.temporaryPassword')}
            />
          )}
        </Row>
        <DetailRow label={t('signIn.login')} value={user.login} />
        <DetailRow
          label={t('console:member.codesGoTo')}
          value={user.contactMasked}
        />
        <DetailRow
          label={t('console:member.role')}
          value={t(`roles.${user.role}`)}
        />
        <DetailRow label={t('common.branch')} value={user.branchName} />
        <DetailRow label={t('common.pointOfSale')} value={user.posName} />
        <ErrorNotice error={error} />
      </Card>
    </Panel>
  );
}
