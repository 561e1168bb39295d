import type { ScreenLink } from '@/types/navigation';
import type { ScanMatch, ScannedRecord } from '@/types/scanMatch';

/** Lists the spellings of `code`. iOS drops the leading zero of an EAN-13, and Android keeps it. */
export function listCodeVariants(code: string): string[] {
  if (/^\d{12}$/.test(code)) return [code, `0${code}`];
  if (/^0\d{12}$/.test(code)) return [code, code.slice(1)];
  return [code];
}

/** Returns the only match or the only asset tag match, which opens without a chooser. */
export function findUnambiguousMatch(matches: readonly ScanMatch[]): ScanMatch | undefined {
  if (matches.length === 1) return matches[0];
  const assetTagMatches = matches.filter((match) => match.matchedBy === 'asset_tag');
  return assetTagMatches.length === 1 ? assetTagMatches[0] : undefined;
}

/** During a cutover, a mapping with a destination opens in Cutover, ready to mark. */
export function getScanMatchLink(record: ScannedRecord, isCutoverActive: boolean): ScreenLink {
  if (record.recordType === 'device') {
    return { screen: 'DeviceDetail', params: { deviceId: record.recordId } };
  }
  const canMark = isCutoverActive && record.state !== 'unmapped';
  return { screen: canMark ? 'Cutover' : 'MappingDetail', params: { mappingId: record.recordId } };
}
