import { PermissionDeniedError } from '@lanyard/app/src/services/pickers/PermissionDeniedError';
import type { PickedFile, Pickers } from '@lanyard/app/src/services/pickers/Pickers';

import type { FakeFiles } from './createMemoryFiles';

interface FileDescription {
  fileName: string;
  mime: string;
  content: Uint8Array<ArrayBuffer> | string;
  /** Overrides the content's size, so that a test of a size limit needs no large buffer. */
  sizeBytes?: number;
}

/** Each picker returns the next queued file. With none queued, the user cancels. */
export class FakePickers implements Pickers {
  isCameraDenied = false;
  private readonly queuedFiles: PickedFile[] = [];

  constructor(private readonly files: FakeFiles) {}

  enqueueFile({ fileName, mime, content, sizeBytes }: FileDescription) {
    const blob = new Blob([content], { type: mime });
    const uri = `file:///picked/${fileName}`;
    this.files.sources.set(uri, blob);
    this.queuedFiles.push({ blob, uri, fileName, mime, sizeBytes: sizeBytes ?? blob.size });
  }

  pickDocument = async () => this.queuedFiles.shift() ?? null;

  pickPhotoOrVideo = this.pickDocument;

  takePhoto = async () => {
    if (this.isCameraDenied) throw new PermissionDeniedError();
    return this.pickDocument();
  };
}
