import { PAPER_FORMATS } from '@/constants/paper';
import { PDF_KIND_LABELS } from '@/constants/reports';
import { attachCablePaths, type WithCablePath } from '@/lib/export/print/cableText';
import { renderDocument, type PrintDocument } from '@/lib/export/print/renderDocument';
import { createCutSheet } from '@/lib/export/rackPaper/cutSheet';
import { createCableLabelSheet, createDeviceLabelSheet } from '@/lib/export/rackPaper/labelSheet';
import { formatExportFileName } from '@/lib/format/fileNames';
import { listCableHops } from '@/lib/queries/cablePaths';
import { listDevices } from '@/lib/queries/devices';
import { getProject } from '@/lib/queries/projects';
import { listSteps } from '@/lib/queries/steps';
import { listMappingsInWorkingOrder, type WorkingOrderRow } from '@/lib/queries/workingOrder';
import type { ExportFile } from '@/lib/services/fileStore';
import type { Project } from '@/types/entities';
import type { PdfContent, PdfRequest } from '@/types/report';

import type { PdfContext } from './pdfContext';
import { readReport } from './readReport';

const PAGES_PER_BATCH = 10;

export interface CreatedPdf {
  file: ExportFile;
  pageCount: number;
}

async function readCables({
  database,
  projectId,
}: PdfContext): Promise<WithCablePath<WorkingOrderRow>[]> {
  const mappings = await listMappingsInWorkingOrder(database, projectId);
  return attachCablePaths(mappings, await listCableHops(database, projectId));
}

async function readDocument(
  context: PdfContext,
  project: Project,
  content: PdfContent,
): Promise<PrintDocument> {
  const { database, projectId } = context;
  switch (content.kind) {
    case 'report':
      return readReport(context, content.sections);
    case 'cutSheet':
      return createCutSheet({
        project,
        createdAt: context.clock.getNow(),
        steps: await listSteps(database, projectId),
        cables: await readCables(context),
        switches: await listDevices(database, projectId, { type: 'switch' }),
      });
    case 'cableLabels':
      return createCableLabelSheet(await readCables(context));
    case 'deviceLabels':
      return createDeviceLabelSheet(await listDevices(database, projectId));
  }
}

export async function createPdf(context: PdfContext, request: PdfRequest): Promise<CreatedPdf> {
  const { onProgress } = context;
  await onProgress?.({ stage: 'reading' });
  const project = await getProject(context.database, context.projectId);
  const document = await readDocument(context, project, request);

  const { html, pageCount } = await renderDocument(document, {
    projectName: project.name,
    appVersion: context.system.appVersion,
    paperSize: request.paperSize,
    async onPageLaidOut(pageCount) {
      if (pageCount % PAGES_PER_BATCH === 0) await onProgress?.({ stage: 'layout', pageCount });
    },
  });

  await onProgress?.({ stage: 'printing', pageCount });
  const paper = PAPER_FORMATS[request.paperSize];
  const file = await context.pdfPrinter.printPdf({
    html,
    pageWidthPt: paper.widthPt,
    pageHeightPt: paper.heightPt,
    fileName: formatExportFileName({
      projectName: project.name,
      contentName: PDF_KIND_LABELS[request.kind],
      now: context.clock.getNow(),
      extension: 'pdf',
    }),
  });
  return { file, pageCount };
}
