import { createHash, webcrypto } from 'node:crypto';

import { digest } from 'expo-crypto';

import { createExpoCrypto } from '@/lib/services/expo/crypto';

jest.mock('expo-crypto');

it.each(['', 'abc', 'Gi1/0/1 → Büro'])('hashes the UTF-8 bytes of "%s" to hex', async (text) => {
  digest.mockImplementation((algorithm, bytes) => webcrypto.subtle.digest(algorithm, bytes));

  const hash = await createExpoCrypto().hashText(text);

  expect(hash).toBe(createHash('sha256').update(text).digest('hex'));
});
