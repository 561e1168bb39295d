import type { LinkState } from './entities';

/** A physical port's line in a status table. */
export interface SwitchOutputPort {
  label: string;
  lineNumber: number;
  linkState: LinkState;
  /** Normalized by `parseVlanCell`. */
  vlan: string | null;
  /** True when the port carries tagged VLANs. */
  isTrunk: boolean;
  /** The untagged VLAN of a trunk, on platforms that print it. */
  nativeVlan: string | null;
  /** Mb/s as digits, or `auto`. */
  speed: string | null;
  /** As printed: Cisco truncates it silently, and ProCurve ends it with `...`. */
  description: string | null;
  /** True for a transceiver slot on an otherwise copper switch. */
  isUplink: boolean;
}

/** A unicast MAC address on a physical port. */
export interface MacEntry {
  /** As the MAC table spells it, which can differ from the status table. */
  portLabel: string;
  /** Lowercase with colons. */
  macAddress: string;
}

export interface UnreadLine {
  lineNumber: number;
  text: string;
}

export interface LogicalInterface {
  label: string;
  lineNumber: number;
}

/** What a terminal log says about one switch. Each port and each MAC entry occurs once. */
export interface SwitchOutput {
  /** From the prompt; null when the log has none. */
  hostname: string | null;
  hasStatusTable: boolean;
  hasMacTable: boolean;
  ports: SwitchOutputPort[];
  macEntries: MacEntry[];
  unreadLines: UnreadLine[];
  logicalInterfaces: LogicalInterface[];
}
