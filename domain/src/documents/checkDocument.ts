import { LIMITS } from '../limits';
import { countPdfPages } from './countPdfPages';
import { DocumentRefusedError } from './documentRefusal';
import { countDocxPages, readDocxPackage } from './docxPackage';
import { decodeLatin1, detectFileFormat } from './fileFormat';
import { readImageSize, type ImageSize } from './imageSize';

export const DOCUMENT_MIME_TYPES = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  jpeg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
} as const;

export interface CheckedDocument {
  format: keyof typeof DOCUMENT_MIME_TYPES;
  /** Null when the file does not reveal it before extraction. */
  pageCount: number | null;
}

/** Separate from `checkDocument` so that an oversize file is refused before it is read into memory. */
export function checkDocumentSize(sizeBytes: number): void {
  if (sizeBytes === 0) throw new DocumentRefusedError({ reason: 'empty' });
  if (sizeBytes > LIMITS.document.sizeBytes)
    throw new DocumentRefusedError({ reason: 'too-large', sizeBytes });
}

export function checkPageCount(pageCount: number): void {
  if (pageCount === 0) throw new DocumentRefusedError({ reason: 'empty' });
  if (pageCount > LIMITS.document.pageCount)
    throw new DocumentRefusedError({ reason: 'too-many-pages', pageCount });
}

function checkImageSize({ width, height }: ImageSize): void {
  if (width * height > LIMITS.document.pixelCount) {
    throw new DocumentRefusedError({
      reason: 'too-many-pixels',
      megapixels: Math.ceil((width * height) / 1e6),
    });
  }
}

/** A .doc file and an encrypted .docx file share one container format; their stream names differ. */
function createCompoundFileError(bytes: Uint8Array): DocumentRefusedError {
  const content = decodeLatin1(bytes);
  const hasStream = (name: string) => content.includes([...name].join('\0'));
  if (hasStream('EncryptedPackage')) return new DocumentRefusedError({ reason: 'password-protected' });
  const format = hasStream('WordDocument') ? 'legacy-word' : 'other';
  return new DocumentRefusedError({ reason: 'unsupported-type', format });
}

function inspectContent(bytes: Uint8Array): CheckedDocument {
  const format = detectFileFormat(bytes);
  switch (format) {
    case 'pdf':
      return { format, pageCount: countPdfPages(bytes) };
    case 'zip':
      return { format: 'docx', pageCount: countDocxPages(readDocxPackage(bytes)) };
    case 'jpeg':
    case 'png':
    case 'webp':
      checkImageSize(readImageSize(bytes, format));
      return { format, pageCount: 1 };
    case 'compound-file':
      throw createCompoundFileError(bytes);
    default:
      throw new DocumentRefusedError({
        reason: 'unsupported-type',
        format: format === 'heic' ? 'heic' : 'other',
      });
  }
}

/** The check that the phone runs before an upload and the server repeats. Throws DocumentRefusedError. */
export function checkDocument(bytes: Uint8Array): CheckedDocument {
  checkDocumentSize(bytes.length);
  try {
    const document = inspectContent(bytes);
    if (document.pageCount !== null) checkPageCount(document.pageCount);
    return document;
  } catch (error) {
    if (error instanceof DocumentRefusedError) throw error;
    throw new DocumentRefusedError({ reason: 'damaged' }, { cause: error });
  }
}
