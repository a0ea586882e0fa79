export const ROLES = ['agent', 'branchManager', 'networkAdmin'] as const;
export type Role = (typeof ROLES)[number];

/** Where a record belongs. A null never matches a null. */
export interface Scope {
  networkId: string;
  branchId: string | null;
  posId: string | null;
}

export interface PosScope extends Scope {
  branchId: string;
  posId: string;
}

/** A member, as access rules see them. */
export interface Principal extends Scope {
  userId: string;
  role: Role;
}

/** The fields that a record must share with a member for them to read it. */
export const SCOPE_FIELDS: Record<Role, readonly (keyof Scope)[]> = {
  agent: ['networkId', 'posId'],
  branchManager: ['networkId', 'branchId'],
  networkAdmin: ['networkId'],
};

export function isInScope(principal: Principal, record: Scope): boolean {
  return SCOPE_FIELDS[principal.role].every(
    (field) => principal[field] !== null && principal[field] === record[field]
  );
}

export function isSupervisor(member: { role: Role }): boolean {
  return member.role !== 'agent';
}

export function pickScope<T extends Scope>(record: T): Pick<T, keyof Scope> {
  const { networkId, branchId, posId } = record;
  return { networkId, branchId, posId };
}
