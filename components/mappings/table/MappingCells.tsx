import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { describeMissingDestination } from '@/lib/format/mappingText';
import type { MappingRow } from '@/types/mappingRow';

import { PortName } from '../PortName';

export function DestinationCell({ mapping }: { mapping: MappingRow }): ReactElement {
  if (mapping.destPortLabel !== null) {
    return <PortName deviceName={mapping.destDeviceName} portLabel={mapping.destPortLabel} />;
  }
  if (mapping.isExcluded) return <AppText variant="secondary">None</AppText>;
  return (
    <AppText variant="secondary" tone={mapping.isInUse ? 'warning' : undefined} numberOfLines={1}>
      {describeMissingDestination(mapping)}
    </AppText>
  );
}

/** A small line under a cell's value. Renders nothing for an empty `text`. */
export function CellCaption({ text }: { text: string }): ReactElement | null {
  if (text === '') return null;
  return (
    <AppText variant="caption" tone="secondaryText" numberOfLines={1}>
      {text}
    </AppText>
  );
}
