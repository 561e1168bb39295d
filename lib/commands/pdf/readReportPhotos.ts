import type { ReportPhoto } from '@/lib/export/report/sections/photos';
import { listProjectPhotos } from '@/lib/queries/photos';

import type { PdfContext } from './pdfContext';

const THUMBNAIL_OPTIONS = { maxEdgePx: 360, quality: 0.7 };

/** Resolves to null for a missing or damaged file, which must not block the whole report. */
async function encodeThumbnail(context: PdfContext, filePath: string): Promise<string | null> {
  const uri = await context.fileStore.getFileUri(filePath);
  if (uri === null) return null;
  try {
    return (await context.imageEncoder.encodeJpeg(uri, THUMBNAIL_OPTIONS)).base64;
  } catch (error) {
    console.warn(`Could not encode a thumbnail of ${filePath}`, error);
    return null;
  }
}

/** Encodes one thumbnail at a time, so that only one full image is in memory. */
export async function readReportPhotos(context: PdfContext): Promise<ReportPhoto[]> {
  const photos = await listProjectPhotos(context.database, context.projectId);
  const photoCount = photos.length;
  const reportPhotos: ReportPhoto[] = [];
  for (const [index, photo] of photos.entries()) {
    await context.onProgress?.({ stage: 'photos', photoNumber: index + 1, photoCount });
    reportPhotos.push({ ...photo, thumbnail: await encodeThumbnail(context, photo.filePath) });
  }
  return reportPhotos;
}
