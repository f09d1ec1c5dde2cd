import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { PermissionDeniedError } from './PermissionDeniedError';
import type { PickedFile, Pickers } from './Pickers';

/** Below 1, Android re-encodes HEIC photos as JPEG, which the server can read. */
const PHOTO_QUALITY = 0.85;
const PICKER_MEDIA_TYPES = { photo: 'images', video: 'videos' } as const;

export const systemPickers: Pickers = {
  async pickDocument(mimes = ['*/*']) {
    const { assets } = await getDocumentAsync({ type: [...mimes], copyToCacheDirectory: true });
    return assets?.[0] ? openPickedFile(assets[0].uri, assets[0].name) : null;
  },

  // The system photo picker needs no permission on either platform.
  async pickPhotoOrVideo(mediaTypes = ['photo', 'video']) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: mediaTypes.map((mediaType) => PICKER_MEDIA_TYPES[mediaType]),
      quality: PHOTO_QUALITY,
      // These two apply to iOS only; Android delivers a video as it was recorded.
      preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
      videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
    });
    return openFirstAsset(result);
  },

  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) throw new PermissionDeniedError();
    return openFirstAsset(
      await ImagePicker.launchCameraAsync({ mediaTypes: ['images'], quality: PHOTO_QUALITY }),
    );
  },
};

function openFirstAsset({ assets }: ImagePicker.ImagePickerResult): PickedFile | null {
  return assets?.[0] ? openPickedFile(assets[0].uri, assets[0].fileName) : null;
}

/** Size and type come from the file, because Android reports those of the unconverted original. */
function openPickedFile(uri: string, fileName: string | null | undefined): PickedFile {
  const file = new File(uri);
  return {
    blob: file,
    uri,
    fileName: fileName ?? file.name,
    sizeBytes: file.size,
    mime: file.type || 'application/octet-stream',
  };
}
