import { format } from 'date-fns/format';

// 48 code points are at most 192 bytes, which leaves the suffix room in a 255-byte file name.
const MAX_PROJECT_NAME_CODE_POINTS = 48;
const RESERVED_CHARACTERS = /[\0-\x1F\x7F/\\:*?"<>|#%\u202A-\u202E\u2066-\u2069]/g;

interface ExportFileNameParts {
  projectName: string;
  /** What the file holds: "Port map", "Report". */
  contentName: string;
  now: Date;
  extension: string;
}

/** "Floor 3 access refresh - Port map - 2027-01-16.csv", valid on every file system. */
export function formatExportFileName(parts: ExportFileNameParts): string {
  const safeName = parts.projectName
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const shortName = Array.from(safeName).slice(0, MAX_PROJECT_NAME_CODE_POINTS).join('').trim();
  const date = format(parts.now, 'yyyy-MM-dd');
  return `${shortName || 'Project'} - ${parts.contentName} - ${date}.${parts.extension}`;
}
