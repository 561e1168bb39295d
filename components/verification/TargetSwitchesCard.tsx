import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { DEVICE_TYPE_ICONS } from '@/constants/appearance';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import { listTargetSwitchProgress, type TargetSwitchProgress } from '@/lib/queries/verification';

const MAX_ROW_COUNT = 4;

function countCablesToCheck({ counts }: TargetSwitchProgress): number {
  return counts.moved + counts.failed;
}

/** The switches to collect output from, those with the most cables to check first. */
export function TargetSwitchesCard(): ReactElement | null {
  const { data: targets } = useProjectQuery(['targetSwitchProgress'], listTargetSwitchProgress, {
    isDeferred: true,
  });
  if (!targets) return null;
  const visibleTargets = [...targets]
    .sort((left, right) => countCablesToCheck(right) - countCablesToCheck(left))
    .slice(0, MAX_ROW_COUNT);
  const hiddenCount = targets.length - visibleTargets.length;

  return (
    <Card title="Target switches">
      {visibleTargets.map((target) => (
        <ListRow
          key={target.id}
          isTitleMonospace
          title={target.name}
          subtitle={`${formatNumber(target.counts.verified)} of ${formatNumber(target.counts.withDestination)} verified`}
          leading={<IconTile icon={DEVICE_TYPE_ICONS.switch} />}
          trailing={
            countCablesToCheck(target) > 0 && (
              <Badge
                tone="warning"
                label={`${formatNumber(countCablesToCheck(target))} to check`}
              />
            )
          }
        />
      ))}
      {hiddenCount > 0 && (
        <ListRow
          title={
            <AppText variant="secondary">
              {formatCount(hiddenCount, 'more switch', 'more switches')}
            </AppText>
          }
        />
      )}
    </Card>
  );
}
