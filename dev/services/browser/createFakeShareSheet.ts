import type { Files } from '@lanyard/app/src/services/files/Files';
import type { ShareSheet } from '@lanyard/app/src/services/shareSheet/ShareSheet';

import { showMessageDialog } from './showMessageDialog';

/** A shared file becomes a browser download; shared text appears in a dialog. */
export function createFakeShareSheet(files: Files): ShareSheet {
  return {
    async shareFile(path, mime) {
      // The bytes are copied because the caller may delete the file before the download ends.
      const bytes = await (await files.openBlob(path)).arrayBuffer();
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([bytes], { type: mime }));
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
    },
    shareText: (text) => showMessageDialog('Share sheet', text),
  };
}
