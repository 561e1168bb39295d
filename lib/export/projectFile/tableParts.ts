/** In UTF-16 code units. A part ends with the row that reaches it. */
const TARGET_PART_LENGTH = 1_000_000;

/** Splits rows into JSON arrays of about 1 MB. Rows vary too much in size to split by count. */
export async function* generateTableParts(
  rowPages: AsyncIterable<readonly object[]>,
): AsyncGenerator<string> {
  let rowTexts: string[] = [];
  let partLength = 0;

  function takePart(): string {
    const part = `[${rowTexts.join(',\n')}]`;
    rowTexts = [];
    partLength = 0;
    return part;
  }

  for await (const rows of rowPages) {
    for (const row of rows) {
      const rowText = JSON.stringify(row);
      rowTexts.push(rowText);
      partLength += rowText.length;
      if (partLength >= TARGET_PART_LENGTH) yield takePart();
    }
  }
  if (rowTexts.length > 0) yield takePart();
}
