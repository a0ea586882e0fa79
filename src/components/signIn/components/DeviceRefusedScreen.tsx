import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, CopyableRow } from '../../common';
import { useSubmission } from '../hooks/useSubmission';
import { QrCode } from './QrCode';
import { SignInLayout, type StepNavigationProps } from './SignInLayout';

interface DeviceRefusedScreenProps extends StepNavigationProps {
  deviceId: string;
  onRetry(): Promise<void>;
}

export function DeviceRefusedScreen({
  deviceId,
  onRetry,
  ...navigationProps
}: DeviceRefusedScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SignInLayout
      {...navigationProps}
      stepNumber={3}
      title={t('refusals.deviceNotAuthorised')}
      description={t('signIn.deviceDescription')}
      submitLabel={t('signIn.deviceRetry')}
      form={useSubmission(onRetry)}
    >
      <Card isLarge>
        <CopyableRow label={t('signIn.deviceId')} value={deviceId} />
        <View aria-hidden style={styles.qrCode}>
          <QrCode value={deviceId} size={160} />
        </View>
      </Card>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  qrCode: { alignItems: 'center' },
});
