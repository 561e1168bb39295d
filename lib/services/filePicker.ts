export interface PickedFile {
  name: string;
  byteCount: number;
  /** Reads up to `length` bytes from `offset`. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
