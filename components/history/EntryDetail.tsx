import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { BROKEN_ENTRY_APPEARANCE } from '@/constants/audit';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { formatFieldChanges } from '@/lib/format/auditText';
import { formatCount } from '@/lib/format/numbers';
import { listAuditEntries, listAuditRecords } from '@/lib/queries/auditEntries';
import { sortRecordsByRelevance } from '@/lib/rules/auditSearch';
import type { AuditEntryRow } from '@/types/audit';
import type { ProjectRoutes } from '@/types/navigation';

import { EntryOverview } from './EntryOverview';
import { RecordRow } from './RecordRow';

type EntryDetailProps = ProjectRoutes['HistoryEntry'];

function EntryWithRecords(props: EntryDetailProps & { entry: AuditEntryRow }): ReactElement {
  const { entry, recordId, searchWords = [], isBroken = false } = props;
  const query = useProjectQuery(['auditRecords', entry.seq], (database, projectId) =>
    listAuditRecords(database, projectId, entry.seq),
  );
  const records = sortRecordsByRelevance(query.data ?? [], { recordId, searchWords });
  const onlyRecord = records.length === 1 ? records[0] : undefined;

  const header = (
    <>
      <EntryOverview
        entry={entry}
        onlyRecord={onlyRecord}
        searchWords={searchWords}
        isBroken={isBroken}
      />
      {entry.recordCount > 0 && (
        <>
          <Divider />
          <GroupHeading title={formatCount(entry.recordCount, 'record')} />
          <Divider />
        </>
      )}
    </>
  );

  return (
    <FlashList
      data={records}
      ListHeaderComponent={header}
      ItemSeparatorComponent={Divider}
      ListFooterComponent={<QueryBoundary query={query}>{() => <Divider />}</QueryBoundary>}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item: record }) => (
        <RecordRow
          record={record}
          description={onlyRecord ? null : formatFieldChanges(record.before, record.after)}
          searchWords={searchWords}
        />
      )}
    />
  );
}

/** One entry with its before and after values and its records. Fills its parent and scrolls. */
export function EntryDetail(props: EntryDetailProps): ReactElement {
  const { seq } = props;
  const query = useProjectQuery(
    ['auditEntry', seq],
    (database, projectId) => listAuditEntries(database, projectId, { seq }),
    { keepsPreviousData: true },
  );
  return (
    <QueryBoundary query={query}>
      {([entry]) =>
        entry ? (
          <EntryWithRecords key={entry.seq} {...props} entry={entry} />
        ) : (
          <EmptyState
            icon={BROKEN_ENTRY_APPEARANCE.icon}
            tone="danger"
            title={`Entry #${seq} is missing`}
            message="It was removed outside Patchover. An earlier project file may still have it."
          />
        )
      }
    </QueryBoundary>
  );
}
