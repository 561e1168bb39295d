import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { BROKEN_ENTRY_APPEARANCE } from '@/constants/audit';
import { SPACING } from '@/constants/dimensions';
import { getAuditActionAppearance, listFieldChanges } from '@/lib/format/auditText';
import { formatFullDateTime } from '@/lib/format/dates';
import { joinSummary } from '@/lib/format/recordLabels';
import type { AuditEntryRow, AuditRecord } from '@/types/audit';

import { FieldChangeTable } from './FieldChangeTable';
import { HighlightedText } from './HighlightedText';

interface EntryOverviewProps {
  entry: AuditEntryRow;
  /** The entry's only record, whose values join the table. */
  onlyRecord: AuditRecord | undefined;
  searchWords: readonly string[];
  isBroken: boolean;
}

export function EntryOverview({
  entry,
  onlyRecord,
  searchWords,
  isBroken,
}: EntryOverviewProps): ReactElement {
  const changes = listFieldChanges(
    { ...onlyRecord?.before, ...entry.before },
    { ...onlyRecord?.after, ...entry.values },
  );
  const byline = joinSummary([entry.at && formatFullDateTime(entry.at), entry.operator]);

  return (
    <Column gap="md" style={styles.overview}>
      <Row justify="space-between">
        <AppText variant="label">Entry #{entry.seq}</AppText>
        <Badge {...getAuditActionAppearance(entry.action)} />
      </Row>
      <Column gap="xs">
        <AppText selectable variant="heading" role="heading" aria-level={2}>
          <HighlightedText text={entry.summary} searchWords={searchWords} />
        </AppText>
        <AppText variant="secondary">
          <HighlightedText text={byline} searchWords={searchWords} />
        </AppText>
      </Column>
      {isBroken && (
        <Notice
          tone="danger"
          icon={BROKEN_ENTRY_APPEARANCE.icon}
          message="This is the first entry that fails the integrity check. It and later entries may differ from what was recorded."
        />
      )}
      {changes.length > 0 && <FieldChangeTable changes={changes} searchWords={searchWords} />}
      <Column gap="xs">
        <AppText variant="label">Hash</AppText>
        <AppText selectable variant="secondary" isMonospace>
          {entry.hash}
        </AppText>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ overview: { padding: SPACING.lg } });
