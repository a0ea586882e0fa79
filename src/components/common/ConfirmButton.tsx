import type { ReactElement } from 'react';
import { AppText } from './AppText';
import type { ButtonProps } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { DialogButton } from './DialogButton';

interface ConfirmButtonProps extends Pick<
  ButtonProps,
  'label' | 'variant' | 'icon'
> {
  /** Both default to `label`. */
  title?: string;
  confirmLabel?: string;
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
          title={label}
          confirmLabel={label}
          {...dialogProps}
          onDismiss={closeDialog}
        >
          <AppText tone="muted">{description}</AppText>
        </ConfirmDialog>
      )}
    />
  );
}
