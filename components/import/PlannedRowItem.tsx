import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { createStyleHook } from '@/components/ui/styling';
import { applyOpacity, TINT_OPACITY, type Tone } from '@/constants/palette';
import { describePlannedRow } from '@/lib/format/importText';
import { formatRowNumber } from '@/lib/format/numbers';
import { shortenText } from '@/lib/format/quoteValue';
import { getRowWarning } from '@/lib/import/rowFilters';
import type { PlannedRow, RowOutcome } from '@/types/portImport';
import type { IconName } from '@/types/ui';

const MAX_TITLE_LENGTH = 80;
const MAX_DETAIL_LENGTH = 400;

const OUTCOME_APPEARANCE: Record<RowOutcome, { label: string; icon: IconName; tone: Tone }> = {
  created: { label: 'New', icon: 'check', tone: 'success' },
  updated: { label: 'Updated', icon: 'pencil-outline', tone: 'info' },
  unchanged: { label: 'Skipped', icon: 'equal', tone: 'neutral' },
  skipped: { label: 'Skipped', icon: 'minus', tone: 'neutral' },
  error: { label: 'Error', icon: 'alert-circle-outline', tone: 'danger' },
};

export function PlannedRowItem({ row }: { row: PlannedRow }): ReactElement {
  const styles = useStyles();
  const { lineNumber, device, port } = row.record;
  const { label, icon, tone } = OUTCOME_APPEARANCE[row.outcome];
  const isError = row.outcome === 'error';
  const detail = shortenText(describePlannedRow(row), MAX_DETAIL_LENGTH);
  const warning = getRowWarning(row);
  const labelParts = [
    lineNumber && `Line ${lineNumber}`,
    `${device} ${port}`,
    label,
    detail,
    warning,
  ];

  return (
    <View
      accessible
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={isError && styles.errorRow}
    >
      <ListRow
        isMultiline
        stripeTone={isError ? 'danger' : undefined}
        leading={
          <AppText variant="secondary" style={styles.lineNumber}>
            {lineNumber === null ? '–' : formatRowNumber(lineNumber)}
          </AppText>
        }
        title={
          <>
            {device !== '' && (
              <AppText tone="secondaryText" style={styles.device}>
                {shortenText(device, MAX_TITLE_LENGTH)}{' '}
              </AppText>
            )}
            <AppText variant="bodyStrong" isMonospace>
              {shortenText(port, MAX_TITLE_LENGTH)}
            </AppText>
          </>
        }
        subtitle={
          <>
            <AppText variant="secondary" tone={isError ? 'danger' : undefined}>
              {detail}
            </AppText>
            {warning !== null && (
              <AppText variant="secondary" tone="warning">{`\n${warning}`}</AppText>
            )}
          </>
        }
        trailing={
          warning === null ? (
            <Icon name={icon} tone={tone} />
          ) : (
            <Icon name="alert-outline" tone="warning" />
          )
        }
      />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  errorRow: { backgroundColor: applyOpacity(palette.danger, TINT_OPACITY) },
  lineNumber: { minWidth: 24 },
  device: { fontWeight: '400' },
}));
