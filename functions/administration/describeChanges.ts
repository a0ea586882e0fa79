import type { AuditDetails } from '../../domain/records';

/** Returns each changed field as `field` and `fieldBefore`, or null if none changed. */
export function describeChanges<Field extends string>(
  before: Record<NoInfer<Field>, AuditDetails[string]>,
  after: Record<Field, AuditDetails[string]>
): AuditDetails | null {
  const entries = (Object.keys(after) as Field[])
    .filter((field) => before[field] !== after[field])
    .flatMap((field) => [
      [field, after[field]],
      [`${field}Before`, before[field]],
    ]);
  return entries.length === 0 ? null : Object.fromEntries(entries);
}
