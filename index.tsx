import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { App } from '@/app/App';
import { openDatabase } from '@/lib/database/openDatabase';
import { createSystemClock } from '@/lib/services/clock';
import { createExpoCrypto } from '@/lib/services/expo/crypto';
import { getNativeDateTimePicker } from '@/lib/services/expo/dateTimePicker';
import { createExpoFilePicker } from '@/lib/services/expo/filePicker';
import { createExpoFileStore } from '@/lib/services/expo/fileStore';
import { createExpoHaptics } from '@/lib/services/expo/haptics';
import { createExpoImageEncoder } from '@/lib/services/expo/imageEncoder';
import { createExpoPdfPrinter } from '@/lib/services/expo/pdfPrinter';
import { createExpoPhotoPicker } from '@/lib/services/expo/photoPicker';
import { createExpoScanner } from '@/lib/services/expo/scanner';
import { createExpoShareSheet } from '@/lib/services/expo/shareSheet';
import { openExpoSqlDriver } from '@/lib/services/expo/sqlDriver';
import { createExpoSystem } from '@/lib/services/expo/system';
import type { Services } from '@/lib/services/services';

const services: Services = {
  openDatabase: async () => openDatabase(await openExpoSqlDriver()),
  clock: createSystemClock(),
  crypto: createExpoCrypto(),
  DateTimePicker: getNativeDateTimePicker(),
  filePicker: createExpoFilePicker(),
  fileStore: createExpoFileStore(),
  haptics: createExpoHaptics(),
  imageEncoder: createExpoImageEncoder(),
  pdfPrinter: createExpoPdfPrinter(),
  photoPicker: createExpoPhotoPicker(),
  scanner: createExpoScanner(),
  shareSheet: createExpoShareSheet(),
  system: createExpoSystem(),
};

function Root(): ReactElement {
  return <App services={services} />;
}

void preventAutoHideAsync();
registerRootComponent(Root);
