import { Directory, File, Paths } from 'expo-file-system';

export const EXPORT_DIRECTORY_NAME = 'exports';

/** Returns the location for an export, creating its directory. An older file may exist there. */
export function locateExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}
