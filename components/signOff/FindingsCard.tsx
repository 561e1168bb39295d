import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/constants/palette';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { useIsReadOnly } from '@/hooks/useProject';
import type { SignOffFinding } from '@/lib/rules/signOffFindings';

interface FindingsCardProps {
  title: string;
  tone: Tone;
  findings: readonly SignOffFinding[];
  emptyTitle: string;
  /** Names the checks that passed. */
  emptyMessage: string;
  /** Adds an Override link to the title row. */
  onOverride?: () => void;
}

/** Blockers or warnings, each linked to the screen where it is fixed. */
export function FindingsCard({
  title,
  tone,
  findings,
  emptyTitle,
  emptyMessage,
  onOverride,
}: FindingsCardProps): ReactElement {
  const openLink = useOpenLink();
  const isReadOnly = useIsReadOnly();
  return (
    <Card title={title} link={onOverride && { label: 'Override', onPress: onOverride }}>
      {findings.map(({ message, remedy, link }) => (
        <ListRow
          key={message}
          isMultiline
          hasChevron
          stripeTone={tone}
          title={message}
          subtitle={isReadOnly ? undefined : remedy}
          onPress={() => openLink(link)}
        />
      ))}
      {findings.length === 0 && (
        <ListRow
          isMultiline
          stripeTone="success"
          title={emptyTitle}
          subtitle={emptyMessage}
          trailing={<Icon name="check" tone="success" />}
        />
      )}
    </Card>
  );
}
