import { ApiError } from '@lanyard/domain/api/callable';
import {
  createMediaUpload,
  deleteMedia,
  finaliseMediaUpload,
  getMediaUrls,
  MAX_KEYS_PER_URL_REQUEST,
} from '@lanyard/domain/api/media';
import { getKeyOrgId } from '@lanyard/domain/media/mediaKey';

import type { ApiClient } from '../api/ApiClient';
import type { MediaStore } from './MediaStore';
import type { UploadBlob } from './UploadBlob';

interface UrlBatch {
  keys: string[];
  urls: Promise<Record<string, string>>;
}

/** Transfers files straight to and from the object store, at URLs that the functions sign. */
export function createSignedUrlMediaStore({
  api,
  upload,
}: {
  api: ApiClient;
  upload: UploadBlob;
}): MediaStore {
  const openBatches = new Map<string, UrlBatch>();

  /** Keys that are requested in the same turn of the event loop share one call. */
  function getOpenBatch(orgId: string): UrlBatch {
    const openBatch = openBatches.get(orgId);
    if (openBatch && openBatch.keys.length < MAX_KEYS_PER_URL_REQUEST) return openBatch;

    const keys: string[] = [];
    const urls = Promise.resolve().then(async () => {
      openBatches.delete(orgId);
      return (await api.call(getMediaUrls, { orgId, keys })).urls;
    });
    openBatches.set(orgId, { keys, urls });
    return { keys, urls };
  }

  return {
    async put(key, bytes, mime, options) {
      const { uploadUrl } = await api.call(createMediaUpload, { key, mime, sizeBytes: bytes.size });
      if (uploadUrl === null) return;
      await upload(uploadUrl, bytes, { ...options, headers: { 'content-type': mime } });
      await api.call(finaliseMediaUpload, { key });
    },

    async getUrl(key) {
      const batch = getOpenBatch(getKeyOrgId(key));
      batch.keys.push(key);
      const url = (await batch.urls)[key];
      if (url === undefined) throw new ApiError('not-found', `media key "${key}" not found`);
      return url;
    },

    async delete(key) {
      await api.call(deleteMedia, { key });
    },
  };
}
