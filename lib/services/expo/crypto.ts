import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import type { CryptoService } from '../crypto';

function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function createExpoCrypto(): CryptoService {
  const encoder = new TextEncoder();
  return {
    createId: randomUUID,
    async hashText(text) {
      // `digest` stays on the JavaScript thread; `digestStringAsync` changes thread on each call.
      const hash = await digest(CryptoDigestAlgorithm.SHA256, encoder.encode(text));
      return encodeHex(new Uint8Array(hash));
    },
  };
}
