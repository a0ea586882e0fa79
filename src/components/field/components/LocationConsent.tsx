import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberValue } from '../../../hooks';
import {
  AppText,
  Button,
  ButtonRow,
  Dialog,
  IconDisc,
  Row,
  Stack,
} from '../../common';

const PROMISES = [
  { name: 'purpose', icon: 'map-marker-check-outline' },
  { name: 'hours', icon: 'clock-outline' },
  { name: 'foreground', icon: 'eye-off-outline' },
  { name: 'retention', icon: 'delete-clock-outline' },
] as const;

interface LocationConsentProps {
  /** Runs once the member has read the explanation, now or on an earlier day. */
  onConsent(): void;
  children(requestConsent: () => void): ReactNode;
}

export function LocationConsent({
  onConsent,
  children,
}: LocationConsentProps): ReactElement {
  const { t } = useTranslation();
  const { initialValue: hadConsented, storeValue } =
    useMemberValue<boolean>('locationConsent');
  const [step, setStep] = useState<'explaining' | 'accepted'>();
  const closeDialog = (): void => setStep(undefined);

  function requestConsent(): void {
    if (hadConsented || step === 'accepted') {
      onConsent();
    } else {
      setStep('explaining');
    }
  }

  function acceptExplanation(): void {
    setStep('accepted');
    storeValue(true);
    onConsent();
  }

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('field.consent.notNow')}
        onPress={closeDialog}
      />
      <Button label={t('common.continue')} onPress={acceptExplanation} />
    </ButtonRow>
  );
  return (
    <>
      {children(requestConsent)}
      {step === 'explaining' && (
        <Dialog
          title={t('field.consent.title')}
          footer={footer}
          onDismiss={closeDialog}
        >
          {PROMISES.map(({ name, icon }) => (
            <Row key={name} gap="md">
              <IconDisc name={icon} tone="accent" />
              <Stack isFlexible>
                <AppText>{t(`field.consent.${name}`)}</AppText>
              </Stack>
            </Row>
          ))}
        </Dialog>
      )}
    </>
  );
}
