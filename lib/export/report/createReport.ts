import { COVER_STYLE_RULES, layOutCover } from './cover';
import { describeReportStatus, type ReportOverview } from './overview';
import { layOutReportStatus } from './reportStatus';
import { PHOTO_STYLE_RULES } from './sections/photos';
import { RACK_STYLE_RULES } from './sections/rackElevations';
import { LEGEND_STYLE_RULES } from './stateMarks';
import type { Block } from '../print/paginate';
import type { ContentsEntry, PrintDocument } from '../print/renderDocument';
import { layOutTable, type TableColumn } from '../print/table';
import { layOutSectionHeading } from '../print/textBlocks';
import { styleText } from '../print/textLines';

const CONTENTS_COLUMNS: TableColumn[] = [{ width: 30 }, {}, { width: 80, kind: 'numeric' }];

/** A numbered part of the report. One chosen section can give several. */
export interface ReportChapter {
  title: string;
  blocks: Iterable<Block>;
}

function* layOutContents(
  contents: readonly ContentsEntry[],
  overview: ReportOverview,
): Generator<Block> {
  if (contents.length > 0) yield layOutSectionHeading('Contents');
  yield* layOutTable(CONTENTS_COLUMNS, [...contents.entries()], ([index, entry]) => ({
    cells: [
      [styleText('strong', String(index + 1), 'accent')],
      [styleText('strong', entry.title)],
      [styleText('body', String(entry.pageNumber))],
    ],
  }));
  yield* layOutReportStatus(overview);
}

function* layOutChapters(chapters: readonly ReportChapter[]): Generator<Block> {
  for (const [index, { title, blocks }] of chapters.entries()) {
    yield layOutSectionHeading(title, index + 1);
    yield* blocks;
  }
}

export function createReport(
  overview: ReportOverview,
  chapters: readonly ReportChapter[],
): PrintDocument {
  return {
    headerText: `Switch migration report · ${describeReportStatus(overview.project).title}`,
    styleRules: COVER_STYLE_RULES + LEGEND_STYLE_RULES + RACK_STYLE_RULES + PHOTO_STYLE_RULES,
    blocks: layOutChapters(chapters),
    layOutFrontMatter: (contents) => [layOutCover(overview), layOutContents(contents, overview)],
  };
}
