import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { listAuditEntries } from '@/lib/queries/auditEntries';

import { EntryRow } from './EntryRow';

const LATEST_ENTRIES = { offset: 0, limit: 3 };

/** A card with the latest entries that changed `record`, alone or in bulk. */
export function RecordHistory({ record }: { record: { id: string; label: string } }): ReactElement {
  const openLink = useOpenLink();
  const recordId = record.id;
  const query = useProjectQuery(
    ['recordHistory', recordId],
    (database, projectId) => listAuditEntries(database, projectId, { recordId }, LATEST_ENTRIES),
    { isDeferred: true },
  );

  if (!query.data?.length) {
    return (
      <Card title="History">
        <QueryBoundary query={query}>
          {() => (
            <ListRow
              isMultiline
              leading={<IconTile icon="history" />}
              title="No changes yet"
              subtitle="Each change is listed here with its operator."
            />
          )}
        </QueryBoundary>
      </Card>
    );
  }
  return (
    <Card
      title="History"
      link={{
        label: 'Show all',
        onPress: () => openLink({ screen: 'History', params: { record } }),
      }}
    >
      {query.data.map((entry) => (
        <EntryRow
          key={entry.seq}
          entry={entry}
          isCompact
          showsDate
          onPress={() => openLink({ screen: 'HistoryEntry', params: { seq: entry.seq, recordId } })}
        />
      ))}
    </Card>
  );
}
