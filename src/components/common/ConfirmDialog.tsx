import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Dialog } from './Dialog';
import { DialogActions, type ActionDialogProps } from './DialogActions';

interface ConfirmDialogProps extends ActionDialogProps {
  /** The dialog closes when it resolves, and shows the error when it rejects. */
  onConfirm(): Promise<unknown>;
}

export function ConfirmDialog({
  onConfirm,
  ...props
}: ConfirmDialogProps): ReactElement {
  const action = useMutation({ mutationFn: () => onConfirm() });
  return (
    <Dialog
      {...props}
      footer={
        <DialogActions
          {...props}
          error={action.error}
          isBusy={action.isPending}
          onConfirm={() =>
            action.mutate(undefined, { onSuccess: () => props.onDismiss() })
          }
        />
      }
    />
  );
}
