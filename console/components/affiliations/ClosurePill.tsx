import type { ReactElement } from 'react';
import { Pill } from '../../../src/components/common';
import { useConsoleText } from '../../hooks';

export function ClosurePill({ isClosed }: { isClosed: boolean }): ReactElement {
  const t = useConsoleText();
  return isClosed ? (
    <Pill tone="muted" label={t('balances.closed')} />
  ) : (
    <Pill tone="positive" label={t('console:affiliation.active')} />
  );
}
