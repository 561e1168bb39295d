import { useState, type ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { LINK_STATE_LABELS } from '@/constants/labels';
import { listMacAddresses } from '@/lib/format/mappingText';
import { formatNumber } from '@/lib/format/numbers';
import type { MappingRow } from '@/types/mappingRow';

const COLLAPSED_ADDRESS_COUNT = 4;

/** What the current switch reported for the source port. Renders nothing without a baseline. */
export function BaselineCard({ mapping }: { mapping: MappingRow }): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const addresses = listMacAddresses(mapping);
  if (mapping.linkState === null && addresses.length === 0) return null;

  const visibleAddresses = isExpanded ? addresses : addresses.slice(0, COLLAPSED_ADDRESS_COUNT);
  const expandLink = {
    label: `All ${formatNumber(addresses.length)} MACs`,
    onPress: () => setIsExpanded(true),
  };
  return (
    <Card
      title="Before the move"
      link={visibleAddresses.length < addresses.length ? expandLink : undefined}
    >
      <DetailRow label="Link" value={mapping.linkState && LINK_STATE_LABELS[mapping.linkState]} />
      {addresses.length > 0 && (
        <DetailRow isMonospace label="MAC" value={visibleAddresses.join('\n')} />
      )}
    </Card>
  );
}
