import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MappingEvidence } from '@/components/verification/MappingEvidence';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/dimensions';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { formatDateTime } from '@/lib/format/dates';
import { describeMissingDestination, formatMappingTitle } from '@/lib/format/mappingText';
import { formatMappingSource, joinSummary } from '@/lib/format/recordLabels';
import type { MappingDetail } from '@/lib/queries/mappingDetail';
import { FAILING_VERDICTS } from '@/types/entities';
import type { MappingRow } from '@/types/mappingRow';

import { MappingStateBadge } from '../MappingStateBadge';
import { CableTraceView } from './CableTraceView';
import { PortValueTable } from './PortValueTable';

function describeProgress(mapping: MappingRow): string | null {
  if (mapping.isExcluded) return null;
  if (mapping.state === 'unmapped') return describeMissingDestination(mapping);
  if (mapping.verifiedAt) return `Verified ${formatDateTime(mapping.verifiedAt)}`;
  return mapping.movedAt && `Moved ${formatDateTime(mapping.movedAt)}`;
}

function MappingHeading({
  detail: { mapping, hops, steps },
}: {
  detail: MappingDetail;
}): ReactElement {
  const openLink = useOpenLink();
  return (
    <Column>
      <Row>
        <AppText
          variant="title"
          role="heading"
          aria-level={2}
          numberOfLines={3}
          style={styles.title}
        >
          {formatMappingTitle(mapping, hops)}
        </AppText>
        <MappingStateBadge state={mapping.state} isExcluded={mapping.isExcluded} />
      </Row>
      <AppText variant="secondary">
        {joinSummary([
          formatMappingSource(mapping),
          mapping.isUplink && 'Uplink',
          describeProgress(mapping),
        ])}
      </AppText>
      {steps.map((step) => (
        <Touchable
          key={step.id}
          role="link"
          aria-label={`Step ${step.order}, ${step.title}`}
          onPress={() => openLink({ screen: 'StepDetail', params: { stepId: step.id } })}
          style={styles.stepLink}
        >
          <AppText
            variant="secondaryStrong"
            tone="accent"
            numberOfLines={2}
            style={styles.stepTitle}
          >
            {joinSummary([`Step ${step.order}`, step.title])}
          </AppText>
          <Icon name="chevron-right" size={18} tone="accent" />
        </Touchable>
      ))}
    </Column>
  );
}

/** A mapping's name, state, steps, verdict, port values, trace and note. */
export function MappingOverview({ detail }: { detail: MappingDetail }): ReactElement {
  const { mapping } = detail;
  const evidence = mapping.verdict !== null && <MappingEvidence mappingId={mapping.id} />;
  // A failing verdict holds the remedy, so it comes first.
  const isVerdictFailing = mapping.verdict !== null && FAILING_VERDICTS.includes(mapping.verdict);
  return (
    <Column gap="lg">
      <MappingHeading detail={detail} />
      {isVerdictFailing && evidence}
      <PortValueTable mapping={mapping} />
      <CableTraceView detail={detail} />
      {mapping.note !== null && (
        <Column gap="xs">
          <AppText variant="label">Note</AppText>
          <AppText selectable>{mapping.note}</AppText>
        </Column>
      )}
      {!isVerdictFailing && evidence}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  stepLink: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    marginBottom: -SPACING.md,
  },
  stepTitle: { flexShrink: 1 },
});
