import { useState, type ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { FixedBody, ScrollBody } from '@/components/ui/ScreenBody';
import { SplitView } from '@/components/ui/SplitView';
import { useLayout } from '@/components/ui/useLayout';
import { formatNumber } from '@/lib/format/numbers';
import { groupPlannedRows } from '@/lib/import/rowFilters';
import type { ChoiceEditorProps, ImportReport } from '@/types/portImport';

import { ImportCountsPanel } from './ImportCountsPanel';
import { ImportEffectsCard } from './ImportEffectsCard';
import { PlannedRowList } from './PlannedRowList';
import { RowRemedies } from './RowRemedies';

export function RowsPreview({
  report,
  ...editorProps
}: ChoiceEditorProps & { report: ImportReport }): ReactElement {
  const { isWide, isShort } = useLayout();
  const [groupLabel, setGroupLabel] = useState<string | null>(null);
  const groups = groupPlannedRows(report.rows);
  const shownGroup = groups.find(({ label }) => label === groupLabel) ?? groups[0];

  return (
    <SplitView
      detail={
        <ScrollBody>
          <ImportEffectsCard title="What will change" report={report} />
        </ScrollBody>
      }
    >
      <FixedBody>
        {!isShort && <ImportCountsPanel report={report} listsEffects={!isWide} />}
        <ChipRow>
          {groups.map(({ label, rows }) => (
            <Chip
              key={label}
              label={`${label} ${formatNumber(rows.length)}`}
              isSelected={label === shownGroup.label}
              onPress={() => setGroupLabel(label)}
            />
          ))}
        </ChipRow>
        <PlannedRowList
          key={shownGroup.label}
          rows={shownGroup.rows}
          header={<RowRemedies rows={report.rows} {...editorProps} />}
        />
      </FixedBody>
    </SplitView>
  );
}
