import { findDocumentRefusal, type DocumentRefusal } from '@lanyard/domain/documents/documentRefusal';
import { LIMITS } from '@lanyard/domain/limits';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';

function getTextKey(refusal: DocumentRefusal) {
  return refusal.reason === 'unsupported-type' ? refusal.format : refusal.reason;
}

/** Returns the cause and the remedy if `error` is the refusal of a document, else null. */
export function useRefusalText(error: unknown): { title: string; message: string } | null {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const refusal = findDocumentRefusal(error);
  if (!refusal) return null;

  const key = `documents.refusals.${getTextKey(refusal)}` as const;
  const replace = {
    ...refusal,
    // Rounded up to 0.1 MB, so that a file just over the limit does not read as equal to it.
    size:
      'sizeBytes' in refusal
        ? formatSize(Math.max(refusal.sizeBytes, LIMITS.document.sizeBytes + 100_000))
        : '',
    maxSize: formatSize(LIMITS.document.sizeBytes),
    maxPageCount: LIMITS.document.pageCount,
    maxMegapixels: LIMITS.document.pixelCount / 1e6,
  };
  return { title: t(`${key}.title`, { replace }), message: t(`${key}.message`, { replace }) };
}
