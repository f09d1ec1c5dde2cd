import { readFile } from 'node:fs/promises';
import { checkDocument } from '@lanyard/domain/documents/checkDocument';
import { findDocumentRefusal } from '@lanyard/domain/documents/documentRefusal';
import { extractDocument } from '@lanyard/functions/src/documents/extraction/extractDocument';

export interface DocumentInspection {
  /** `accepted`, or the reason for the refusal. */
  outcome: string;
  pageCount: number | null;
  text: string;
}

/** Runs the phone's pre-upload check, then the server's extraction. */
export async function inspectDocument(filePath: string): Promise<DocumentInspection> {
  const bytes = await readFile(filePath);
  try {
    const { pageCount } = checkDocument(bytes);
    const pages = await extractDocument(bytes);
    const text = pages.map((page) => `[Page ${page.pageNumber}]\n${page.text}`).join('\n\n');
    return { outcome: 'accepted', pageCount: pageCount ?? pages.length, text };
  } catch (error) {
    const refusal = findDocumentRefusal(error);
    if (!refusal) throw error;
    return {
      outcome: refusal.reason,
      pageCount: 'pageCount' in refusal ? refusal.pageCount : null,
      text: '',
    };
  }
}
