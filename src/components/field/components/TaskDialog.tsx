import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fieldSchemas } from '../../../../domain/api/field';
import { useForm, useOperation, useRequestId, useToday } from '../../../hooks';
import {
  DayField,
  FormDialog,
  MEMBER_SOURCE,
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
        source={MEMBER_SOURCE}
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
