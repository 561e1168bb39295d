import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { ImageEncoder } from '../imageEncoder';

export function createExpoImageEncoder(): ImageEncoder {
  return {
    async encodeJpeg(uri, { maxEdgePx, quality }) {
      const context = ImageManipulator.manipulate(uri, {
        maxWidth: maxEdgePx,
        maxHeight: maxEdgePx,
      });
      let image: ImageRef | undefined;
      try {
        image = await context.renderAsync();
        const saved = await image.saveAsync({
          format: SaveFormat.JPEG,
          compress: quality,
          base64: true,
        });
        if (!saved.base64) throw new Error('saveAsync returned no base64 data');
        return { base64: saved.base64, width: saved.width, height: saved.height };
      } finally {
        image?.release();
        context.release();
      }
    },
  };
}
