import type { TextBlock } from '@lanyard/domain/documents/pageText';

/** A longer merged cell is a layout box, not a label that each of its rows needs. */
const MAX_REPEATED_CELL_LENGTH = 400;

/** Returns what a vertically merged cell shows in each row after its first. */
export function repeatMergedCell(paragraphs: string[]): string[] {
  return paragraphs.join('').length <= MAX_REPEATED_CELL_LENGTH ? paragraphs : [];
}

/** A row with one cell is a frame around ordinary text, and an empty row carries nothing. */
export function createRowBlocks(cells: string[][]): TextBlock[] {
  if (cells.every((cell) => cell.length === 0)) return [];
  if (cells.length === 1) return cells.flat().map((text) => ({ type: 'paragraph', text }));
  return [{ type: 'row', cells }];
}
