import { checkDocument, checkPageCount, type CheckedDocument } from '@lanyard/domain/documents/checkDocument';
import { DocumentRefusedError } from '@lanyard/domain/documents/documentRefusal';
import { formatPageText } from '@lanyard/domain/documents/pageText';
import type { DocumentPage } from '@lanyard/domain/entities/sourceDocument';
import { LIMITS } from '@lanyard/domain/limits';
import type { PageContent, ProgressListener } from './extractionTypes';

/** Each reader is imported on demand, so that no other function pays for loading its libraries. */
async function readPages(
  bytes: Uint8Array,
  { format }: CheckedDocument,
  onProgress: ProgressListener,
): Promise<PageContent[]> {
  if (format === 'pdf') return (await import('./pdf/extractPdf')).extractPdf(bytes, onProgress);
  if (format === 'docx') return (await import('./docx/extractDocx')).extractDocx(bytes);
  return (await import('./ocr/extractImage')).extractImage(bytes, onProgress);
}

/** Checks the file and returns the text of every page. Throws DocumentRefusedError. */
export async function extractDocument(
  bytes: Uint8Array,
  onProgress: ProgressListener = async () => {},
): Promise<DocumentPage[]> {
  const contents = await readPages(bytes, checkDocument(bytes), onProgress);
  checkPageCount(contents.length);
  const pages = contents.map(({ blocks, usedOcr }, index) => ({
    pageNumber: index + 1,
    text: formatPageText(blocks),
    usedOcr,
  }));
  if (pages.reduce((sum, page) => sum + page.text.length, 0) > LIMITS.document.characterCount) {
    throw new DocumentRefusedError({ reason: 'too-much-text' });
  }
  return pages;
}
