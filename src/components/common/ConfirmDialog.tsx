import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Form } from '../../hooks';
import { AppText } from './AppText';
import { Button, ButtonRow } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { ErrorNotice } from './Notice';

interface ActionDialogProps extends Omit<DialogProps, 'footer'> {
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

function DialogActions({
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

interface FormDialogProps extends ActionDialogProps {
  form: Pick<
    Form<object>,
    'submit' | 'submitError' | 'isSubmitting' | 'isDirty'
  >;
}

/** Asks before it discards what was typed. */
export function FormDialog({ form, ...props }: FormDialogProps): ReactElement {
  const { t } = useTranslation();
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);

  function requestDismiss(): void {
    if (form.isDirty) {
      setIsAskingToDiscard(true);
    } else {
      props.onDismiss();
    }
  }

  const footer = isAskingToDiscard ? (
    <>
      <AppText isStrong>{t('common.discardQuestion')}</AppText>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.keepEditing')}
          onPress={() => setIsAskingToDiscard(false)}
        />
        <Button
          variant="danger"
          label={t('common.discard')}
          onPress={props.onDismiss}
        />
      </ButtonRow>
    </>
  ) : (
    <DialogActions
      {...props}
      error={form.submitError}
      isBusy={form.isSubmitting}
      onConfirm={form.submit}
      onDismiss={requestDismiss}
    />
  );
  return <Dialog {...props} onDismiss={requestDismiss} footer={footer} />;
}
