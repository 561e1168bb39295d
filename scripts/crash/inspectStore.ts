import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';

import { deleteOrphanedPhotoFiles } from '@/lib/commands/orphanedPhotoFiles';
import { verifyAuditChain } from '@/lib/queries/auditChainStatus';
import { PHOTO_ROOT_DIRECTORY } from '@/lib/rules/photoPaths';
import { PROJECT_TABLES } from '@/lib/rules/projectFile/format';

import { type DirectoryStore, openDirectoryStore } from './directoryStore';

async function assertIntegrity({ sqlDriver, database, crypto }: DirectoryStore): Promise<void> {
  const [integrityRow] = await sqlDriver.executeStatement('PRAGMA integrity_check', []);
  assert.equal(integrityRow?.integrity_check, 'ok');
  assert.deepEqual(await sqlDriver.executeStatement('PRAGMA foreign_key_check', []), []);
  for (const { id } of await database.selectFrom('projects').select('id').execute()) {
    const { brokenAtSeq } = await verifyAuditChain(database, crypto, id);
    assert.equal(brokenAtSeq, null, `The audit chain of project ${id} breaks at ${brokenAtSeq}`);
  }
}

async function calculateDigest({ sqlDriver, fileStore }: DirectoryStore): Promise<string> {
  const hash = createHash('sha256');
  for (const table of ['projects', ...PROJECT_TABLES]) {
    const rows = await sqlDriver.executeStatement(`SELECT * FROM ${table} ORDER BY rowid`, []);
    hash.update(JSON.stringify(rows));
  }
  for (const path of (await fileStore.listFiles(PHOTO_ROOT_DIRECTORY)).sort()) {
    hash.update(path).update((await fileStore.readFile(path)) ?? '');
  }
  return hash.digest('hex');
}

/**
 * Opens the store as the app does at launch, and throws unless the database and every audit chain
 * are intact. Returns a digest of all rows and photo files.
 */
export async function inspectStore(storeDirectory: string): Promise<string> {
  const store = await openDirectoryStore(storeDirectory, 'inspection');
  try {
    await deleteOrphanedPhotoFiles(store);
    await assertIntegrity(store);
    return await calculateDigest(store);
  } finally {
    await store.sqlDriver.close();
  }
}
