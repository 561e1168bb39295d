import type { ReactElement } from 'react';

import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Flex';
import { InversePanel } from '@/components/ui/InversePanel';
import { Notice } from '@/components/ui/Notice';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { formatNumber } from '@/lib/format/numbers';
import type { LinkState } from '@/types/entities';
import type { SwitchOutput } from '@/types/switchOutput';

/** What was found in a switch's output, and which table is missing. */
export function OutputContentsPanel({ output }: { output: SwitchOutput }): ReactElement {
  function countPorts(linkState: LinkState): number {
    return output.ports.filter((port) => port.linkState === linkState).length;
  }

  return (
    <>
      <InversePanel>
        <Row>
          <Figure label="Ports" value={formatNumber(output.ports.length)} />
          <Figure label="Links up" value={formatNumber(countPorts('up'))} tone="success" />
          <Figure label="MACs" value={formatNumber(output.macEntries.length)} />
        </Row>
        <SegmentBar
          hasLegend
          segments={[
            { label: 'up', count: countPorts('up'), tone: 'success' },
            { label: 'down', count: countPorts('down'), tone: 'neutral' },
            { label: 'disabled', count: countPorts('disabled'), tone: 'warning' },
          ]}
        />
      </InversePanel>
      {!output.hasStatusTable && (
        <Notice
          tone="warning"
          title="No interface status"
          message="Only MAC addresses are imported. Links, VLANs and speeds stay as they are."
        />
      )}
      {!output.hasMacTable && (
        <Notice
          tone="warning"
          title="No MAC table"
          message="Import the MAC table too, so that a check can confirm which device is on each port."
        />
      )}
    </>
  );
}
