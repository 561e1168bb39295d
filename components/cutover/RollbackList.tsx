import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { VirtualList } from '@/components/ui/VirtualList';
import { MAPPING_STATE_APPEARANCE, type Appearance } from '@/constants/appearance';
import { MAPPING_STATE_LABELS } from '@/constants/labels';
import { useCutoverLinks } from '@/hooks/cutover/useCutoverLinks';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { usePagedProjectQuery } from '@/hooks/useProjectQuery';
import { formatDateTime } from '@/lib/format/dates';
import { joinSummary } from '@/lib/format/recordLabels';
import { listRollbacks } from '@/lib/queries/rollbacks';
import type { Rollback, RollbackKind } from '@/types/entities';

const KIND_APPEARANCE: Record<RollbackKind, Appearance> = {
  physical: MAPPING_STATE_APPEARANCE.rolled_back,
  correction: { tone: 'neutral', icon: 'eraser' },
};

const EMPTY_TEXTS: Record<RollbackKind, { title: string; message: string }> = {
  physical: {
    title: 'No rollbacks',
    message: 'A cable that goes back to the current switch is listed here with its reason.',
  },
  correction: {
    title: 'No corrections',
    message: 'An undo, a retest or a change of port is listed here, and is not a rollback.',
  },
};

function RollbackRow({ rollback }: { rollback: Rollback }): ReactElement {
  const openLink = useOpenLink();
  const { mappingId, mappingLabel, reason, kind } = rollback;
  const details = joinSummary([
    `Was ${MAPPING_STATE_LABELS[rollback.fromState].toLowerCase()}`,
    rollback.operator,
    formatDateTime(rollback.at),
  ]);
  return (
    <ListRow
      isMultiline
      title={reason}
      subtitle={
        <>
          <AppText isMonospace variant="secondary" tone="text">
            {mappingLabel}
          </AppText>
          {`\n${details}`}
        </>
      }
      accessibilityLabel={joinSummary([mappingLabel, reason, details])}
      leading={<IconTile {...KIND_APPEARANCE[kind]} />}
      stripeTone={KIND_APPEARANCE[kind].tone}
      hasChevron={mappingId !== null}
      onPress={
        mappingId === null
          ? undefined
          : () => openLink({ screen: 'MappingDetail', params: { mappingId } })
      }
    />
  );
}

export function RollbackList({ kind }: { kind: RollbackKind }): ReactElement {
  const { cutoverAction } = useCutoverLinks();
  const query = usePagedProjectQuery(['rollbacks', kind], (database, projectId, page) =>
    listRollbacks(database, projectId, { kind, page }),
  );
  return (
    <QueryBoundary query={query}>
      {(rollbacks) =>
        rollbacks.length === 0 ? (
          <EmptyState {...KIND_APPEARANCE[kind]} {...EMPTY_TEXTS[kind]} actions={[cutoverAction]} />
        ) : (
          <VirtualList
            data={rollbacks}
            keyExtractor={(rollback) => rollback.id}
            renderItem={({ item }) => <RollbackRow rollback={item} />}
            onEndReached={query.loadNextPage}
          />
        )
      }
    </QueryBoundary>
  );
}
