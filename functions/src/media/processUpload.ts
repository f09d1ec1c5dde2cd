import { ApiError } from '@lanyard/domain/api/callable';
import { checkDocument, DOCUMENT_MIME_TYPES } from '@lanyard/domain/documents/checkDocument';
import { detectFileFormat } from '@lanyard/domain/documents/fileFormat';
import { readImageSize } from '@lanyard/domain/documents/imageSize';
import { LIMITS } from '@lanyard/domain/limits';
import { checkMediaSize, isSourceDocumentKey, type MediaKind } from '@lanyard/domain/media/mediaKey';
import { eraseMp4Metadata, readMp4Tracks } from './mp4';

/** Baseline, Main and High: the 8-bit profiles that iOS and Android both decode. */
const PLAYABLE_H264_PROFILES: (number | null)[] = [66, 77, 100];
const QUICKTIME_BRAND = 'qt  ';

interface ProcessedUpload {
  kind: MediaKind;
  mime: string;
  bytes: Buffer;
}

async function processPhoto(bytes: Buffer, format: 'jpeg' | 'png' | 'webp'): Promise<ProcessedUpload> {
  checkMediaSize('photo', bytes.length);
  const { width, height } = readImageSize(bytes, format);
  if (width * height > LIMITS.document.pixelCount) {
    throw new ApiError('photo-too-many-pixels', `photo of ${width} x ${height} pixels exceeds the limit`);
  }
  const { resizePhoto } = await import('./resizePhoto');
  return { kind: 'photo', mime: 'image/jpeg', bytes: await resizePhoto(bytes) };
}

function processMp4(bytes: Buffer): ProcessedUpload {
  const tracks = readMp4Tracks(bytes);
  const videoTracks = tracks.filter((track) => track.handlerType === 'vide');
  const audioTracks = tracks.filter((track) => track.handlerType === 'soun');
  const isAudioAac = audioTracks.every((track) => track.codec === 'mp4a');
  const codecs = tracks.map((track) => track.codec).join(', ');
  eraseMp4Metadata(bytes);

  if (videoTracks.length === 0) {
    if (audioTracks.length === 0 || !isAudioAac)
      throw new ApiError('media-unsupported', `codecs "${codecs}" are not AAC`);
    checkMediaSize('narration', bytes.length);
    return { kind: 'narration', mime: 'audio/mp4', bytes };
  }
  const isH264 = videoTracks.every(
    (track) => track.codec === 'avc1' && PLAYABLE_H264_PROFILES.includes(track.profile),
  );
  if (!isH264 || !isAudioAac || bytes.toString('latin1', 8, 12) === QUICKTIME_BRAND) {
    throw new ApiError(
      'video-unsupported',
      `video with codecs "${codecs}" is not 8-bit H.264 with AAC in MP4`,
    );
  }
  return { kind: 'video', mime: 'video/mp4', bytes };
}

async function processMedia(bytes: Buffer): Promise<ProcessedUpload> {
  const format = detectFileFormat(bytes);
  if (format === 'jpeg' || format === 'png' || format === 'webp') return processPhoto(bytes, format);
  if (format === 'iso-media') return processMp4(bytes);
  if (format !== 'wav') throw new ApiError('media-unsupported', `format "${format}" is not step media`);
  checkMediaSize('narration', bytes.length);
  return { kind: 'narration', mime: 'audio/wav', bytes };
}

/** Judges an upload by its content, and returns what is stored under `key`. */
export async function processUpload(key: string, bytes: Buffer): Promise<ProcessedUpload> {
  if (isSourceDocumentKey(key)) {
    return { kind: 'document', mime: DOCUMENT_MIME_TYPES[checkDocument(bytes).format], bytes };
  }
  return processMedia(bytes).catch((error: unknown) => {
    if (error instanceof ApiError) throw error;
    throw Object.assign(new ApiError('media-unsupported', `content of key "${key}" cannot be decoded`), {
      cause: error,
    });
  });
}
