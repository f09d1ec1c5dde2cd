import { DocumentRefusedError } from '@lanyard/domain/documents/documentRefusal';
import path from 'node:path';
import { getDocumentProxy } from 'unpdf';
import { getPackageFilePath } from '../../../assets';

/** unpdf leaves out the character maps of CJK fonts and the JBIG2 and JPEG 2000 decoders of scans. */
const DATA_DIRECTORY = path.dirname(getPackageFilePath('pdfjs-dist/package.json'));

type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;
export type PdfPage = Awaited<ReturnType<PdfDocument['getPage']>>;

// PDF.js calls this method, which Node 20 lacks, and drops the page's operators when the call throws.
if (!('transferToFixedLength' in ArrayBuffer.prototype)) {
  // eslint-disable-next-line no-extend-native -- a polyfill of the standard method
  Object.defineProperty(ArrayBuffer.prototype, 'transferToFixedLength', {
    configurable: true,
    writable: true,
    value(this: ArrayBuffer, length = this.byteLength) {
      const copy = new Uint8Array(length);
      copy.set(new Uint8Array(this, 0, Math.min(length, this.byteLength)));
      return copy.buffer;
    },
  });
}

/** Images with more than `maxImagePixels` pixels are skipped without being decoded. */
export async function openPdf(bytes: Uint8Array, maxImagePixels: number): Promise<PdfDocument> {
  try {
    // PDF.js takes ownership of the buffer, so it gets a copy.
    return await getDocumentProxy(new Uint8Array(bytes), {
      maxImageSize: maxImagePixels,
      disableFontFace: true,
      verbosity: 0,
      cMapUrl: `${DATA_DIRECTORY}/cmaps/`,
      wasmUrl: `${DATA_DIRECTORY}/wasm/`,
      standardFontDataUrl: `${DATA_DIRECTORY}/standard_fonts/`,
    });
  } catch (error) {
    const needsPassword = error instanceof Error && error.name === 'PasswordException';
    throw new DocumentRefusedError(
      { reason: needsPassword ? 'password-protected' : 'damaged' },
      { cause: error },
    );
  }
}
