export interface CryptoService {
  /** Returns a random UUID. */
  createId: () => string;
  /** Returns the SHA-256 of the text's UTF-8 bytes as lowercase hex. */
  hashText: (text: string) => Promise<string>;
}
