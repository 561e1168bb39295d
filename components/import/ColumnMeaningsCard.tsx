import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/forms/ChoiceField';
import { FIELD_LABELS, SPEED_UNIT_OPTIONS } from '@/constants/csvFields';
import { getSpeedUnit, getTagMeaning } from '@/lib/import/csv/columnMeanings';
import type { CsvTable } from '@/lib/import/csv/tableLayout';
import { SPEED_FIELDS, type ImportChoices } from '@/types/portImport';

const TAG_OPTIONS = [
  { value: 'cableLabel', label: FIELD_LABELS.cableLabel },
  { value: 'assetTag', label: FIELD_LABELS.assetTag },
] as const;

interface ColumnMeaningsCardProps {
  table: CsvTable;
  choices: ImportChoices;
  onChange: (changes: Partial<ImportChoices>) => void;
}

/** The unit of bare speeds and the meaning of the tag column. Null when the file has neither. */
export function ColumnMeaningsCard({
  table,
  choices,
  onChange,
}: ColumnMeaningsCardProps): ReactElement | null {
  const { columnMapping, speedUnits, tagMeaning } = choices;
  const hasTagColumn = columnMapping.tag !== undefined;
  const shownTagMeaning = getTagMeaning(table, { columnMapping, tagMeaning });
  const speedColumns = SPEED_FIELDS.flatMap((field) => {
    const unit = getSpeedUnit(table, { columnMapping, speedUnits }, field);
    return unit ? [{ field, unit }] : [];
  });
  if (!hasTagColumn && speedColumns.length === 0) return null;

  return (
    <Card title="What the values mean" layout="padded">
      {speedColumns.map(({ field, unit }) => (
        <ChoiceField
          key={field}
          label={`${FIELD_LABELS[field]} unit`}
          hint="For speeds that are written as a number alone."
          options={SPEED_UNIT_OPTIONS}
          value={unit}
          onChange={(nextUnit) => onChange({ speedUnits: { ...speedUnits, [field]: nextUnit } })}
        />
      ))}
      {hasTagColumn && (
        <ChoiceField
          label="The tag column holds"
          hint="The label on each cable, or the tag of each switch."
          options={TAG_OPTIONS}
          value={shownTagMeaning}
          onChange={(nextMeaning) => onChange({ tagMeaning: nextMeaning })}
        />
      )}
    </Card>
  );
}
