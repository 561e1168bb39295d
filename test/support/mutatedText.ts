import fc from 'fast-check';

/** Returns an arbitrary of `originalTexts`, each with a few spans replaced by `insertedText`. */
export function createMutatedText(originalTexts, { insertedText, maxDeleteCount, maxEditCount }) {
  const edit = fc.record({ offset: fc.nat(), deleteCount: fc.nat(maxDeleteCount), insertedText });
  return fc
    .tuple(fc.constantFrom(...originalTexts), fc.array(edit, { maxLength: maxEditCount }))
    .map(([originalText, edits]) => edits.reduce(applyEdit, originalText));
}

function applyEdit(text, { offset, deleteCount, insertedText }) {
  const index = offset % (text.length + 1);
  return text.slice(0, index) + insertedText + text.slice(index + deleteCount);
}
