import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { describeMissingDestination, formatBaselineSummary } from '@/lib/format/mappingText';
import type { MappingRow } from '@/types/mappingRow';

import { PortName } from '../PortName';

export function DestinationCell({ mapping }: { mapping: MappingRow }): ReactElement {
  if (mapping.destPortLabel !== null) {
    return <PortName deviceName={mapping.destDeviceName} portLabel={mapping.destPortLabel} />;
  }
  const isUndecided = mapping.isInUse && !mapping.isExcluded;
  return (
    <AppText variant="secondary" tone={isUndecided ? 'warning' : undefined} numberOfLines={1}>
      {describeMissingDestination(mapping)}
    </AppText>
  );
}

/** The source port's link state and MAC addresses, where they are known. */
export function BaselineCell({ mapping }: { mapping: MappingRow }): ReactElement | null {
  const summary = formatBaselineSummary(mapping);
  if (summary === '') return null;
  return (
    <AppText variant="caption" tone="secondaryText" numberOfLines={1}>
      {summary}
    </AppText>
  );
}
