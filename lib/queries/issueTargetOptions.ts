import { DEVICE_TYPE_LABELS, STEP_STATE_LABELS } from '@/constants/labels';
import { containsAllWords } from '@/lib/database/predicates';
import type { Database } from '@/lib/database/schema';
import { formatMappingSource, joinSummary } from '@/lib/format/recordLabels';
import { EMPTY_MAPPING_FILTER } from '@/lib/rules/mappingSearch';
import { splitSearchWords } from '@/lib/rules/text';
import type { IssueTarget } from '@/types/entities';
import type { Page } from '@/types/page';

import { listPortMapRows } from './portMap';

export interface IssueTargetOption {
  target: IssueTarget;
  label: string;
  description: string | null;
}

/** Lists the records of one type that match `searchText`, for linking an issue to one of them. */
export async function listIssueTargetOptions(
  database: Database,
  projectId: string,
  { targetType, searchText }: { targetType: IssueTarget['targetType']; searchText: string },
  page: Page,
): Promise<IssueTargetOption[]> {
  const words = splitSearchWords(searchText);
  switch (targetType) {
    case 'mapping': {
      const filter = { ...EMPTY_MAPPING_FILTER, searchText };
      const mappings = await listPortMapRows(database, projectId, filter, page);
      return mappings.map((mapping) => ({
        target: { targetType, targetId: mapping.id },
        label: formatMappingSource(mapping),
        description: mapping.description,
      }));
    }
    case 'device': {
      const devices = await database
        .selectFrom('devices')
        .select(['id', 'name', 'type', 'model', 'assetTag'])
        .where('projectId', '=', projectId)
        .where(containsAllWords(['name', 'model', 'assetTag'], words))
        // Descending order puts switches first, then patch panels, then endpoints.
        .orderBy('type', 'desc')
        .orderBy('sortKey')
        .limit(page.limit)
        .offset(page.offset)
        .execute();
      return devices.map((device) => ({
        target: { targetType, targetId: device.id },
        label: device.name,
        description: joinSummary([DEVICE_TYPE_LABELS[device.type], device.model, device.assetTag]),
      }));
    }
    case 'step': {
      const steps = await database
        .selectFrom('checklistSteps')
        .select(['id', 'title', 'order', 'state'])
        .where('projectId', '=', projectId)
        .where(containsAllWords(['title'], words))
        .orderBy('order')
        .limit(page.limit)
        .offset(page.offset)
        .execute();
      return steps.map((step) => ({
        target: { targetType, targetId: step.id },
        label: step.title,
        description: joinSummary([`Step ${step.order}`, STEP_STATE_LABELS[step.state]]),
      }));
    }
  }
}
