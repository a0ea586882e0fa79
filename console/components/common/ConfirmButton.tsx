import type { ReactElement } from 'react';
import {
  AppText,
  ConfirmDialog,
  type ButtonProps,
} from '../../../src/components/common';
import { DialogButton } from './DialogButton';

interface ConfirmButtonProps extends Pick<
  ButtonProps,
  'label' | 'variant' | 'icon'
> {
  title: string;
  description: string;
  isDestructive?: boolean;
  onConfirm(): Promise<unknown>;
}

export function ConfirmButton({
  label,
  variant = 'secondary',
  icon,
  description,
  ...dialogProps
}: ConfirmButtonProps): ReactElement {
  return (
    <DialogButton
      {...{ label, variant, icon }}
      renderDialog={(closeDialog) => (
        <ConfirmDialog
          {...dialogProps}
          confirmLabel={label}
          onDismiss={closeDialog}
        >
          <AppText tone="muted">{description}</AppText>
        </ConfirmDialog>
      )}
    />
  );
}
