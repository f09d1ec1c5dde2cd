import { PermissionDeniedError } from '@lanyard/app/src/services/pickers/PermissionDeniedError';
import type { PickedFile, Pickers } from '@lanyard/app/src/services/pickers/Pickers';

const ACCEPTED_MIMES = { photo: 'image/jpeg,image/png', video: 'video/mp4' };

export const fakePickers: Pickers = {
  pickDocument: (mimes = []) => pickFile(mimes.join(',')),
  pickPhotoOrVideo: (mediaTypes = ['photo', 'video']) =>
    pickFile(mediaTypes.map((mediaType) => ACCEPTED_MIMES[mediaType]).join(',')),
  async takePhoto() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    if (state === 'denied') throw new PermissionDeniedError();
    return pickFile(ACCEPTED_MIMES.photo);
  },
};

async function pickFile(accept: string): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    hidden: true,
  });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();

  const file = input.files?.[0];
  if (!file) return null;
  return {
    blob: file,
    uri: URL.createObjectURL(file),
    fileName: file.name,
    sizeBytes: file.size,
    mime: file.type || 'application/octet-stream',
  };
}
