import { z } from 'zod';
import { mediaReferenceSchema } from '../entities/moduleVersion';
import { idSchema, mediaKeySchema } from '../fields';
import { defineCallable } from './callable';

export const MAX_KEYS_PER_URL_REQUEST = 100;
export const SIGNED_URL_LIFETIME_SECONDS = 3600;

export const createMediaUpload = defineCallable({
  name: 'createMediaUpload',
  request: z.object({ key: mediaKeySchema, mime: z.string().max(200), sizeBytes: z.int().min(0) }),
  /** `uploadUrl` accepts an HTTP PUT. It is null when this upload has been finalised already. */
  response: z.object({ uploadUrl: z.string().nullable() }),
  errorCodes: ['media-too-large', 'media-exists'],
});

export const finaliseMediaUpload = defineCallable({
  name: 'finaliseMediaUpload',
  request: z.object({ key: mediaKeySchema }),
  response: mediaReferenceSchema,
  errorCodes: [
    'media-too-large',
    'media-exists',
    'media-unsupported',
    'photo-too-many-pixels',
    'video-unsupported',
    'document-refused',
  ],
  timeoutMs: 150_000,
});

export const getMediaUrls = defineCallable({
  name: 'getMediaUrls',
  request: z.object({ orgId: idSchema, keys: z.array(mediaKeySchema).min(1).max(MAX_KEYS_PER_URL_REQUEST) }),
  /** By key. A key that does not exist, or that the caller may not read, is absent. */
  response: z.object({ urls: z.record(z.string(), z.string()) }),
});

export const deleteMedia = defineCallable({
  name: 'deleteMedia',
  request: z.object({ key: mediaKeySchema }),
  response: z.object({}),
  errorCodes: ['media-published'],
});
