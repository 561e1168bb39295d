import { zodResolver } from '@hookform/resolvers/zod';
import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/forms/FormScreen';
import { FormTextField } from '@/components/ui/forms/TextField';
import { useServices } from '@/hooks/useServices';
import { getReadOnlyReason, projectInputSchema, type ProjectInput } from '@/lib/rules/projects';
import type { ProjectDetails } from '@/types/entities';

import { DateTimeField } from './DateTimeField';

const SUGGESTED_WINDOW_HOURS = 3;

interface ProjectFormProps<Result> {
  /** Null for a new project. */
  project: ProjectDetails | null;
  onSubmit: (input: ProjectInput) => Promise<Result>;
  onSaved?: (result: Result) => void;
}

export function ProjectForm<Result>({
  project,
  onSubmit,
  onSaved,
}: ProjectFormProps<Result>): ReactElement {
  const { clock } = useServices();
  const form = useForm({
    resolver: zodResolver(projectInputSchema),
    defaultValues: {
      name: project?.name ?? '',
      site: project?.site ?? '',
      windowStart: project?.windowStart ?? null,
      windowEnd: project?.windowEnd ?? null,
      operatorName: project?.operatorName ?? '',
    },
  });
  const { control } = form;
  const windowStart = useController({ control, name: 'windowStart', rules: { deps: 'windowEnd' } });
  const windowEnd = useController({ control, name: 'windowEnd' });
  const readOnlyReason = project && getReadOnlyReason(project);
  const isReadOnly = readOnlyReason !== null;

  function getSuggestedStart(): Date {
    return addHours(startOfHour(clock.getNow()), 1);
  }

  function getSuggestedEnd(): Date {
    return addHours(windowStart.field.value ?? getSuggestedStart(), SUGGESTED_WINDOW_HOURS);
  }

  return (
    <FormScreen
      title={project ? 'Edit project' : 'New project'}
      summary={project?.name ?? 'One switch replacement'}
      form={form}
      readOnlyReason={readOnlyReason}
      onSubmit={onSubmit}
      onSaved={onSaved}
    >
      <Card layout="padded">
        <FormTextField
          control={control}
          name="name"
          label="Project name"
          kind="name"
          placeholder="e.g. Floor 3 refresh"
          autoFocus={!project}
          isReadOnly={isReadOnly}
        />
        <FormTextField
          control={control}
          name="site"
          label="Site"
          kind="name"
          placeholder="Building and closet (optional)"
          isReadOnly={isReadOnly}
        />
        <FormTextField
          control={control}
          name="operatorName"
          label="Operator"
          kind="name"
          placeholder="Your name or team"
          hint="History records this name with every change."
          onSubmit={() => Keyboard.dismiss()}
          isReadOnly={isReadOnly}
        />
      </Card>
      <Card title="Migration window (optional)" layout="padded">
        <DateTimeField
          label="Window start"
          value={windowStart.field.value ?? null}
          getSuggestedValue={getSuggestedStart}
          onChange={windowStart.field.onChange}
          errorMessage={windowStart.fieldState.error?.message}
          isReadOnly={isReadOnly}
        />
        <DateTimeField
          label="Window end"
          value={windowEnd.field.value ?? null}
          getSuggestedValue={getSuggestedEnd}
          onChange={windowEnd.field.onChange}
          hint="Cutover compares your pace with the window, and never stops you working past it."
          errorMessage={windowEnd.fieldState.error?.message}
          isReadOnly={isReadOnly}
        />
      </Card>
    </FormScreen>
  );
}
