import { ApiError } from '../api/callable';
import { hashText } from '../hash';
import { LIMITS } from '../limits';

const SOURCE_DOCUMENT_PREFIX = 'document-';

export type MediaKind = 'document' | 'photo' | 'video' | 'narration';

const MAX_SIZE_BYTES_BY_KIND: Record<MediaKind, number> = {
  document: LIMITS.document.sizeBytes,
  photo: LIMITS.photoSizeBytes,
  video: LIMITS.videoSizeBytes,
  narration: LIMITS.narrationSizeBytes,
};

export function createMediaKey(orgId: string, id: string): string {
  return `${orgId}/${id}`;
}

/** The key tells a photographed page, which is kept as it is, from a step's photo, which is resized. */
export function createSourceDocumentKey(orgId: string, id: string): string {
  return createMediaKey(orgId, SOURCE_DOCUMENT_PREFIX + id);
}

export function isSourceDocumentKey(key: string): boolean {
  return key.includes(`/${SOURCE_DOCUMENT_PREFIX}`);
}

export function getKeyOrgId(key: string): string {
  return key.slice(0, key.indexOf('/'));
}

/** The id of the key's `mediaFiles` document, and of its `sourceDocuments` document if it has one. */
export function getMediaFileId(key: string): string {
  return hashText(key).slice(0, 24);
}

/** The kind that the sender claims, for an early size check. The server decides by content. */
export function getDeclaredKind(key: string, mime: string): MediaKind {
  if (isSourceDocumentKey(key)) return 'document';
  if (mime.startsWith('image/')) return 'photo';
  return mime.startsWith('audio/') ? 'narration' : 'video';
}

export function checkMediaSize(kind: MediaKind, sizeBytes: number): void {
  const maxSizeBytes = MAX_SIZE_BYTES_BY_KIND[kind];
  if (sizeBytes <= maxSizeBytes) return;
  throw new ApiError('media-too-large', `${kind} sizeBytes ${sizeBytes} exceeds ${maxSizeBytes}`, {
    sizeBytes,
    maxSizeBytes,
  });
}
