import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord, useSession } from '../../hooks';
import {
  AppText,
  Button,
  Card,
  CopyableRow,
  DetailRow,
  DialogButton,
  MemberAvatar,
  QueryView,
  Row,
  Screen,
  ScreenHeader,
  SectionTitle,
  Stack,
} from '../common';
import { PasswordDialog } from './PasswordDialog';
import { PreferenceControls } from './PreferenceControls';
import { WorkingHoursCard } from './WorkingHoursCard';

export function ProfileContent(): ReactElement {
  const { t } = useTranslation();
  const { actor, workspace, signOut } = useSession();
  const userQuery = useRecord('users', actor.userId);
  const signOutAction = useMutation({ mutationFn: signOut });
  return (
    <>
      <Card isLarge>
        <Row gap="lg">
          <MemberAvatar size={56} />
          <Stack isFlexible>
            <AppText variant="heading">{actor.userName}</AppText>
            <AppText tone="muted">{t(`roles.${actor.role}`)}</AppText>
          </Stack>
        </Row>
        <DetailRow label={t('common.network')} value={workspace.name} />
        <DetailRow
          label={t('common.branch')}
          value={userQuery.data?.branchName}
        />
        <DetailRow
          label={t('common.pointOfSale')}
          value={userQuery.data?.posName}
        />
        <CopyableRow label={t('signIn.deviceId')} value={actor.deviceId} />
      </Card>
      <SectionTitle>{t('profile.workingHours')}</SectionTitle>
      <QueryView query={userQuery}>
        {(user) => <WorkingHoursCard slots={user.workingHours} />}
      </QueryView>
      <PreferenceControls />
      <SectionTitle>{t('profile.account')}</SectionTitle>
      <DialogButton
        icon="key-outline"
        label={t('profile.changePassword')}
        variant="secondary"
        renderDialog={(closeDialog) => (
          <PasswordDialog onDismiss={closeDialog} />
        )}
      />
      <Button
        variant="secondary"
        icon="logout"
        label={t('profile.signOut')}
        isBusy={signOutAction.isPending}
        onPress={signOutAction.mutate}
      />
    </>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('profile.title')} />}>
      <ProfileContent />
    </Screen>
  );
}
