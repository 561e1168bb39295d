import type { ReactElement, ReactNode } from 'react';

import { Divider } from '@/components/ui/Divider';
import { FixedBody, ScrollBody } from '@/components/ui/ScreenBody';
import { SplitView } from '@/components/ui/SplitView';
import { useLayout } from '@/components/ui/useLayout';
import { VirtualList } from '@/components/ui/VirtualList';
import type { RowGroup } from '@/lib/import/rowFilters';
import type { ImportReport } from '@/types/portImport';

import { ImportCountsPanel } from './ImportCountsPanel';
import { ImportEffectsCard, ImportEffectsRow } from './ImportEffects';
import { PlannedRowItem } from './PlannedRowItem';

interface ImportReportViewProps {
  report: ImportReport;
  isImported?: boolean;
  shownGroup: RowGroup;
  /** Stays above the rows. */
  filters?: ReactNode;
  /** Scrolls with the rows. */
  listHeader: ReactNode;
}

/** The counts, the effects and some of the rows of an import, before or after it runs. */
export function ImportReportView({
  report,
  isImported,
  shownGroup,
  filters,
  listHeader,
}: ImportReportViewProps): ReactElement {
  const { isWide, isShort } = useLayout();
  const effectsTitle = isImported ? 'What changed' : 'What will change';
  return (
    <SplitView
      detail={
        <ScrollBody>
          <ImportEffectsCard title={effectsTitle} report={report} />
        </ScrollBody>
      }
    >
      <FixedBody>
        {!isShort && <ImportCountsPanel report={report} isImported={isImported} />}
        {filters}
        <VirtualList
          key={shownGroup.label}
          data={shownGroup.rows}
          renderItem={({ item }) => <PlannedRowItem row={item} />}
          ListHeaderComponent={
            <>
              {!isWide && <ImportEffectsRow title={effectsTitle} report={report} />}
              {!isWide && <Divider />}
              {listHeader}
            </>
          }
        />
      </FixedBody>
    </SplitView>
  );
}
