import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { useMeasuredWidth } from '@/components/ui/useMeasuredWidth';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/dimensions';
import { listPortGridRows, type PortGridRow } from '@/lib/rules/devices/portGridRows';
import type { Device } from '@/types/entities';
import type { PortStatus } from '@/types/portStatus';

import { FaceplatePanel } from './FaceplatePanel';
import { PortCell } from './PortCell';

const CELL_PADDING = 2;
/** The rows that are visible above the first selected port when the grid opens. */
const CONTEXT_ROW_COUNT = 3;
const NARROW_COLUMN_COUNT = 6;
const WIDE_COLUMN_COUNT = 12;
const WIDE_GRID_MIN_WIDTH = WIDE_COLUMN_COUNT * (TOUCH_TARGET_SIZE + 2 * CELL_PADDING);

interface PortGridProps {
  /** The ports of one device. */
  ports: readonly PortStatus[];
  selectedPortIds?: ReadonlySet<string>;
  onPortPress: (port: PortStatus) => void;
  onPortLongPress?: (port: PortStatus) => void;
  /** Draws each member of this device above its cells. */
  faceplateDevice?: Device;
  /** The stack member at which the grid opens, unless it opens at a selected port. */
  initialMemberNumber?: number;
}

function findInitialRowIndex(
  rows: readonly PortGridRow<PortStatus>[],
  selectedPortIds: ReadonlySet<string> | undefined,
  memberNumber: number | undefined,
): number | null {
  const portRowIndex = rows.findIndex(
    (row) => row.kind === 'ports' && row.ports.some((port) => selectedPortIds?.has(port.id)),
  );
  const memberRowIndex = rows.findIndex(
    (row) => row.kind === 'member' && row.member.number === memberNumber,
  );
  const rowIndex = portRowIndex >= 0 ? portRowIndex - CONTEXT_ROW_COUNT : memberRowIndex;
  return rowIndex > 0 ? rowIndex : null;
}

/** A device's ports as buttons in the colors of their states. Fills its parent and scrolls. */
export function PortGrid({
  ports,
  selectedPortIds,
  onPortPress,
  onPortLongPress,
  faceplateDevice,
  initialMemberNumber,
}: PortGridProps): ReactElement {
  const [initialPortIds] = useState(selectedPortIds);
  const [width, measureWidth] = useMeasuredWidth();
  const columnCount = (width ?? 0) >= WIDE_GRID_MIN_WIDTH ? WIDE_COLUMN_COUNT : NARROW_COLUMN_COUNT;
  const rows = listPortGridRows(ports, columnCount);

  function renderRow(row: PortGridRow<PortStatus>, rowIndex: number): ReactElement {
    switch (row.kind) {
      case 'member':
        return (
          <View style={[styles.cell, rowIndex > 0 && styles.laterMember]}>
            {faceplateDevice ? (
              <FaceplatePanel
                device={faceplateDevice}
                member={row.member}
                isStackMember={row.isStackMember}
                onPortPress={onPortPress}
              />
            ) : (
              row.isStackMember && (
                <AppText variant="bodyStrong">Member {row.member.number}</AppText>
              )
            )}
          </View>
        );
      case 'heading':
        return (
          <Row style={styles.heading}>
            <AppText variant="label">{row.title}</AppText>
            <AppText
              variant="secondary"
              isMonospace
              numberOfLines={1}
              ellipsizeMode="middle"
              style={styles.range}
            >
              {row.range}
            </AppText>
          </Row>
        );
      case 'ports':
        return (
          <View style={styles.cells}>
            {row.ports.map((port, columnIndex) => (
              <View key={columnIndex} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
                <PortCell
                  port={port}
                  isSelected={selectedPortIds?.has(port.id)}
                  onPress={onPortPress}
                  onLongPress={onPortLongPress}
                />
              </View>
            ))}
          </View>
        );
    }
  }

  return (
    <View onLayout={measureWidth} style={styles.grid}>
      <FlashList
        key={columnCount}
        data={rows}
        initialScrollIndex={findInitialRowIndex(rows, initialPortIds, initialMemberNumber)}
        getItemType={(row) => row.kind}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => renderRow(item, index)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, margin: -CELL_PADDING },
  laterMember: { paddingTop: SPACING.xl },
  heading: { paddingHorizontal: CELL_PADDING, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  range: { flex: 1, textAlign: 'right' },
  cells: { flexDirection: 'row' },
  cell: { padding: CELL_PADDING },
});
