import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import type { ChoiceErrors } from '@/lib/import/choiceErrors';
import { hasDeviceColumn, lacksDestinationDeviceColumn } from '@/lib/import/csv/columnMapping';
import { chooseHeaderRow } from '@/lib/import/importRequest';
import { type CsvRow, type ImportChoices } from '@/types/portImport';

import { HeaderRowField } from './HeaderRowField';
import { SwitchNameField } from './SwitchNameField';

interface CsvOptionsCardProps {
  rows: readonly CsvRow[];
  choices: ImportChoices;
  errors: ChoiceErrors | null;
  onChange: (changes: Partial<ImportChoices>) => void;
}

/** The header row, and the switches that no column names. */
export function CsvOptionsCard({
  rows,
  choices,
  errors,
  onChange,
}: CsvOptionsCardProps): ReactElement {
  const { headerRowIndex, columnMapping } = choices;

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
    </Card>
  );
}
