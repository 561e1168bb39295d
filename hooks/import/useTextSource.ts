import { useMutation } from '@tanstack/react-query';
import { Keyboard } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { delay } from '@/lib/delay';
import { AppError, getUserMessage } from '@/lib/errors';
import { requireImportSize } from '@/lib/import/importLimits';
import { readTextFile } from '@/lib/import/readTextFile';
import type { TextSource } from '@/types/textSource';

type TextRequest = { origin: 'file' | 'clipboard' } | { origin: 'field'; text: string };

interface TextSourceReader {
  readSource: (request: TextRequest) => void;
  /** The origin that is being read, or null. */
  pendingOrigin: TextRequest['origin'] | null;
  errorMessage: string | null;
}

function createPastedSource(text: string): TextSource {
  requireImportSize(text.length);
  if (text.trim() === '') {
    throw new AppError(
      'invalid_input',
      'There is no text to paste. Copy it first, then try again.',
    );
  }
  return { name: 'Pasted text', text };
}

/** Reads text and passes it to `onSource`. A failure of either becomes `errorMessage`. */
export function useTextSource(
  onSource: (source: TextSource) => void | Promise<void>,
): TextSourceReader {
  const { filePicker, system } = useServices();

  async function loadSource(request: TextRequest): Promise<TextSource | null> {
    if (request.origin === 'field') return createPastedSource(request.text);
    if (request.origin === 'clipboard') return createPastedSource(await system.readClipboard());
    const file = await filePicker.pickFile();
    return file && { name: file.name, text: await readTextFile(file) };
  }

  const { mutate, isPending, variables, error } = useMutation({
    async mutationFn(request: TextRequest) {
      Keyboard.dismiss();
      const source = await loadSource(request);
      if (!source) return;
      // Parsing blocks the thread, so the spinner must paint first.
      await delay(0);
      await onSource(source);
    },
  });

  return {
    readSource: (request) => mutate(request),
    pendingOrigin: isPending ? variables.origin : null,
    errorMessage: error && getUserMessage(error),
  };
}
