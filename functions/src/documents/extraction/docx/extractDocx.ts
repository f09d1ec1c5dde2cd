import { DocumentRefusedError } from '@lanyard/domain/documents/documentRefusal';
import { readDocxPackage } from '@lanyard/domain/documents/docxPackage';
import type { TextBlock } from '@lanyard/domain/documents/pageText';
import { parseDocument } from 'htmlparser2';
import type { PageContent } from '../extractionTypes';
import { createRowBlocks, repeatMergedCell } from '../tableRows';
import {
  findProperty,
  getChildElements,
  PAGE_BREAK,
  readParagraph,
  splitLines,
  type XmlElement,
} from './readParagraph';

/** Far more than 40 pages of tables need. Its DOM still fits in the function's memory. */
const MAX_BODY_XML_LENGTH = 40_000_000;

type BodyItem = TextBlock | typeof PAGE_BREAK;

/** Returns the nearest descendants with one of `names`, looking through wrappers such as content controls. */
function findNearest(parent: XmlElement, names: string[]): XmlElement[] {
  return getChildElements(parent).flatMap((child) =>
    names.includes(child.name) ? [child] : findNearest(child, names),
  );
}

function readBodyParagraph(paragraph: XmlElement): BodyItem[] {
  const style = findProperty(paragraph, 'w:pPr', 'w:pStyle')?.attribs['w:val'] ?? '';
  const type = /^(heading|title)/i.test(style) ? 'heading' : 'paragraph';
  const marker = type === 'paragraph' && findProperty(paragraph, 'w:pPr', 'w:numPr') ? '• ' : '';
  const text = readParagraph(paragraph);
  const blocks = splitLines(text).map((line, index): TextBlock => ({
    type,
    text: index === 0 ? marker + line : line,
  }));
  return attachPageBreaks(blocks, text);
}

/** A paragraph or row that a page break cuts stays whole, on the page where it starts. */
function attachPageBreaks(blocks: BodyItem[], text: string): BodyItem[] {
  const startsPage = /^[ \n]*\f/.test(text);
  const endsPage = text.trimStart().includes(PAGE_BREAK);
  return [
    ...(startsPage ? ([PAGE_BREAK] as const) : []),
    ...blocks,
    ...(endsPage ? ([PAGE_BREAK] as const) : []),
  ];
}

function readTable(table: XmlElement): BodyItem[] {
  const cellsByColumn = new Map<number, string[]>();
  return findNearest(table, ['w:tr']).flatMap((row) => {
    const cellElements = findNearest(row, ['w:tc']);
    // A table that only frames the page keeps the headings and tables inside it.
    if (cellElements.length === 1) return cellElements.flatMap(readBlocks);

    const texts = cellElements.map((cell) => findNearest(cell, ['w:p']).map(readParagraph).join('\n'));
    let nextColumn = 0;
    const cells = cellElements.map((cell, index) => {
      const column = nextColumn;
      nextColumn += Number(findProperty(cell, 'w:tcPr', 'w:gridSpan')?.attribs['w:val'] ?? 1);
      const merge = findProperty(cell, 'w:tcPr', 'w:vMerge');
      if (merge && merge.attribs['w:val'] !== 'restart')
        return repeatMergedCell(cellsByColumn.get(column) ?? []);
      const paragraphs = splitLines(texts[index] ?? '');
      cellsByColumn.set(column, paragraphs);
      return paragraphs;
    });
    // Word repeats the break in every cell of the row, so one cell decides.
    return attachPageBreaks(createRowBlocks(cells), texts.find((text) => text.includes(PAGE_BREAK)) ?? '');
  });
}

function readBlocks(parent: XmlElement): BodyItem[] {
  return findNearest(parent, ['w:p', 'w:tbl']).flatMap((element) =>
    element.name === 'w:tbl' ? readTable(element) : readBodyParagraph(element),
  );
}

/** Pages follow the breaks that Word saved with the file, since a DOCX has no layout of its own. */
export function extractDocx(bytes: Uint8Array): PageContent[] {
  const { bodyXml } = readDocxPackage(bytes);
  if (bodyXml.length > MAX_BODY_XML_LENGTH) throw new DocumentRefusedError({ reason: 'too-much-text' });
  const root = getChildElements(parseDocument(bodyXml, { xmlMode: true }))[0];
  if (!root || !/<\/w:document>\s*$/.test(bodyXml.slice(-200)))
    throw new DocumentRefusedError({ reason: 'damaged' });

  const pages: TextBlock[][] = [[]];
  for (const item of readBlocks(root)) {
    // Word saves a rendered break after each manual one, so a break on an empty page is a duplicate.
    if (item !== PAGE_BREAK) pages.at(-1)?.push(item);
    else if (pages.at(-1)?.length) pages.push([]);
  }
  return pages
    .filter((blocks, index) => index === 0 || blocks.length > 0)
    .map((blocks) => ({ blocks, usedOcr: false }));
}
