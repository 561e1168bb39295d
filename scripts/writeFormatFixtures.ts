/**
 * Writes a database and a project file of the current versions, with rows in every table.
 * An existing fixture is kept; delete it first to replace that of an unreleased version.
 */

import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';

import { sql } from 'kysely';

import { generateProject } from '@/dev/samples/generateProject';
import type { StoreContext } from '@/lib/commands/context';
import { markMappingsMoved, rollBackMappings, verifyMappings } from '@/lib/commands/cutover';
import { createIssue } from '@/lib/commands/issues';
import { savePreferences } from '@/lib/commands/preferences';
import { exportProjectFile } from '@/lib/commands/projectFile/exportProjectFile';
import { signOffProject } from '@/lib/commands/signOff';
import { createStep } from '@/lib/commands/steps';
import { MIGRATIONS } from '@/lib/database/migrations';
import { requireRecord } from '@/lib/errors';
import { listMappingRows } from '@/lib/queries/mappingRows';
import { PROJECT_FILE_EXTENSION, PROJECT_FILE_VERSION } from '@/lib/rules/projectFile/format';
import type { FileStore } from '@/lib/services/fileStore';
import type { ImageEncoder } from '@/lib/services/imageEncoder';

import { createScratchProject } from './scratchProject';

const OUTPUT_DIRECTORY = 'test/fixtures/formats';
const DATABASE_PATH = `${OUTPUT_DIRECTORY}/database-v${MIGRATIONS.length}.sqlite`;
const PROJECT_FILE_PATH = `${OUTPUT_DIRECTORY}/project-v${PROJECT_FILE_VERSION}.${PROJECT_FILE_EXTENSION}`;
/** One gray pixel. */
const JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z';

const imageEncoder: ImageEncoder = {
  encodeJpeg: async () => ({ base64: JPEG_BASE64, width: 1, height: 1 }),
};

/** An empty store that keeps photos in memory and writes its export to `PROJECT_FILE_PATH`. */
async function createFixtureStore(): Promise<StoreContext> {
  const store = await createScratchProject();
  await store.database.deleteFrom('projects').execute();
  const bytesByPath = new Map<string, Uint8Array>();
  const fileStore: FileStore = {
    ...store.fileStore,
    writeFile: async (path, bytes) => void bytesByPath.set(path, bytes),
    readFile: async (path) => bytesByPath.get(path) ?? null,
    async writeExportFile(fileName, chunks) {
      await writeFile(PROJECT_FILE_PATH, chunks);
      return { uri: PROJECT_FILE_PATH, fileName };
    },
  };
  return { ...store, fileStore };
}

/** Returns the id of a signed-off project with one verified, one rolled-back and one mapped cable. */
async function createFixtureProject(store: StoreContext): Promise<string> {
  const context = await generateProject(store, {
    mappingCount: 3,
    hasCablePaths: true,
    isInCutover: true,
    notes: ['Tür 東京 🔌'],
  });
  const { database, projectId } = context;
  const plannedMappings = await listMappingRows(database, projectId);
  await createStep(context, {
    title: 'Move panel 1',
    notes: 'Start with the uplink',
    mappingIds: plannedMappings.map(({ id }) => id),
  });
  await markMappingsMoved(context, { mappings: plannedMappings.slice(0, 2) });

  const movedMappings = await listMappingRows(database, projectId);
  const faultyMapping = requireRecord(movedMappings[1], 'mapping');
  await verifyMappings(context, { mappings: movedMappings.slice(0, 1), isPassed: true });
  await rollBackMappings(context, { mappings: [faultyMapping], reason: 'No link' });
  await createIssue(
    { ...context, imageEncoder },
    {
      title: 'No link on desk 2',
      description: 'The port stays dark',
      severity: 'high',
      target: { targetType: 'mapping', targetId: faultyMapping.id },
      photoUris: ['photo.jpg'],
    },
  );
  await signOffProject(context, {
    signedBy: 'Site manager',
    overrideReason: 'Agreed with the client',
  });
  return projectId;
}

async function writeMissingFixtures(): Promise<void> {
  const store = await createFixtureStore();
  const projectId = await createFixtureProject(store);
  await savePreferences(store.database, { theme: 'dark', paperSize: 'letter' });

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  if (!existsSync(DATABASE_PATH)) {
    await sql`VACUUM INTO ${DATABASE_PATH}`.execute(store.database);
    console.log(`Wrote ${DATABASE_PATH}`);
  }
  if (!existsSync(PROJECT_FILE_PATH)) {
    await exportProjectFile(store, projectId);
    console.log(`Wrote ${PROJECT_FILE_PATH}`);
  }
}

void writeMissingFixtures();
