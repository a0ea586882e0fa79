import type { ReactElement, ReactNode } from 'react';
import {
  FormDialog,
  TextField,
  type DismissProps,
} from '../../../src/components/common';
import type { Form } from '../../../src/hooks';
import { useConsoleText } from '../../hooks';

interface NameDialogProps<Values> extends DismissProps {
  title: string;
  form: Form<Values>;
  children?: ReactNode;
}

export function NameDialog<Values extends { name: string }>({
  children,
  ...dialogProps
}: NameDialogProps<Values>): ReactElement {
  const t = useConsoleText();
  const { form } = dialogProps;
  return (
    <FormDialog {...dialogProps} confirmLabel={t('common.save')}>
      <TextField
        label={t('console:shared.name')}
        autoFocus
        onSubmitEditing={form.submit}
        {...form.bindPath('name')}
      />
      {children}
    </FormDialog>
  );
}
