/** Locates search words in text for display. `words` come from `splitSearchWords`. */

import { sanitizeText } from '@/lib/rules/text';

const EXCERPT_LENGTH = 110;
const EXCERPT_LEAD_LENGTH = 30;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Longer words come first, so that a word which contains another is matched whole. */
function createWordPattern(words: readonly string[]): RegExp {
  const alternatives = [...words]
    .sort((left, right) => right.length - left.length)
    .map((word) => word.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  return new RegExp(`(${alternatives.join('|')})`, 'iu');
}

export function containsAnyWord(text: string, words: readonly string[]): boolean {
  const foldedText = text.toLowerCase();
  return words.some((word) => foldedText.includes(word));
}

export function splitAtMatches(text: string, words: readonly string[]): TextSegment[] {
  if (words.length === 0) return [{ text, isMatch: false }];
  // `split` puts the captured matches at the odd indexes.
  return text
    .split(createWordPattern(words))
    .map((segmentText, index) => ({ text: segmentText, isMatch: index % 2 === 1 }))
    .filter((segment) => segment.text !== '');
}

/** Shortens `text` to about two lines around its first match, or from its start without one. */
export function createExcerpt(text: string, words: readonly string[]): string {
  const line = text.replace(/\s+/g, ' ');
  if (line.length <= EXCERPT_LENGTH) return line;
  const start = Math.max(0, line.search(createWordPattern(words)) - EXCERPT_LEAD_LENGTH);
  const end = start + EXCERPT_LENGTH;
  // Slicing can split a surrogate pair.
  const excerpt = sanitizeText(line.slice(start, end));
  return `${start > 0 ? '…' : ''}${excerpt}${end < line.length ? '…' : ''}`;
}
