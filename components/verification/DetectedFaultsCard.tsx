import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { VERDICT_LABELS } from '@/constants/labels';
import { VERDICT_APPEARANCE } from '@/constants/verdicts';
import type { Verdict } from '@/types/entities';

const FAULTS: readonly { verdict: Verdict; description: string }[] = [
  { verdict: 'port_mismatch', description: 'Swapped and misplaced cables, by MAC address' },
  { verdict: 'link_down', description: 'Loose cables and disabled ports' },
  { verdict: 'vlan_mismatch', description: 'Ports that differ from the plan or the old port' },
  { verdict: 'speed_downgrade', description: 'Links that came up at a lower speed' },
];

export function DetectedFaultsCard(): ReactElement {
  return (
    <Card title="What the check finds">
      {FAULTS.map(({ verdict, description }) => (
        <ListRow
          key={verdict}
          isMultiline
          title={VERDICT_LABELS[verdict]}
          subtitle={description}
          leading={<IconTile icon={VERDICT_APPEARANCE[verdict].icon} />}
        />
      ))}
    </Card>
  );
}
