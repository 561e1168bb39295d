import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/forms/FormScreen';
import { FormTextField } from '@/components/ui/forms/TextField';
import { useReadOnlyReason } from '@/hooks/useProject';
import { stepInputSchema, type StepInput } from '@/lib/rules/stepInput';
import type { ChecklistStep } from '@/types/entities';

interface StepFormProps {
  /** Null for a new step. */
  step: ChecklistStep | null;
  onSubmit: (input: StepInput) => Promise<unknown>;
}

export function StepForm({ step, onSubmit }: StepFormProps): ReactElement {
  const readOnlyReason = useReadOnlyReason();
  const isReadOnly = readOnlyReason !== null;
  const form = useForm({
    resolver: zodResolver(stepInputSchema),
    defaultValues: { title: step?.title ?? '', notes: step?.notes ?? '' },
  });
  return (
    <FormScreen
      title={step ? 'Edit step' : 'New step'}
      summary={step?.title ?? 'Goes at the end of the checklist'}
      form={form}
      readOnlyReason={readOnlyReason}
      onSubmit={onSubmit}
    >
      <Card layout="padded">
        <FormTextField
          control={form.control}
          name="title"
          label="Title"
          placeholder="e.g. Test the door controllers"
          autoFocus={!step}
          isReadOnly={isReadOnly}
        />
        <FormTextField
          control={form.control}
          name="notes"
          label="Notes"
          kind="note"
          placeholder="Commands, contacts, what to look for (optional)"
          hint={step ? undefined : 'Once it is saved, open the step to link cables and add photos.'}
          isReadOnly={isReadOnly}
        />
      </Card>
    </FormScreen>
  );
}
