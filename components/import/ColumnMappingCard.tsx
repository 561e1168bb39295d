import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { ListRow } from '@/components/ui/ListRow';
import { CSV_FIELD_OPTIONS, FIELD_LABELS } from '@/constants/csvFields';
import { shortenText } from '@/lib/format/quoteValue';
import { joinSummary } from '@/lib/format/recordLabels';
import { assignColumn, findMappedField } from '@/lib/import/csv/columnMapping';
import { listCsvColumns, type CsvColumn, type CsvTable } from '@/lib/import/csv/tableLayout';
import { CSV_FIELDS, type ColumnMapping } from '@/types/portImport';

const SHOWN_SAMPLE_COUNT = 4;
const MAX_SAMPLES_LENGTH = 120;
const NOT_IMPORTED = 'Not imported';

interface ColumnMappingCardProps {
  table: CsvTable;
  columnMapping: ColumnMapping;
  onChange: (columnMapping: ColumnMapping) => void;
}

function getColumnTitle({ header, index }: CsvColumn): string {
  return header || `Column ${index + 1}`;
}

function formatSamples({ sampleValues }: CsvColumn): string {
  const distinctValues = [...new Set(sampleValues)].slice(0, SHOWN_SAMPLE_COUNT);
  return shortenText(joinSummary(distinctValues), MAX_SAMPLES_LENGTH) || 'Empty';
}

/** Lists the file's columns with sample values. Pressing one opens the menu of fields. */
export function ColumnMappingCard({
  table,
  columnMapping,
  onChange,
}: ColumnMappingCardProps): ReactElement {
  const dialogs = useDialogs();
  const columns = listCsvColumns(table);

  function showFieldMenu(column: CsvColumn): void {
    const currentField = findMappedField(columnMapping, column.index);
    dialogs.showMenu({
      title: getColumnTitle(column),
      message: formatSamples(column),
      actions: [undefined, ...CSV_FIELDS].map((field) => ({
        label: field ? FIELD_LABELS[field] : NOT_IMPORTED,
        ...(field ? CSV_FIELD_OPTIONS[field] : { icon: 'close' }),
        isSelected: field === currentField,
        onPress: () => onChange(assignColumn(columnMapping, column.index, field)),
      })),
    });
  }

  return (
    <Card title={`${Object.keys(columnMapping).length} of ${columns.length} columns imported`}>
      {columns.map((column) => {
        const field = findMappedField(columnMapping, column.index);
        const fieldLabel = field ? FIELD_LABELS[field] : NOT_IMPORTED;
        return (
          <ListRow
            key={column.index}
            hasChevron
            title={getColumnTitle(column)}
            subtitle={formatSamples(column)}
            accessibilityLabel={`${getColumnTitle(column)}: ${fieldLabel}`}
            stripeTone={field && 'accent'}
            trailing={
              field ? (
                <Badge label={fieldLabel} tone="accent" />
              ) : (
                <AppText variant="secondary">{fieldLabel}</AppText>
              )
            }
            onPress={() => showFieldMenu(column)}
          />
        );
      })}
    </Card>
  );
}
