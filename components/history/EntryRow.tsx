import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { BROKEN_ENTRY_APPEARANCE } from '@/constants/audit';
import { getAuditActionAppearance } from '@/lib/format/auditText';
import { formatDateTime, formatTime } from '@/lib/format/dates';
import { describeEntryContext } from '@/lib/format/historyList';
import { formatRowNumber } from '@/lib/format/numbers';
import { joinSummary } from '@/lib/format/recordLabels';
import type { AuditEntryRow } from '@/types/audit';

import { HighlightedText } from './HighlightedText';

interface EntryRowProps {
  entry: AuditEntryRow;
  onPress: () => void;
  searchWords?: readonly string[];
  /** Shows the action as a leading icon instead of a badge, and the number in the subtitle. */
  isCompact?: boolean;
  /** For a list without day headings. */
  showsDate?: boolean;
  isSelected?: boolean;
  /** The first entry that fails verification. */
  isBroken?: boolean;
}

export function EntryRow(props: EntryRowProps): ReactElement {
  const { entry, searchWords = [], isCompact, isBroken } = props;
  const appearance = isBroken ? BROKEN_ENTRY_APPEARANCE : getAuditActionAppearance(entry.action);
  const formatInstant = props.showsDate ? formatDateTime : formatTime;
  const byline = joinSummary([
    isCompact && `#${entry.seq}`,
    entry.at && formatInstant(entry.at),
    entry.operator,
  ]);
  const context = describeEntryContext(entry, searchWords);
  const subtitle = context === null ? byline : `${byline}\n${context}`;

  return (
    <ListRow
      isMultiline
      accessibilityLabel={`Entry ${entry.seq}, ${appearance.label}, ${entry.summary}, ${subtitle}`}
      stripeTone={appearance.tone}
      leading={
        isCompact ? (
          <Icon name={appearance.icon} tone={appearance.tone} />
        ) : (
          <AppText variant="secondary" style={styles.seq}>
            {formatRowNumber(entry.seq)}
          </AppText>
        )
      }
      title={<HighlightedText text={entry.summary} searchWords={searchWords} />}
      subtitle={<HighlightedText text={subtitle} searchWords={searchWords} />}
      trailing={(!isCompact || isBroken) && <Badge {...appearance} />}
      isSelected={props.isSelected}
      onPress={props.onPress}
    />
  );
}

const styles = StyleSheet.create({ seq: { minWidth: 24 } });
