import { Fragment, type ReactElement } from 'react';

import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { Divider } from '@/components/ui/Divider';
import { CheckRow } from '@/components/ui/forms/CheckRow';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { formatCount } from '@/lib/format/numbers';
import { quoteValue } from '@/lib/format/quoteValue';
import { vlanNumberSchema } from '@/lib/import/choiceErrors';
import { listUnnumberedVlans } from '@/lib/import/rowFilters';
import type { ChoiceEditorProps, PlannedRow } from '@/types/portImport';

/** The next names appear as these get their numbers. */
const MAX_UNNUMBERED_VLAN_COUNT = 5;

/** The choices that turn rows with errors into valid ones: overwriting, and numbers for VLAN names. */
export function RowRemedies({
  request,
  rows,
  onChange,
}: ChoiceEditorProps & { rows: readonly PlannedRow[] }): ReactElement {
  const dialogs = useDialogs();
  const { vlanNumbers, overwritesValues } = request.choices;
  const conflictCount = rows.filter((row) => row.rejection?.isConflict).length;
  const unnumberedVlans = listUnnumberedVlans(rows)
    .filter(({ name }) => !vlanNumbers.some((entry) => entry.name === name))
    .slice(0, MAX_UNNUMBERED_VLAN_COUNT);
  const vlanItems = [
    ...vlanNumbers.map(({ name, vlan }) => ({ name, vlan, subtitle: `Imported as VLAN ${vlan}` })),
    ...unnumberedVlans.map(({ name, rowCount }) => ({
      name,
      vlan: '',
      subtitle: `Enter its number to import ${formatCount(rowCount, 'more row')}`,
    })),
  ];

  async function promptForVlanNumber(name: string, initialValue: string): Promise<void> {
    const vlan = await dialogs.promptText({
      title: `VLAN ${quoteValue(name)}`,
      message: 'Every row with this VLAN name gets the number.',
      fieldLabel: 'VLAN number',
      fieldKind: 'integer',
      initialValue,
      schema: vlanNumberSchema,
      confirmLabel: 'Set number',
    });
    if (vlan === null) return;
    onChange({
      vlanNumbers: [...vlanNumbers.filter((entry) => entry.name !== name), { name, vlan }],
    });
  }

  return (
    <>
      {(conflictCount > 0 || overwritesValues) && (
        <>
          <CheckRow
            label="Overwrite differing values"
            description={
              overwritesValues
                ? 'The file replaces the project’s values. Moved cables stay as they are.'
                : `${formatCount(conflictCount, 'row differs', 'rows differ')} from the project.`
            }
            isChecked={overwritesValues}
            onPress={() => onChange({ overwritesValues: !overwritesValues })}
          />
          <Divider />
        </>
      )}
      {vlanItems.map(({ name, vlan, subtitle }) => (
        <Fragment key={name}>
          <ListRow
            isMultiline
            hasChevron
            title={`VLAN ${quoteValue(name)}`}
            subtitle={subtitle}
            leading={<IconTile icon="pound" tone={vlan ? 'success' : 'warning'} />}
            onPress={() => void promptForVlanNumber(name, vlan)}
          />
          <Divider />
        </Fragment>
      ))}
    </>
  );
}
