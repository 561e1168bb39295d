import type { RowRejection } from '@/types/portImport';

export const LOGICAL_INTERFACE_REJECTION: RowRejection = {
  outcome: 'skipped',
  message: 'A logical interface, which has no cable.',
};

export function createRowError(message: string): RowRejection {
  return { outcome: 'error', message };
}
