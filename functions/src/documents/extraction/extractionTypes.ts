import type { TextBlock } from '@lanyard/domain/documents/pageText';

export interface PageContent {
  blocks: TextBlock[];
  usedOcr: boolean;
}

/** Called before OCR starts on each scanned page. Text layers are read too quickly to need progress. */
export type ProgressListener = (progress: { completedPageCount: number; pageCount: number }) => Promise<void>;
