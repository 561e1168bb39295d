import type { Database } from '@/lib/database/schema';
import { createSystemClock } from '@/lib/services/clock';
import { createExpoCrypto } from '@/lib/services/expo/crypto';
import { createExpoImageEncoder } from '@/lib/services/expo/imageEncoder';
import type { Services } from '@/lib/services/services';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { createDevControls } from './devControls';
import { Preview } from './Preview';
import { trackSqlActivity } from './sqlActivity';
import { BrowserDateTimePicker } from './standIns/BrowserDateTimePicker';
import { openObservedDatabase } from './standIns/database';
import { createBrowserFilePicker } from './standIns/filePicker';
import { createBrowserFileStore } from './standIns/fileStore';
import { createBrowserPdfPrinter } from './standIns/pdfPrinter';
import { createBrowserPhotoPicker } from './standIns/photoPicker';
import { createBrowserScanner } from './standIns/scanner';
import { createBrowserShareSheet } from './standIns/shareSheet';
import { createBrowserSystem } from './standIns/system';

let databasePromise: Promise<Database> | undefined;

const services: Services = {
  // The app and the dev controls share one connection.
  openDatabase: () => (databasePromise ??= openObservedDatabase().then(trackSqlActivity)),
  clock: createSystemClock(),
  crypto: createExpoCrypto(),
  DateTimePicker: BrowserDateTimePicker,
  filePicker: createBrowserFilePicker(),
  fileStore: createBrowserFileStore(),
  haptics: { playFeedback: () => Promise.resolve() },
  imageEncoder: createExpoImageEncoder(),
  pdfPrinter: createBrowserPdfPrinter(),
  photoPicker: createBrowserPhotoPicker(),
  scanner: createBrowserScanner(),
  shareSheet: createBrowserShareSheet(),
  system: createBrowserSystem(),
};

window.patchoverDev = createDevControls(services);

function Root(): ReactElement {
  return <Preview services={services} controls={window.patchoverDev} />;
}

registerRootComponent(Root);
