import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

interface DialogButtonProps extends Omit<ButtonProps, 'onPress'> {
  children(closeDialog: () => void): ReactNode;
}

/** A button that opens the dialog for a write. */
export function DialogButton({
  children,
  ...buttonProps
}: DialogButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        needsConnection
        {...buttonProps}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && children(() => setIsOpen(false))}
    </>
  );
}

interface ConfirmButtonProps extends Omit<ButtonProps, 'onPress'> {
  consequence: string;
  onConfirm(): Promise<unknown>;
}

export function ConfirmButton({
  consequence,
  onConfirm,
  ...buttonProps
}: ConfirmButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DialogButton {...buttonProps}>
      {(closeDialog) => (
        <ConfirmDialog
          title={buttonProps.label}
          confirmLabel={t('common.confirm')}
          onConfirm={onConfirm}
          onDismiss={closeDialog}
        >
          <AppText>{consequence}</AppText>
        </ConfirmDialog>
      )}
    </DialogButton>
  );
}
