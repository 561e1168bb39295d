import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { createStyleHook } from '@/components/ui/styling';
import { useLayout } from '@/components/ui/useLayout';
import { PROJECT_STATUS_APPEARANCE } from '@/constants/appearance';
import { BORDER_WIDTH } from '@/constants/dimensions';
import { PROJECT_STATUS_LABELS } from '@/constants/labels';
import { PROJECT_STATUSES, type ProjectStatus } from '@/types/entities';

/** Planning, In cutover and Signed off on one line, with the current status as a badge. */
export function StatusTrack({ status: currentStatus }: { status: ProjectStatus }): ReactElement {
  const styles = useStyles();
  const { isPhone } = useLayout();
  const currentIndex = PROJECT_STATUSES.indexOf(currentStatus);
  return (
    <Row accessible aria-label={`Status: ${PROJECT_STATUS_LABELS[currentStatus]}`}>
      {PROJECT_STATUSES.map((status, index) => {
        const isPast = index < currentIndex;
        return (
          <Fragment key={status}>
            {index > 0 && (
              <View style={[styles.line, index <= currentIndex && styles.completedLine]} />
            )}
            {index === currentIndex ? (
              <Badge label={PROJECT_STATUS_LABELS[status]} {...PROJECT_STATUS_APPEARANCE[status]} />
            ) : (
              <>
                {!isPhone && (
                  <Icon
                    name={isPast ? 'check-circle-outline' : 'circle-outline'}
                    tone={isPast ? 'accent' : 'secondaryText'}
                    size={16}
                  />
                )}
                <AppText variant="label" numberOfLines={1} style={styles.label}>
                  {PROJECT_STATUS_LABELS[status]}
                </AppText>
              </>
            )}
          </Fragment>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  line: { flex: 1, height: BORDER_WIDTH, backgroundColor: palette.separator },
  completedLine: { backgroundColor: palette.accent },
  label: { flexShrink: 1 },
}));
