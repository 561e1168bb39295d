import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { formatCount } from '@/lib/format/numbers';
import { getRangePorts } from '@/lib/queries/rangePorts';
import { findSwitchCableHop } from '@/lib/rules/cablePathSummary';
import {
  planRangeConnections,
  rangeInputSchema,
  type RangeConnection,
  type RangeFields,
  type RangeInput,
} from '@/lib/rules/rangeConnection';

import { PortPairRow } from '../PortPairRow';

const MAX_PREVIEW_ROW_COUNT = 48;

function ConnectionList({
  connections,
}: {
  connections: readonly RangeConnection[];
}): ReactElement {
  const skippedCount = connections.filter(({ skipReason }) => skipReason !== null).length;
  const hiddenCount = connections.length - MAX_PREVIEW_ROW_COUNT;
  return (
    <>
      {skippedCount > 0 && (
        <Notice
          tone="warning"
          message={`Recorded cabling is never replaced, so ${formatCount(skippedCount, 'port')} will be skipped.`}
        />
      )}
      <Card title="Preview">
        {connections
          .slice(0, MAX_PREVIEW_ROW_COUNT)
          .map(({ mappingId, panelPort, sourcePort, hops, skipReason }) => (
            <PortPairRow
              key={mappingId}
              from={panelPort}
              to={sourcePort}
              note={
                skipReason === null ? findSwitchCableHop(hops, sourcePort.portId)?.cableLabel : null
              }
              problem={skipReason}
            />
          ))}
        {hiddenCount > 0 && (
          <DetailRow label="Not shown" value={formatCount(hiddenCount, 'more port')} />
        )}
      </Card>
    </>
  );
}

function ValidRangePreview({ fields }: { fields: RangeFields }): ReactElement {
  const query = useProjectQuery(
    ['rangePorts', fields.firstPanelPortId, fields.firstSourcePortId],
    (database, projectId) => getRangePorts(database, projectId, fields),
    { keepsPreviousData: true },
  );
  return (
    <QueryBoundary query={query}>
      {(ports) => <ConnectionList connections={planRangeConnections(ports, fields)} />}
    </QueryBoundary>
  );
}

/** The pairs that the form would connect. Renders nothing while the form is incomplete. */
export function RangePreview({
  control,
}: {
  control: Control<RangeInput, unknown, RangeFields>;
}): ReactElement | null {
  const { data: fields } = rangeInputSchema.safeParse(useWatch({ control }));
  return fields ? <ValidRangePreview fields={fields} /> : null;
}
