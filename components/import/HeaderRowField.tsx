import type { ReactElement } from 'react';

import type { MenuAction } from '@/components/ui/dialogs/MenuDialog';
import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { PickerField } from '@/components/ui/forms/PickerField';
import { formatCount } from '@/lib/format/numbers';
import { shortenText } from '@/lib/format/quoteValue';
import { joinSummary } from '@/lib/format/recordLabels';
import { HEADER_SEARCH_ROW_COUNT } from '@/lib/import/csv/parseCsvRows';
import { splitTable } from '@/lib/import/csv/tableLayout';
import type { CsvRow } from '@/types/portImport';

const MAX_EXCERPT_LENGTH = 80;

interface HeaderRowFieldProps {
  rows: readonly CsvRow[];
  headerRowIndex: number | null;
  onChange: (headerRowIndex: number | null) => void;
}

export function HeaderRowField({
  rows,
  headerRowIndex,
  onChange,
}: HeaderRowFieldProps): ReactElement {
  const dialogs = useDialogs();
  const dataRowCount = splitTable(rows, headerRowIndex).dataRows.length;
  const titleRowCount = headerRowIndex ?? rows.length - dataRowCount;

  function createOption(index: number | null): MenuAction {
    const row = index === null ? undefined : rows[index];
    return {
      label: row ? `Line ${row.lineNumber}` : 'No header',
      description: row
        ? shortenText(joinSummary(row.cells), MAX_EXCERPT_LENGTH)
        : 'The file starts with a port',
      icon: row ? 'table-row' : 'table-off',
      isSelected: index === headerRowIndex,
      onPress: () => onChange(index),
    };
  }

  function showRowMenu(): void {
    // The last row is no candidate, since it would leave no data.
    const candidateRows = rows.slice(0, Math.min(rows.length - 1, HEADER_SEARCH_ROW_COUNT));
    dialogs.showMenu({
      title: 'Header row',
      actions: [null, ...candidateRows.keys()].map(createOption),
    });
  }

  const { label, description } = createOption(headerRowIndex);
  return (
    <PickerField
      label="Header row"
      placeholder="Choose a row"
      valueText={headerRowIndex === null ? label : `${label}: ${description}`}
      hint={joinSummary([
        formatCount(dataRowCount, 'row of data', 'rows of data'),
        titleRowCount > 0 && `${formatCount(titleRowCount, 'title row')} ignored`,
      ])}
      onPress={showRowMenu}
    />
  );
}
