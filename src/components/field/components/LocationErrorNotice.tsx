import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../../../domain/refusal';
import { useAppServices, useErrorText } from '../../../hooks';
import { Button, Notice } from '../../common';

interface LocationErrorNoticeProps {
  error: unknown;
  onRetry(): void;
}

export function LocationErrorNotice({
  error,
  onRetry,
}: LocationErrorNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { geolocator } = useAppServices();
  const getErrorText = useErrorText();
  if (!error) {
    return null;
  }
  return (
    <Notice tone="danger" text={getErrorText(error)}>
      {isRefusal(error, 'locationDenied') && (
        <Button
          variant="link"
          label={t('field.openSettings')}
          onPress={geolocator.openSettings}
        />
      )}
      {isRefusal(error, 'noFix') && (
        <Button variant="link" label={t('common.retry')} onPress={onRetry} />
      )}
    </Notice>
  );
}
