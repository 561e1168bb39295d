import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { createStyleHook } from '@/components/ui/styling';
import { SPACING } from '@/constants/dimensions';

export function GroupHeading({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  return (
    <AppText variant="label" role="heading" aria-level={3} style={styles.heading}>
      {title}
    </AppText>
  );
}

const useStyles = createStyleHook((palette) => ({
  heading: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: palette.page,
  },
}));
