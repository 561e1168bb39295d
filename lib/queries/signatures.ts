import type { Database } from '@/lib/database/schema';
import type { AuditEntryRow } from '@/types/audit';

import { listAuditEntries } from './auditEntries';

/** A sign-off and the reopening that withdrew it. */
export interface EarlierSignature {
  signOff: AuditEntryRow;
  reopening: AuditEntryRow;
}

/** Reads the withdrawn signatures from the audit log, newest first. */
export async function listEarlierSignatures(
  database: Database,
  projectId: string,
): Promise<EarlierSignature[]> {
  const entries = await listAuditEntries(database, projectId, {
    entity: 'project',
    actions: ['sign_off', 'reopen'],
  });
  return entries.flatMap((signOff, index) => {
    const reopening = entries[index - 1];
    return signOff.action === 'sign_off' && reopening ? [{ signOff, reopening }] : [];
  });
}
