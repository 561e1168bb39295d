import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { PROJECT_STATUS_APPEARANCE } from '@/constants/appearance';
import { useProject } from '@/hooks/useProject';
import { formatFullDateTime } from '@/lib/format/dates';

/** The signer, time and override of the signed-off project. */
export function SignatureCard(): ReactElement {
  const { signedBy, signedAt, overrideReason } = useProject();
  return (
    <Card title="Signed by" layout="padded">
      <Row gap="md">
        <IconTile {...PROJECT_STATUS_APPEARANCE.signed_off} size={48} />
        <Column isFlexible accessible>
          <AppText variant="title">{signedBy}</AppText>
          <AppText variant="secondary">{signedAt && formatFullDateTime(signedAt)}</AppText>
        </Column>
      </Row>
      {overrideReason !== null && (
        <Notice tone="warning" title="Override reason" message={overrideReason} />
      )}
    </Card>
  );
}
