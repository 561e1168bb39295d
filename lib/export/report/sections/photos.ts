import { PRINT_WIDTH } from '@/constants/paper';
import { PRINT_PALETTE } from '@/constants/printPalette';
import { layOutSideBySide, splitIntoGridRows } from '@/lib/export/print/grid';
import { createBlock, type Block } from '@/lib/export/print/paginate';
import { styleTime } from '@/lib/export/print/printedTime';
import { layOutIntroduction, layOutParagraph } from '@/lib/export/print/textBlocks';
import { renderLines, styleText, sumLineHeights, wrapContent } from '@/lib/export/print/textLines';
import { formatAuditEntity } from '@/lib/format/auditText';
import { formatCount } from '@/lib/format/numbers';
import type { ProjectPhoto } from '@/lib/queries/photos';

const COLUMN_COUNT = 3;
const GAP = 14;
const FRAME_WIDTH = (PRINT_WIDTH - (COLUMN_COUNT - 1) * GAP) / COLUMN_COUNT;
const FRAME_HEIGHT = (FRAME_WIDTH * 3) / 4;
const CAPTION_MARGIN = 5;

export const PHOTO_STYLE_RULES = `
.photo { width: ${FRAME_WIDTH}px; }
.photo + .photo { margin-left: ${GAP}px; }
.photoFrame {
  display: flex;
  align-items: center;
  justify-content: center;
  height: ${FRAME_HEIGHT}px;
  margin-bottom: ${CAPTION_MARGIN}px;
  background: ${PRINT_PALETTE.panel};
}
.photoFrame img { width: 100%; height: 100%; object-fit: contain; }`;

export interface ReportPhoto extends ProjectPhoto {
  /** A JPEG in base64, since `file://` images do not print on iOS. Null for an unreadable file. */
  thumbnail: string | null;
}

function renderThumbnail({ thumbnail }: ReportPhoto): string {
  return thumbnail === null
    ? renderLines(wrapContent([styleText('secondary', 'Photo not available')], FRAME_WIDTH))
    : `<img alt="" src="data:image/jpeg;base64,${thumbnail}">`;
}

function layOutPhoto(photo: ReportPhoto): Block {
  const captionLines = wrapContent(
    [
      styleText('label', formatAuditEntity(photo.ownerType)),
      styleText('body', photo.ownerLabel),
      styleTime(photo.takenAt),
    ],
    FRAME_WIDTH,
  );
  const height = FRAME_HEIGHT + CAPTION_MARGIN + sumLineHeights(captionLines) + GAP;
  const html = `<div class="photoFrame">${renderThumbnail(photo)}</div>${renderLines(captionLines)}`;
  return createBlock('photo', height, html);
}

export function* layOutPhotos(photos: readonly ReportPhoto[]): Generator<Block> {
  if (photos.length === 0) {
    yield layOutParagraph('No photos were attached.');
    return;
  }
  yield layOutIntroduction(`${formatCount(photos.length, 'photo')}, oldest first.`);
  for (const row of splitIntoGridRows(photos, COLUMN_COUNT)) {
    yield layOutSideBySide(row.map(layOutPhoto));
  }
}
