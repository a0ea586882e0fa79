import fc from 'fast-check';

const SEED = 20270105;

export function assertProperty(arbitraries, predicate, runCount = 300) {
  fc.assert(fc.property(...arbitraries, predicate), {
    seed: SEED,
    numRuns: runCount,
  });
}
