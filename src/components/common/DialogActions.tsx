import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from './Button';
import type { DialogProps } from './Dialog';
import { ErrorNotice } from './Notice';

export interface ActionDialogProps extends Omit<DialogProps, 'footer'> {
  confirmLabel: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  needsConnection?: boolean;
}

interface DialogActionsProps extends ActionDialogProps {
  error: unknown;
  isBusy: boolean;
  onConfirm(): void;
}

export function DialogActions({
  needsConnection = true,
  ...props
}: DialogActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ErrorNotice error={props.error} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={props.onDismiss}
        />
        <Button
          variant={props.isDestructive ? 'danger' : 'primary'}
          label={props.confirmLabel}
          isBusy={props.isBusy}
          isDisabled={props.isDisabled}
          needsConnection={needsConnection}
          onPress={props.onConfirm}
        />
      </ButtonRow>
    </>
  );
}
