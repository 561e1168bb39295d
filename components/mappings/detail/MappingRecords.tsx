import type { ReactElement } from 'react';

import { RecordHistory } from '@/components/history/RecordHistory';
import { LinkedIssues } from '@/components/issues/LinkedIssues';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Column } from '@/components/ui/Flex';
import { formatMappingSource } from '@/lib/format/recordLabels';
import type { MappingRow } from '@/types/mappingRow';

import { BaselineCard } from './BaselineCard';

/** The cards for what has been recorded about a mapping. */
export function MappingRecords({ mapping }: { mapping: MappingRow }): ReactElement {
  const { id } = mapping;
  return (
    <Column gap="md">
      <BaselineCard mapping={mapping} />
      <PhotoStrip owner={{ ownerType: 'mapping', ownerId: id }} />
      <LinkedIssues target={{ targetType: 'mapping', targetId: id }} />
      <RecordHistory record={{ id, label: formatMappingSource(mapping) }} />
    </Column>
  );
}
