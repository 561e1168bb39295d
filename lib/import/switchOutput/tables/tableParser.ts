import type { MacEntry, SwitchOutputPort } from '@/types/switchOutput';

export type PortMedia = 'copper' | 'transceiver';

/** The columns of a status row. A parser omits those that its table lacks. */
export type PortRow = Pick<SwitchOutputPort, 'label' | 'linkState'> &
  Partial<Omit<SwitchOutputPort, 'lineNumber' | 'isUplink'>> & { media: PortMedia | null };

export type TableRow =
  | { kind: 'port'; port: PortRow }
  | { kind: 'logical_interface'; label: string }
  | { kind: 'mac_entry'; macEntry: MacEntry }
  /** A valid line that says nothing about a physical port, such as the switch's own MAC address. */
  | { kind: 'ignored' };

/** The parser of one table shape. Lines are trimmed and have single spaces between words. */
export interface TableParser {
  content: 'status' | 'mac_addresses';
  headerPattern: RegExp;
  /** Returns null when `line` is not a row of this table. */
  parseRow: (line: string) => TableRow | null;
}
