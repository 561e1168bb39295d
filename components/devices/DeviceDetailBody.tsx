import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/forms/ChoiceField';
import { ScrollBody } from '@/components/ui/ScreenBody';
import { SplitView } from '@/components/ui/SplitView';
import { useLayout } from '@/components/ui/useLayout';
import { SPACING } from '@/constants/dimensions';
import { isSinglePortEndpoint } from '@/lib/rules/devices/deviceGroups';

import { DevicePortsView, type DevicePortsViewProps } from './DevicePortsView';
import { DeviceRecords } from './DeviceRecords';
import { EndpointConnection } from './EndpointConnection';

const TABS = [
  { value: 'ports', label: 'Ports' },
  { value: 'details', label: 'Details and photos' },
] as const;

/** A device's ports and records: side by side, as two tabs, or for an endpoint as one page. */
export function DeviceDetailBody(props: DevicePortsViewProps): ReactElement {
  const { device, ports, selection } = props;
  const { isWide, isPhone } = useLayout();
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('ports');
  const shownTab = isWide || selection.isSelecting ? 'ports' : tab;
  const records = <DeviceRecords device={device} ports={ports} />;

  if (isSinglePortEndpoint(device) && ports[0]) {
    return (
      <ScrollBody isNarrow>
        <EndpointConnection device={device} port={ports[0]} />
        {records}
      </ScrollBody>
    );
  }
  return (
    <>
      {!isWide && (
        <View style={isPhone ? styles.phoneTabs : styles.tabs}>
          <SegmentedControl
            label="View"
            options={TABS}
            value={shownTab}
            isDisabled={selection.isSelecting}
            onChange={setTab}
          />
        </View>
      )}
      <SplitView detail={<ScrollBody>{records}</ScrollBody>}>
        {shownTab === 'details' ? (
          <ScrollBody>{records}</ScrollBody>
        ) : (
          <DevicePortsView {...props} />
        )}
      </SplitView>
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { padding: SPACING.lg, paddingBottom: 0 },
  phoneTabs: { padding: SPACING.md, paddingBottom: 0 },
});
