import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText, useServices, useToast } from '../../hooks';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';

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
