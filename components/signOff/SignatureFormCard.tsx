import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/forms/TextField';
import type { SignatureForm } from '@/hooks/signOff/useSignatureForm';

export function SignatureFormCard({
  control,
  hasBlockers,
}: Pick<SignatureForm, 'control' | 'hasBlockers'>): ReactElement {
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
        onSubmit={hasBlockers ? undefined : () => Keyboard.dismiss()}
      />
      {hasBlockers && (
        <FormTextField
          control={control}
          name="overrideReason"
          label="Override reason"
          kind="note"
          placeholder="Why the work is accepted as it is"
          hint="Required while there are blockers. Every report prints it."
        />
      )}
    </Card>
  );
}
