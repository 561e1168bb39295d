import { useState } from 'react';

import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { DEVICE_TYPE_ICONS } from '@/constants/appearance';
import { useProject } from '@/hooks/useProject';
import { useServices } from '@/hooks/useServices';
import { useShowError } from '@/hooks/useShowError';
import { AppError } from '@/lib/errors';
import { parseTerminalLog } from '@/lib/import/switchOutput/parseSwitchOutput';
import { getVerificationPlan } from '@/lib/queries/verification';
import { identifySwitches } from '@/lib/rules/verification/identifySwitches';
import type { SwitchOutput } from '@/types/switchOutput';
import type { TextSource } from '@/types/textSource';
import type { SwitchCheck, VerificationPlan } from '@/types/verification';

interface SwitchOutputSource {
  /** Rejects with an `AppError` when the text is not output of a target switch. */
  readSource: (source: TextSource) => Promise<void>;
  /** Set after output was refused for its hostname alone. A target often inherits the old hostname. */
  overrideHostname: (() => void) | null;
}

/** Turns a terminal log into a check, asking which switch it came from when no prompt says so. */
export function useSwitchOutputSource(onCheck: (check: SwitchCheck) => void): SwitchOutputSource {
  const { database, clock } = useServices();
  const projectId = useProject().id;
  const dialogs = useDialogs();
  const showError = useShowError();
  const [refusedLog, setRefusedLog] = useState<[VerificationPlan, SwitchOutput[]] | null>(null);

  function promptForSwitch(plan: VerificationPlan, outputs: SwitchOutput[]): void {
    function checkAsSwitch(deviceId: string): void {
      const result = identifySwitches(plan, outputs, deviceId);
      if (result.status === 'identified') onCheck({ ...result, readAt: clock.getNow() });
      else showError(new AppError('invalid_input', result.message));
    }
    dialogs.showMenu({
      title: 'Which switch is this output from?',
      message: 'Make sure it is not the current switch, whose output would pass unmoved cables.',
      actions: plan.switches
        .filter(({ role }) => role === 'target')
        .map(({ id, name }) => ({
          label: name,
          icon: DEVICE_TYPE_ICONS.switch,
          onPress: () => checkAsSwitch(id),
        })),
    });
  }

  async function readSource({ text }: TextSource): Promise<void> {
    setRefusedLog(null);
    const outputs = parseTerminalLog(text);
    const plan = await getVerificationPlan(database, projectId);
    const result = identifySwitches(plan, outputs, null);
    if (result.status === 'identified') return onCheck({ ...result, readAt: clock.getNow() });
    if (result.status === 'no_hostname') return promptForSwitch(plan, outputs);
    if (result.status === 'other_hostname') setRefusedLog([plan, outputs]);
    throw new AppError('invalid_input', result.message);
  }

  return { readSource, overrideHostname: refusedLog && (() => promptForSwitch(...refusedLog)) };
}
