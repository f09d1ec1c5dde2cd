import { DocumentRefusedError } from './documentRefusal';
import { decodeLatin1 } from './fileFormat';
import { indexPdfObjects, readInteger, readReference } from './pdfObjects';
import { requiresPassword } from './pdfPassword';

/** Returns null when the page tree is out of reach (encrypted, for example); PDF.js then decides. */
export function countPdfPages(bytes: Uint8Array): number | null {
  const source = decodeLatin1(bytes);
  if (!source.includes('%%EOF')) throw new DocumentRefusedError({ reason: 'damaged' });

  const objects = indexPdfObjects(bytes, source);
  const resolveReference = (dictionary: string | undefined, key: string) =>
    objects.get(readReference(dictionary ?? '', key) ?? -1);

  const encryption = resolveReference(source, 'Encrypt');
  if (encryption && requiresPassword(encryption, source)) {
    throw new DocumentRefusedError({ reason: 'password-protected' });
  }

  const pageTree = resolveReference(resolveReference(source, 'Root'), 'Pages');
  if (!pageTree) return null;
  const indirectCount = resolveReference(pageTree, 'Count');
  return indirectCount ? parseInt(indirectCount, 10) : (readInteger(pageTree, 'Count') ?? null);
}
