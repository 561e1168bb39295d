import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { InversePanel } from '@/components/ui/InversePanel';
import { useLayout } from '@/components/ui/useLayout';
import { SPACING, STRIPE_WIDTH } from '@/constants/dimensions';
import { DARK_PALETTE } from '@/constants/palette';
import { useServices } from '@/hooks/useServices';
import type { CameraPreviewProps } from '@/lib/services/scanner';

const CORNER_SIZE = 28;

/** The live camera with an aiming frame and the torch. It holds the camera while mounted. */
export function Viewfinder(props: Omit<CameraPreviewProps, 'isTorchOn'>): ReactElement {
  const { CameraPreview } = useServices().scanner;
  const { isShort } = useLayout();
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <InversePanel style={[styles.panel, isShort && styles.shortPanel]}>
      <CameraPreview {...props} isTorchOn={isTorchOn} />
      <View style={styles.frameArea}>
        <View style={styles.frame}>
          <View style={[styles.corner, styles.top, styles.left]} />
          <View style={[styles.corner, styles.top, styles.right]} />
          <View style={[styles.corner, styles.bottom, styles.left]} />
          <View style={[styles.corner, styles.bottom, styles.right]} />
          <View style={styles.centerLine} />
        </View>
      </View>
      <View style={styles.toolbar}>
        {!isShort && (
          <AppText style={styles.instruction}>Hold a QR code or barcode in the frame.</AppText>
        )}
        <IconButton
          isLarge
          label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
          tone={isTorchOn ? 'warning' : 'text'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </InversePanel>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: 0, overflow: 'hidden', padding: 0 },
  shortPanel: { flexDirection: 'row' },
  frameArea: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  frame: { flex: 1, justifyContent: 'center', width: '80%', maxWidth: 380, maxHeight: 240 },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderColor: DARK_PALETTE.text,
  },
  top: { top: 0, borderTopWidth: STRIPE_WIDTH },
  bottom: { bottom: 0, borderBottomWidth: STRIPE_WIDTH },
  left: { left: 0, borderLeftWidth: STRIPE_WIDTH },
  right: { right: 0, borderRightWidth: STRIPE_WIDTH },
  centerLine: { height: 2, marginHorizontal: SPACING.lg, backgroundColor: DARK_PALETTE.accent },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    backgroundColor: DARK_PALETTE.scrim,
  },
  instruction: { flex: 1, paddingLeft: SPACING.xs },
});
