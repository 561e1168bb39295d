import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { useMeasuredWidth } from '@/components/ui/useMeasuredWidth';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useIsReadOnly } from '@/hooks/useProject';
import type { Selection } from '@/hooks/useSelection';
import type { PortMapRow } from '@/lib/queries/portMap';

import { CompactMappingRow } from './CompactMappingRow';
import { MappingList, type MappingListProps } from './MappingList';
import type { MappingRowProps } from './MappingRowFrame';
import { MappingTableHeader, MappingTableRow } from './MappingTableRow';
import { calculateTableColumns } from './tableColumns';

interface PortMapTableProps extends MappingListProps {
  activeMappingId: string | null;
  selection: Selection;
  onOpen: (mapping: PortMapRow) => void;
}

/** Shows the mappings in columns where they fit, and as stacked rows elsewhere. */
export function PortMapTable({
  mappings,
  activeMappingId,
  selection,
  onOpen,
  ...listProps
}: PortMapTableProps): ReactElement {
  const { isSelecting, selectedIds, toggleId } = selection;
  const isReadOnly = useIsReadOnly();
  const dimensions = useWindowDimensions();
  const [width, measureWidth] = useMeasuredWidth();
  const fontScale = Math.min(dimensions.fontScale, MAX_FONT_SCALE);
  const { columnStyles, minTableWidth } = calculateTableColumns(mappings, fontScale);
  const hasColumns = (width ?? dimensions.width) >= minTableWidth;

  function toggleMapping(mapping: PortMapRow): void {
    toggleId(mapping.id);
  }

  function renderRow(mapping: PortMapRow): ReactElement {
    const rowProps: MappingRowProps = isSelecting
      ? { mapping, isChecked: selectedIds.has(mapping.id), onPress: toggleMapping }
      : {
          mapping,
          isActive: mapping.id === activeMappingId,
          onPress: onOpen,
          onLongPress: isReadOnly ? undefined : toggleMapping,
        };
    return hasColumns ? (
      <MappingTableRow {...rowProps} columnStyles={columnStyles} />
    ) : (
      <CompactMappingRow {...rowProps} />
    );
  }

  return (
    <Column isFlexible onLayout={measureWidth}>
      <MappingList
        {...listProps}
        mappings={mappings}
        renderRow={renderRow}
        fixedHeader={
          hasColumns ? (
            <MappingTableHeader columnStyles={columnStyles} hasCheckboxes={isSelecting} />
          ) : null
        }
      />
    </Column>
  );
}
