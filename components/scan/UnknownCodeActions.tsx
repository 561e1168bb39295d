import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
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
      <ListRow
        isMultiline
        hasChevron
        title="Create a device"
        subtitle="A switch, panel or endpoint with this asset tag"
        accessibilityLabel="Create a device"
        leading={<IconTile icon="dns-outline" />}
        onPress={() => navigation.replace('DeviceEditor', { defaults: { assetTag: code } })}
      />
      <ListRow
        isMultiline
        hasChevron
        title="Label a cable"
        subtitle="Choose the switch port that the cable is in"
        accessibilityLabel="Label a cable"
        leading={<IconTile icon="ethernet-cable" />}
        onPress={labelCable}
      />
    </Card>
  );
}
