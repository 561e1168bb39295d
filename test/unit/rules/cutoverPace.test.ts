import { calculateMsPerCable, estimateMoves } from '@/lib/rules/cutoverPace';

const MINUTE_MS = 60_000;

function createInstant(minute) {
  return new Date(minute * MINUTE_MS).toISOString();
}

function buildBatch(minute, cableCount = 1) {
  return { movedAt: createInstant(minute), cableCount };
}

describe('calculateMsPerCable', () => {
  it('has no pace after three moves', () => {
    expect(calculateMsPerCable([buildBatch(2), buildBatch(1), buildBatch(0)])).toBeNull();
  });

  it('averages the intervals between moves', () => {
    expect(calculateMsPerCable([buildBatch(6), buildBatch(3), buildBatch(1), buildBatch(0)])).toBe(
      2 * MINUTE_MS,
    );
  });

  it('spreads the interval before a bulk move over its cables', () => {
    expect(
      calculateMsPerCable([buildBatch(26, 24), buildBatch(2), buildBatch(1), buildBatch(0)]),
    ).toBe(MINUTE_MS);
  });

  it('leaves out an interruption', () => {
    const batches = [93, 92, 2, 1, 0].map((minute) => buildBatch(minute));

    expect(calculateMsPerCable(batches)).toBe(MINUTE_MS);
  });
});

describe('estimateMoves', () => {
  it.each([
    [createInstant(45), 15 * MINUTE_MS],
    [createInstant(20), -10 * MINUTE_MS],
    [null, null],
  ])('compares 30 minutes of moves with a window that ends at %s', (windowEnd, spareMs) => {
    expect(estimateMoves(30, MINUTE_MS, new Date(0), windowEnd)).toMatchObject({ spareMs });
  });
});
