import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QueryBoundary, type QueryState } from '@/components/ui/QueryBoundary';
import { ScrollBody } from '@/components/ui/ScreenBody';
import { useCutoverLinks } from '@/hooks/cutover/useCutoverLinks';
import { useTapGuard } from '@/hooks/cutover/useTapGuard';
import { useProjectCommand } from '@/hooks/useCommand';
import { useHaptics } from '@/hooks/useHaptics';
import { useIsReadOnly } from '@/hooks/useProject';
import { rollBackReassignedCable } from '@/lib/commands/cutover';
import { formatPickedPort } from '@/lib/format/mappingText';
import { formatMappingSource } from '@/lib/format/recordLabels';
import type { ReassignedCable } from '@/lib/queries/occupiedPort';

/** The end of a back-out: the cables that "Use another port" left in their first destination. */
export function ReassignedCableList({
  query,
}: {
  query: QueryState<ReassignedCable[]>;
}): ReactElement {
  const { rollbacksAction } = useCutoverLinks();
  const isReadOnly = useIsReadOnly();
  const playHaptics = useHaptics();
  const { isGuarded, guardWrite } = useTapGuard();
  const command = useProjectCommand(rollBackReassignedCable);

  if (query.data?.length === 0) {
    return (
      <EmptyState
        icon="undo-variant"
        title="Nothing to move back"
        message="Every cable is in its port on the current switch."
        actions={[rollbacksAction]}
      />
    );
  }
  return (
    <QueryBoundary query={query}>
      {(cables) => (
        <ScrollBody isNarrow>
          <Card title="Still in a target switch">
            {cables.map((cable) => (
              <ListRow
                key={cable.id}
                isMultiline
                stripeTone="warning"
                title={`Unplug from ${formatPickedPort(cable.occupiedPort)}`}
                subtitle={`Plug into ${formatMappingSource(cable)}`}
                controls={
                  <Button
                    label="Moved back"
                    accessibilityLabel={`Moved back to ${formatMappingSource(cable)}`}
                    isDisabled={isGuarded || isReadOnly}
                    onPress={() =>
                      guardWrite(command.execute(cable.id), () => playHaptics('success'))
                    }
                  />
                }
              />
            ))}
          </Card>
        </ScrollBody>
      )}
    </QueryBoundary>
  );
}
