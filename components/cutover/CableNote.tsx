import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';

export function CableNote({ note }: { note: string | null }): ReactElement | null {
  return note === null ? null : <Notice tone="info" icon="note-text-outline" message={note} />;
}
