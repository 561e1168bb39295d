import type { ReactElement } from 'react';

import { PortForm } from '@/components/devices/form/PortForm';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { getSelectedPorts } from '@/lib/queries/devices';
import type { RouteProps } from '@/types/navigation';

export function PortEditorScreen({ navigation, route }: RouteProps<'PortEditor'>): ReactElement {
  const query = useProjectQuery(
    ['portEditor', route.key, route.params.portIds[0]],
    (database, projectId) => getSelectedPorts(database, projectId, route.params),
    { keepsPreviousData: true },
  );
  return (
    <QueryScreen title="Edit port" query={query}>
      {(selection) => (
        <PortForm
          key={selection.ports[0]?.id}
          {...selection}
          onOpenPort={(portId) => navigation.setParams({ portIds: [portId] })}
        />
      )}
    </QueryScreen>
  );
}
