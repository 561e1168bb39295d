import { createExcerpt, splitAtMatches } from '@/lib/format/searchMatches';

it.each([
  ['Moved AP-3 and ap-4', ['ap'], 'Moved [AP]-3 and [ap]-4'],
  ['Gi1/0/12', ['gi1', 'gi1/0/1'], '[Gi1/0/1]2'],
  ['TÜR (east)', ['tür', '(east'], '[TÜR] [(east])'],
  ['Desk 1.5', ['.'], 'Desk 1[.]5'],
  ['Desk', [], 'Desk'],
])('marks in "%s" the words %j', (text, words, expectedText) => {
  const segments = splitAtMatches(text, words);

  expect(
    segments.map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text)).join(''),
  ).toBe(expectedText);
});

it('shortens a long note around its first match', () => {
  const note = `${'start '.repeat(100)}printer${' end'.repeat(100)}`;

  expect(createExcerpt(note, ['printer'])).toMatch(/^….{30}printer.{73}…$/);
});

it('shortens a long note from its start when nothing is searched', () => {
  expect(createExcerpt('x'.repeat(500), [])).toBe(`${'x'.repeat(110)}…`);
});
