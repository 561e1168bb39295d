import type { ReactElement } from 'react';

import { IconButton } from './IconButton';
import { useCloseScreen } from './useCloseScreen';

export function BackButton(): ReactElement {
  const closeScreen = useCloseScreen();
  return <IconButton label="Back" icon="arrow-left" onPress={closeScreen} />;
}
