import type { ReactElement } from 'react';

import { AutoMapEditor } from '@/components/mappings/autoMap/AutoMapEditor';
import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { DEVICE_TYPE_ICONS } from '@/constants/appearance';
import { useAutoMapDraft } from '@/hooks/mappings/useAutoMapDraft';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { useIsReadOnly } from '@/hooks/useProject';
import type { MissingSwitch } from '@/lib/queries/autoMap';
import type { RouteProps } from '@/types/navigation';

function MissingSwitchScreen({ missingRole: role }: MissingSwitch): ReactElement {
  const openLink = useOpenLink();
  const isReadOnly = useIsReadOnly();
  return (
    <ProjectScreen title="Auto-map" summary="Current to target" helpTopicId="portMap">
      <EmptyState
        icon={DEVICE_TYPE_ICONS.switch}
        title={`No ${role} switch yet`}
        message="Auto-map pairs the ports of a current switch with those of a target switch."
        actions={[
          {
            label: `Add ${role} switch`,
            icon: 'plus',
            isDisabled: isReadOnly,
            onPress: () =>
              openLink({ screen: 'DeviceEditor', params: { defaults: { type: 'switch', role } } }),
          },
        ]}
      />
    </ProjectScreen>
  );
}

export function AutoMapScreen({ route }: RouteProps<'AutoMap'>): ReactElement {
  const query = useAutoMapDraft(route.params?.mappingIds);
  return (
    <QueryScreen title="Auto-map" query={query}>
      {(draft) =>
        'missingRole' in draft ? (
          <MissingSwitchScreen {...draft} />
        ) : (
          <AutoMapEditor draft={draft} />
        )
      }
    </QueryScreen>
  );
}
