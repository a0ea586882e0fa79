import type { ReactElement } from 'react';
import type { User } from '../../../domain/records';
import { ROLES, type Role } from '../../../domain/scope';
import {
  POINT_OF_SALE_SOURCE,
  RecordField,
  SelectField,
  type Option,
} from '../../../src/components/common';
import type { Form } from '../../../src/hooks';
import { useConsoleText, type ConsoleText } from '../../hooks';
import { BRANCH_SOURCE, Columns } from '../common';

export interface AssignmentValues {
  role: Role;
  branchId: string;
  posId: string;
}

export function listRoleOptions(t: ConsoleText): Option<Role>[] {
  return ROLES.map((role) => ({ value: role, label: t(`roles.${role}`) }));
}

export function toAssignment({
  role,
  branchId,
  posId,
}: AssignmentValues): Pick<User, keyof AssignmentValues> {
  return { role, branchId: branchId || null, posId: posId || null };
}

export function AssignmentFields({
  form,
}: {
  form: Pick<Form<AssignmentValues>, 'values' | 'bindPath'>;
}): ReactElement {
  const t = useConsoleText();
  const { role } = form.values;
  return (
    <Columns minWidth={240}>
      <SelectField
        label={t('console:member.role')}
        options={listRoleOptions(t)}
        {...form.bindPath('role')}
      />
      {role === 'branchManager' && (
        <RecordField
          label={t('common.branch')}
          source={BRANCH_SOURCE}
          {...form.bindPath('branchId')}
        />
      )}
      {role === 'agent' && (
        <RecordField
          label={t('common.pointOfSale')}
          source={POINT_OF_SALE_SOURCE}
          {...form.bindPath('posId')}
        />
      )}
    </Columns>
  );
}
