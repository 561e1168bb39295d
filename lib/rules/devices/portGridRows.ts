import { groupBy } from '../groupBy';
import { groupPortsByMember, type LayoutPort, type StackMember } from '../portLayout';

export type PortGridRow<Item> =
  | { kind: 'member'; member: StackMember<Item>; isStackMember: boolean }
  | { kind: 'heading'; title: string; range: string }
  | { kind: 'ports'; ports: Item[] };

/** "Gi1/0/1 to Gi1/0/48", or the label of a single port. */
export function formatPortRange(ports: readonly Pick<LayoutPort, 'label'>[]): string {
  const endPorts = ports.length > 1 ? [ports[0], ports.at(-1)] : ports;
  return endPorts.map((port) => port?.label).join(' to ');
}

/** A cell shows only its port's number, so each bank has a heading with the full labels. */
function listBankRows<Item extends LayoutPort>(
  ports: readonly Item[],
  columnCount: number,
): PortGridRow<Item>[] {
  const title = ports.every((port) => port.isUplink) ? 'Uplinks' : 'Ports';
  const rows: PortGridRow<Item>[] = [{ kind: 'heading', title, range: formatPortRange(ports) }];
  for (let offset = 0; offset < ports.length; offset += columnCount) {
    rows.push({ kind: 'ports', ports: ports.slice(offset, offset + columnCount) });
  }
  return rows;
}

/** Lays out the ports of one device as list rows, member by member and bank by bank. */
export function listPortGridRows<Item extends LayoutPort>(
  ports: readonly Item[],
  columnCount: number,
): PortGridRow<Item>[] {
  const members = groupPortsByMember(ports);
  return members.flatMap((member): PortGridRow<Item>[] => {
    const banks = Array.from(groupBy(member.ports, ({ bankIndex }) => bankIndex).values(), (bank) =>
      bank.map(({ port }) => port),
    );
    return [
      { kind: 'member', member, isStackMember: members.length > 1 },
      ...banks.flatMap((bank) => listBankRows(bank, columnCount)),
    ];
  });
}
