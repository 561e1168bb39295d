import { importPorts } from '@/lib/commands/importPorts';
import { encodeCsvChunks } from '@/lib/export/csv/csvDocument';
import { createImportRequest, readPortRecords } from '@/lib/import/importRequest';
import { listCableHops } from '@/lib/queries/cablePaths';
import { listMappingRows } from '@/lib/queries/mappingRows';
import { formatCablePath } from '@/lib/rules/cablePathSummary';

/** `lines` is text or a list of lines. `choices` override the guessed ones. */
export function createRequest(lines, choices = {}) {
  const request = createImportRequest(
    { name: 'ports.csv', text: [lines].flat().join('\n') },
    'old-1',
  );
  return { ...request, choices: { ...request.choices, ...choices } };
}

export async function importLines(context, lines, choices = {}) {
  return importPorts(context, createRequest(lines, choices));
}

/** Reads each row as one flat object: its device, port, values, and rejection if any. */
export function readLines(lines, choices = {}) {
  return readPortRecords(createRequest(lines, choices)).map(
    ({ device, port, values, rejection }) => ({ device, port, ...values, ...rejection }),
  );
}

/** Returns each mapping's cable path as text, in port order. */
export async function readCablePaths({ database, projectId }) {
  const hops = await listCableHops(database, projectId);
  const mappings = await listMappingRows(database, projectId);
  return mappings.map(({ id }) => formatCablePath(hops.filter((hop) => hop.mappingId === id)));
}

export function formatCsvText(document) {
  return Buffer.concat([...encodeCsvChunks(document)]).toString();
}
