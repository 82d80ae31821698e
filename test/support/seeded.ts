import fc from 'fast-check';

/** Checks a property on the same few hundred cases every time. */
export function holds<T>(property: fc.IRawProperty<T>, numRuns = 300) {
  return fc.assert(property, {seed: 20270301, numRuns});
}
