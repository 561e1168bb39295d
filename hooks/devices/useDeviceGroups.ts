import type { UseQueryResult } from '@tanstack/react-query';

import { useProjectQuery } from '@/hooks/useProjectQuery';
import { countDevicesByGroup } from '@/lib/queries/deviceList';
import type { CountedDeviceGroup } from '@/lib/rules/devices/deviceGroups';

export function useDeviceGroups(): UseQueryResult<CountedDeviceGroup[]> {
  return useProjectQuery(['deviceGroups'], countDevicesByGroup);
}
