import fc from 'fast-check';

import { measureText } from '@/lib/export/print/measureText';
import { PRINT_TEXT_STYLES } from '@/lib/export/print/textStyles';
import { wrapText } from '@/lib/export/print/wrapText';

const { body, code } = PRINT_TEXT_STYLES;
const TEN_CHARACTERS_WIDTH = measureText('0123456789', code) + 1;
const ANY_TEXT = fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' });

it.each([
  ['keeps text that fits', 'old-1 Gi1', ['old-1 Gi1']],
  ['breaks between words', 'old-1 Gi1/0/14', ['old-1', 'Gi1/0/14']],
  ['breaks a long name after a separator', 'core-switch-east', ['core-', 'switch-', 'east']],
  ['breaks an unbroken string anywhere', 'abcdefghijklmnop', ['abcdefghij', 'klmnop']],
  ['keeps typed line breaks and blank lines', 'one\r\n\ntwo', ['one', '', 'two']],
])('%s', (_behavior, text, expectedLines) => {
  expect(wrapText(text, code, TEN_CHARACTERS_WIDTH)).toEqual(expectedLines);
});

it.each([
  ['a joined emoji', '👩🏽‍🔧'],
  ['a flag', '🇳🇿'],
  ['a letter with a combining mark', 'e\u0301'],
])('does not break inside %s', (_name, grapheme) => {
  const lines = wrapText(grapheme.repeat(40), body, 100);

  expect(lines.map((line) => line.replaceAll(grapheme, '')).join('')).toBe('');
});

it('drops no character but white space', () => {
  const removeWhiteSpace = (text) => text.replace(/\s/g, '');

  fc.assert(
    fc.property(ANY_TEXT, (text) => {
      expect(removeWhiteSpace(wrapText(text, body, 150).join(''))).toBe(removeWhiteSpace(text));
    }),
    { seed: 1 },
  );
});

it('returns no line that is wider than maxWidth', () => {
  fc.assert(
    fc.property(ANY_TEXT, (text) =>
      wrapText(text, body, 150).every((line) => measureText(line, body) <= 150.001),
    ),
    { seed: 1 },
  );
});
