import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/forms/CheckRow';
import { REPORT_SECTION_LABELS } from '@/constants/reports';
import { formatCount } from '@/lib/format/numbers';
import { REPORT_SECTIONS, type ReportSection, type ReportSectionCounts } from '@/types/report';

const SECTION_TEXTS: Record<ReportSection, { description: string; nouns: [string, string?] }> = {
  summary: { description: 'Equipment, racks and faceplates', nouns: ['device'] },
  comparison: { description: 'Capacity and mismatches', nouns: ['switch', 'switches'] },
  portMap: { description: 'Every port and its verification', nouns: ['port'] },
  checklist: { description: 'Steps, outcomes and notes', nouns: ['step'] },
  issues: { description: 'Open and resolved, worst first', nouns: ['issue'] },
  rollbacks: { description: 'With reasons and corrections', nouns: ['rollback'] },
  photos: { description: 'Captioned thumbnails', nouns: ['photo'] },
  audit: { description: 'Who changed what, and when', nouns: ['entry', 'entries'] },
};

interface ReportSectionsCardProps {
  counts: ReportSectionCounts;
  sections: readonly ReportSection[];
  onChange: (sections: readonly ReportSection[]) => void;
}

export function ReportSectionsCard({
  counts,
  sections,
  onChange,
}: ReportSectionsCardProps): ReactElement {
  const link =
    sections.length === REPORT_SECTIONS.length
      ? { label: 'Clear all', onPress: () => onChange([]) }
      : { label: 'Select all', onPress: () => onChange(REPORT_SECTIONS) };

  function toggleSection(section: ReportSection): void {
    const otherSections = sections.filter((other) => other !== section);
    onChange(sections.includes(section) ? otherSections : [...sections, section]);
  }

  return (
    <Card title="Report sections" link={link}>
      {REPORT_SECTIONS.map((section) => {
        const { description, nouns } = SECTION_TEXTS[section];
        const count = counts[section];
        return (
          <CheckRow
            key={section}
            label={REPORT_SECTION_LABELS[section]}
            description={description}
            isChecked={sections.includes(section)}
            onPress={() => toggleSection(section)}
            trailing={
              <AppText variant={count === 0 ? 'secondary' : 'secondaryStrong'}>
                {count === 0 ? 'None' : formatCount(count, ...nouns)}
              </AppText>
            }
          />
        );
      })}
    </Card>
  );
}
