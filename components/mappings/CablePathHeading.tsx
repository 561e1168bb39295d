import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Flex';
import type { Appearance } from '@/constants/appearance';
import { CABLE_PATH_STATUS_LABELS, type CablePathStatus } from '@/lib/rules/cableTrace';

const STATUS_APPEARANCE: Record<CablePathStatus, Appearance> = {
  not_recorded: { tone: 'neutral', icon: 'minus' },
  complete: { tone: 'success', icon: 'check' },
  far_end_unknown: { tone: 'warning', icon: 'help' },
  broken: { tone: 'danger', icon: 'link-variant-off' },
};

export function CablePathHeading({ status }: { status: CablePathStatus }): ReactElement {
  return (
    <Row justify="space-between">
      <AppText variant="label" role="heading" aria-level={2}>
        Cable path
      </AppText>
      <Badge label={CABLE_PATH_STATUS_LABELS[status]} {...STATUS_APPEARANCE[status]} />
    </Row>
  );
}
