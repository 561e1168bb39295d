import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/forms/ChoiceField';
import { FIELD_LABELS, SPEED_UNIT_OPTIONS } from '@/constants/csvFields';
import type { ChoiceErrors } from '@/lib/import/choiceErrors';
import { hasDeviceColumn, lacksDestinationDeviceColumn } from '@/lib/import/csv/columnMapping';
import { getSpeedUnit, getTagMeaning } from '@/lib/import/csv/columnMeanings';
import { splitTable } from '@/lib/import/csv/tableLayout';
import { chooseHeaderRow } from '@/lib/import/importRequest';
import { SPEED_FIELDS, type CsvRow, type ImportChoices } from '@/types/portImport';

import { HeaderRowField } from './HeaderRowField';
import { SwitchNameField } from './SwitchNameField';

const TAG_OPTIONS = [
  { value: 'cableLabel', label: FIELD_LABELS.cableLabel },
  { value: 'assetTag', label: FIELD_LABELS.assetTag },
] as const;

interface CsvOptionsCardProps {
  rows: readonly CsvRow[];
  choices: ImportChoices;
  errors: ChoiceErrors | null;
  onChange: (changes: Partial<ImportChoices>) => void;
}

/** The header row, and those other choices that the mapped columns leave open. */
export function CsvOptionsCard({
  rows,
  choices,
  errors,
  onChange,
}: CsvOptionsCardProps): ReactElement {
  const { headerRowIndex, columnMapping, speedUnits, tagMeaning } = choices;
  const table = splitTable(rows, headerRowIndex);
  const shownTagMeaning = getTagMeaning(table, { columnMapping, tagMeaning });
  const speedColumns = SPEED_FIELDS.flatMap((field) => {
    const unit = getSpeedUnit(table, { columnMapping, speedUnits }, field);
    return unit ? [{ field, unit }] : [];
  });

  return (
    <Card title="How to read the file" layout="padded">
      <HeaderRowField
        rows={rows}
        headerRowIndex={headerRowIndex}
        onChange={(index) => onChange(chooseHeaderRow(rows, index))}
      />
      {!hasDeviceColumn(columnMapping) && (
        <SwitchNameField
          switchRole="current"
          hint="No column names the device, so every port is on this one."
          name={choices.deviceName}
          errorMessage={errors?.deviceName}
          onChangeName={(deviceName) => onChange({ deviceName })}
        />
      )}
      {lacksDestinationDeviceColumn(columnMapping) && (
        <SwitchNameField
          switchRole="target"
          hint="Every destination port is on this switch."
          name={choices.destinationDeviceName}
          errorMessage={errors?.destinationDeviceName}
          onChangeName={(destinationDeviceName) => onChange({ destinationDeviceName })}
        />
      )}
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
      {columnMapping.tag !== undefined && (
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
