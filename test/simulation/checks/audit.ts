import { assertSameValues } from './assertSameValues';

function countEntries(entries) {
  const counts = {};
  for (const { action, targetId, actorId } of entries) {
    const key = `${action} of ${targetId} by ${actorId}`;
    counts[key] = (counts[key] ?? 0) + 1;
  }
  return counts;
}

/** Checks that each action that took effect has one entry, and nothing else has any. */
export async function checkAuditEntries(scenario) {
  const creationEntries = scenario.subjects
    .flatMap(({ model }) => [...model.movements.byRequestId.values()])
    .map(({ id, createdBy }) => ({
      action: 'movement.create',
      targetId: id,
      actorId: createdBy,
    }));
  assertSameValues(
    'the audit entries',
    countEntries(await scenario.network.listRecords('auditEntries')),
    countEntries([
      ...scenario.setupAuditEntries,
      ...creationEntries,
      ...scenario.expectedAuditEntries.values(),
    ])
  );
}
