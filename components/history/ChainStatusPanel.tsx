import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { InversePanel } from '@/components/ui/InversePanel';
import type { QueryState } from '@/components/ui/QueryBoundary';
import { SegmentBar, type Segment } from '@/components/ui/SegmentBar';
import { useLayout } from '@/components/ui/useLayout';
import type { Appearance } from '@/constants/appearance';
import { BROKEN_ENTRY_APPEARANCE } from '@/constants/audit';
import { SPACING } from '@/constants/dimensions';
import { getUserMessage } from '@/lib/errors';
import { formatChainStatus } from '@/lib/format/auditText';
import { formatCount } from '@/lib/format/numbers';
import type { AuditChainStatus } from '@/types/audit';

const SHORT_HASH_LENGTH = 12;

interface ChainStatusPanelProps {
  query: QueryState<AuditChainStatus>;
  onShowEntry: (seq: number) => void;
}

function abbreviateHash(hash: string): string {
  return hash.slice(0, SHORT_HASH_LENGTH);
}

function describeStatus(
  { data: status, error }: QueryState<AuditChainStatus>,
  isPhone: boolean,
): Appearance & { title: string; message: string } {
  if (error) {
    const message = getUserMessage(error);
    return { tone: 'warning', icon: 'shield-off-outline', title: 'History not checked', message };
  }
  if (!status) {
    const message = 'Recomputing every entry’s hash';
    return { tone: 'neutral', icon: 'shield-sync-outline', title: 'Checking history…', message };
  }
  const title = formatChainStatus(status);
  if (status.brokenAtSeq !== null) {
    return { ...BROKEN_ENTRY_APPEARANCE, title, message: 'Changed or removed outside Patchover' };
  }
  const countText = formatCount(status.entryCount, 'entry', 'entries');
  const message = isPhone
    ? `${countText} · head hash ${abbreviateHash(status.headHash)}`
    : `${countText} checked, none altered`;
  return { tone: 'success', icon: 'shield-check-outline', title, message };
}

function listSegments({ brokenAtSeq, entryCount }: AuditChainStatus): Segment[] {
  if (brokenAtSeq === null) return [{ label: 'intact', count: entryCount, tone: 'success' }];
  return [
    { label: 'intact', count: brokenAtSeq - 1, tone: 'success' },
    { label: 'altered', count: 1, tone: 'danger' },
    { label: 'not confirmed', count: entryCount - brokenAtSeq, tone: 'neutral', isRemaining: true },
  ];
}

export function ChainStatusPanel({ query, onShowEntry }: ChainStatusPanelProps): ReactElement {
  const { isPhone, isShort } = useLayout();
  const { tone, icon, title, message } = describeStatus(query, isPhone);
  const isCompact = isPhone || isShort;
  const status = query.data;
  const brokenAtSeq = status?.brokenAtSeq ?? null;

  return (
    <InversePanel style={isCompact && styles.compactPanel}>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={44} />
        <Column isFlexible accessible role={brokenAtSeq === null ? undefined : 'alert'}>
          <AppText variant={isCompact ? 'heading' : 'figureSmall'} tone={tone}>
            {title}
          </AppText>
          <AppText variant="secondary">{message}</AppText>
        </Column>
        {brokenAtSeq !== null && (
          <Button
            label="Show"
            accessibilityLabel={`Show entry ${brokenAtSeq}`}
            variant={isPhone ? 'text' : 'outlined'}
            onPress={() => onShowEntry(brokenAtSeq)}
          />
        )}
        {status && brokenAtSeq === null && !isPhone && (
          <Column gap="xs" align="flex-end">
            <AppText variant="label">Head hash</AppText>
            <AppText variant="bodyStrong" isMonospace>
              {abbreviateHash(status.headHash)}
            </AppText>
          </Column>
        )}
      </Row>
      {!isCompact && (
        <SegmentBar
          segments={status ? listSegments(status) : []}
          hasLegend={brokenAtSeq !== null}
        />
      )}
    </InversePanel>
  );
}

const styles = StyleSheet.create({ compactPanel: { padding: SPACING.md } });
