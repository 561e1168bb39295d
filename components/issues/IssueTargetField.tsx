import type { ReactElement } from 'react';

import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { PickerField } from '@/components/ui/forms/PickerField';
import { useProject } from '@/hooks/useProject';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { getLabeledRecord } from '@/lib/queries/recordLabels';
import type { IssueTarget } from '@/types/entities';

import { IssueTargetDialog } from './IssueTargetDialog';

interface IssueTargetFieldProps {
  target: IssueTarget | null;
  onChange: (target: IssueTarget | null) => void;
  isReadOnly: boolean;
}

export function IssueTargetField({
  target,
  onChange,
  isReadOnly,
}: IssueTargetFieldProps): ReactElement {
  const dialogs = useDialogs();
  const projectId = useProject().id;
  const { data: record } = useProjectQuery(
    ['issueTarget', target],
    async (database) =>
      target &&
      getLabeledRecord(database, projectId, { entity: target.targetType, id: target.targetId }),
    { keepsPreviousData: true },
  );

  async function pickTarget(): Promise<void> {
    const initialType = target?.targetType ?? 'mapping';
    const pickedTarget = await dialogs.openDialog<IssueTarget>((close) => (
      <IssueTargetDialog projectId={projectId} initialType={initialType} close={close} />
    ));
    if (pickedTarget) onChange(pickedTarget);
  }

  return (
    <PickerField
      label="Linked item"
      placeholder="A cable, device or step"
      icon="link-variant"
      valueText={target && (record?.label ?? '')}
      isMonospace={target?.targetType !== 'step'}
      isReadOnly={isReadOnly}
      onPress={() => void pickTarget()}
      onClear={() => onChange(null)}
    />
  );
}
