import type { LinkState, Mapping } from './entities';

/** The labels of both ends of a mapping. */
export interface MappingEnds {
  sourceDeviceName: string;
  sourcePortLabel: string;
  destDeviceName: string | null;
  destPortLabel: string | null;
}

/** A mapping joined with its ports and their devices. Unprefixed port fields are the source's. */
export interface MappingRow
  extends MappingEnds, Omit<Mapping, 'projectId' | 'excludedAt' | 'verdictEvidence' | 'verdictAt'> {
  sourceDeviceId: string;
  vlan: string | null;
  speed: string | null;
  description: string | null;
  linkState: LinkState | null;
  macAddresses: string | null;
  isUplink: boolean;
  isInUse: boolean;
  destDeviceId: string | null;
  destVlan: string | null;
  destSpeed: string | null;
}
