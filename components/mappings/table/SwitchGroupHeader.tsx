import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { createStyleHook } from '@/components/ui/styling';
import { SPACING } from '@/constants/dimensions';
import { formatMappedCount } from '@/lib/format/mappingText';
import type { SwitchGroup } from '@/lib/queries/portMap';

export function SwitchGroupHeader({ group }: { group: SwitchGroup }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md" justify="space-between" style={styles.header}>
      <AppText
        variant="secondaryStrong"
        role="heading"
        aria-level={2}
        isMonospace
        numberOfLines={2}
        style={styles.name}
      >
        {group.deviceName}
      </AppText>
      <AppText variant="secondary">
        {formatMappedCount(group.mappedCount, group.movingCount)}
      </AppText>
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  header: {
    minHeight: 32,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    backgroundColor: palette.page,
  },
  name: { flex: 1 },
}));
