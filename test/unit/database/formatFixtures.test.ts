/** `npx tsx scripts/writeFormatFixtures.ts` writes the fixtures of the current versions. */

import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { reopenProject } from '@/lib/commands/signOff';
import { MIGRATIONS } from '@/lib/database/migrations';
import { openDatabase } from '@/lib/database/openDatabase';
import { verifyAuditChain } from '@/lib/queries/auditChainStatus';
import { listAuditEntries } from '@/lib/queries/auditEntries';
import { listMappingRows } from '@/lib/queries/mappingRows';
import { PROJECT_FILE_VERSION, PROJECT_TABLES } from '@/lib/rules/projectFile/format';
import { importBytes } from '@/test/factories/projectFile';
import { createTestStore, readRows } from '@/test/factories/store';
import { createFakeServices } from '@/test/fakes/services';
import { createFakeSqlDriver } from '@/test/fakes/sqlDriver';

const FIXTURE_DIRECTORY = 'test/fixtures/formats';
const DATABASE_VERSIONS = MIGRATIONS.map((_, index) => index + 1);
const FILE_VERSIONS = Array.from({ length: PROJECT_FILE_VERSION }, (_, index) => index + 1);
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'patchover-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

async function createProjectContext(store) {
  const project = await store.database
    .selectFrom('projects')
    .select('id')
    .executeTakeFirstOrThrow();
  return { ...store, projectId: project.id, operator: 'Day shift' };
}

async function openDatabaseFixture(version) {
  const path = join(mkdtempSync(join(temporaryDirectory, 'copy-')), 'patchover.db');
  copyFileSync(`${FIXTURE_DIRECTORY}/database-v${version}.sqlite`, path);
  const sqlDriver = createFakeSqlDriver(path);
  return createProjectContext({
    ...createFakeServices(),
    sqlDriver,
    database: await openDatabase(sqlDriver),
  });
}

async function openFileFixture(version) {
  const store = await createTestStore();
  await importBytes(store, readFileSync(`${FIXTURE_DIRECTORY}/project-v${version}.patchover`));
  return createProjectContext(store);
}

function readSchema({ sqlDriver }) {
  return sqlDriver.executeStatement('SELECT sql FROM sqlite_schema ORDER BY name', []);
}

describe.each([
  ...DATABASE_VERSIONS.map((version) => ['database', version, openDatabaseFixture]),
  ...FILE_VERSIONS.map((version) => ['project file', version, openFileFixture]),
])('a %s of version %i', (_format, version, openFixture) => {
  it.each(PROJECT_TABLES)('opens with rows in %s', async (table) => {
    expect(await readRows(await openFixture(version), table)).not.toEqual([]);
  });

  it('keeps the state of its mappings', async () => {
    const { database, projectId } = await openFixture(version);

    expect(await listMappingRows(database, projectId)).toMatchObject([
      { sourcePortLabel: 'Gi1/0/1', state: 'verified', note: 'Tür 東京 🔌' },
      { sourcePortLabel: 'Gi1/0/2', state: 'rolled_back' },
      { sourcePortLabel: 'Gi1/0/3', state: 'mapped' },
    ]);
  });

  it('has a searchable history', async () => {
    const { database, projectId } = await openFixture(version);

    const entries = await listAuditEntries(database, projectId, { searchWords: ['client'] });

    expect(entries).toMatchObject([
      { summary: 'Signed off by Site manager, overriding 2 blockers' },
    ]);
  });

  it('continues its audit chain', async () => {
    const context = await openFixture(version);

    await reopenProject(context, { reason: 'Second window' });

    const status = await verifyAuditChain(context.database, context.crypto, context.projectId);
    expect(status.brokenAtSeq).toBeNull();
  });
});

it.each(DATABASE_VERSIONS)(
  'migrates a database of version %i to the schema of a new one',
  async (version) => {
    expect(await readSchema(await openDatabaseFixture(version))).toEqual(
      await readSchema(await createTestStore()),
    );
  },
);

it.each(FILE_VERSIONS)('restores the photo in a project file of version %i', async (version) => {
  const context = await openFileFixture(version);

  const [photo] = await readRows(context, 'photos');

  expect([...context.fileStore.files.keys()]).toEqual([photo.filePath]);
});
