import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { DestinationPane } from '@/components/verification/DestinationPane';
import { MappingEvidence } from '@/components/verification/MappingEvidence';
import { useLocatedCable } from '@/hooks/cutover/useLocatedCable';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { formatStandalonePort } from '@/lib/format/recordLabels';

import { CableFacts } from './CableFacts';
import { CableNote } from './CableNote';
import { PaneBoundary } from './PaneBoundary';

/** Where to check the queue's selected cable, and what to expect there. */
export function QueueDetail({ mappingId }: { mappingId: string }): ReactElement {
  const openLink = useOpenLink();
  const query = useLocatedCable(mappingId);
  return (
    <PaneBoundary query={query}>
      {(cable) => (
        <DestinationPane
          title={
            cable.endpointName ?? cable.description ?? formatStandalonePort(cable.sourcePortLabel)
          }
          mapping={cable}
        >
          <CableFacts cable={cable} isEndpointHidden />
          <CableNote note={cable.note} />
          <MappingEvidence mappingId={cable.id} />
          <Button
            label="Open cable"
            icon="ethernet"
            onPress={() => openLink({ screen: 'MappingDetail', params: { mappingId: cable.id } })}
          />
        </DestinationPane>
      )}
    </PaneBoundary>
  );
}
