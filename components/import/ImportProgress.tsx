import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { InversePanel } from '@/components/ui/InversePanel';
import { ScrollBody } from '@/components/ui/ScreenBody';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { usePalette } from '@/components/ui/styling';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { ImportStage } from '@/types/importStage';

const STAGE_LABELS: Record<ImportStage, string> = {
  reading: 'Reading the rows',
  planning: 'Comparing them with the project',
  writing_ports: 'Saving devices and ports',
  writing_mappings: 'Saving the port map and cable paths',
  committing: 'Recording the import in History',
};

interface StageRowProps {
  stage: ImportStage;
  status: 'done' | 'running' | 'pending';
}

function StageRow({ stage, status }: StageRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Row gap="md">
      {status === 'done' && <Icon name="check" tone="success" />}
      {status === 'running' && <ActivityIndicator aria-hidden color={palette.accent} />}
      {status === 'pending' && <Icon name="minus" tone="neutral" />}
      <Column isFlexible>
        <AppText tone={status === 'running' ? 'text' : 'secondaryText'}>
          {STAGE_LABELS[stage]}
        </AppText>
      </Column>
    </Row>
  );
}

interface ImportProgressProps {
  title: string;
  message: string;
  stages: readonly ImportStage[];
  currentStage: ImportStage;
  onCancel?: () => void;
}

/** The stages of a long preview or import: those that are done, the current one and the rest. */
export function ImportProgress({
  title,
  message,
  stages,
  currentStage,
  onCancel,
}: ImportProgressProps): ReactElement {
  const doneCount = stages.indexOf(currentStage);
  const remainingCount = stages.length - doneCount;
  useAnnouncement(title);

  function getStageStatus(index: number): StageRowProps['status'] {
    if (index === doneCount) return 'running';
    return index < doneCount ? 'done' : 'pending';
  }

  return (
    <ScrollBody isNarrow>
      <InversePanel
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={stages.length}
        aria-valuenow={doneCount}
        aria-valuetext={STAGE_LABELS[currentStage]}
      >
        <Column>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="secondary">{message}</AppText>
        </Column>
        <SegmentBar
          segments={[
            { label: 'done', count: doneCount, tone: 'success' },
            { label: 'left', count: remainingCount, tone: 'neutral', isRemaining: true },
          ]}
        />
        {stages.map((stage, index) => (
          <StageRow key={stage} stage={stage} status={getStageStatus(index)} />
        ))}
      </InversePanel>
      {onCancel && (
        <Button label="Cancel import" isDisabled={remainingCount === 1} onPress={onCancel} />
      )}
    </ScrollBody>
  );
}
