import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/forms/ChoiceField';
import { FormScreen } from '@/components/ui/forms/FormScreen';
import { FormTextField } from '@/components/ui/forms/TextField';
import { useShowToast } from '@/components/ui/toastStore';
import { useLayout } from '@/components/ui/useLayout';
import { ISSUE_SEVERITY_APPEARANCE } from '@/constants/appearance';
import { ISSUE_SEVERITY_LABELS } from '@/constants/labels';
import { useProjectCommand } from '@/hooks/useCommand';
import { useReadOnlyReason } from '@/hooks/useProject';
import { createIssue, updateIssue } from '@/lib/commands/issues';
import { CanceledError } from '@/lib/errors';
import { issueInputSchema, type IssueDraft, type IssueInput } from '@/lib/rules/issues';
import { ISSUE_SEVERITIES } from '@/types/entities';

import { IssuePhotosField } from './IssuePhotosField';
import { IssueTargetField } from './IssueTargetField';

interface IssueFormProps {
  /** Omit for a new issue. */
  issueId?: string;
  initialValues: IssueDraft;
  /** Unsaved values from before the app was stopped. They replace `initialValues`. */
  restoredDraft: IssueDraft | undefined;
}

export function IssueForm({ issueId, initialValues, restoredDraft }: IssueFormProps): ReactElement {
  const showToast = useShowToast();
  const { isPhone } = useLayout();
  const readOnlyReason = useReadOnlyReason();
  const isReadOnly = readOnlyReason !== null;
  const command = useProjectCommand((context, input: IssueInput) =>
    issueId ? updateIssue(context, { ...input, issueId }) : createIssue(context, input),
  );
  const form = useForm({
    resolver: zodResolver(issueInputSchema),
    defaultValues: restoredDraft ?? initialValues,
  });
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { control } = form;
  const { field: severityField } = useController({ control, name: 'severity' });
  const { field: targetField } = useController({ control, name: 'target' });
  const severityOptions = ISSUE_SEVERITIES.map((severity) => ({
    value: severity,
    label: ISSUE_SEVERITY_LABELS[severity],
    // On a phone the labels need the whole width when the text is enlarged.
    swatchTone: isPhone ? undefined : ISSUE_SEVERITY_APPEARANCE[severity].tone,
  }));

  async function saveIssue(input: IssueInput): Promise<void> {
    try {
      await command.execute(input);
    } catch (error) {
      setHasSaveFailed(!(error instanceof CanceledError));
      throw error;
    }
    showToast({ message: issueId ? 'Issue saved' : 'Issue added' });
  }

  return (
    <FormScreen
      title={issueId ? 'Edit issue' : 'New issue'}
      summary={issueId ? initialValues.title : 'Something to fix or to hand over'}
      form={form}
      hasOtherChanges={restoredDraft !== undefined}
      readOnlyReason={readOnlyReason}
      onSubmit={saveIssue}
    >
      <Card layout="padded">
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder="What is wrong?"
          autoFocus={!issueId && !restoredDraft}
          isReadOnly={isReadOnly}
        />
        <ChoiceField
          label="Severity"
          hint="An open critical issue blocks sign-off."
          options={severityOptions}
          value={severityField.value}
          onChange={severityField.onChange}
          isDisabled={isReadOnly}
        />
        <IssueTargetField
          target={targetField.value ?? null}
          onChange={targetField.onChange}
          isReadOnly={isReadOnly}
        />
        <FormTextField
          control={control}
          name="description"
          label="Description"
          kind="note"
          placeholder="What you saw and what you tried (optional)"
          isReadOnly={isReadOnly}
        />
      </Card>
      <IssuePhotosField issueId={issueId} form={form} hasSaveFailed={hasSaveFailed} />
    </FormScreen>
  );
}
