import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { reasonSchema } from '../../../domain/schemas';
import { useForm } from '../../hooks';
import { AppText } from './AppText';
import { FormDialog } from './FormDialog';
import { TextField } from './TextField';

const schema = v.object({ reason: reasonSchema });

interface ReasonDialogProps {
  title: string;
  description: string;
  confirmLabel: string;
  onConfirm(reason: string): Promise<unknown>;
  onDismiss(): void;
}

export function ReasonDialog({
  description,
  onConfirm,
  ...dialogProps
}: ReasonDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { reason: '' },
    schema,
    onSubmit: async ({ reason }) => {
      await onConfirm(reason);
      dialogProps.onDismiss();
    },
  });
  return (
    <FormDialog {...dialogProps} form={form} isDestructive>
      <AppText tone="muted">{description}</AppText>
      <TextField
        label={t('common.reason')}
        multiline
        autoFocus
        {...form.bindField('reason')}
      />
    </FormDialog>
  );
}
