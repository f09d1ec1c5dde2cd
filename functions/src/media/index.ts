import type { Feature } from '../core/feature';
import { createMediaUploadHandler } from './createMediaUpload';
import { deleteMediaHandler } from './deleteMedia';
import { finaliseMediaUploadHandler } from './finaliseMediaUpload';
import { getMediaUrlsHandler } from './getMediaUrls';

export const mediaFeature: Feature = {
  callables: [createMediaUploadHandler, finaliseMediaUploadHandler, getMediaUrlsHandler, deleteMediaHandler],
};
