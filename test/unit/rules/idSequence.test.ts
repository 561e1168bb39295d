import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { createIdSequence } from '@/lib/rules/idSequence';

function createIds(idCount) {
  return Array.from({ length: idCount }, createIdSequence(randomUUID));
}

it('generates version 4 UUIDs', () => {
  expect(z.array(z.uuidv4()).safeParse(createIds(300)).success).toBe(true);
});

it('generates ids in ascending order', () => {
  const ids = createIds(300);

  expect([...ids].sort()).toEqual(ids);
});

it('repeats no id after its counter wraps around', () => {
  expect(new Set(createIds(70_000)).size).toBe(70_000);
});

it('shares no id with another sequence', () => {
  expect(new Set([...createIds(300), ...createIds(300)]).size).toBe(600);
});
