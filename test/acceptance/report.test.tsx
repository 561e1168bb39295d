import { screen, waitFor } from '@testing-library/react-native';

import { insertIssue, insertPhoto, insertPlan, insertStep } from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';
import { readPrintedPages } from '@/test/support/printedPages';
import { pressButton, renderProject } from '@/test/support/renderApp';

const REPORT_FILE = expect.objectContaining({
  fileName: 'Floor 3 refresh - Report - 2027-01-16.pdf',
});

async function createReportInAirplaneMode() {
  globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  const context = await createTestProject();
  await insertPlan(context, ['verified', 'moved', 'failed', 'unmapped']);
  await insertStep(context);
  await insertPhoto(context, { ownerType: 'issue', ownerId: (await insertIssue(context)).id });
  await renderProject(context, 'Reports');
  await pressButton('Create PDF');
  await screen.findByText('Report ready');
  return context;
}

it('creates a multi-page PDF with all sections and page numbers', async () => {
  const context = await createReportInAirplaneMode();

  const pages = readPrintedPages(context);
  expect(pages[1]).toContain('OMITTED SECTIONS None');
  expect(pages).toEqual(
    pages.map((_, index) => expect.stringContaining(`Page ${index + 1} of ${pages.length}`)),
  );
});

it('previews the PDF', async () => {
  const context = await createReportInAirplaneMode();

  await pressButton('Preview');

  await waitFor(() => expect(context.pdfPrinter.previewPdf).toHaveBeenCalledWith(REPORT_FILE));
});

it('opens the share sheet with the PDF', async () => {
  const context = await createReportInAirplaneMode();

  await pressButton('Share');

  await waitFor(() =>
    expect(context.shareSheet.shareFile).toHaveBeenCalledWith(REPORT_FILE, 'application/pdf'),
  );
});
