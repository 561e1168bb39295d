import type { ReactElement } from 'react';

import { MappingProgressBar } from '@/components/mappings/MappingProgressBar';
import { VerifiedFigure } from '@/components/projects/ProjectFigures';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Figure } from '@/components/ui/Figure';
import { Column, Row } from '@/components/ui/Flex';
import { InversePanel } from '@/components/ui/InversePanel';
import { PROJECT_STATUS_APPEARANCE, type Appearance } from '@/constants/appearance';
import { PROJECT_STATUS_LABELS } from '@/constants/labels';
import { useProject } from '@/hooks/useProject';
import { formatNumber } from '@/lib/format/numbers';
import type { SignOffBlockers } from '@/lib/rules/signOffFindings';
import type { ProjectDetails } from '@/types/entities';

interface SignOffPanelProps {
  blockers: SignOffBlockers;
  /** Undefined while the warnings load. */
  warningCount: number | undefined;
}

function describeReadiness(
  project: ProjectDetails,
  { blockers, warningCount }: SignOffPanelProps,
): Appearance & { label: string; message: string } {
  if (project.status === 'signed_off') {
    return {
      ...PROJECT_STATUS_APPEARANCE.signed_off,
      label: PROJECT_STATUS_LABELS.signed_off,
      message: project.overrideReason === null ? 'With no blockers' : 'With an override',
    };
  }
  if (project.archived) {
    return {
      tone: 'neutral',
      icon: 'archive-outline',
      label: 'Archived',
      message: 'Without a signature',
    };
  }
  if (blockers.totalCount > 0) {
    return {
      tone: 'danger',
      icon: 'cancel',
      label: 'Has blockers',
      message: 'Fix or override them',
    };
  }
  if (warningCount) {
    return {
      tone: 'warning',
      icon: 'alert-outline',
      label: 'Has warnings',
      message: 'Read them, then sign',
    };
  }
  return {
    tone: 'success',
    icon: 'check',
    label: 'Ready to sign',
    message: 'Nothing blocks sign-off',
  };
}

export function SignOffPanel(props: SignOffPanelProps): ReactElement {
  const { blockers, warningCount } = props;
  const { mappingCounts, totalCount } = blockers;
  const { message, ...badge } = describeReadiness(useProject(), props);
  return (
    <InversePanel>
      <Row gap="md">
        <Badge {...badge} />
        <Column isFlexible>
          <AppText variant="secondary">{message}</AppText>
        </Column>
      </Row>
      <Row>
        <VerifiedFigure counts={mappingCounts} />
        <Figure
          label="Blockers"
          value={formatNumber(totalCount)}
          tone={totalCount > 0 ? 'danger' : 'success'}
        />
        <Figure
          label="Warnings"
          value={warningCount === undefined ? '…' : formatNumber(warningCount)}
          tone={warningCount ? 'warning' : 'text'}
        />
      </Row>
      <MappingProgressBar counts={mappingCounts} hasLegend />
    </InversePanel>
  );
}
