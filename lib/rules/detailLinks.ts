import type { PhotoOwnerType } from '@/types/entities';
import type { ScreenLink } from '@/types/navigation';

/** Returns the link to a record's detail screen. */
export function createDetailLink(recordType: PhotoOwnerType, id: string): ScreenLink {
  switch (recordType) {
    case 'device':
      return { screen: 'DeviceDetail', params: { deviceId: id } };
    case 'mapping':
      return { screen: 'MappingDetail', params: { mappingId: id } };
    case 'issue':
      return { screen: 'IssueDetail', params: { issueId: id } };
    case 'step':
      return { screen: 'StepDetail', params: { stepId: id } };
  }
}
