import type { ReactElement } from 'react';
import type { FieldBinding } from '../../../src/hooks';
import { useConsoleText } from '../../hooks';
import { DateTimeField } from '../common';

export function OpeningTimeField(field: FieldBinding<string>): ReactElement {
  const t = useConsoleText();
  return (
    <DateTimeField
      type="datetime-local"
      label={t('console:affiliation.openedAt')}
      hint={t('console:affiliation.openedAtHint')}
      {...field}
    />
  );
}
