import type { ReactElement } from 'react';

import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { NextStepsCard } from '@/components/signOff/NextStepsCard';
import { SignatureCard } from '@/components/signOff/SignatureCard';
import { SignatureFormCard } from '@/components/signOff/SignatureFormCard';
import { SignOffBody } from '@/components/signOff/SignOffBody';
import { Notice } from '@/components/ui/Notice';
import { SECTIONS } from '@/constants/sections';
import { useSignatureForm } from '@/hooks/signOff/useSignatureForm';
import { useOpenSection } from '@/hooks/useOpenSection';
import { useIsReadOnly, useProject } from '@/hooks/useProject';

function UnsignedScreen(): ReactElement {
  const isReadOnly = useIsReadOnly();
  const { name } = useProject();
  const { control, hasBlockers, signAction, focusOverrideReason } = useSignatureForm();
  const canOverride = hasBlockers && !isReadOnly;
  return (
    <ProjectScreen
      title="Sign-off"
      summary={name}
      helpTopicId="signOff"
      primaryAction={isReadOnly ? null : signAction}
    >
      <SignOffBody onOverride={canOverride ? focusOverrideReason : undefined}>
        {isReadOnly ? (
          <Notice tone="neutral" title="Not signed" message="Restore the project to sign it." />
        ) : (
          <SignatureFormCard control={control} hasBlockers={hasBlockers} />
        )}
      </SignOffBody>
    </ProjectScreen>
  );
}

function SignedScreen(): ReactElement {
  const { name } = useProject();
  const openSection = useOpenSection();
  return (
    <ProjectScreen
      title="Sign-off"
      summary={name}
      helpTopicId="signOff"
      primaryAction={{
        label: 'Create report',
        icon: SECTIONS.Reports.icon,
        onPress: () => openSection('Reports'),
      }}
    >
      <SignOffBody>
        <SignatureCard />
        <NextStepsCard />
      </SignOffBody>
    </ProjectScreen>
  );
}

export function SignOffScreen(): ReactElement {
  return useProject().status === 'signed_off' ? <SignedScreen /> : <UnsignedScreen />;
}
