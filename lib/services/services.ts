import type { ComponentType } from 'react';

import type { Database } from '@/lib/database/schema';

import type { Clock } from './clock';
import type { CryptoService } from './crypto';
import type { DateTimePickerProps } from './dateTimePicker';
import type { FilePicker } from './filePicker';
import type { FileStore } from './fileStore';
import type { Haptics } from './haptics';
import type { ImageEncoder } from './imageEncoder';
import type { PdfPrinter } from './pdfPrinter';
import type { PhotoPicker } from './photoPicker';
import type { Scanner } from './scanner';
import type { ShareSheet } from './shareSheet';
import type { SystemService } from './system';

/** Everything that the app needs from the device. An entry point constructs it. */
export interface Services {
  openDatabase: () => Promise<Database>;
  clock: Clock;
  crypto: CryptoService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  filePicker: FilePicker;
  fileStore: FileStore;
  haptics: Haptics;
  imageEncoder: ImageEncoder;
  pdfPrinter: PdfPrinter;
  photoPicker: PhotoPicker;
  scanner: Scanner;
  shareSheet: ShareSheet;
  system: SystemService;
}
