import type { ReactElement } from 'react';

import { getUserMessage } from '@/lib/errors';

import { Notice } from './Notice';

interface ErrorNoticeProps {
  error: Error;
  onRetry: () => Promise<unknown>;
}

/** The error state of a small part of a screen. */
export function ErrorNotice({ error, onRetry }: ErrorNoticeProps): ReactElement {
  return (
    <Notice
      tone="danger"
      message={getUserMessage(error)}
      action={{ label: 'Retry', onPress: () => void onRetry() }}
    />
  );
}
