import * as fc from 'fast-check';

/** Checks a property over generated values. The seed is fixed, so a failure repeats. */
export const forAll = (...arbitrariesThenCheck) =>
  fc.assert(fc.property(...arbitrariesThenCheck), { seed: 20270107, numRuns: 300 });
