import { MAX_NAME_LENGTH } from '@/constants/limits';
import { alterAuditEntry } from '@/dev/alterAuditEntry';
import { createPdf } from '@/lib/commands/pdf/createPdf';
import { startCutover } from '@/lib/commands/projects';
import { insertRows } from '@/lib/database/bulkWrites';
import {
  insertDevice,
  insertIssue,
  insertPhoto,
  insertPlan,
  insertStep,
  updateRecord,
} from '@/test/factories/records';
import { createTestProject, readLastAuditEntry, setProjectStatus } from '@/test/factories/store';
import { TEST_START_TIME } from '@/test/fakes/services';
import { readPrintedPages } from '@/test/support/printedPages';
import { REPORT_SECTIONS } from '@/types/report';

async function printReport(context, sections = REPORT_SECTIONS) {
  await createPdf(context, { kind: 'report', sections, paperSize: 'a4' });
  const pages = readPrintedPages(context);
  return { pages, text: pages.join(''), html: context.pdfPrinter.printPdf.mock.lastCall[0].html };
}

async function createOverriddenProject(overrideReason) {
  const context = await createTestProject();
  await setProjectStatus(context, 'signed_off');
  await updateRecord(context, 'projects', context.projectId, { overrideReason });
  return context;
}

describe('a report with no section chosen', () => {
  it('marks every page as a draft before sign-off', async () => {
    const { pages } = await printReport(await createTestProject(), []);

    expect(pages).toEqual(Array(2).fill(expect.stringContaining('Draft, not signed off')));
  });

  it('names the signer and the time with its offset', async () => {
    const context = await createTestProject();
    await setProjectStatus(context, 'signed_off');

    const { text } = await printReport(context, []);

    expect(text).toContain('Signed by Site manager on 16 Jan 2027 22:00 UTC+00:00');
  });

  it('prints the offset of a time that an audit entry recorded', async () => {
    const context = await createTestProject();
    await startCutover(context);

    const { text } = await printReport(context, ['audit']);

    expect(text).toContain('Cutover started at: None → 16 Jan 2027 22:00 UTC+00:00');
  });

  it('states the override reason', async () => {
    const { text } = await printReport(await createOverriddenProject('Printer stays'), []);

    expect(text).toContain('OVERRIDE REASON Printer stays');
  });

  it.each([
    ['prints a short override reason', 'Printer stays', 'Reason: Printer stays'],
    [
      'refers to a long override reason',
      'Printer stays. '.repeat(600),
      'The reason is given under',
    ],
  ])('%s on the cover', async (_behavior, overrideReason, expectedText) => {
    const { pages } = await printReport(await createOverriddenProject(overrideReason), []);

    expect(pages[0]).toContain(expectedText);
  });

  it.each([
    ['blockers', 'BLOCKERS 1 cable has not been moved'],
    ['warnings', 'WARNINGS The cutover was never started'],
    ['status and entry count of the chain', 'History intact 1 entry'],
  ])('states the %s', async (_subject, expectedText) => {
    const context = await createTestProject();
    await insertPlan(context, ['mapped']);

    const { text } = await printReport(context, []);

    expect(text).toContain(expectedText);
  });

  it('states the head hash', async () => {
    const context = await createTestProject();

    const { text } = await printReport(context, []);

    expect(text).toContain((await readLastAuditEntry(context)).hash);
  });

  it('states a broken chain on the cover', async () => {
    const context = await createTestProject();
    await alterAuditEntry(context.database, 1);

    const { pages } = await printReport(context, []);

    expect(pages[0]).toContain('Integrity broken at #1');
  });
});

it('names the omitted sections', async () => {
  const sections = ['summary', 'comparison', 'portMap', 'checklist', 'rollbacks', 'audit'];

  const { text } = await printReport(await createTestProject(), sections);

  expect(text).toContain('OMITTED SECTIONS Issues, Photos');
});

it('leaves out the records of an omitted section', async () => {
  const context = await createTestProject();
  const issue = await insertIssue(context);

  const { text } = await printReport(context, ['summary']);

  expect(text).not.toContain(issue.title);
});

it('leaves out the records of another project', async () => {
  const context = await createTestProject();
  await insertPlan(await createTestProject({ name: 'Annex' }, context), ['verified']);

  const { text } = await printReport(context);

  expect(text).not.toContain('old-1');
});

it('lists a section in the contents with the page on which it starts', async () => {
  const context = await createTestProject();
  await insertPlan(context, Array(100).fill('mapped'));

  const { pages } = await printReport(context, ['portMap', 'issues']);

  const pageNumber = pages.findIndex((page) => page.includes('No issues were recorded')) + 1;
  expect(pages[1]).toContain(`Issues ${pageNumber} `);
});

it('names the section on a page that continues it', async () => {
  const context = await createTestProject();
  await insertPlan(context, Array(100).fill('mapped'));

  const { pages } = await printReport(context, ['portMap']);

  expect(pages[3]).toContain('Port map, continued');
});

it('prints markup in users’ text as text', async () => {
  const markup = '</title><script>"&';
  const context = await createTestProject({ name: markup, site: markup, operatorName: markup });
  await insertDevice(context, { name: markup, rack: markup, uPosition: 1, ports: [markup] });
  await insertStep(context, { title: markup, notes: markup });
  await insertIssue(context, { title: markup, description: markup });

  const { html, text } = await printReport(context);

  expect(html).not.toContain('<script');
  expect(text).toContain(markup);
});

it('paginates names of the maximum length in a script with very wide letters', async () => {
  const name = 'ஔ'.repeat(MAX_NAME_LENGTH);
  const context = await createTestProject({ name, site: name });
  await insertDevice(context, { name, rack: name, uPosition: 1, uHeight: 60 });

  const { text } = await printReport(context);

  expect(text.replaceAll(' ', '')).toContain(name);
});

it('tells a result from switch output apart from a check by hand', async () => {
  const context = await createTestProject();
  const { mappings } = await insertPlan(context, ['verified', 'failed']);
  await updateRecord(context, 'mappings', mappings[1].id, { verdict: 'vlan_mismatch' });

  const { text } = await printReport(context, ['portMap']);

  expect(text).toMatch(/Te1\/0\/1 Checked by hand .*Te1\/0\/2 Wrong VLAN/);
});

it('lists corrections apart from rollbacks', async () => {
  const context = await createTestProject();
  await insertRows(context.database, 'rollbacks', [
    {
      id: 'correction-1',
      projectId: context.projectId,
      mappingId: null,
      mappingLabel: 'old-1 Gi1/0/1',
      kind: 'correction',
      reason: 'Marked by mistake',
      fromState: 'moved',
      operator: 'Night shift',
      at: TEST_START_TIME,
    },
  ]);

  const { text } = await printReport(context, ['rollbacks']);

  expect(text).toMatch(/No cable was rolled back\. Corrections .*Marked by mistake/);
});

describe('photos', () => {
  async function createProjectWithPhoto() {
    const context = await createTestProject();
    const device = await insertDevice(context);
    const photo = await insertPhoto(context, { ownerType: 'device', ownerId: device.id });
    return { context, photo };
  }

  it('embeds a thumbnail captioned with its owner', async () => {
    const { context } = await createProjectWithPhoto();

    const { html } = await printReport(context, ['photos']);

    expect(html).toMatch(/src="data:image\/jpeg;base64,[^]*old-1/);
  });

  it('prints a placeholder for a missing file', async () => {
    const { context, photo } = await createProjectWithPhoto();
    await context.fileStore.deleteFile(photo.filePath);

    const { text } = await printReport(context, ['photos']);

    expect(text).toContain('Photo not available');
  });
});

it.each([
  ['a4', { pageWidthPt: 595, pageHeightPt: 842 }],
  ['letter', { pageWidthPt: 612, pageHeightPt: 792 }],
])('prints on %s paper', async (paperSize, expectedSize) => {
  const context = await createTestProject();

  await createPdf(context, { kind: 'report', sections: [], paperSize });

  expect(context.pdfPrinter.printPdf).toHaveBeenCalledWith(expect.objectContaining(expectedSize));
});

it('prints the state of an excluded port as Not moving', async () => {
  const context = await createTestProject();
  const { mappings } = await insertDevice(context, { ports: [{ label: 'Gi1/0/1', vlan: '110' }] });
  await updateRecord(context, 'mappings', mappings[0].id, { isExcluded: true });

  const { text } = await printReport(context, ['portMap']);

  expect(text).toContain('110 Not moving');
});
