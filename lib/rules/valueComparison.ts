/** The outcome of comparing a source port's value with its destination's. */
export type ValueComparison = 'match' | 'mismatch' | 'not_recorded';
