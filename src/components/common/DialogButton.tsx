import { useState, type ReactElement, type ReactNode } from 'react';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

export interface DismissProps {
  onDismiss(): void;
}

interface DialogButtonProps extends Omit<ButtonProps, 'onPress'> {
  renderDialog(closeDialog: () => void): ReactNode;
}

/** Mounts its dialog on each press, so every opening has a new form and requestId. */
export function DialogButton({
  renderDialog,
  ...buttonProps
}: DialogButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        needsConnection
        {...buttonProps}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && renderDialog(() => setIsOpen(false))}
    </>
  );
}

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
