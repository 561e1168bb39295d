import type { DeviceType, MappingState } from './entities';

export type ScannedRecord =
  | { recordType: 'device'; recordId: string; deviceType: DeviceType }
  | { recordType: 'mapping'; recordId: string; state: MappingState };

/** A record that a scanned code names, as the chooser lists it. */
export type ScanMatch = ScannedRecord & {
  matchedBy: 'label_code' | 'asset_tag' | 'cable_label' | 'port_label';
  label: string;
  description: string | null;
};
