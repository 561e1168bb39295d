import { Directory, File, Paths } from 'expo-file-system';

export const EXPORT_DIRECTORY_NAME = 'exports';

/** Returns the location for an export, creating its directory. An older file may exist there. */
export function locateExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  // Joining path segments leaves `[` and `]` unescaped, and Android's URI parser rejects them.
  return new File(`${directory.uri}/${encodeURIComponent(fileName)}`);
}
