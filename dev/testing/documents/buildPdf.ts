import { grayscale, PDFDocument, type PDFPage } from '@cantoo/pdf-lib';

const FONT_SIZE = 10;
const LINE_HEIGHT = 12;
const MARGIN = 40;
const CELL_PADDING = 5;

export type PageWriter = (page: PDFPage, document: PDFDocument) => void | Promise<void>;

interface PdfOptions {
  encryption?: Parameters<PDFDocument['encrypt']>[0];
  useObjectStreams?: boolean;
}

/** `top` is measured from the top of the page. */
export function drawLines(
  page: PDFPage,
  lines: string[],
  { left = MARGIN, top = MARGIN, size = FONT_SIZE } = {},
): void {
  lines.forEach((line, index) =>
    page.drawText(line, { x: left, y: page.getHeight() - top - size - index * LINE_HEIGHT, size }),
  );
}

/** Draws column by column, so that content order is not row order. A cell's lines are separated by `\n`. */
export function drawTable(page: PDFPage, rows: string[][], { hasBorders = true } = {}): void {
  const columnCount = rows[0]?.length ?? 0;
  const width = (page.getWidth() - 2 * MARGIN) / columnCount;
  for (let column = 0; column < columnCount; column++) {
    const left = MARGIN + column * width;
    let top = MARGIN;
    for (const cells of rows) {
      const height =
        Math.max(...cells.map((cell) => cell.split('\n').length)) * LINE_HEIGHT + 2 * CELL_PADDING;
      const y = page.getHeight() - top - height;
      if (hasBorders)
        page.drawRectangle({ x: left, y, width, height, borderWidth: 0.5, borderColor: grayscale(0) });
      drawLines(page, cells[column]?.split('\n') ?? [], {
        left: left + CELL_PADDING,
        top: top + CELL_PADDING,
      });
      top += height;
    }
  }
}

/** Builds a landscape A4 PDF with one page for each writer. */
export async function buildPdf(
  writers: PageWriter[],
  { encryption, useObjectStreams = true }: PdfOptions = {},
): Promise<Uint8Array<ArrayBuffer>> {
  const document = await PDFDocument.create();
  for (const writePage of writers) await writePage(document.addPage([842, 595]), document);
  if (encryption) document.encrypt(encryption);
  return new Uint8Array(await document.save({ useObjectStreams }));
}

export function buildTextPdf(pageCount: number, options?: PdfOptions) {
  const writePage: PageWriter = (page, document) =>
    drawLines(page, [`Page ${document.getPageCount()} says that you must wear a hard hat on site.`]);
  return buildPdf(
    Array.from({ length: pageCount }, () => writePage),
    options,
  );
}

/** A hazard table on page 1, and a sign-on sheet with a name on page 2. */
export function buildSwmsPdf() {
  return buildPdf([
    (page) => {
      drawLines(page, ['Working at heights'], { top: 10, size: 16 });
      drawTable(page, [
        ['Task', 'Hazard', 'Control measures'],
        [
          'Use a ladder',
          'Falling from the ladder',
          'Keep three points of contact at all times.\nSet the ladder on firm, level ground.',
        ],
        [
          'Work on the roof',
          'Falling from an open edge',
          'Stay 2 metres back from open edges.\nClip your harness to an anchor point.',
        ],
        ['Lift the trusses', 'Being struck by the crane load', 'Stay outside the exclusion zone.'],
      ]);
    },
    (page) =>
      drawTable(page, [
        ['Worker sign-on sheet', 'Company', 'Date'],
        ['Minh Nguyen', 'Southbank Constructions', '4 March'],
      ]),
  ]);
}
