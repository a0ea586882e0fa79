import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { isRefusal } from '../../../../domain/refusal';
import { MIN_TOUCH_SIZE, spacing } from '../../../App.styles';
import { useIsWideWindow, usePalette, type Form } from '../../../hooks';
import { formatCountdown } from '../../../utils/text';
import {
  AppText,
  Button,
  ErrorNotice,
  IconButton,
  Notice,
  Row,
  Screen,
  Stack,
  Wordmark,
} from '../../common';
import { useCountdown } from '../hooks/useCountdown';

const STEP_NUMBERS = [1, 2, 3] as const;

export interface StepNavigationProps {
  workspaceName?: string;
  onBack?(): void;
}

interface SignInLayoutProps extends StepNavigationProps {
  stepNumber: (typeof STEP_NUMBERS)[number];
  title: string;
  description: string;
  submitLabel: string;
  form: Pick<Form<object>, 'submit' | 'submitError' | 'isSubmitting'>;
  children: ReactNode;
}

function useHardwareBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (onBack === undefined || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      }
    );
    return () => subscription.remove();
  }, [onBack]);
}

export function SignInLayout({
  stepNumber,
  title,
  description,
  submitLabel,
  form,
  workspaceName,
  onBack,
  children,
}: SignInLayoutProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isWide = useIsWideWindow();
  const { submitError } = form;
  const lock = isRefusal(submitError, 'locked') ? submitError : null;
  const lockSecondsLeft = useCountdown(
    Number(lock?.details.secondsLeft ?? 0),
    lock
  );
  useHardwareBack(onBack);

  const header = (
    <Stack gap="lg" style={styles.header}>
      <Row style={[styles.navigation, onBack && styles.back]}>
        {onBack ? (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={onBack}
          />
        ) : (
          <Wordmark />
        )}
      </Row>
      <Row
        accessible
        role="progressbar"
        aria-label={t('signIn.step', { stepNumber })}
      >
        {STEP_NUMBERS.map((number) => {
          const backgroundColor =
            number <= stepNumber ? palette.accent : palette.divider;
          return (
            <View key={number} style={[styles.step, { backgroundColor }]} />
          );
        })}
      </Row>
    </Stack>
  );
  const footer = (
    <>
      {workspaceName !== undefined && (
        <AppText variant="label" tone="muted" isCentered>
          {workspaceName}
        </AppText>
      )}
      <Button
        label={submitLabel}
        isBusy={form.isSubmitting}
        isDisabled={lockSecondsLeft > 0}
        onPress={form.submit}
      />
    </>
  );
  return (
    <View style={[styles.page, isWide && styles.widePage]}>
      <Screen footer={footer}>
        {/* It scrolls, to leave room for the fields above the keyboard. */}
        {header}
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText tone="muted">{description}</AppText>
        {children}
        {lock === null && <ErrorNotice error={submitError} />}
        {lockSecondsLeft > 0 && (
          <Notice
            tone="danger"
            icon="lock-clock"
            text={t('signIn.locked', {
              time: formatCountdown(lockSecondsLeft),
            })}
          />
        )}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  widePage: { width: 440, maxHeight: 620, margin: 'auto' },
  header: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  navigation: { minHeight: MIN_TOUCH_SIZE },
  back: { marginLeft: -spacing.md },
  step: { flex: 1, height: 4, borderRadius: 2 },
});
