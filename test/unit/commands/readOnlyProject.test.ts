import { createPdf } from '@/lib/commands/pdf/createPdf';
import {
  deleteProject,
  duplicateProjectAsEmpty,
  setProjectArchived,
} from '@/lib/commands/projects';
import { getPortMapCsv } from '@/lib/queries/csvExports';
import { listProjects } from '@/lib/queries/projects';
import { formatCsvText } from '@/test/factories/imports';
import { copyToNewStore, readStoreSnapshot } from '@/test/factories/projectFile';
import { insertPlan } from '@/test/factories/records';
import { createTestProject, setProjectStatus } from '@/test/factories/store';
import { readPrintedPages } from '@/test/support/printedPages';

describe.each([
  ['an archived', (context) => setProjectArchived(context, true)],
  ['a signed-off', (context) => setProjectStatus(context, 'signed_off')],
])('%s project', (_kind, makeReadOnly) => {
  let context;

  beforeEach(async () => {
    context = await createTestProject();
    await insertPlan(context, ['verified']);
    await makeReadOnly(context);
  });

  it('exports its port map', async () => {
    const csvDocument = await getPortMapCsv(context.database, context.projectId);

    expect(await formatCsvText(csvDocument)).toContain('Gi1/0/1');
  });

  it('prints its report', async () => {
    await createPdf(context, { kind: 'report', sections: ['portMap'], paperSize: 'a4' });

    expect(readPrintedPages(context).join('')).toContain('Gi1/0/1');
  });

  it('exports a project file that restores it', async () => {
    const copy = await copyToNewStore(context);

    expect(await readStoreSnapshot(copy)).toEqual(await readStoreSnapshot(context));
  });

  it('has an empty duplicate that can be edited', async () => {
    expect(await duplicateProjectAsEmpty(context, context.projectId)).toMatchObject({
      status: 'planning',
      archived: false,
    });
  });

  it('can be deleted', async () => {
    await deleteProject(context, context.projectId);

    expect(await listProjects(context.database)).toEqual([]);
  });
});
