import { showToast } from '../../../components/showToast';
import { PermissionDeniedError } from '../../../services/pickers/PermissionDeniedError';
import type { PickedFile } from '../../../services/pickers/Pickers';
import { useServices } from '../../../services/ServicesContext';
import { useUploadQueue } from '../../media/UploadQueueProvider';
import { useEnqueueMedia } from '../../media/useEnqueueMedia';
import { useMediaErrorMessage } from '../../media/useMediaErrorMessage';
import { usePermissionToast } from './usePermissionToast';
import type { Visual } from './Visual';

export interface VisualPickerOptions {
  visual: Visual;
  allowsVideo: boolean;
  onChange: (visual: Visual) => void;
}

export function useVisualPicker({ visual, allowsVideo, onChange }: VisualPickerOptions) {
  const { pickers } = useServices();
  const uploadQueue = useUploadQueue();
  const enqueueMedia = useEnqueueMedia();
  const getErrorMessage = useMediaErrorMessage();
  const showPermissionToast = usePermissionToast('camera');

  function replaceVisual(newVisual: Visual) {
    onChange(newVisual);
    if (visual.media) void uploadQueue.discard(visual.media.key);
  }

  async function attachFile(pickFile: () => Promise<PickedFile | null>) {
    try {
      const file = await pickFile();
      if (!file) return;
      const type = file.mime.startsWith('video/') ? 'video' : 'image';
      replaceVisual({ media: { type, key: await enqueueMedia(file) }, pictureId: visual.pictureId });
    } catch (error) {
      if (error instanceof PermissionDeniedError) showPermissionToast();
      else showToast(getErrorMessage(error), { tone: 'danger' });
    }
  }

  return {
    takePhoto: () => void attachFile(() => pickers.takePhoto()),
    chooseFile: () =>
      void attachFile(() => pickers.pickPhotoOrVideo(allowsVideo ? ['photo', 'video'] : ['photo'])),
    selectPicture: (pictureId: string) => replaceVisual({ media: null, pictureId }),
    /** Removes the file first, which uncovers the picture that it replaced. */
    removeVisual: () => replaceVisual({ media: null, pictureId: visual.media ? visual.pictureId : null }),
  };
}
