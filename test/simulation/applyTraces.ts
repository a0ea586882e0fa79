import assert from 'node:assert/strict';

// The model has no pairing, and lets a rate start before a row that posted nothing
// (invalidInput). It takes these refusals as given, and predicts every other one.
const UNMODELLED_REFUSAL_REASONS = [
  'alreadySettled',
  'movementNotLinkable',
  'transferAlreadyPosted',
  'invalidInput',
];

/**
 * Applies calls to the model in the order that Firestore serialised them: by
 * the affiliation version that each read, with that version's one writer last.
 */
export function applyTraces(scenario, traces) {
  const serialised = traces.toSorted(
    (left, right) =>
      left.version - right.version || left.hasWrites - right.hasWrites
  );
  for (const { call, affiliationId, refusalReason } of serialised) {
    if (UNMODELLED_REFUSAL_REASONS.includes(refusalReason)) {
      continue;
    }
    const subject = scenario.subjects.find(
      ({ affiliation }) => affiliation.id === affiliationId
    );
    const hasEffect = call.updateModel?.(subject);
    assert(
      !(hasEffect && refusalReason),
      `The server refused with ${refusalReason} a call that the model accepts`
    );
  }
}
