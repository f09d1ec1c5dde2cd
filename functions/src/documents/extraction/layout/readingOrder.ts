import type { TextBlock } from '@lanyard/domain/documents/pageText';
import { createRowBlocks } from '../tableRows';
import { getBounds, getMedianFontSize, splitAtGaps, type PageRules, type TextRun } from './geometry';
import { isRightToLeft, joinIntoSegments } from './lines';
import { joinIntoParagraphs, readCellParagraphs } from './paragraphs';
import { findRuledRows } from './ruledTables';

/** As multiples of the body font size. */
const MIN_GUTTER = 0.8;
const MIN_ROW_GAP = 0.6;
const MIN_SECTION_GAP = 2.5;
const MIN_HEADING_SIZE = 1.18;

const MAX_FIRST_CELL_LINE_COUNT = 4;
const MAX_HEADING_LENGTH = 100;
/** A column whose lines are shorter than this on average holds labels, not prose. */
const MAX_LABEL_LENGTH = 16;

function splitIntoColumns(segments: TextRun[], fontSize: number): TextRun[][] {
  return splitAtGaps(segments, 'x', fontSize * MIN_GUTTER);
}

/** Splits the page into horizontal sections, each either without a gutter or with one throughout. */
function splitIntoSections(segments: TextRun[], fontSize: number): TextRun[][] {
  const hasGutter = (section: TextRun[]) => splitIntoColumns(section, fontSize).length > 1;
  const sections: TextRun[][] = [];
  for (const band of splitAtGaps(segments, 'y', 0)) {
    const section = sections.at(-1);
    const isAdjacent =
      section && getBounds(band).top - getBounds(section).bottom < fontSize * MIN_SECTION_GAP;
    const continuesSection =
      isAdjacent && (hasGutter(section) ? hasGutter([...section, ...band]) : !hasGutter(band));
    if (continuesSection) section.push(...band);
    else sections.push(band);
  }
  return sections;
}

/** Returns the rows if the columns form a table without borders. Columns of prose share no row gaps. */
function findUnruledRows(columns: TextRun[][], fontSize: number): TextRun[][] | undefined {
  const segments = columns.flat();
  const spacedRows = splitAtGaps(segments, 'y', fontSize * MIN_ROW_GAP);
  const alignedRows = spacedRows.filter((row) => {
    const { top } = getBounds(row);
    return row.filter((segment) => segment.top - top < fontSize / 2).length > 1;
  });
  const labels = columns[0] ?? [];
  const areRowsAligned = alignedRows.length >= 3 && alignedRows.length >= spacedRows.length * 0.8;
  if (areRowsAligned && labels.length <= spacedRows.length * MAX_FIRST_CELL_LINE_COUNT) return spacedRows;

  const labelLength = labels.reduce((sum, label) => sum + label.text.length, 0) / labels.length;
  const lines = splitAtGaps(segments, 'y', 0);
  if (lines.length > 1 && (labels.length < 2 || labelLength > MAX_LABEL_LENGTH)) return undefined;
  const rows: TextRun[][] = [];
  for (const line of lines) {
    if (rows.length === 0 || line.some((segment) => labels.includes(segment))) rows.push(line);
    else rows.at(-1)?.push(...line);
  }
  return rows;
}

function readProse(segments: TextRun[], fontSize: number): TextBlock[] {
  return joinIntoParagraphs(segments).map(({ text, fontSize: size }) => {
    const isTitleLike = text.length <= MAX_HEADING_LENGTH && /\p{L}/u.test(text) && !text.endsWith('.');
    const isHeading = isTitleLike && size >= fontSize * MIN_HEADING_SIZE;
    return { type: isHeading ? 'heading' : 'paragraph', text };
  });
}

function readSection(section: TextRun[], fontSize: number): TextBlock[] {
  const columns = splitIntoColumns(section, fontSize);
  if (columns.length === 1) return readProse(section, fontSize);
  if (isRightToLeft(section)) columns.reverse();

  const rows = findUnruledRows(columns, fontSize);
  if (!rows) return columns.flatMap((column) => readRegion(column, fontSize));
  return rows.flatMap((row) =>
    createRowBlocks(
      columns.map((column) => {
        const cellSegments = column.filter((segment) => row.includes(segment));
        return readCellParagraphs(cellSegments, getBounds(column).right);
      }),
    ),
  );
}

function readRegion(segments: TextRun[], fontSize: number): TextBlock[] {
  return splitIntoSections(segments, fontSize).flatMap((section) => readSection(section, fontSize));
}

/** Arranges a page's positioned text as headings, paragraphs and table rows, in reading order. */
export function readPageLayout(runs: TextRun[], rules: PageRules): TextBlock[] {
  const { rows, freeRuns } = findRuledRows(runs, rules);
  const fontSize = getMedianFontSize(runs);
  const blocks: TextBlock[] = [];
  let remaining = joinIntoSegments(freeRuns);
  for (const row of rows) {
    blocks.push(
      ...readRegion(
        remaining.filter((segment) => segment.top < row.top),
        fontSize,
      ),
    );
    blocks.push(...createRowBlocks(row.cells));
    remaining = remaining.filter((segment) => segment.top >= row.top);
  }
  return [...blocks, ...readRegion(remaining, fontSize)];
}
