import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { VirtualList } from '@/components/ui/VirtualList';
import { describeMoveBack } from '@/lib/format/cableText';
import { formatRowNumber } from '@/lib/format/numbers';
import type { MappingRow } from '@/types/mappingRow';

import { CableRow } from './CableRow';

interface BackOutListProps {
  cables: MappingRow[];
  onEndReached: () => void;
}

export function BackOutList({ cables, onEndReached }: BackOutListProps): ReactElement {
  return (
    <VirtualList
      title="Last moved first"
      data={cables}
      keyExtractor={(cable) => cable.id}
      onEndReached={onEndReached}
      renderItem={({ item, index }) => (
        <CableRow
          cable={item}
          text={describeMoveBack(item)}
          isSelected={index === 0}
          leading={<AppText variant="secondary">{formatRowNumber(index + 1)}</AppText>}
        />
      )}
    />
  );
}
