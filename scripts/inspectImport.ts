/** Prints, as JSON, what the importer makes of a file in an empty project with its default choices. */

import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';

import { NOT_MOVING } from '@/constants/csvFields';
import { AppError } from '@/lib/errors';
import { formatRejection } from '@/lib/format/importText';
import { createImportRequest, readPortRecords } from '@/lib/import/importRequest';
import { planImport } from '@/lib/import/plan/planImport';
import { getSpeedMbps } from '@/lib/rules/speeds';
import type { ImportSnapshot, PlannedRow } from '@/types/portImport';

import { readTextSource } from './readTextSource';
import { runScript } from './runScript';

const USAGE = 'Usage: npm run inspect:import -- FILE [--device NAME]';
const EMPTY_SNAPSHOT: ImportSnapshot = {
  devices: [],
  ports: [],
  mappings: [],
  hops: [],
  cabledPortIds: [],
};

function formatRow({ record, rejection }: PlannedRow): object {
  const { values } = record;
  return {
    device: record.device || null,
    port: record.port || null,
    vlan: values.vlan ?? null,
    speedMbps: getSpeedMbps(values.speed ?? null),
    description: values.description ?? null,
    linkState: values.linkState ?? null,
    destinationDevice: values.destinationDevice ?? null,
    destinationPort: (values.destinationPort !== NOT_MOVING && values.destinationPort) || null,
    status: rejection?.outcome ?? 'valid',
    message: rejection ? formatRejection(record, rejection) : record.warning,
  };
}

async function inspectImport(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { device: { type: 'string' } },
  });
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) throw new AppError('invalid_input', USAGE);

  const request = createImportRequest(await readTextSource(filePath), values.device);
  const context = { projectId: randomUUID(), now: new Date().toISOString(), createId: randomUUID };
  const { report } = planImport(request, readPortRecords(request), EMPTY_SNAPSHOT, context);
  const macEntries = request.source.kind === 'switchOutput' ? request.source.output.macEntries : [];
  const result = {
    rows: report.rows.map(formatRow),
    macEntries: macEntries.map(({ portLabel, macAddress }) => ({ port: portLabel, macAddress })),
  };
  console.log(JSON.stringify(result, null, 2));
}

runScript(inspectImport);
