import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScanFieldButton } from '@/components/scan/ScanFieldButton';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { TextField } from '@/components/ui/forms/TextField';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { createStyleHook } from '@/components/ui/styling';
import { useLayout } from '@/components/ui/useLayout';
import { DEVICE_TYPE_ICONS } from '@/constants/appearance';
import { DEVICE_TYPE_LABELS } from '@/constants/labels';
import { formatHop } from '@/lib/rules/cableTrace';
import type { PathHop } from '@/types/cablePath';

interface HopRowProps {
  hop: PathHop;
  hopIndex: number;
  hopCount: number;
  isSource: boolean;
  isBroken: boolean;
  isReadOnly: boolean;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
}

export function HopRow(props: HopRowProps): ReactElement {
  const { hop, hopIndex, onMove } = props;
  const styles = useStyles();
  const { isPhone } = useLayout();
  const name = formatHop(hop);
  const typeLabel = hop.deviceType
    ? DEVICE_TYPE_LABELS[hop.deviceType]
    : 'Remove it to repair the path';
  return (
    <Row isWrapping={isPhone}>
      <Row gap="md" style={styles.hop}>
        <IconTile
          icon={hop.deviceType ? DEVICE_TYPE_ICONS[hop.deviceType] : 'help'}
          tone={props.isBroken ? 'danger' : undefined}
        />
        <Column style={styles.name}>
          <AppText variant="secondaryStrong" isMonospace>
            {formatHop(hop, ' · ')}
          </AppText>
          <AppText variant="secondary">{props.isSource ? 'Source port' : typeLabel}</AppText>
        </Column>
      </Row>
      {!props.isReadOnly && (
        <View style={styles.buttons}>
          <IconButton
            isBorderless
            label={`Move ${name} up`}
            icon="arrow-up"
            tone="secondaryText"
            isDisabled={hopIndex === 0}
            onPress={() => onMove(hopIndex - 1)}
          />
          <IconButton
            isBorderless
            label={`Move ${name} down`}
            icon="arrow-down"
            tone="secondaryText"
            isDisabled={hopIndex === props.hopCount - 1}
            onPress={() => onMove(hopIndex + 1)}
          />
          <IconButton
            isBorderless
            label={`Remove ${name}`}
            icon="close"
            tone="secondaryText"
            onPress={props.onRemove}
          />
        </View>
      )}
    </Row>
  );
}

interface HopCableFieldProps {
  hop: PathHop;
  nextHop: PathHop | undefined;
  errorMessage: string | undefined;
  isReadOnly: boolean;
  onChangeText: (cableLabel: string) => void;
}

/** The label of the cable from `hop` to the next one, beside a line that joins their icons. */
export function HopCableField({ hop, nextHop, ...fieldProps }: HopCableFieldProps): ReactElement {
  const styles = useStyles();
  const nextName = nextHop ? formatHop(nextHop) : 'the far end';
  return (
    <View style={styles.cable}>
      <TextField
        {...fieldProps}
        kind="identifier"
        label="Cable"
        accessibilityLabel={`Cable to ${nextName}`}
        placeholder="Label (optional)"
        value={hop.cableLabel ?? ''}
        trailing={
          !fieldProps.isReadOnly && (
            <ScanFieldButton
              label={`Scan the cable to ${nextName}`}
              onCodeScanned={fieldProps.onChangeText}
            />
          )
        }
      />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  hop: { flexShrink: 1, maxWidth: '100%' },
  name: { flexShrink: 1 },
  buttons: { flexDirection: 'row', marginLeft: 'auto' },
  cable: { marginLeft: 17, paddingLeft: 29, borderLeftWidth: 2, borderLeftColor: palette.accent },
}));
