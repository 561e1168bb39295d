import { paginateBlocks } from '@/lib/export/print/paginate';
import { layOutTable } from '@/lib/export/print/table';
import { styleText } from '@/lib/export/print/textLines';

function paginateToHtml(blocks, pageHeight = 100) {
  return Array.from(paginateBlocks(blocks, pageHeight), (page) => page.html);
}

function layOutNotes(notes) {
  return layOutTable([{ title: 'Note' }], notes, (note) => ({
    cells: [[styleText('body', note)]],
  }));
}

it('starts a page when the next block does not fit', () => {
  const blocks = ['A', 'B', 'C'].map((html) => ({ html, height: 50 }));

  expect(paginateToHtml(blocks)).toEqual(['AB', 'C']);
});

it('moves a heading to the page of the block that follows it', () => {
  const blocks = [
    { html: 'A', height: 60 },
    { html: 'H', height: 20, keepsWithNext: true },
    { html: 'B', height: 30 },
  ];

  expect(paginateToHtml(blocks)).toEqual(['A', 'HB']);
});

it('drops the margin of a block at the top of a page', () => {
  expect(paginateToHtml([{ html: 'A', height: 100, marginTop: 30 }])).toEqual(['A']);
});

it('throws for a block that is taller than a page', () => {
  expect(() => paginateToHtml([{ html: 'A', height: 101 }])).toThrow(RangeError);
});

it('repeats a table header once on every page', () => {
  const pages = paginateToHtml(layOutNotes(Array(30).fill('Reseated')), 300);

  expect(pages.map((html) => html.match(/NOTE/g))).toEqual([['NOTE'], ['NOTE'], ['NOTE']]);
});

it('keeps the last row of a table with the row before it', () => {
  const pages = paginateToHtml(layOutNotes([...Array(11).fill('Reseated'), 'Total']), 300);

  expect(pages[1].match(/Reseated|Total/g)).toEqual(['Reseated', 'Total']);
});

it('moves a short table to the next page instead of splitting it', () => {
  const blocks = [{ html: 'A', height: 180 }, ...layOutNotes(Array(6).fill('Reseated'))];

  expect(paginateToHtml(blocks, 300)[0]).toBe('A');
});

it('continues a row that is taller than a page', () => {
  const lines = Array.from({ length: 200 }, (_, index) => `line${index}`);

  const pages = paginateToHtml(layOutNotes([lines.join('\n')]), 300);

  expect(pages.join('').match(/line\d+/g)).toEqual(lines);
});
