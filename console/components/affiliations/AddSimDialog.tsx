import type { ReactElement } from 'react';
import type { Affiliation } from '../../../domain/records';
import {
  FormDialog,
  Notice,
  type DismissProps,
} from '../../../src/components/common';
import { useConsoleText, useLocalTime, useOperationForm } from '../../hooks';
import { OpeningTimeField } from './OpeningTimeField';
import { EMPTY_SIM, SimFields, toSimPayload } from './SimFields';

export function AddSimDialog({
  affiliation,
  onDismiss,
}: DismissProps & { affiliation: Affiliation }): ReactElement {
  const t = useConsoleText();
  const { localNow, toTimestamp } = useLocalTime();
  const form = useOperationForm('addSim', {
    initialValues: { sim: EMPTY_SIM, openedAt: localNow },
    toPayload: ({ sim, openedAt }, requestId) => ({
      requestId,
      affiliationId: affiliation.id,
      sim: toSimPayload(sim),
      openedAt: toTimestamp(openedAt),
    }),
    onSaved: onDismiss,
  });
  return (
    <FormDialog
      isWide
      title={t('console:affiliation.addSim')}
      confirmLabel={t('common.save')}
      {...{ form, onDismiss }}
    >
      <SimFields form={form} path="sim" />
      <OpeningTimeField {...form.bindField('openedAt')} />
      <Notice tone="accent" text={t('console:affiliation.addSimHint')} />
    </FormDialog>
  );
}
