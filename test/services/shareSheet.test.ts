import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createExpoShareSheet } from '@/lib/services/expo/shareSheet';
import { createNativeError } from '@/test/fakes/nativeError';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { uri: 'file:///cache/exports/Floor.patchover', fileName: 'Floor.patchover' };

afterEach(() => jest.restoreAllMocks());

it.each([
  ['android', 'application/zip'],
  ['ios', undefined],
])('on %s, shares with the MIME type %s', async (platform, mimeType) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createExpoShareSheet().shareFile(FILE, 'application/zip');

  expect(shareAsync).toHaveBeenLastCalledWith(FILE.uri, { dialogTitle: FILE.fileName, mimeType });
});

it('rejects when the sheet cannot open', async () => {
  shareAsync.mockRejectedValueOnce(createNativeError('ERR_SHARING_FAILED'));

  await expect(createExpoShareSheet().shareFile(FILE, 'application/zip')).rejects.toThrow();
});
