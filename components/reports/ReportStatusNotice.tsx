import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useProject } from '@/hooks/useProject';

const FIXED_CONTENT_MESSAGE = 'The cover, blockers, warnings and audit status are always included.';

export function ReportStatusNotice(): ReactElement {
  const isSigned = useProject().status === 'signed_off';
  return (
    <Notice
      tone={isSigned ? 'success' : 'info'}
      icon={isSigned ? 'check-decagram-outline' : 'file-document-edit-outline'}
      title={isSigned ? 'The report is marked Signed off' : 'The report is a draft until sign-off'}
      message={FIXED_CONTENT_MESSAGE}
    />
  );
}
