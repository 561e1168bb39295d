import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { createStyleHook } from '@/components/ui/styling';
import { SPACING } from '@/constants/dimensions';
import type { FieldChange } from '@/lib/format/auditText';

import { HighlightedText } from './HighlightedText';

const SIDES = [
  { name: 'before', label: 'Before', variant: 'secondary' },
  { name: 'after', label: 'After', variant: 'secondaryStrong' },
] as const;

interface FieldChangeTableProps {
  changes: readonly FieldChange[];
  searchWords: readonly string[];
}

/** Shows each field before and after. A creation or a deletion has only one of the two columns. */
export function FieldChangeTable({ changes, searchWords }: FieldChangeTableProps): ReactElement {
  const styles = useStyles();
  const sides = SIDES.filter(({ name }) => changes.some((change) => change[name] !== null));
  const hasBeforeColumn = sides.some(({ name }) => name === 'before');
  return (
    <Card style={styles.table}>
      {hasBeforeColumn && (
        <Row aria-hidden style={styles.row}>
          <Column style={styles.labelCell} />
          {sides.map(({ label }) => (
            <AppText key={label} variant="label" style={styles.valueCell}>
              {label}
            </AppText>
          ))}
        </Row>
      )}
      {changes.map((change) => (
        <Row
          key={change.fieldName}
          accessible
          aria-label={[
            change.label,
            ...sides.map(({ name, label }) => `${label}: ${change[name] ?? 'not recorded'}`),
          ].join(', ')}
          align="flex-start"
          style={styles.row}
        >
          <AppText variant="secondary" style={styles.labelCell}>
            {change.label}
          </AppText>
          {sides.map(({ name, variant }) => (
            <AppText key={name} selectable variant={variant} tone="text" style={styles.valueCell}>
              <HighlightedText text={change[name] ?? '–'} searchWords={searchWords} />
            </AppText>
          ))}
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  table: { backgroundColor: palette.page },
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  labelCell: { width: '30%' },
  valueCell: { flex: 1, minWidth: 0 },
}));
