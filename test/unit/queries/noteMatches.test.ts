import { listNoteMatches } from '@/lib/queries/noteMatches';
import {
  insertDevice,
  insertIssue,
  insertPlan,
  insertStep,
  updateRecord,
} from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';

async function createProjectWithNotes() {
  const context = await createTestProject();
  const { mappings } = await insertPlan(context, ['mapped', 'mapped']);
  await updateRecord(context, 'mappings', mappings[1].id, { note: 'Tür controller boots slowly' });
  await insertStep(context, { title: 'Move doors', notes: 'Warn security about the TÜR alarm' });
  await insertIssue(context, { title: 'No link', description: 'The tür reader is dark' });
  await insertIssue(context, { title: 'Printer offline' });
  return context;
}

async function searchLabels(context, options = {}) {
  const search = { searchWords: ['tür'], entity: null, limit: 10, ...options };
  const matches = await listNoteMatches(context.database, context.projectId, search);
  return matches.map((match) => match.label);
}

it('finds issues, step notes and mapping notes, ignoring case', async () => {
  const context = await createProjectWithNotes();

  expect(await searchLabels(context)).toEqual(['No link', 'Move doors', 'old-1 Gi1/0/2']);
});

it('names a numbered port as a port', async () => {
  const context = await createTestProject();
  const { mappings } = await insertDevice(context, { ports: ['5'] });
  await updateRecord(context, 'mappings', mappings[0].id, { note: 'Tür controller' });

  expect(await searchLabels(context)).toEqual(['old-1 port 5']);
});

it('keeps only the chosen entity', async () => {
  const context = await createProjectWithNotes();

  expect(await searchLabels(context, { entity: 'step' })).toEqual(['Move doors']);
});

it('finds nothing from another project', async () => {
  const context = await createTestProject({ name: 'Other' }, await createProjectWithNotes());

  expect(await searchLabels(context)).toEqual([]);
});
