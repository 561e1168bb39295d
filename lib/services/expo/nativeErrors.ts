/** Returns the `code` that an Expo module derives from its exception's class name, if any. */
export function getNativeErrorCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}
