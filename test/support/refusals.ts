/** Resolves to the refusal's reason, or to "accepted". */
export function getOutcome(request) {
  return request.then(
    () => 'accepted',
    (error) => error.reason ?? Promise.reject(error)
  );
}

/** Runs `count` requests at once, and counts their outcomes. */
export async function countParallelOutcomes(count, sendRequest) {
  const outcomes = await Promise.all(
    Array.from({ length: count }, (_unused, index) =>
      getOutcome(sendRequest(index))
    )
  );
  return outcomes.reduce(
    (counts, outcome) => ({ ...counts, [outcome]: (counts[outcome] ?? 0) + 1 }),
    {}
  );
}
