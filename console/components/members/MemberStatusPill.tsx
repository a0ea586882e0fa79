import type { ReactElement } from 'react';
import type { User } from '../../../domain/records';
import { Pill } from '../../../src/components/common';
import { useConsoleText } from '../../hooks';

export function MemberStatusPill({ user }: { user: User }): ReactElement {
  const t = useConsoleText();
  return user.disabled ? (
    <Pill tone="muted" label={t('console:member.disabled')} />
  ) : (
    <Pill tone="positive" label={t('console:member.active')} />
  );
}
