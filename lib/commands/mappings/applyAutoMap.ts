import { updateRows } from '@/lib/database/bulkWrites';
import { AppError, requireRecord } from '@/lib/errors';
import { formatCount } from '@/lib/format/numbers';
import { formatMappingEnds } from '@/lib/format/recordLabels';
import { getAutoMapPorts } from '@/lib/queries/autoMap';
import { autoMapInputSchema, type AutoMapInput } from '@/lib/rules/autoMap/autoMapOptions';
import {
  describeAutoMapProblems,
  formatAutoMapSource,
  planAutoMap,
  type AutoMapAssignment,
} from '@/lib/rules/autoMap/planAutoMap';
import { parseInput } from '@/lib/rules/inputSchemas';
import { getExclusionColumns, MAPPED_COLUMNS } from '@/lib/rules/mappingEdits';
import type { AuditRecord } from '@/types/audit';
import type { AutoMapSource } from '@/types/autoMap';

import type { ProjectContext } from '../context';
import { runProjectCommand } from '../runProjectCommand';
import { describeExclusion } from './bulkEdits';

const MAPPED_VALUES = { state: 'mapped' };

export interface AutoMapResult {
  mappedCount: number;
  excludedCount: number;
  summary: string;
}

function summarizeAutoMap(mappedCount: number, excludedCount: number, targetName: string): string {
  const mappedText = `Auto-mapped ${formatCount(mappedCount, 'port')} to ${targetName}`;
  const excludedPorts = formatCount(excludedCount, 'port');
  if (excludedCount === 0) return mappedText;
  if (mappedCount === 0) return describeExclusion(excludedPorts, true).summary;
  return `${mappedText} and marked ${excludedPorts} as Not moving`;
}

function createMappedRecord(
  { source, target }: AutoMapAssignment,
  targetName: string,
): AuditRecord {
  return {
    entity: 'mapping',
    id: source.mappingId,
    label: formatMappingEnds({
      sourceDeviceName: source.deviceName,
      sourcePortLabel: source.label,
      destDeviceName: targetName,
      destPortLabel: target.label,
    }),
    after: MAPPED_VALUES,
  };
}

function createExcludedRecord(source: AutoMapSource): AuditRecord {
  return {
    entity: 'mapping',
    id: source.mappingId,
    label: formatAutoMapSource(source),
    after: { isExcluded: true },
  };
}

/** Maps unmapped ports to free ports of one target switch. It never changes an existing destination. */
export function applyAutoMap(context: ProjectContext, input: AutoMapInput): Promise<AutoMapResult> {
  return runProjectCommand(context, async ({ transaction, project, now }) => {
    const options = parseInput(autoMapInputSchema, input);
    const ports = await getAutoMapPorts(
      transaction,
      project.id,
      options.sources,
      options.targetDeviceId,
    );
    const { targetDeviceName, targetPorts } = ports;
    if (options.startPortId !== null) {
      requireRecord(
        targetPorts.find((port) => port.id === options.startPortId),
        'port',
      );
    }
    const plan = planAutoMap(ports, options);
    const problemMessage = describeAutoMapProblems(plan, targetDeviceName);
    if (problemMessage !== null && !options.allowsPartial) {
      throw new AppError('invalid_input', problemMessage);
    }

    const excludedPorts = options.excludesRemaining ? plan.remainingPorts : [];
    const mappedRows = plan.assignments.map(({ source, target }) => ({
      id: source.mappingId,
      destPortId: target.id,
    }));
    const excludedRows = excludedPorts.map(({ mappingId }) => ({ id: mappingId }));
    await updateRows(transaction, 'mappings', project.id, mappedRows, MAPPED_COLUMNS);
    await updateRows(
      transaction,
      'mappings',
      project.id,
      excludedRows,
      getExclusionColumns(true, now),
    );

    const summary = summarizeAutoMap(mappedRows.length, excludedRows.length, targetDeviceName);
    const records = [
      ...plan.assignments.map((assignment) => createMappedRecord(assignment, targetDeviceName)),
      ...excludedPorts.map(createExcludedRecord),
    ];
    return {
      result: { mappedCount: mappedRows.length, excludedCount: excludedRows.length, summary },
      audit:
        records.length === 0
          ? null
          : { entity: 'mapping', entityId: project.id, action: 'auto_map', summary, records },
    };
  });
}
