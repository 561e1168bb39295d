import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { createExpoFilePicker } from '@/lib/services/expo/filePicker';
import { createNativeError } from '@/test/fakes/nativeError';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const filePicker = createExpoFilePicker();

async function pickFileWithBytes(bytes) {
  const copy = new File(Paths.cache, 'copy.csv');
  await copy.write(bytes);
  getDocumentAsync.mockResolvedValue({
    assets: [{ name: 'ports.csv', uri: copy.uri, size: null }],
  });
  return filePicker.pickFile();
}

it('takes the size from the copy when the picker reports none', async () => {
  const file = await pickFileWithBytes(Uint8Array.of(1, 2, 3));

  expect(file).toMatchObject({ name: 'ports.csv', byteCount: 3 });
});

it('reads a byte range that passes the end of the file', async () => {
  const file = await pickFileWithBytes(Uint8Array.of(1, 2, 3));

  expect(await file.readBytes(1, 10)).toEqual(Uint8Array.of(2, 3));
});

it('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFile()).toBeNull();
});

it('explains a file that could not be copied', async () => {
  getDocumentAsync.mockRejectedValue(createNativeError('ERR_FAILED_TO_READ_DOCUMENT'));

  await expect(filePicker.pickFile()).rejects.toThrow('This file could not be opened.');
});
