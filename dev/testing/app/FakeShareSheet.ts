import type { Files } from '@lanyard/app/src/services/files/Files';
import type { ShareSheet } from '@lanyard/app/src/services/shareSheet/ShareSheet';

export class FakeShareSheet implements ShareSheet {
  /** `blob` is the file's content at the time of sharing. */
  readonly sharedFiles: { path: string; mime: string; blob: Blob }[] = [];
  readonly sharedTexts: string[] = [];

  constructor(private readonly files: Files) {}

  shareFile = async (path: string, mime: string) => {
    this.sharedFiles.push({ path, mime, blob: await this.files.openBlob(path) });
  };

  shareText = async (text: string) => void this.sharedTexts.push(text);
}
