import type { ReactElement } from 'react';

import { RecordHistory } from '@/components/history/RecordHistory';
import { LinkedIssues } from '@/components/issues/LinkedIssues';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScreenBody';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { useIsReadOnly } from '@/hooks/useProject';
import { formatDateTime } from '@/lib/format/dates';
import type { StepRow } from '@/types/checklist';

import { StepCablesCard } from './StepCablesCard';
import { StepStateBadge } from './StepStateBadge';

/** Everything about one step: a pane of the checklist, or the body of its own screen. */
export function StepDetail({ step }: { step: StepRow }): ReactElement {
  const openLink = useOpenLink();
  const isReadOnly = useIsReadOnly();
  return (
    <ScrollBody isNarrow>
      <Row align="flex-start">
        <Column isFlexible gap="sm">
          <AppText variant="heading" role="heading" aria-level={2}>
            {step.title}
          </AppText>
          <Row isWrapping>
            <StepStateBadge step={step} />
            {step.completedAt !== null && (
              <AppText variant="secondary">{formatDateTime(step.completedAt)}</AppText>
            )}
          </Row>
        </Column>
        {!isReadOnly && (
          <IconButton
            label="Edit step"
            icon="pencil-outline"
            onPress={() => openLink({ screen: 'StepEditor', params: { stepId: step.id } })}
          />
        )}
      </Row>
      {step.notes !== null && <AppText selectable>{step.notes}</AppText>}
      {step.reason !== null && <Notice tone="warning" title="Reason" message={step.reason} />}
      {step.isFlagged && (
        <Notice
          tone="danger"
          message="This step was marked done, but not all of its cables are moved or verified now."
        />
      )}
      <StepCablesCard step={step} />
      <PhotoStrip owner={{ ownerType: 'step', ownerId: step.id }} />
      <LinkedIssues target={{ targetType: 'step', targetId: step.id }} />
      <RecordHistory record={{ id: step.id, label: step.title }} />
    </ScrollBody>
  );
}
