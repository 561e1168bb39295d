import type { ReactElement } from 'react';

import { ConnectRangeForm } from '@/components/mappings/connectRange/ConnectRangeForm';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { suggestNextRange } from '@/lib/queries/rangeSuggestion';
import type { RouteProps } from '@/types/navigation';

export function ConnectRangeScreen({ route }: RouteProps<'ConnectRange'>): ReactElement {
  const panelId = route.params?.panelId ?? null;
  const query = useProjectQuery(['nextRange', panelId], (database, projectId) =>
    suggestNextRange(database, projectId, panelId),
  );
  return (
    <QueryScreen title="Connect a range" query={query}>
      {(range) => <ConnectRangeForm initialRange={range} />}
    </QueryScreen>
  );
}
