import { AppError, ValidationError } from '@/lib/errors';
import { formatPickedPort } from '@/lib/format/mappingText';
import { formatCount } from '@/lib/format/numbers';
import { getRangePorts } from '@/lib/queries/rangePorts';
import { formatCablePath } from '@/lib/rules/cablePathSummary';
import { parseInput } from '@/lib/rules/inputSchemas';
import {
  describeRangeShortfall,
  planRangeConnections,
  rangeInputSchema,
  type RangeConnection,
  type RangeInput,
} from '@/lib/rules/rangeConnection';
import type { AuditRecord } from '@/types/audit';

import type { ProjectContext } from '../context';
import { runProjectCommand } from '../runProjectCommand';
import { replaceCablePaths } from './replaceCablePaths';

function createAuditRecord({ mappingId, sourcePort, hops }: RangeConnection): AuditRecord {
  return {
    entity: 'mapping',
    id: mappingId,
    label: formatPickedPort(sourcePort),
    after: { cablePath: formatCablePath(hops) },
  };
}

/** Adds a run of panel ports to the paths of a run of source ports. Returns how many it connected. */
export function connectRange(context: ProjectContext, input: RangeInput): Promise<number> {
  return runProjectCommand(context, async (scope) => {
    const fields = parseInput(rangeInputSchema, input);
    const ports = await getRangePorts(scope.transaction, scope.project.id, fields);
    const shortfallMessage = describeRangeShortfall(ports, fields.portCount);
    if (shortfallMessage !== null) throw new ValidationError('portCount', shortfallMessage);

    const connections = planRangeConnections(ports, fields).filter(
      ({ skipReason }) => skipReason === null,
    );
    if (!connections[0]) {
      throw new AppError('invalid_state', 'Every port in this range already has cabling.');
    }
    await replaceCablePaths(scope, connections);

    const { panelPort, sourcePort } = connections[0];
    return {
      result: connections.length,
      audit: {
        entity: 'mapping',
        entityId: scope.project.id,
        action: 'connect',
        summary: `Connected ${formatCount(connections.length, 'port')} of ${panelPort.deviceName} to ${sourcePort.deviceName}`,
        records: connections.map(createAuditRecord),
      },
    };
  });
}
