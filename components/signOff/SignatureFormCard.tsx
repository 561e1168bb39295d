import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/forms/TextField';
import type { SignatureForm } from '@/hooks/signOff/useSignatureForm';
import { useIsReadOnly } from '@/hooks/useProject';

export function SignatureFormCard({
  control,
  hasBlockers,
}: Omit<SignatureForm, 'signAction'>): ReactElement {
  const isReadOnly = useIsReadOnly();
  return (
    <Card title="Signature" layout="padded">
      <AppText variant="secondary">
        Signing makes the project read-only. It can be reopened with a reason.
      </AppText>
      <FormTextField
        control={control}
        name="signedBy"
        label="Signer name"
        kind="name"
        placeholder="Who accepts the work"
        isReadOnly={isReadOnly}
      />
      {hasBlockers && (
        <FormTextField
          control={control}
          name="overrideReason"
          label="Override reason"
          kind="note"
          placeholder="Why the work is accepted as it is"
          hint="Required while there are blockers. Every report prints it."
          isReadOnly={isReadOnly}
        />
      )}
    </Card>
  );
}
