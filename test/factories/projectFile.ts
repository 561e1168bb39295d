import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { rollBackMappings } from '@/lib/commands/cutover';
import { exportProjectFile } from '@/lib/commands/projectFile/exportProjectFile';
import { importProjectFile } from '@/lib/commands/projectFile/importProjectFile';
import { startCutover } from '@/lib/commands/projects';
import { readProjectFile } from '@/lib/import/projectFile/readProjectFile';
import { createPickedFile } from '@/test/fakes/pickedFile';

import { insertHops, insertIssue, insertPhoto, insertPlan, insertStep } from './records';
import { createTestProject, createTestStore } from './store';

/** Creates a project with rows in every table. */
export async function createPopulatedProject(store?) {
  const context = await createTestProject({ site: 'Zürich 東京 "B" \\ 🔌' }, store);
  const { mappings } = await insertPlan(context, ['moved', 'verified', 'unmapped']);
  const [mapping] = mappings;
  await startCutover(context);
  await rollBackMappings(context, { mappings: [mapping], reason: 'No link' });
  await insertHops(context, mapping.id, [{ portId: mapping.sourcePortId, cableLabel: 'P-01' }]);
  await insertStep(context, { mappingIds: [mapping.id] });
  const issue = await insertIssue(context, { targetType: 'mapping', targetId: mapping.id });
  const photo = await insertPhoto(context, { ownerType: 'issue', ownerId: issue.id });
  return { ...context, photo, photoOwner: { ownerType: 'issue', ownerId: issue.id } };
}

export async function exportBytes(context) {
  const file = await exportProjectFile(context, context.projectId);
  return context.fileStore.exportFiles.get(file.uri);
}

export async function importBytes(store, bytes, onProgress?) {
  const projectFile = await readProjectFile(createPickedFile('job.patchover', bytes), store.crypto);
  await importProjectFile(store, projectFile, onProgress);
}

/** Opens the project's file on a fresh install and returns its context there. */
export async function copyToNewStore(context) {
  const store = await createTestStore();
  await importBytes(store, await exportBytes(context));
  return { ...context, ...store };
}

/** Returns the rows of every table, in insertion order, and every stored file. */
export async function readStoreSnapshot({ database, fileStore }) {
  const rowsByTable = {};
  const tables = await database
    .selectFrom('sqlite_schema')
    .select('name')
    .where('type', '=', 'table')
    .execute();
  for (const { name } of tables) {
    rowsByTable[name] = await database.selectFrom(name).selectAll().orderBy('rowid').execute();
  }
  const files = [...fileStore.files].map(([path, bytes]) => [
    path,
    Buffer.from(bytes).toString('hex'),
  ]);
  return { rowsByTable, hexByPath: Object.fromEntries(files) };
}

/** Unzips the archive, lets `edit` change its entries by path, and zips it again. */
export function editArchive(bytes, edit) {
  const entries = unzipSync(bytes);
  edit(entries);
  return zipSync(entries);
}

export function editJsonEntry(bytes, path, edit) {
  return editArchive(bytes, (entries) => {
    const value = JSON.parse(strFromU8(entries[path]));
    edit(value);
    entries[path] = strToU8(JSON.stringify(value));
  });
}

export function editFirstRow(bytes, table, fields) {
  return editJsonEntry(bytes, `tables/${table}/1.json`, (rows) => Object.assign(rows[0], fields));
}
