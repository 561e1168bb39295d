import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import type { Port } from '@/types/entities';

const MAX_NAMED_PORT_COUNT = 4;

/** Returns a function that names the ports to be removed and resolves to the user's answer. */
export function useConfirmPortRemoval(): (
  ports: readonly Pick<Port, 'label'>[],
) => Promise<boolean> {
  const dialogs = useDialogs();
  return (ports) => {
    const labels = ports.slice(0, MAX_NAMED_PORT_COUNT).map((port) => port.label);
    const otherCount = ports.length - labels.length;
    const subject =
      labels.join(', ') + (otherCount > 0 ? ` and ${formatNumber(otherCount)} more` : '');
    return dialogs.confirm({
      title: `Remove ${formatCount(ports.length, 'port')}?`,
      message: `The VLAN, speed, description and baseline recorded for ${subject} are lost.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
  };
}
