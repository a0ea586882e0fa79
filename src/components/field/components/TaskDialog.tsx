import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fieldSchemas } from '../../../../domain/api/field';
import { useForm, useOperation, useRequestId, useToday } from '../../../hooks';
import {
  ACTIVE_MEMBER_SOURCE,
  DayField,
  FormDialog,
  RecordField,
  TextField,
} from '../../common';

export function TaskDialog({ onDismiss }: { onDismiss(): void }): ReactElement {
  const { t } = useTranslation();
  const { today } = useToday();
  const createTask = useOperation('createTask', ['tasks']);
  const form = useForm({
    initialValues: {
      requestId: useRequestId(),
      title: '',
      assigneeId: '',
      dueDate: today,
    },
    schema: fieldSchemas.createTask,
    onSubmit: async (task) => {
      await createTask.mutateAsync(task);
      onDismiss();
    },
  });
  return (
    <FormDialog
      title={t('field.createTask')}
      confirmLabel={t('common.save')}
      form={form}
      onDismiss={onDismiss}
    >
      <TextField label={t('field.titleLabel')} {...form.bindField('title')} />
      <RecordField
        label={t('field.assignee')}
        source={ACTIVE_MEMBER_SOURCE}
        {...form.bindField('assigneeId')}
      />
      <DayField
        label={t('field.dueDate')}
        minimum={today}
        {...form.bindField('dueDate')}
      />
    </FormDialog>
  );
}
