import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks';
import { AppText, Button, Card, Notice, QueryView, Stack } from '../../common';
import { useCheckIn } from '../hooks/useCheckIn';
import { useWorkingSlot } from '../hooks/useWorkingSlot';
import { LocationConsent } from './LocationConsent';
import { LocationErrorNotice } from './LocationErrorNotice';

export function CheckInCard(): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatRelativeInstant } = useFormatters();
  const { userQuery, slot, isWorking } = useWorkingSlot();
  const checkIn = useCheckIn();

  const content = (
    <>
      {slot === undefined ? (
        <AppText tone="muted">{t('profile.noWorkingHours')}</AppText>
      ) : (
        <Stack>
          <AppText variant="label" tone="muted">
            {t(isWorking ? 'field.currentSlot' : 'field.nextSlot')}
          </AppText>
          <AppText variant="title">
            {(isWorking ? formatTime : formatRelativeInstant)(slot.from)} –{' '}
            {formatTime(slot.until)}
          </AppText>
        </Stack>
      )}
      <LocationConsent onConsent={checkIn.mutate}>
        {(requestConsent) => (
          <Button
            icon="map-marker-check-outline"
            label={t('field.checkIn')}
            isDisabled={!isWorking}
            isBusy={checkIn.isPending}
            needsConnection
            onPress={requestConsent}
          />
        )}
      </LocationConsent>
      {!isWorking && (
        <AppText variant="label" tone="muted" isCentered>
          {t('refusals.outsideWorkingHours')}
        </AppText>
      )}
      <LocationErrorNotice error={checkIn.error} onRetry={checkIn.mutate} />
      {checkIn.data && (
        <Notice
          tone={checkIn.data.wasImprecise ? 'warning' : 'positive'}
          text={t(
            checkIn.data.wasImprecise
              ? 'field.checkedInImprecise'
              : 'field.checkedIn'
          )}
        />
      )}
    </>
  );
  return (
    <Card isLarge>
      <QueryView query={userQuery}>{() => content}</QueryView>
    </Card>
  );
}
