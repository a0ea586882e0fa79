import type { ReactElement } from 'react';
import type { Payload } from '../../../domain/api';
import { TextField } from '../../../src/components/common';
import type { Form } from '../../../src/hooks';
import { useConsoleText } from '../../hooks';
import { AmountTextField, Columns } from '../common';

export const EMPTY_SIM = { msisdn: '', operatorAccountId: '', uvStock: '0' };

export function toSimPayload(
  values: typeof EMPTY_SIM
): Payload<'addSim'>['sim'] {
  return {
    ...values,
    operatorAccountId: values.operatorAccountId.trim() || null,
  };
}

interface SimFieldsProps {
  form: Pick<Form<object>, 'bindPath'>;
  /** The SIM's dotted path in the form's values. */
  path: string;
}

export function SimFields({ form, path }: SimFieldsProps): ReactElement {
  const t = useConsoleText();
  return (
    <Columns>
      <TextField
        label={t('console:affiliation.simNumber')}
        inputMode="tel"
        {...form.bindPath(`${path}.msisdn`)}
      />
      <TextField
        label={t('console:affiliation.operatorAccount')}
        placeholder={t('console:shared.optional')}
        {...form.bindPath(`${path}.operatorAccountId`)}
      />
      <AmountTextField
        label={t('figures.uvStock')}
        {...form.bindPath(`${path}.uvStock`)}
      />
    </Columns>
  );
}
