import type { DeviceType, MappingState } from './entities';

interface MatchedRecord {
  matchedBy: 'label_code' | 'asset_tag' | 'cable_label' | 'port_label';
  recordId: string;
  label: string;
  description: string | null;
}

/** A record that a scanned code names. */
export type ScanMatch =
  | (MatchedRecord & { recordType: 'device'; deviceType: DeviceType })
  | (MatchedRecord & { recordType: 'mapping'; state: MappingState });
