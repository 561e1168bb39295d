import type { ReactElement } from 'react';

import { PortForm } from '@/components/devices/form/PortForm';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { getSelectedPorts } from '@/lib/queries/devices';
import type { RouteProps } from '@/types/navigation';

export function PortEditorScreen({ route }: RouteProps<'PortEditor'>): ReactElement {
  const query = useProjectQuery(['portEditor', route.key], (database, projectId) =>
    getSelectedPorts(database, projectId, route.params),
  );
  return (
    <QueryScreen title="Edit port" query={query}>
      {(selection) => <PortForm {...selection} />}
    </QueryScreen>
  );
}
