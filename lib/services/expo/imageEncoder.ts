import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { AppError } from '@/lib/errors';

import { createFileWriteError } from '../fileStore';
import type { ImageEncoder } from '../imageEncoder';

function throwDecodeError(cause: unknown): never {
  throw new AppError(
    'invalid_file',
    'A photo could not be read. Take it again or choose another.',
    { cause },
  );
}

export function createExpoImageEncoder(): ImageEncoder {
  return {
    async encodeJpeg(uri, { maxEdgePx, quality }) {
      const context = ImageManipulator.manipulate(uri, {
        maxWidth: maxEdgePx,
        maxHeight: maxEdgePx,
      });
      let image: ImageRef | undefined;
      try {
        image = await context.renderAsync().catch(throwDecodeError);
        // `saveAsync` also writes a cache file, so it fails on a full disk.
        const saved = await image
          .saveAsync({ format: SaveFormat.JPEG, compress: quality, base64: true })
          .catch((cause: unknown) => Promise.reject(createFileWriteError(cause)));
        if (!saved.base64) throw new Error('saveAsync returned no base64 data');
        return { base64: saved.base64, width: saved.width, height: saved.height };
      } finally {
        image?.release();
        context.release();
      }
    },
  };
}
