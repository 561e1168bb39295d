import fc from 'fast-check';

import { AppError } from '@/lib/errors';
import { getNewDeviceValues, previewPorts } from '@/lib/rules/devices/deviceForm';
import { expandPortPattern } from '@/lib/rules/devices/portPatterns';
import { listFaceplateSections } from '@/lib/rules/faceplateGeometry';
import { createMutatedText } from '@/test/support/mutatedText';

const SEED = 20270109;
const LIMIT_MESSAGE = 'A device can have at most 5,000 ports.';

it.each([
  ['Gi[1-2]/0/[1-2]', ['Gi1/0/1', 'Gi1/0/2', 'Gi2/0/1', 'Gi2/0/2']],
  ['ge-0/0/[0-1]', ['ge-0/0/0', 'ge-0/0/1']],
  ['Fa0/[1-2], Gi0/1', ['Fa0/1', 'Fa0/2', 'Gi0/1']],
  ['[1, 3, 5 – 6]', ['1', '3', '5', '6']],
  ['[A-B][09-10]', ['A09', 'A10', 'B09', 'B10']],
])('expands %s', (pattern, expectedLabels) => {
  expect(expandPortPattern(pattern)).toEqual(expectedLabels);
});

it.each([
  ['Gi1/0/[1-48', 'A bracket has no partner'],
  ['Gi1/0/1-48]', 'A bracket has no partner'],
  ['[[1-2]]', 'A bracket has no partner'],
  ['[48-1]', '[48-1] is backwards'],
  ['[1-]', '[1-] is not a range'],
  ['[]', '[] is not a range'],
  ['[1-5001]', LIMIT_MESSAGE],
  ['[1-100]/[1-51]', LIMIT_MESSAGE],
  ['x'.repeat(201), 'Use at most 200 characters.'],
])('rejects %s', (pattern, expectedMessage) => {
  expect(() => expandPortPattern(pattern)).toThrow(expectedMessage);
});

it('gives a drawable result or a message for any mutated pattern', () => {
  const validPatterns = ['Gi[1-2]/0/[1-48]', 'Fa0/[1-24], Gi0/[1,2]', '[A-D][01-24]'];
  const mutatedPattern = createMutatedText(validPatterns, {
    insertedText: fc.string({ unit: fc.constantFrom(...'[]-,/:;. 019aZ\0é'), maxLength: 3 }),
    maxDeleteCount: 2,
    maxEditCount: 4,
  });

  const property = fc.property(mutatedPattern, (portPattern) => {
    const values = { ...getNewDeviceValues({}), portSource: 'pattern', portPattern };
    const { plan, members, error } = previewPorts(values, []);
    if (!plan) return error instanceof AppError && error.fieldName === 'portPattern';
    const sections = members.flatMap((member) => listFaceplateSections(member, 'switch'));
    return sections.flatMap((section) => section.ports).length === plan.ports.length;
  });

  fc.assert(property, { seed: SEED, numRuns: 1000 });
});

// Expanding any of these ranges would exhaust memory.
it('refuses a huge range before expanding it', () => {
  const lastNumber = fc.bigInt({ min: 10n ** 10n, max: 10n ** 80n });

  const property = fc.property(lastNumber, (last) => {
    expect(() => expandPortPattern(`Gi[1-${last}]/0/[1-${last}]`)).toThrow(LIMIT_MESSAGE);
  });

  fc.assert(property, { seed: SEED });
});
