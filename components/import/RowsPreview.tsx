import { useState, type ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { formatNumber } from '@/lib/format/numbers';
import { groupPlannedRows } from '@/lib/import/rowFilters';
import type { ChoiceEditorProps, ImportReport } from '@/types/portImport';

import { ImportReportView } from './ImportReportView';
import { RowRemedies } from './RowRemedies';

export function RowsPreview({
  report,
  ...editorProps
}: ChoiceEditorProps & { report: ImportReport }): ReactElement {
  const [groupLabel, setGroupLabel] = useState<string | null>(null);
  const groups = groupPlannedRows(report.rows);
  const shownGroup = groups.find(({ label }) => label === groupLabel) ?? groups[0];

  return (
    <ImportReportView
      report={report}
      shownGroup={shownGroup}
      listHeader={<RowRemedies rows={report.rows} {...editorProps} />}
      filters={
        groups.length > 1 && (
          <ChipRow>
            {groups.map(({ label, tone, rows }) => (
              <Chip
                key={label}
                label={`${label} ${formatNumber(rows.length)}`}
                swatchTone={tone}
                isSelected={label === shownGroup.label}
                onPress={() => setGroupLabel(label)}
              />
            ))}
          </ChipRow>
        )
      }
    />
  );
}
