import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScreenBody';
import { useShowToast } from '@/components/ui/toastStore';
import { useLayout } from '@/components/ui/useLayout';
import { findChoiceErrors, type ChoiceErrors } from '@/lib/import/choiceErrors';
import { splitTable } from '@/lib/import/csv/tableLayout';
import type { ChoiceEditorProps, CsvRow, ImportChoices } from '@/types/portImport';
import type { SwitchOutput } from '@/types/switchOutput';

import { ColumnMappingCard } from './ColumnMappingCard';
import { ColumnMeaningsCard } from './ColumnMeaningsCard';
import { CsvOptionsCard } from './CsvOptionsCard';
import { OutputContentsPanel } from './OutputContentsPanel';
import { StepScreen } from './StepScreen';
import { SwitchNameField } from './SwitchNameField';

interface StepBodyProps {
  choices: ImportChoices;
  errors: ChoiceErrors | null;
  onChange: ChoiceEditorProps['onChange'];
}

function CsvBody(props: StepBodyProps & { rows: readonly CsvRow[] }): ReactElement {
  const { rows, choices, errors, onChange } = props;
  const { isWide } = useLayout();
  const table = splitTable(rows, choices.headerRowIndex);
  const meaningsCard = <ColumnMeaningsCard table={table} choices={choices} onChange={onChange} />;
  return (
    <ScrollBody isNarrow={!isWide}>
      <Grid columnCount={isWide ? 2 : 1}>
        <Column gap="md">
          <CsvOptionsCard {...props} />
          {isWide && meaningsCard}
        </Column>
        <Column gap="md">
          {errors?.columnMapping ? (
            <Notice tone="danger" message={errors.columnMapping} />
          ) : (
            <Notice tone="info" message="Tap a column if the guess is wrong." />
          )}
          <ColumnMappingCard
            table={table}
            columnMapping={choices.columnMapping}
            onChange={(columnMapping) => onChange({ columnMapping })}
          />
          {!isWide && meaningsCard}
        </Column>
      </Grid>
    </ScrollBody>
  );
}

function BaselineBody({
  output,
  choices,
  errors,
  onChange,
}: StepBodyProps & { output: SwitchOutput }): ReactElement {
  return (
    <ScrollBody isNarrow>
      <OutputContentsPanel output={output} />
      <Card title="Baseline" layout="padded">
        <AppText tone="secondaryText">
          This records each port as it is now. After the move, the target switch’s output is checked
          against it.
        </AppText>
        <SwitchNameField
          switchRole="current"
          hint={
            output.hostname === null
              ? 'The output has no prompt that names its switch.'
              : `The prompt says ${output.hostname}. A new name adds a switch.`
          }
          name={choices.deviceName}
          errorMessage={errors?.deviceName}
          onChangeName={(deviceName) => onChange({ deviceName })}
        />
      </Card>
    </ScrollBody>
  );
}

/** The second step: the columns of a CSV file, or the switch that printed the output. */
export function ColumnsStep({
  request,
  onChange,
  onContinue,
}: ChoiceEditorProps & { onContinue: () => void }): ReactElement {
  const { source, choices } = request;
  const showToast = useShowToast();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errors = findChoiceErrors(request);
  const bodyProps = { choices, errors: isSubmitted ? errors : null, onChange };

  function submitChoices(): void {
    const message = Object.values(errors).find(Boolean);
    setIsSubmitted(true);
    // The invalid field can be scrolled out of view above a long list of columns.
    if (message) showToast({ message, isError: true });
    else onContinue();
  }

  return (
    <StepScreen
      title={source.kind === 'csv' ? 'Match columns' : 'Confirm switch'}
      summary={`${source.name} · step 2 of 3`}
      primaryAction={{ label: 'Check rows', icon: 'arrow-right', onPress: submitChoices }}
    >
      {source.kind === 'csv' ? (
        <CsvBody rows={source.rows} {...bodyProps} />
      ) : (
        <BaselineBody output={source.output} {...bodyProps} />
      )}
    </StepScreen>
  );
}
