import { strToU8, zipSync } from 'fflate';

import { readProjectFile } from '@/lib/import/projectFile/readProjectFile';
import {
  createPopulatedProject,
  editArchive,
  editFirstRow,
  editJsonEntry,
  exportBytes,
  importBytes,
  readStoreSnapshot,
} from '@/test/factories/projectFile';
import { readRows } from '@/test/factories/store';
import { createPickedFile } from '@/test/fakes/pickedFile';
import { FAKE_JPEG_BYTES } from '@/test/fakes/services';

const DAMAGED_MESSAGE = 'This project file is damaged or incomplete';
const DIRECTORY_SIGNATURE = 'PK\x01\x02';
const UNPACKED_SIZE_OFFSET = 24;

/** A device with a project of its own, and the file of a different project. */
let local;
let validBytes;

beforeAll(async () => {
  local = await createPopulatedProject();
  validBytes = await exportBytes(await createPopulatedProject());
});

async function expectRejectedWithoutChange(bytes, expectedMessage) {
  const snapshot = await readStoreSnapshot(local);
  await expect(importBytes(local, bytes)).rejects.toThrow(expectedMessage);
  expect(await readStoreSnapshot(local)).toEqual(snapshot);
}

/** An archive of empty entries whose directory gives each the size `byteCount`. */
function createOversizedArchive(entryCount, byteCount) {
  const entries = Array.from({ length: entryCount }, (_, index) => [
    `${index}.jpg`,
    new Uint8Array(),
  ]);
  const bytes = Buffer.from(zipSync(Object.fromEntries(entries)));
  for (const { index } of bytes.toString('latin1').matchAll(DIRECTORY_SIGNATURE)) {
    bytes.writeUInt32LE(byteCount, index + UNPACKED_SIZE_OFFSET);
  }
  return bytes;
}

it.each([
  ['an empty file', ''],
  ['a CSV file', 'device,port,vlan\nold-1,Gi1/0/1,110\n'],
  ['a workbook', zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })],
  ['the archive of another app', zipSync({ 'manifest.json': strToU8('{"name":"Other"}') })],
])('says that %s is not a project file', async (_case, content) => {
  await expectRejectedWithoutChange(content, 'This is not a Patchover project file.');
});

it('asks for an update when the format is newer', async () => {
  const bytes = editJsonEntry(validBytes, 'manifest.json', (manifest) => {
    manifest.formatVersion += 1;
    delete manifest.project;
  });

  await expectRejectedWithoutChange(bytes, 'saved by a newer version of Patchover');
});

it('rejects a truncated file', async () => {
  await expectRejectedWithoutChange(validBytes.subarray(0, -100), DAMAGED_MESSAGE);
});

it('rejects a file in which one byte of a photo changed', async () => {
  const bytes = Buffer.from(validBytes);
  bytes[bytes.indexOf(FAKE_JPEG_BYTES) + 2] += 1;

  await expectRejectedWithoutChange(bytes, DAMAGED_MESSAGE);
});

it.each(['tables/issues/', 'photos/'])(
  'rejects a file that lacks an entry under %s',
  async (directory) => {
    const bytes = editArchive(validBytes, (entries) => {
      delete entries[Object.keys(entries).find((path) => path.startsWith(directory))];
    });

    await expectRejectedWithoutChange(bytes, DAMAGED_MESSAGE);
  },
);

it.each([
  ['mappings', { state: 'teleported' }],
  ['mappings', { destPortId: null }],
  ['mappings', { movedAt: 'yesterday' }],
  ['devices', { uPosition: 99 }],
  ['devices', { role: 'target' }],
  ['devices', { name: 'old\u0000-1' }],
  ['devices', { memberUPositions: '[' }],
  ['ports', { deviceId: 'missing' }],
  ['issues', { targetType: 'device' }],
  ['photos', { filePath: '../SQLite/patchover.db' }],
  ['photos', { id: '../other' }],
])('rejects a row of %s with %j', async (table, fields) => {
  await expectRejectedWithoutChange(editFirstRow(validBytes, table, fields), DAMAGED_MESSAGE);
});

it.each([
  ['issues', 'id'],
  ['issues', 'projectId'],
  ['issues', 'targetId'],
  ['cableHops', 'portId'],
  ['stepMappings', 'stepId'],
  ['stepMappings', 'mappingId'],
  ['rollbacks', 'mappingId'],
  ['photos', 'ownerId'],
  ['photos', 'filePath'],
  ['auditEntries', 'projectId'],
])('rejects a row of %s whose %s belongs to another project', async (table, column) => {
  const [localRow] = await readRows(local, table);
  const bytes = editFirstRow(validBytes, table, { [column]: localRow[column] });

  await expectRejectedWithoutChange(bytes, DAMAGED_MESSAGE);
});

it('rejects a mapping to a free port of another project', async () => {
  const freePort = (await readRows(local, 'ports')).at(-1);
  const bytes = editFirstRow(validBytes, 'mappings', { destPortId: freePort.id });

  await expectRejectedWithoutChange(bytes, DAMAGED_MESSAGE);
});

it.each([
  [20, 60_000_000, 'limit of 1 GB when unpacked'],
  [1, 100_000_000, 'limit of 64 MB for one photo'],
])(
  'refuses %i entries of %i bytes from the directory alone',
  async (entryCount, byteCount, expectedMessage) => {
    const file = createPickedFile('job.patchover', createOversizedArchive(entryCount, byteCount));

    await expect(readProjectFile(file, local.crypto)).rejects.toThrow(expectedMessage);
  },
);
