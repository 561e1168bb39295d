import {
  PortPickerDialog,
  type PortPickerOptions,
} from '@/components/mappings/pickers/PortPickerDialog';
import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import type { PickedPort } from '@/types/portReference';

import { useOpenLink } from '../useAppNavigation';
import { useProject } from '../useProject';

/** Returns a function that opens a port grid. It resolves to null on cancel. */
export function usePickPort(): (options: PortPickerOptions) => Promise<PickedPort | null> {
  const dialogs = useDialogs();
  const openLink = useOpenLink();
  const projectId = useProject().id;
  return (options) => {
    const { type, role } = options.deviceKind;
    return dialogs.openDialog<PickedPort>((close) => (
      <PortPickerDialog
        {...options}
        projectId={projectId}
        onAddDevice={() =>
          openLink({ screen: 'DeviceEditor', params: { defaults: { type, role } } })
        }
        close={close}
      />
    ));
  };
}
