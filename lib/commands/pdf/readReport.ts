import { REPORT_SECTION_LABELS } from '@/constants/reports';
import { attachCablePaths } from '@/lib/export/print/cableText';
import type { Block } from '@/lib/export/print/paginate';
import type { PrintDocument } from '@/lib/export/print/renderDocument';
import { createReport, type ReportChapter } from '@/lib/export/report/createReport';
import type { ReportOverview } from '@/lib/export/report/overview';
import { layOutAuditLog } from '@/lib/export/report/sections/auditLog';
import { layOutChecklist } from '@/lib/export/report/sections/checklist';
import { layOutComparison } from '@/lib/export/report/sections/comparison';
import { layOutIssues } from '@/lib/export/report/sections/issues';
import { layOutPhotos } from '@/lib/export/report/sections/photos';
import { layOutPortMap } from '@/lib/export/report/sections/portMap';
import { layOutRollbacks } from '@/lib/export/report/sections/rollbacks';
import { isRackEquipment, layOutSummary } from '@/lib/export/report/sections/summary';
import { layOutVerification } from '@/lib/export/report/sections/verification';
import { listAuditEntries } from '@/lib/queries/auditEntries';
import { listCableHops } from '@/lib/queries/cablePaths';
import { listCheckedMappings } from '@/lib/queries/checkedMappings';
import { listDevices } from '@/lib/queries/devices';
import { getIssueCounts, listIssues } from '@/lib/queries/issues';
import { getMappingCounts } from '@/lib/queries/mappingCounts';
import { listMappingRows } from '@/lib/queries/mappingRows';
import { listPortStatuses } from '@/lib/queries/portStatuses';
import { getProject } from '@/lib/queries/projects';
import { getRollbackCounts, listRollbacks } from '@/lib/queries/rollbacks';
import { getSignOffReview } from '@/lib/queries/signOffReview';
import { listSteps } from '@/lib/queries/steps';
import { REPORT_SECTIONS, type ReportSection } from '@/types/report';

import type { PdfContext } from './pdfContext';
import { readReportPhotos } from './readReportPhotos';

async function readOverview(
  { database, projectId, clock, crypto }: PdfContext,
  sections: readonly ReportSection[],
): Promise<ReportOverview> {
  return {
    project: await getProject(database, projectId),
    createdAt: clock.getNow(),
    mappingCounts: await getMappingCounts(database, projectId),
    issueCounts: await getIssueCounts(database, projectId),
    rollbackCount: (await getRollbackCounts(database, projectId)).physical,
    review: await getSignOffReview(database, crypto, projectId),
    omittedSections: REPORT_SECTIONS.filter((section) => !sections.includes(section)),
  };
}

async function readSection(
  context: PdfContext,
  section: ReportSection,
  { mappingCounts, review }: ReportOverview,
): Promise<Iterable<Block>> {
  const { database, projectId } = context;
  switch (section) {
    case 'summary': {
      const equipment = (await listDevices(database, projectId)).filter(isRackEquipment);
      const deviceIds = equipment.map((device) => device.id);
      const ports = await listPortStatuses(database, projectId, deviceIds);
      return layOutSummary({ mappingCounts, equipment, ports });
    }
    case 'comparison':
      return layOutComparison(review.comparison);
    case 'portMap': {
      const mappings = await listMappingRows(database, projectId);
      return layOutPortMap(attachCablePaths(mappings, await listCableHops(database, projectId)));
    }
    case 'checklist':
      return layOutChecklist(await listSteps(database, projectId));
    case 'issues':
      return layOutIssues(await listIssues(database, projectId));
    case 'rollbacks':
      return layOutRollbacks((await listRollbacks(database, projectId)).reverse());
    case 'photos':
      return layOutPhotos(await readReportPhotos(context));
    case 'audit': {
      const entries = await listAuditEntries(database, projectId);
      return layOutAuditLog(entries.reverse(), review.chainStatus);
    }
  }
}

/** Reads only what the chosen `sections` need. Their order in the report is fixed. */
export async function readReport(
  context: PdfContext,
  sections: readonly ReportSection[],
): Promise<PrintDocument> {
  const overview = await readOverview(context, sections);
  const chapters: ReportChapter[] = [];
  for (const section of REPORT_SECTIONS.filter((candidate) => sections.includes(candidate))) {
    const blocks = await readSection(context, section, overview);
    chapters.push({ title: REPORT_SECTION_LABELS[section], blocks });
    if (section === 'portMap') {
      const checkedMappings = await listCheckedMappings(context.database, context.projectId);
      chapters.push({ title: 'Verification', blocks: layOutVerification(checkedMappings) });
    }
  }
  return createReport(overview, chapters);
}
