import type { ReactElement } from 'react';

import { ConnectRangeForm } from '@/components/mappings/connectRange/ConnectRangeForm';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { getRangeDefaults } from '@/lib/queries/rangePorts';
import type { RouteProps } from '@/types/navigation';

export function ConnectRangeScreen({ route }: RouteProps<'ConnectRange'>): ReactElement {
  const panelId = route.params?.panelId ?? null;
  const query = useProjectQuery(['rangeDefaults', panelId], (database, projectId) =>
    getRangeDefaults(database, projectId, panelId),
  );
  return (
    <QueryScreen title="Connect a range" query={query}>
      {(defaults) => <ConnectRangeForm defaults={defaults} />}
    </QueryScreen>
  );
}
