import { nodeCrypto } from '@/scripts/nodeCrypto';

import { createFakeFileStore } from './fileStore';
import { createFakeScanner } from './scanner';

export const TEST_START_TIME = '2027-01-16T22:00:00.000Z';

/** The start and end markers of a JPEG with two bytes between them. */
export const FAKE_JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0x01, 0x02, 0xff, 0xd9);

/** A clock that moves only through `advanceBy`. */
function createFakeClock() {
  let nowMs = Date.parse(TEST_START_TIME);
  return {
    getNow: () => new Date(nowMs),
    advanceBy(durationMs) {
      nowMs += durationMs;
    },
  };
}

/** Every service but the database. Calls to the device are `jest.fn` mocks. */
export function createFakeServices() {
  return {
    clock: createFakeClock(),
    crypto: { ...nodeCrypto },
    DateTimePicker: jest.fn(() => null),
    filePicker: { pickFile: jest.fn().mockResolvedValue(null) },
    fileStore: createFakeFileStore(),
    haptics: { playFeedback: jest.fn().mockResolvedValue(undefined) },
    imageEncoder: {
      encodeJpeg: jest.fn(async (_uri, { maxEdgePx }) => ({
        base64: Buffer.from(FAKE_JPEG_BYTES).toString('base64'),
        width: maxEdgePx,
        height: maxEdgePx * 0.75,
      })),
    },
    pdfPrinter: {
      printPdf: jest.fn(async ({ fileName }) => ({ uri: `file:///exports/${fileName}`, fileName })),
      previewPdf: jest.fn().mockResolvedValue(undefined),
    },
    photoPicker: {
      pickPhoto: jest
        .fn()
        .mockResolvedValue({ status: 'picked', uri: 'file:///camera/photo.heic' }),
      getPendingPhotoUri: jest.fn().mockResolvedValue(null),
    },
    scanner: createFakeScanner(),
    shareSheet: { shareFile: jest.fn().mockResolvedValue(undefined) },
    system: {
      appVersion: '1.0.0',
      hideSplashScreen: jest.fn(),
      applyTheme: jest.fn().mockResolvedValue(undefined),
      openSettings: jest.fn().mockResolvedValue(undefined),
      setKeepAwake: jest.fn().mockResolvedValue(undefined),
      readClipboard: jest.fn().mockResolvedValue(''),
      writeClipboard: jest.fn().mockResolvedValue(undefined),
    },
  };
}
