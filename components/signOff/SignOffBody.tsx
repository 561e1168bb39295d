import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScrollBody } from '@/components/ui/ScreenBody';
import { useLayout } from '@/components/ui/useLayout';
import { useSigningBlockers, useSignOffReview } from '@/hooks/signOff/useSignOffQueries';
import { useProject } from '@/hooks/useProject';
import { listSignOffBlockers, type SignOffBlockers } from '@/lib/rules/signOffFindings';

import { EarlierSignatures } from './EarlierSignatures';
import { FindingsCard } from './FindingsCard';
import { SignOffPanel } from './SignOffPanel';

interface FindingsProps {
  blockers: SignOffBlockers;
  onOverride?: () => void;
}

interface SignOffBodyProps extends Pick<FindingsProps, 'onOverride'> {
  children: ReactNode;
}

function Findings({ blockers, onOverride }: FindingsProps): ReactElement {
  const { overrideReason } = useProject();
  const reviewQuery = useSignOffReview();
  return (
    <>
      <FindingsCard
        title={overrideReason === null ? 'Blockers' : 'Overridden blockers'}
        tone="danger"
        findings={listSignOffBlockers(blockers)}
        emptyTitle="No blockers"
        emptyMessage="No unverified cable, forgotten port or open critical issue."
        onOverride={onOverride}
      />
      <QueryBoundary query={reviewQuery}>
        {({ warnings }) => (
          <FindingsCard
            title="Warnings"
            tone="warning"
            findings={warnings}
            emptyTitle="No warnings"
            emptyMessage="Steps, port settings, cable paths and history are in order."
          />
        )}
      </QueryBoundary>
    </>
  );
}

/** The review, with `children` beside it. In one column they follow it until the project is signed. */
export function SignOffBody({ onOverride, children }: SignOffBodyProps): ReactElement {
  const { isWide } = useLayout();
  const isSigned = useProject().status === 'signed_off';
  const blockersQuery = useSigningBlockers();
  const warningCount = useSignOffReview().data?.warnings.length;
  const areChildrenFirst = isSigned && !isWide;

  return (
    <QueryBoundary query={blockersQuery}>
      {(blockers) => (
        <ScrollBody>
          <SignOffPanel blockers={blockers} warningCount={warningCount} />
          {areChildrenFirst && children}
          <Column gap="md" style={isWide && styles.sideBySide}>
            <Column gap="md" isFlexible={isWide}>
              <Findings blockers={blockers} onOverride={onOverride} />
              <EarlierSignatures />
            </Column>
            {!areChildrenFirst && (
              <Column gap="md" style={isWide && styles.sideColumn}>
                {children}
              </Column>
            )}
          </Column>
        </ScrollBody>
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  sideColumn: { width: '42%' },
});
