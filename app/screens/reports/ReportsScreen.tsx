import type { ReactElement } from 'react';

import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { SaveProjectFileRow } from '@/components/projects/SaveProjectFileRow';
import { CsvExportCard } from '@/components/reports/CsvExportCard';
import { PaperSizeField } from '@/components/reports/PaperSizeField';
import { PdfJobBar } from '@/components/reports/PdfJobBar';
import { RackPaperCard } from '@/components/reports/RackPaperCard';
import { ReportSectionsCard } from '@/components/reports/ReportSectionsCard';
import { ReportStatusNotice } from '@/components/reports/ReportStatusNotice';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScrollBody } from '@/components/ui/ScreenBody';
import { useLayout } from '@/components/ui/useLayout';
import { usePdfJob } from '@/hooks/reports/usePdfJob';
import { useReportCounts } from '@/hooks/reports/useReportCounts';
import { useSessionFilter } from '@/hooks/useSessionFilter';
import { REPORT_SECTIONS, type ReportSection } from '@/types/report';

export function ReportsScreen(): ReactElement {
  const { isNarrow } = useLayout();
  const countsQuery = useReportCounts();
  const job = usePdfJob();
  const [sections, setSections] = useSessionFilter<readonly ReportSection[]>(
    'reportSections',
    REPORT_SECTIONS,
  );

  function changeSections(nextSections: readonly ReportSection[]): void {
    setSections(nextSections);
    job.clearJob();
  }

  return (
    <ProjectScreen
      title="Reports"
      summary={`${sections.length} of ${REPORT_SECTIONS.length} sections chosen`}
      helpTopicId="reports"
      primaryAction={{
        label: 'Create PDF',
        icon: 'file-document-outline',
        isDisabled: job.state?.status === 'running',
        onPress: () => job.startJob({ kind: 'report', sections }),
      }}
      footer={
        job.state && <PdfJobBar state={job.state} onRetry={job.retryJob} onClear={job.clearJob} />
      }
    >
      <QueryBoundary query={countsQuery}>
        {({ sectionCounts, cableCount }) => (
          <ScrollBody>
            <ReportStatusNotice />
            <Grid columnCount={isNarrow ? 1 : 2}>
              <Column gap="md">
                <ReportSectionsCard
                  counts={sectionCounts}
                  sections={sections}
                  onChange={changeSections}
                />
                <Card layout="padded">
                  <PaperSizeField />
                </Card>
              </Column>
              <Column gap="md">
                <RackPaperCard
                  cableCount={cableCount}
                  deviceCount={sectionCounts.summary}
                  onCreate={job.startJob}
                />
                <CsvExportCard />
                <Card title="Backup and handover">
                  <SaveProjectFileRow />
                </Card>
              </Column>
            </Grid>
          </ScrollBody>
        )}
      </QueryBoundary>
    </ProjectScreen>
  );
}
