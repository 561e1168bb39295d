import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DialogCard } from '@/components/ui/dialogs/DialogCard';
import type { CloseDialog } from '@/components/ui/dialogs/dialogStore';
import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { IconButton } from '@/components/ui/IconButton';
import { useLayout } from '@/components/ui/useLayout';
import { useHaptics } from '@/hooks/useHaptics';

import { ScannerPanel } from './ScannerPanel';

function ScanDialog({ title, close }: { title: string; close: CloseDialog<string> }): ReactElement {
  const { isShort } = useLayout();
  return (
    <DialogCard title={title} onCancel={() => close(null)}>
      <View style={isShort ? styles.shortCamera : styles.camera}>
        <ScannerPanel onCodeScanned={close} />
      </View>
    </DialogCard>
  );
}

interface ScanFieldButtonProps {
  /** The button's accessibility label and the dialog's title: "Scan asset tag". */
  label: string;
  onCodeScanned: (code: string) => void;
}

/** Fills a text field by scanning. Pass it as the field's `trailing`. */
export function ScanFieldButton({ label, onCodeScanned }: ScanFieldButtonProps): ReactElement {
  const dialogs = useDialogs();
  const playHaptics = useHaptics();

  async function scanCode(): Promise<void> {
    const code = await dialogs.openDialog<string>((close) => (
      <ScanDialog title={label} close={close} />
    ));
    if (code === null) return;
    playHaptics('success');
    onCodeScanned(code.trim());
  }

  return (
    <IconButton
      isBorderless
      label={label}
      icon="qrcode-scan"
      tone="accent"
      onPress={() => void scanCode()}
    />
  );
}

const styles = StyleSheet.create({ camera: { height: 320 }, shortCamera: { height: 200 } });
