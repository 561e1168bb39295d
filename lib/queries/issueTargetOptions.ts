import { STEP_STATE_LABELS } from '@/constants/labels';
import { containsAllWords } from '@/lib/database/predicates';
import type { Database } from '@/lib/database/schema';
import { formatDeviceOption } from '@/lib/format/deviceSummary';
import { formatMappingSource, joinSummary } from '@/lib/format/recordLabels';
import { EMPTY_MAPPING_FILTER } from '@/lib/rules/mappingSearch';
import { splitSearchWords } from '@/lib/rules/text';
import type { IssueTarget } from '@/types/entities';
import type { Page } from '@/types/page';

import { listDevicePage } from './deviceList';
import { listPortMapRows } from './portMap';

export interface IssueTargetOption {
  target: IssueTarget;
  label: string;
  description: string;
}

/** Lists the records of one type that match `searchText`, for linking an issue to one of them. */
export async function listIssueTargetOptions(
  database: Database,
  projectId: string,
  { targetType, searchText }: { targetType: IssueTarget['targetType']; searchText: string },
  page: Page,
): Promise<IssueTargetOption[]> {
  switch (targetType) {
    case 'mapping': {
      const filter = { ...EMPTY_MAPPING_FILTER, searchText };
      const mappings = await listPortMapRows(database, projectId, filter, page);
      return mappings.map((mapping) => ({
        target: { targetType, targetId: mapping.id },
        label: formatMappingSource(mapping),
        description: joinSummary([mapping.description ?? mapping.endpointName, mapping.cableLabel]),
      }));
    }
    case 'device': {
      const devices = await listDevicePage(database, projectId, { searchText }, page);
      return devices.map((device) => ({
        target: { targetType, targetId: device.id },
        label: device.name,
        description: formatDeviceOption(device),
      }));
    }
    case 'step': {
      const steps = await database
        .selectFrom('checklistSteps')
        .select(['id', 'title', 'order', 'state'])
        .where('projectId', '=', projectId)
        .where(containsAllWords(['title'], splitSearchWords(searchText)))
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
