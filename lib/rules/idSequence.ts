const COUNTER_DIGIT_COUNT = 4;
const IDS_PER_PREFIX = 16 ** COUNTER_DIGIT_COUNT;

/**
 * Returns a generator of ascending ids: a random UUID whose last hex digits are a counter. Rows
 * that are created together are then adjacent in each index on an id, so that writing and joining
 * them visits few pages.
 */
export function createIdSequence(createRandomId: () => string): () => string {
  let prefix = '';
  let counter = 0;
  return () => {
    if (counter === 0) prefix = createRandomId().slice(0, -COUNTER_DIGIT_COUNT);
    const id = prefix + counter.toString(16).padStart(COUNTER_DIGIT_COUNT, '0');
    counter = (counter + 1) % IDS_PER_PREFIX;
    return id;
  };
}
