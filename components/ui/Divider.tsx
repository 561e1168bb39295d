import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH } from '@/constants/dimensions';

import { createStyleHook } from './styling';

export function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createStyleHook((palette) => ({
  divider: { height: BORDER_WIDTH, backgroundColor: palette.separator },
}));
