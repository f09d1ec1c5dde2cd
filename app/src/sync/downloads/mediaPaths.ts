import type { MediaReference } from '@lanyard/domain/entities/moduleVersion';

/** The iOS player chooses its decoder by file extension. */
const EXTENSIONS_BY_MIME: Record<string, string> = {
  'audio/mp4': 'm4a',
  'audio/mpeg': 'mp3',
  'audio/x-m4a': 'm4a',
  'video/quicktime': 'mov',
};

export function getMediaDirectory(userId: string): string {
  return `training/${userId}`;
}

/** Named by content, so that versions of a module share the files that did not change. */
export function getMediaPath(userId: string, media: Pick<MediaReference, 'sha256' | 'mime'>): string {
  const extension = EXTENSIONS_BY_MIME[media.mime] ?? media.mime.slice(media.mime.indexOf('/') + 1);
  return `${getMediaDirectory(userId)}/${media.sha256}.${extension}`;
}
