import {
  createProject,
  deleteProject,
  duplicateProjectAsEmpty,
  setProjectArchived,
  startCutover,
  updateProject,
} from '@/lib/commands/projects';
import { getProject } from '@/lib/queries/projects';
import { PROJECT_TABLES } from '@/lib/rules/projectFile/format';
import { createPopulatedProject } from '@/test/factories/projectFile';
import {
  createTestProject,
  createTestStore,
  readLastAuditEntry,
  readRows,
  setProjectStatus,
} from '@/test/factories/store';
import { TEST_START_TIME } from '@/test/fakes/services';

const VALID_INPUT = { name: 'Floor 3 refresh', operatorName: 'Night shift' };

async function readAllRows(context) {
  return (await Promise.all(PROJECT_TABLES.map((table) => readRows(context, table)))).flat();
}

describe('createProject', () => {
  it('trims text and stores blank text as missing', async () => {
    const project = await createProject(await createTestStore(), {
      ...VALID_INPUT,
      name: '  Closet ',
      site: ' ',
    });

    expect(project).toMatchObject({ name: 'Closet', site: null });
  });

  it('removes NUL and lone surrogates but keeps emoji', async () => {
    const project = await createProject(await createTestStore(), {
      ...VALID_INPUT,
      name: 'A\0B\uD800 🔌',
    });

    expect(project.name).toBe('AB 🔌');
  });

  it.each([
    [{ name: ' ' }, 'name', 'Enter a project name.'],
    [{ site: 'x'.repeat(201) }, 'site', 'Use at most 200 characters.'],
    [
      { windowStart: TEST_START_TIME, windowEnd: TEST_START_TIME },
      'windowEnd',
      'The window must end after it starts.',
    ],
  ])('rejects invalid input %#', async (fields, fieldName, message) => {
    const creation = createProject(await createTestStore(), { ...VALID_INPUT, ...fields });

    await expect(creation).rejects.toMatchObject({ fieldName, message });
  });
});

describe('updateProject', () => {
  it('records only the changed fields', async () => {
    const context = await createTestProject();

    await updateProject(context, { ...VALID_INPUT, site: 'IDF-3B' });

    const { payload } = await readLastAuditEntry(context);
    expect([payload.before, payload.values]).toEqual([{ site: null }, { site: 'IDF-3B' }]);
  });

  it('adds no audit entry for a save without a change', async () => {
    const context = await createTestProject();

    await updateProject(context, VALID_INPUT);

    expect(await readRows(context, 'auditEntries')).toHaveLength(1);
  });
});

describe('duplicateProjectAsEmpty', () => {
  it('copies the name, site and operator but not the window', async () => {
    const context = await createTestProject({ site: 'IDF-3B', windowStart: TEST_START_TIME });

    const copy = await duplicateProjectAsEmpty(context, context.projectId);

    expect(copy).toMatchObject({
      name: 'Floor 3 refresh (copy)',
      site: 'IDF-3B',
      operatorName: 'Night shift',
      windowStart: null,
    });
  });

  it('holds nothing but the first entry of a new chain', async () => {
    const context = await createPopulatedProject();

    const copy = await duplicateProjectAsEmpty(context, context.projectId);

    expect(await readAllRows({ ...context, projectId: copy.id })).toMatchObject([
      { seq: 1, prevHash: '0'.repeat(64) },
    ]);
  });

  it('keeps the name of the copy within the length limit', async () => {
    const context = await createTestProject({ name: 'x'.repeat(200) });

    const copy = await duplicateProjectAsEmpty(context, context.projectId);

    expect(copy.name).toBe(`${'x'.repeat(193)} (copy)`);
  });
});

describe('deleteProject', () => {
  it('removes every row and photo file of the project', async () => {
    const context = await createPopulatedProject();

    await deleteProject(context, context.projectId);

    expect(await readAllRows(context)).toEqual([]);
    expect(context.fileStore.files.size).toBe(0);
  });

  it('leaves another project unchanged', async () => {
    const context = await createPopulatedProject();
    const otherContext = await createPopulatedProject(context);
    const rowsBefore = await readAllRows(otherContext);

    await deleteProject(context, context.projectId);

    expect(await readAllRows(otherContext)).toEqual(rowsBefore);
    expect([...context.fileStore.files.keys()]).toEqual(
      (await readRows(otherContext, 'photos')).map((photo) => photo.filePath),
    );
  });
});

describe('setProjectArchived', () => {
  it('archives a signed-off project', async () => {
    const context = await createTestProject();
    await setProjectStatus(context, 'signed_off');

    await setProjectArchived(context, true);

    expect(await getProject(context.database, context.projectId)).toMatchObject({
      archived: true,
      status: 'signed_off',
    });
  });

  it('restores an archived project', async () => {
    const context = await createTestProject();
    await setProjectArchived(context, true);

    await setProjectArchived(context, false);

    expect(await getProject(context.database, context.projectId)).toMatchObject({
      archived: false,
    });
  });
});

describe('startCutover', () => {
  it('stores the start time', async () => {
    const context = await createTestProject();

    await startCutover(context);

    expect(await getProject(context.database, context.projectId)).toMatchObject({
      status: 'in_cutover',
      cutoverStartedAt: TEST_START_TIME,
    });
  });

  it('rejects a second start', async () => {
    const context = await createTestProject();
    await startCutover(context);

    await expect(startCutover(context)).rejects.toThrow('The cutover has already started.');
  });
});
