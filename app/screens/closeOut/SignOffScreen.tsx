import type { ReactElement } from 'react';

import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { NextStepsCard } from '@/components/signOff/NextStepsCard';
import { SignatureCard } from '@/components/signOff/SignatureCard';
import { SignatureFormCard } from '@/components/signOff/SignatureFormCard';
import { SignOffBody } from '@/components/signOff/SignOffBody';
import { SECTIONS } from '@/constants/sections';
import { useSignatureForm } from '@/hooks/signOff/useSignatureForm';
import { useOpenSection } from '@/hooks/useOpenSection';
import { useIsReadOnly, useProject } from '@/hooks/useProject';

function UnsignedScreen(): ReactElement {
  const isReadOnly = useIsReadOnly();
  const { signAction, ...form } = useSignatureForm();
  return (
    <ProjectScreen
      title="Sign-off"
      summary="Review the work, then sign"
      helpTopicId="signOff"
      primaryAction={isReadOnly ? null : signAction}
    >
      <SignOffBody>
        <SignatureFormCard {...form} />
      </SignOffBody>
    </ProjectScreen>
  );
}

function SignedScreen(): ReactElement {
  const openSection = useOpenSection();
  return (
    <ProjectScreen
      title="Sign-off"
      summary="Ready to hand over"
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
