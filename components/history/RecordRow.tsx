import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { AUDIT_ENTITY_APPEARANCE } from '@/constants/audit';
import { useOpenRecord } from '@/hooks/history/useOpenRecord';
import { joinSummary } from '@/lib/format/recordLabels';
import type { AuditRecord } from '@/types/audit';

import { HighlightedText } from './HighlightedText';

interface RecordRowProps {
  record: Pick<AuditRecord, 'entity' | 'id' | 'label'>;
  description: string | null;
  searchWords: readonly string[];
}

/** Links to a record that an entry changed or that a search found. */
export function RecordRow({ record, description, searchWords }: RecordRowProps): ReactElement {
  const openRecord = useOpenRecord();
  const { label: entityLabel, icon } = AUDIT_ENTITY_APPEARANCE[record.entity];
  const subtitle = joinSummary([entityLabel, description]);
  return (
    <ListRow
      isMultiline
      hasChevron
      accessibilityLabel={`${record.label}, ${subtitle}`}
      leading={<IconTile icon={icon} />}
      title={<HighlightedText text={record.label} searchWords={searchWords} />}
      subtitle={<HighlightedText text={subtitle} searchWords={searchWords} />}
      onPress={() => openRecord(record)}
    />
  );
}
