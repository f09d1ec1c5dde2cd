import type { TextBlock } from '@lanyard/domain/documents/pageText';

type Row = Extract<TextBlock, { type: 'row' }>;

/** A running header or footer may stand between the page edge and the table. */
const MAX_MARGIN_BLOCK_COUNT = 2;

function findEdgeRows(blocks: TextBlock[]): Row[] {
  const firstIndex = blocks.findIndex((block) => block.type === 'row');
  return firstIndex > MAX_MARGIN_BLOCK_COUNT ? [] : blocks.filter((block) => block.type === 'row');
}

function appendCell(paragraphs: string[], [first, ...rest]: string[]): string[] {
  if (first === undefined) return paragraphs;
  const continuesSentence = paragraphs.length > 0 && /^\p{Ll}/u.test(first);
  if (!continuesSentence) return [...paragraphs, first, ...rest];
  return [...paragraphs.slice(0, -1), `${paragraphs.at(-1)} ${first}`, ...rest];
}

/** A risk rating or a row number. It is too short to have overflowed from the previous page. */
function isCode(cell: string[]): boolean {
  return cell.length === 1 && /^[A-Z\d]{1,2}$/.test(cell.join(''));
}

function isContinuation(row: Row, previous: Row): boolean {
  const lacksFirstCell = row.cells[0]?.length === 0 && previous.cells[0]?.length !== 0;
  return row.cells.length === previous.cells.length && lacksFirstCell && !row.cells.some(isCode);
}

/**
 * Moves the remainder of a table row that a page break cut into the row's start, in place. Otherwise
 * the controls at the top of a page would have no hazard.
 */
export function joinSplitRows(pages: TextBlock[][]): void {
  pages.forEach((blocks, index) => {
    const previousBlocks = pages[index - 1] ?? [];
    const lastRow = findEdgeRows([...previousBlocks].reverse())[0];
    const previousRows = new Set(previousBlocks.map((block) => JSON.stringify(block)));
    // A repeated header row comes before the remainder.
    const firstRow = findEdgeRows(blocks).find((row) => !previousRows.has(JSON.stringify(row)));
    if (!lastRow || !firstRow || !isContinuation(firstRow, lastRow)) return;
    lastRow.cells = lastRow.cells.map((cell, column) => appendCell(cell, firstRow.cells[column] ?? []));
    blocks.splice(blocks.indexOf(firstRow), 1);
  });
}
