import { useState, type ReactElement, type ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';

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
        opensDialog
        {...buttonProps}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && renderDialog(() => setIsOpen(false))}
    </>
  );
}
