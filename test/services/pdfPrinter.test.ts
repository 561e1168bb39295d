import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { createExpoPdfPrinter } from '@/lib/services/expo/pdfPrinter';
import { createNativeError } from '@/test/fakes/nativeError';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const JOB = { html: '<p>Report</p>', fileName: 'Report.pdf', pageWidthPt: 595, pageHeightPt: 842 };
const PDF_FILE = { uri: 'file:///cache/exports/Report.pdf', fileName: 'Report.pdf' };
const UNSETTLED_PROMISE = new Promise(() => {});

async function renderToCache({ html }) {
  const file = new File(Paths.cache, 'rendered.pdf');
  await file.write(html);
  return { uri: file.uri };
}

beforeEach(() => {
  jest.useFakeTimers();
  printAsync.mockReset();
  printToFileAsync.mockReset().mockImplementation(renderToCache);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('printPdf', () => {
  it('gives the file its readable name', async () => {
    const { uri } = await createExpoPdfPrinter().printPdf(JOB);

    expect(new File(uri)).toMatchObject({ name: 'Report.pdf', exists: true });
  });

  it('renders at the page size without the system font scale', async () => {
    await createExpoPdfPrinter().printPdf(JOB);

    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ width: 595, height: 842, textZoom: 100 }),
    );
  });

  it('runs one job at a time', async () => {
    const printer = createExpoPdfPrinter();
    printToFileAsync.mockReturnValue(UNSETTLED_PROMISE);

    printer.printPdf(JOB);
    printer.printPdf(JOB);
    await jest.advanceTimersByTimeAsync(0);

    expect(printToFileAsync).toHaveBeenCalledTimes(1);
  });

  it('times out when the renderer never responds', async () => {
    printToFileAsync.mockReturnValue(UNSETTLED_PROMISE);

    const [result] = await Promise.allSettled([
      createExpoPdfPrinter().printPdf(JOB),
      jest.runAllTimersAsync(),
    ]);

    expect(result.reason).toMatchObject({ errorCode: 'timeout' });
  });

  it('explains a failed render', async () => {
    printToFileAsync.mockRejectedValue(createNativeError('ERR_PDF_WRITE'));

    await expect(createExpoPdfPrinter().printPdf(JOB)).rejects.toThrow(
      'The PDF could not be created.',
    );
  });

  it('runs the next job after a failure', async () => {
    const printer = createExpoPdfPrinter();
    printToFileAsync.mockRejectedValueOnce(createNativeError('ERR_PDF_WRITE'));

    const results = await Promise.allSettled([printer.printPdf(JOB), printer.printPdf(JOB)]);

    expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
  });
});

describe('previewPdf', () => {
  it('opens the system viewer', async () => {
    jest.spyOn(File.prototype, 'canPreview').mockResolvedValue(true);
    const previewFile = jest.spyOn(File.prototype, 'preview').mockResolvedValue();

    await createExpoPdfPrinter().previewPdf(PDF_FILE);

    expect(previewFile).toHaveBeenCalled();
  });

  it('opens the print dialog when the device has no viewer', async () => {
    jest.spyOn(File.prototype, 'canPreview').mockResolvedValue(false);

    await createExpoPdfPrinter().previewPdf(PDF_FILE);

    expect(printAsync).toHaveBeenCalledWith({ uri: PDF_FILE.uri });
  });

  it('resolves when the user closes the print dialog', async () => {
    jest.spyOn(File.prototype, 'canPreview').mockResolvedValue(false);
    printAsync.mockRejectedValue(createNativeError('ERR_PRINT_INCOMPLETE'));

    await expect(createExpoPdfPrinter().previewPdf(PDF_FILE)).resolves.toBeUndefined();
  });
});
