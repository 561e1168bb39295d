import { createHash, randomUUID } from 'node:crypto';

import type { CryptoService } from '@/lib/services/crypto';

export const nodeCrypto: CryptoService = {
  createId: randomUUID,
  hashText: async (text) => createHash('sha256').update(text).digest('hex'),
};
