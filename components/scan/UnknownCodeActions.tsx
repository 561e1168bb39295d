import type { ReactElement } from 'react';

import { ActionRow } from '@/components/ui/ActionRow';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useLabelCable } from '@/hooks/scan/useLabelCable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReadOnlyReason } from '@/hooks/useProject';
import { parseLabelCode } from '@/lib/rules/labelCodes';

/** Offers to record a code that matches nothing, or says why it cannot be recorded. */
export function UnknownCodeActions({ code }: { code: string }): ReactElement {
  const navigation = useAppNavigation();
  const readOnlyReason = useReadOnlyReason();
  const labelCable = useLabelCable(code);

  if (parseLabelCode(code)) {
    return (
      <Notice
        tone="warning"
        message="This label was printed for another project, or for an item that has been deleted."
      />
    );
  }
  if (readOnlyReason !== null) return <Notice tone="neutral" message={readOnlyReason} />;
  if (code.length > MAX_NAME_LENGTH) {
    return (
      <Notice
        tone="warning"
        message={`This code is too long for a tag or a label, which has at most ${MAX_NAME_LENGTH} characters.`}
      />
    );
  }
  return (
    <Card title="Record this code">
      <ActionRow
        label="Create a device"
        description="A switch, panel or endpoint with this asset tag"
        icon="dns-outline"
        onPress={() => navigation.replace('DeviceEditor', { defaults: { assetTag: code } })}
      />
      <ActionRow
        label="Label a cable"
        description="Choose the switch port that the cable is in"
        icon="ethernet-cable"
        onPress={labelCable}
      />
    </Card>
  );
}
