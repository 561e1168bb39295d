import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ManualCodeEntry } from '@/components/scan/ManualCodeEntry';
import { ScannerPanel } from '@/components/scan/ScannerPanel';
import { ScanResult } from '@/components/scan/ScanResult';
import { BackButton } from '@/components/ui/BackButton';
import { Screen } from '@/components/ui/Screen';
import { FixedBody } from '@/components/ui/ScreenBody';
import { useCodeLookup } from '@/hooks/scan/useCodeLookup';
import { useOpenScanMatch } from '@/hooks/scan/useOpenScanMatch';
import type { RouteProps } from '@/types/navigation';
import type { Action } from '@/types/ui';

export function ScanScreen({ navigation }: RouteProps<'Scan'>): ReactElement {
  const isFocused = useIsFocused();
  const openMatch = useOpenScanMatch();
  const { unresolvedResult, lookUpCode, resetLookup } = useCodeLookup(openMatch);

  const helpAction: Action = {
    label: 'Help for this screen',
    icon: 'help-circle-outline',
    onPress: () => navigation.navigate('Help', { topicId: 'scanning' }),
  };
  const scanAgainAction: Action = {
    label: 'Scan again',
    icon: 'qrcode-scan',
    onPress: resetLookup,
  };

  return (
    <Screen
      title="Scan"
      summary="Asset tags, cables and ports"
      leading={<BackButton />}
      actions={[helpAction]}
      primaryAction={unresolvedResult ? scanAgainAction : null}
      footer={unresolvedResult ? null : <ManualCodeEntry onSubmit={lookUpCode} />}
    >
      {unresolvedResult ? (
        <ScanResult result={unresolvedResult} onMatchPress={openMatch} />
      ) : (
        <FixedBody>{isFocused && <ScannerPanel onCodeScanned={lookUpCode} />}</FixedBody>
      )}
    </Screen>
  );
}
