import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, useWatch, type Control } from 'react-hook-form';

import { useDiscardGuard } from '@/components/ui/forms/useDiscardGuard';
import { useShowToast } from '@/components/ui/toastStore';
import { signOffProject } from '@/lib/commands/signOff';
import { createSignOffSchema, type Signature, type SignOffInput } from '@/lib/rules/signOff';
import type { Action } from '@/types/ui';

import { useProjectCommand } from '../useCommand';
import { useHaptics } from '../useHaptics';
import { useSigningBlockers } from './useSignOffQueries';

export interface SignatureForm {
  control: Control<SignOffInput, unknown, Signature>;
  hasBlockers: boolean;
  signAction: Action;
  focusOverrideReason: () => void;
}

export function useSignatureForm(): SignatureForm {
  const blockers = useSigningBlockers().data;
  const hasBlockers = blockers?.totalCount !== 0;
  const command = useProjectCommand(signOffProject);
  const showToast = useShowToast();
  const playHaptics = useHaptics();
  const { control, handleSubmit, setFocus } = useForm<SignOffInput, unknown, Signature>({
    resolver: zodResolver(createSignOffSchema(hasBlockers)),
    defaultValues: { signedBy: '', overrideReason: '' },
  });
  const overrideReason = useWatch({ control, name: 'overrideReason' });
  const { isDirty } = useFormState({ control });
  useDiscardGuard(isDirty);

  function signProject(signature: Signature): void {
    command.run(signature, () => {
      playHaptics('success');
      showToast({ message: 'Signed off. Save the project file as your backup.' });
    });
  }

  return {
    control,
    hasBlockers,
    focusOverrideReason: () => setFocus('overrideReason'),
    signAction: {
      label: 'Sign',
      icon: 'draw-pen',
      isDisabled: hasBlockers && !overrideReason?.trim(),
      isLoading: command.isPending,
      onPress: () => void handleSubmit(signProject)(),
    },
  };
}
