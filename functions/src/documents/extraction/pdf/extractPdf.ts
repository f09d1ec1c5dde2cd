import { checkPageCount } from '@lanyard/domain/documents/checkDocument';
import type { TextBlock } from '@lanyard/domain/documents/pageText';
import { LIMITS } from '@lanyard/domain/limits';
import type { PageContent, ProgressListener } from '../extractionTypes';
import type { TextRun } from '../layout/geometry';
import { joinSplitRows } from '../layout/joinSplitRows';
import { groupIntoLines, joinIntoSegments } from '../layout/lines';
import { readPageLayout } from '../layout/readingOrder';
import { openPdf } from './openPdf';
import { readRules } from './readRules';
import { readTextRuns } from './readTextRuns';

/** A scan can carry a few characters of real text, such as a page number or the scanner app's stamp. */
const MIN_TEXT_LAYER_LENGTH = 40;

/** Reading a page's graphics costs as much as reading its text. One split line is usually a footer. */
function mayHoldTable(runs: TextRun[]): boolean {
  return joinIntoSegments(runs).length > groupIntoLines(runs).length + 1;
}

async function readTextLayers(bytes: Uint8Array): Promise<{ blocks: TextBlock[]; textLength: number }[]> {
  const pdf = await openPdf(bytes, 1);
  try {
    checkPageCount(pdf.numPages);
    const layers = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      const page = await pdf.getPage(pageNumber);
      const { runs, pageMatrix } = await readTextRuns(page);
      const rules = mayHoldTable(runs) ? await readRules(page, pageMatrix) : { horizontal: [], vertical: [] };
      const blocks = readPageLayout(runs, rules);
      layers.push({ blocks, textLength: runs.reduce((sum, run) => sum + run.text.length, 0) });
    }
    return layers;
  } finally {
    await pdf.destroy();
  }
}

/** Replaces the content of each page in `pageIndexes` on which OCR finds text. */
async function recognizeScannedPages(
  bytes: Uint8Array,
  pages: PageContent[],
  pageIndexes: number[],
  onProgress: ProgressListener,
): Promise<void> {
  const [{ readPageImages }, { OcrEngine }] = await Promise.all([
    import('./readPageImages'),
    import('../ocr/OcrEngine'),
  ]);
  const pdf = await openPdf(bytes, LIMITS.document.pixelCount);
  const engine = new OcrEngine();
  try {
    for (const [completedPageCount, pageIndex] of pageIndexes.entries()) {
      await onProgress({ completedPageCount, pageCount: pageIndexes.length });
      const page = await pdf.getPage(pageIndex + 1);
      const blocks: TextBlock[] = [];
      for (const image of await readPageImages(page)) blocks.push(...(await engine.recognizePage(image)));
      if (blocks.length > 0) pages[pageIndex] = { blocks, usedOcr: true };
      page.cleanup();
    }
  } finally {
    await Promise.all([engine.close(), pdf.destroy()]);
  }
}

export async function extractPdf(bytes: Uint8Array, onProgress: ProgressListener): Promise<PageContent[]> {
  const layers = await readTextLayers(bytes);
  const pages = layers.map(({ blocks }) => ({ blocks, usedOcr: false }));
  const scannedIndexes = layers.flatMap(({ textLength }, index) =>
    textLength < MIN_TEXT_LAYER_LENGTH ? [index] : [],
  );
  if (scannedIndexes.length > 0) await recognizeScannedPages(bytes, pages, scannedIndexes, onProgress);
  joinSplitRows(pages.map((page) => page.blocks));
  return pages;
}
