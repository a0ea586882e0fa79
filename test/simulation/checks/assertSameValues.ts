const MAX_LISTED_DIFFERENCE_COUNT = 10;

/** Compares two flat objects as text, and names each key that differs. */
export function assertSameValues(label, stored, expected) {
  const differences = Object.keys({ ...stored, ...expected })
    .filter((key) => String(stored[key]) !== String(expected[key]))
    .map((key) => `  ${key}: stored ${stored[key]}, expected ${expected[key]}`);
  if (differences.length > 0) {
    const listed = differences.slice(0, MAX_LISTED_DIFFERENCE_COUNT);
    throw new Error([`Mismatch in ${label}`, ...listed].join('\n'));
  }
}
