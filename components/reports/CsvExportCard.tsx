import type { ReactElement } from 'react';

import { CsvShareRow } from '@/components/import/CsvShareRow';
import { Card } from '@/components/ui/Card';
import { SECTIONS } from '@/constants/sections';
import { getAuditCsv, getIssuesCsv, getPortMapCsv } from '@/lib/queries/csvExports';

export function CsvExportCard(): ReactElement {
  return (
    <Card title="CSV export">
      <CsvShareRow
        title="Port map"
        description="Ports, cabling and state; imports again"
        icon={SECTIONS.PortMap.icon}
        loadDocument={getPortMapCsv}
      />
      <CsvShareRow
        title="Issues"
        description="Severity, status and linked item"
        icon={SECTIONS.Issues.icon}
        loadDocument={getIssuesCsv}
      />
      <CsvShareRow
        title="Audit"
        description="Every history entry with its hash"
        icon={SECTIONS.History.icon}
        loadDocument={getAuditCsv}
      />
    </Card>
  );
}
