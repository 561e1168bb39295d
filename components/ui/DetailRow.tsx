import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/dimensions';

import { AppText } from './AppText';
import { Row } from './Flex';

interface DetailRowProps {
  label: string;
  /** Null is shown as "Not recorded". */
  value: string | null;
  isMonospace?: boolean;
}

/** A label and its value, as a row of a `Card`. */
export function DetailRow({ label, value, isMonospace }: DetailRowProps): ReactElement {
  return (
    <Row gap="lg" align="baseline" style={styles.row}>
      <AppText variant="secondary">{label}</AppText>
      <AppText
        selectable
        variant={value === null ? 'secondary' : 'secondaryStrong'}
        isMonospace={isMonospace && value !== null}
        style={styles.value}
      >
        {value ?? 'Not recorded'}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  value: { flex: 1, textAlign: 'right' },
});
