import { formatExportFileName } from '@/lib/format/fileNames';

function formatReportName(projectName) {
  return formatExportFileName({
    projectName,
    contentName: 'Report',
    now: new Date(2027, 0, 16),
    extension: 'pdf',
  });
}

it.each([
  ['Floor 3', 'Floor 3'],
  ['Büro 東京', 'Büro 東京'],
  ['../../IDF 3/B', 'IDF 3 B'],
  ['a:b*c?"<>|#%\nd', 'a b c d'],
  ['///', 'Project'],
])('names the file of project %j after %j', (projectName, expectedName) => {
  expect(formatReportName(projectName)).toBe(`${expectedName} - Report - 2027-01-16.pdf`);
});

it('fits a long name into 255 bytes', () => {
  expect(Buffer.byteLength(formatReportName('🔌'.repeat(100)))).toBeLessThanOrEqual(255);
});
