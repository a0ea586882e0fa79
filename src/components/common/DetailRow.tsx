import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorText, useServices, useToast } from '../../hooks';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';

interface DetailRowProps {
  label: string;
  /** The row is omitted when there is no value. */
  value: string | null | undefined;
}

export function DetailRow({
  label,
  value,
}: DetailRowProps): ReactElement | null {
  if (!value) {
    return null;
  }
  return (
    <Row gap="lg" isSpread isWrapping>
      <AppText variant="label" tone="muted" style={styles.text}>
        {label}
      </AppText>
      <AppText style={styles.text}>{value}</AppText>
    </Row>
  );
}

interface CopyableRowProps {
  label: string;
  value: string;
}

export function CopyableRow({ label, value }: CopyableRowProps): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const showToast = useToast();
  const getErrorText = useErrorText();

  function copyValue(): void {
    device.copyText(value).then(
      () => showToast(t('common.copied')),
      (error) => showToast(getErrorText(error))
    );
  }

  return (
    <Row>
      <Stack isFlexible>
        <AppText variant="label" tone="muted">
          {label}
        </AppText>
        <AppText variant="heading" selectable>
          {value}
        </AppText>
      </Stack>
      <IconButton
        icon="content-copy"
        tone="accent"
        label={t('common.copy', { label })}
        onPress={copyValue}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
