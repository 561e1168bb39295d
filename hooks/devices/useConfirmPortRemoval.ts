import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { formatNameList } from '@/lib/format/nameList';
import { formatCount, pluralize } from '@/lib/format/numbers';
import type { Port } from '@/types/entities';

/** Returns a function that names the ports to be removed and resolves to the user's answer. */
export function useConfirmPortRemoval(): (
  ports: readonly Pick<Port, 'label'>[],
) => Promise<boolean> {
  const dialogs = useDialogs();
  return (ports) => {
    const labels = formatNameList(ports.map((port) => port.label));
    return dialogs.confirm({
      title: `Remove ${formatCount(ports.length, 'port')}?`,
      message: `The VLAN, speed, description and baseline recorded for ${pluralize(ports.length, 'port')} ${labels} are lost.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
  };
}
